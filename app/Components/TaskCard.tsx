import { MIN_HIT_SIZE, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { Task } from '@Domain/list';
import { useToday } from '@Hooks/useToday';
import { formatDueAt } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Checkbox } from './Checkbox';
import { DueChip } from './DueChip';
import { listTaskIndicators, TaskIndicator } from './TaskIndicator';
import { Touchable } from './Touchable';

interface TaskCardProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  task: Task;
  /** Shown after the indicators, such as the name of the task's list. */
  caption?: string;
  /** A separate control at the end of the card. */
  trailing?: ReactNode;
  /** Draws the card as it looks while it is dragged. */
  isLifted?: boolean;
  onPress: () => void;
  onToggle: (isDone: boolean) => void;
}

export function TaskCard({
  task,
  caption,
  trailing,
  isLifted,
  onPress,
  onToggle,
  ...accessibilityProps
}: TaskCardProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const indicators = listTaskIndicators(task);
  const details = [
    task.dueAt && getText('listDetail.task.due', { date: formatDueAt(task.dueAt, today) }),
    ...indicators.map((indicator) => indicator.label),
    caption,
  ].filter(Boolean);

  return (
    <View
      style={[styles.card, { backgroundColor: isLifted ? colors.surfaceRaised : colors.surface }]}
    >
      <Checkbox label={task.title} isChecked={task.done} onChange={onToggle} />
      <Touchable
        aria-label={task.title}
        aria-valuetext={details.join(', ')}
        onPress={() => onPress()}
        style={styles.content}
        {...accessibilityProps}
      >
        <AppText
          weight="medium"
          isSecondary={task.done}
          numberOfLines={3}
          style={task.done && styles.doneTitle}
        >
          {task.title}
        </AppText>
        {details.length > 0 && (
          <View style={styles.details}>
            <DueChip task={task} />
            {indicators.map((indicator) => (
              <TaskIndicator key={indicator.name} {...indicator} />
            ))}
            {caption !== undefined && (
              <AppText variant="caption" isSecondary numberOfLines={1} style={styles.caption}>
                {caption}
              </AppText>
            )}
          </View>
        )}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    borderRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    minHeight: MIN_HIT_SIZE + 10,
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 12,
    paddingRight: 10,
  },
  doneTitle: { textDecorationLine: 'line-through' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 4,
  },
  caption: { flexShrink: 1 },
});
