import { TaskCard } from '@Components/TaskCard';
import { RADIUS } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import type { Task } from '@Domain/list';
import { compareByLatestDone, TASK_COMPARATORS } from '@Domain/taskSort';
import { useBottomPadding } from '@Hooks/useBottomPadding';
import { useKeyboardHeight } from '@Hooks/useKeyboardHeight';
import { getText } from '@Locales/getText';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ListView } from '@Stores/listViewsStore';
import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { DONE_HEADER, type TaskListRow, useReorderDrag } from '../hooks/useReorderDrag';
import { useScrollToTask } from '../hooks/useScrollToTask';
import { useSelectedTasks } from '../hooks/useSelectedTasks';
import { FLASH_LIST_PROPS, type TaskViewProps } from '../taskViewProps';
import { DoneHeader } from './DoneHeader';
import { LiftedCard } from './LiftedCard';
import { NoOpenTasks } from './NoOpenTasks';
import { TaskRow } from './TaskRow';

/** Lets the last row scroll clear of the undo message. */
const MESSAGE_CLEARANCE = 64;
const NO_TASKS: readonly Task[] = [];

const isOpenTask = (task: Task): boolean => !task.done;
const isDoneTask = (task: Task): boolean => task.done;
const getRowKey = (row: TaskListRow): string => (row === DONE_HEADER ? row : row.id);
const getRowType = (row: TaskListRow): string => (row === DONE_HEADER ? row : 'task');

interface TaskListProps extends TaskViewProps {
  view: ListView;
  isReordering: boolean;
  onViewChange: (changes: Partial<ListView>) => void;
}

export function TaskList({
  tasks,
  toggledTasks,
  view,
  isReordering,
  scrollRequest,
  actions,
  onViewChange,
}: TaskListProps): ReactElement {
  const { messages } = useStores();
  const keyboardHeight = useKeyboardHeight();
  const paddingBottom = Math.max(useBottomPadding() + MESSAGE_CLEARANCE, keyboardHeight);
  const listRef = useRef<FlashListRef<TaskListRow>>(null);
  const isSortedManually = view.sort === 'manual';
  const openTasks = useSelectedTasks(tasks, toggledTasks, isOpenTask, TASK_COMPARATORS[view.sort]);
  const expandedTasks = view.isDoneExpanded ? tasks : NO_TASKS;
  const doneTasks = useSelectedTasks(expandedTasks, toggledTasks, isDoneTask, compareByLatestDone);
  const doneCount = tasks.length - openTasks.length;

  function handleDrop(taskId: string, targetIndex: number): void {
    if (isSortedManually) {
      actions.reorderTask(taskId, targetIndex);
      return;
    }
    messages.showMessage(getText('listDetail.reorder.needsManualSort'), {
      label: getText('listDetail.reorder.useManualSort'),
      onPress: () => onViewChange({ sort: 'manual' }),
    });
  }

  const { gesture, pointer, draggedCard, previewTasks } = useReorderDrag({
    listRef,
    openTasks,
    isSortedManually,
    onDrop: handleDrop,
    onLongPress: actions.openTaskMenu,
  });
  const rows = useMemo<readonly TaskListRow[]>(
    () => (doneCount === 0 ? previewTasks : [...previewTasks, DONE_HEADER, ...doneTasks]),
    [previewTasks, doneTasks, doneCount],
  );
  useScrollToTask(listRef, openTasks, scrollRequest, keyboardHeight);

  const renderRow = useCallback(
    ({ item: row }: { item: TaskListRow }) => {
      if (row === DONE_HEADER) {
        return (
          <DoneHeader
            doneCount={doneCount}
            isExpanded={view.isDoneExpanded}
            onChange={(isDoneExpanded) => onViewChange({ isDoneExpanded })}
          />
        );
      }
      return (
        <TaskRow
          task={row}
          isDragged={row.id === draggedCard?.task.id}
          isReorderable={isSortedManually && !row.done}
          hasMoveButton={isReordering && !row.done}
          actions={actions}
        />
      );
    },
    [
      doneCount,
      view.isDoneExpanded,
      onViewChange,
      draggedCard,
      isSortedManually,
      isReordering,
      actions,
    ],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.container}>
        <FlashList
          {...FLASH_LIST_PROPS}
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          ListHeaderComponent={
            openTasks.length === 0 ? <NoOpenTasks hasDoneTasks={doneCount > 0} /> : null
          }
          contentContainerStyle={{ paddingBottom }}
        />
        {draggedCard && (
          <LiftedCard
            card={draggedCard}
            pointer={pointer}
            borderRadius={RADIUS.card}
            rotationDegrees={-1}
            isVerticalOnly
          >
            <TaskCard
              task={draggedCard.task}
              isLifted
              onPress={() => actions.openTask(draggedCard.task.id)}
              onToggle={(isDone) => actions.toggleTask(draggedCard.task, isDone)}
            />
          </LiftedCard>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
