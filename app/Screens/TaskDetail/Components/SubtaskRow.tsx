import { getAccessibilityActionProps } from '@Components/accessibilityActions';
import { AppText } from '@Components/AppText';
import { Checkbox } from '@Components/Checkbox';
import { ProBadge } from '@Components/ProBadge';
import { RowDivider } from '@Components/RowGroup';
import { Touchable } from '@Components/Touchable';
import { MIN_HIT_SIZE } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { Subtask } from '@Domain/list';
import { sumSeconds } from '@Domain/timeEntries';
import { useProGate } from '@Hooks/useProGate';
import { formatDuration } from '@Locales/formatDuration';
import { getText } from '@Locales/getText';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import type { SubtaskActions } from '../hooks/useSubtaskActions';

interface SubtaskRowProps {
  subtask: Subtask;
  index: number;
  isDragged: boolean;
  actions: SubtaskActions;
  onEdit: (subtaskId: string) => void;
}

export const SubtaskRow = memo(function SubtaskRow(props: SubtaskRowProps): ReactElement {
  const { subtask, index, isDragged, actions, onEdit } = props;
  const { id, title, done } = subtask;
  const { colors } = useTheme();
  const { isPro } = useProGate();
  const totalSeconds = sumSeconds(subtask.timeEntries);
  const duration = totalSeconds > 0 ? formatDuration(totalSeconds) : undefined;
  const accessibilityActionProps = getAccessibilityActionProps([
    {
      name: 'moveUp',
      label: getText('taskDetail.subtasks.moveUp'),
      onActivate: () => actions.reorderSubtask(id, Math.max(index - 1, 0)),
    },
    {
      name: 'moveDown',
      label: getText('taskDetail.subtasks.moveDown'),
      onActivate: () => actions.reorderSubtask(id, index + 1),
    },
    {
      name: 'delete',
      label: getText('taskDetail.subtasks.delete'),
      onActivate: () => actions.deleteSubtask(id),
    },
  ]);

  return (
    <View style={{ backgroundColor: isDragged ? colors.surfaceRaised : colors.surface }}>
      <View style={isDragged && styles.hidden}>
        <RowDivider />
      </View>
      <View style={styles.row}>
        <Checkbox
          label={title}
          isChecked={done}
          onChange={(isDone) => actions.setSubtaskDone(id, isDone)}
        />
        <Touchable
          aria-label={getText('taskDetail.subtasks.edit', { title })}
          aria-valuetext={duration}
          {...accessibilityActionProps}
          onPress={() => onEdit(id)}
          style={styles.texts}
        >
          <AppText
            weight="medium"
            isSecondary={done}
            numberOfLines={4}
            style={[styles.title, done && styles.doneTitle]}
          >
            {title}
          </AppText>
          {duration !== undefined && (
            <AppText variant="caption" isSecondary>
              {duration}
            </AppText>
          )}
        </Touchable>
        {!done && (
          <Touchable
            aria-label={getText('taskDetail.subtasks.startTimerFor', { title })}
            accessibilityHint={isPro ? undefined : getText('common.proHint')}
            onPress={() => actions.openTimer(id)}
            style={styles.timerButton}
          >
            <CirclePlay size={22} color={isPro ? colors.accent : colors.textSecondary} />
            {!isPro && <ProBadge style={styles.badge} />}
          </Touchable>
        )}
        <Sortable.Handle>
          <View aria-hidden testID="subtaskHandle" style={styles.handle}>
            <GripVertical size={18} color={isDragged ? colors.accent : colors.textSecondary} />
          </View>
        </Sortable.Handle>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 2 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingVertical: 11,
  },
  title: { flexShrink: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
  timerButton: {
    width: MIN_HIT_SIZE,
    height: MIN_HIT_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  handle: {
    width: MIN_HIT_SIZE,
    height: MIN_HIT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hidden: { opacity: 0 },
  badge: { position: 'absolute', top: 3, right: -8, transform: [{ scale: 0.85 }] },
});
