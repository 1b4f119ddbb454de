import { getAccessibilityActionProps } from '@Components/accessibilityActions';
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
import type { TaskActions } from '../hooks/useTaskActions';
import { SwipeableRow } from './SwipeableRow';

interface TaskRowProps {
  task: Task;
  isDragged: boolean;
  isReorderable: boolean;
  hasMoveButton: boolean;
  actions: TaskActions;
}

export const TaskRow = memo(function TaskRow({
  task,
  isDragged,
  isReorderable,
  hasMoveButton,
  actions,
}: TaskRowProps): ReactElement {
  const toggleLabel = getText(task.done ? 'listDetail.task.reopen' : 'common.done');
  const deleteLabel = getText('common.delete');
  const invertDone = (): void => actions.setTaskDone(task.id, !task.done);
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
        resetKey={`${task.id}:${task.done}`}
        rightSwipe={{
          label: toggleLabel,
          icon: task.done ? Undo2 : Check,
          hueId: task.done ? 'blue' : 'green',
          onCommit: invertDone,
        }}
        leftSwipe={{ label: deleteLabel, icon: Trash, hueId: 'rose', onCommit: deleteTask }}
      >
        <TaskCard
          task={task}
          onPress={() => actions.openTask(task.id)}
          onToggle={(isDone) => actions.toggleTask(task, isDone)}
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
