import { IconButton } from '@Components/IconButton';
import { TaskCard } from '@Components/TaskCard';
import { CARD_GAP, SCREEN_MARGIN } from '@Constants/layout';
import type { Task } from '@Domain/list';
import { REORDER_STEPS } from '@Domain/taskEdits';
import { getText } from '@Locales/getText';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAccessibilityActionProps } from '../accessibilityActions';
import type { TaskActions } from '../hooks/useTaskActions';
import { SwipeableRow } from './SwipeableRow';

interface TaskRowProps {
  task: Task;
  /** Differs from `task.done` between a toggle and the row's move. */
  isDone: boolean;
  isDragged: boolean;
  isReorderable: boolean;
  hasMoveButton: boolean;
  actions: TaskActions;
}

export const TaskRow = memo(function TaskRow({
  task,
  isDone,
  isDragged,
  isReorderable,
  hasMoveButton,
  actions,
}: TaskRowProps): ReactElement {
  const toggleLabel = getText(isDone ? 'listDetail.task.reopen' : 'common.done');
  const deleteLabel = getText('common.delete');
  const invertDone = (): void => actions.setTaskDone(task.id, !isDone);
  const deleteTask = (): void => actions.deleteTask(task.id);
  const accessibilityActionProps = getAccessibilityActionProps([
    { name: 'toggle', label: toggleLabel, onActivate: invertDone },
    { name: 'delete', label: deleteLabel, onActivate: deleteTask },
    ...(isReorderable ? REORDER_STEPS : []).map((step) => ({
      name: step,
      label: getText(`listDetail.reorder.${step}`),
      onActivate: () => actions.reorderTask(task.id, step),
    })),
  ]);

  return (
    <View style={[styles.row, isDragged && styles.dragged]}>
      <SwipeableRow
        resetKey={`${task.id}:${isDone}`}
        rightSwipe={{
          label: toggleLabel,
          icon: isDone ? Undo2 : Check,
          hueId: isDone ? 'blue' : 'green',
          onCommit: invertDone,
        }}
        leftSwipe={{ label: deleteLabel, icon: Trash, hueId: 'rose', onCommit: deleteTask }}
      >
        <TaskCard
          task={{ ...task, done: isDone }}
          onPress={() => actions.openTask(task.id)}
          onToggle={(isChecked) => actions.toggleTask(task.id, isChecked)}
          trailing={
            hasMoveButton && (
              <IconButton
                icon={ArrowUpDown}
                label={getText('listDetail.task.move', { title: task.title })}
                variant="plain"
                onPress={() => actions.openTaskMenu(task.id)}
              />
            )
          }
          {...accessibilityActionProps}
        />
      </SwipeableRow>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
  dragged: { opacity: 0 },
});
