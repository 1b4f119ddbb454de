import { TaskCard } from '@Components/TaskCard';
import { RADIUS } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import type { Task } from '@Domain/list';
import { compareByLatestDone, TASK_COMPARATORS } from '@Domain/taskSort';
import { useBottomPadding } from '@Hooks/useBottomPadding';
import { getText } from '@Locales/getText';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ListView } from '@Stores/listViewsStore';
import { type ReactElement, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { DoneOverrides } from '../hooks/useDelayedRowMove';
import { DONE_HEADER, type TaskListRow, useReorderDrag } from '../hooks/useReorderDrag';
import { type ScrollRequest, useScrollToTask } from '../hooks/useScrollToTask';
import { useSelectedTasks } from '../hooks/useSelectedTasks';
import type { TaskActions } from '../hooks/useTaskActions';
import { NO_SCROLL_ANCHORING } from '../rowLayout';
import { DoneHeader } from './DoneHeader';
import { LiftedCard } from './LiftedCard';
import { NoOpenTasks } from './NoOpenTasks';
import { SlidingCell } from './SlidingCell';
import { TaskRow } from './TaskRow';

/** Lets the last row scroll clear of the undo message and the minimized timer. */
const OVERLAY_CLEARANCE = 64;
const NO_TASKS: readonly Task[] = [];

const isOpenTask = (task: Task): boolean => !task.done;
const isDoneTask = (task: Task): boolean => task.done;
const getRowKey = (row: TaskListRow): string => (row === DONE_HEADER ? row : row.id);
const getRowType = (row: TaskListRow): string => (row === DONE_HEADER ? row : 'task');

interface TaskListProps {
  tasks: readonly Task[];
  doneOverrides: DoneOverrides;
  view: ListView;
  isReordering: boolean;
  scrollRequest: ScrollRequest | null;
  actions: TaskActions;
  onViewChange: (changes: Partial<ListView>) => void;
}

export function TaskList({
  tasks,
  doneOverrides,
  view,
  isReordering,
  scrollRequest,
  actions,
  onViewChange,
}: TaskListProps): ReactElement {
  const { messages } = useStores();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const paddingBottom = Math.max(useBottomPadding() + OVERLAY_CLEARANCE, keyboardHeight);
  const listRef = useRef<FlashListRef<TaskListRow>>(null);
  const isSortedManually = view.sort === 'manual';
  const openTasks = useSelectedTasks(tasks, isOpenTask, TASK_COMPARATORS[view.sort]);
  const expandedTasks = view.isDoneExpanded ? tasks : NO_TASKS;
  const doneTasks = useSelectedTasks(expandedTasks, isDoneTask, compareByLatestDone);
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

  function renderRow(row: TaskListRow): ReactElement {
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
        isDone={doneOverrides.get(row.id) ?? row.done}
        isDragged={row.id === draggedCard?.task.id}
        isReorderable={isSortedManually && !row.done}
        hasMoveButton={isReordering && !row.done}
        actions={actions}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.container}>
        <FlashList
          ref={listRef}
          data={rows}
          renderItem={({ item }) => renderRow(item)}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          CellRendererComponent={SlidingCell}
          ListHeaderComponent={
            openTasks.length === 0 ? <NoOpenTasks hasDoneTasks={doneCount > 0} /> : null
          }
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={() => Keyboard.dismiss()}
          contentContainerStyle={{ paddingBottom }}
        />
        {draggedCard && (
          <LiftedCard
            card={draggedCard}
            pointer={pointer}
            borderRadius={RADIUS.card}
            rotationDegrees={-1}
          >
            <TaskCard
              task={draggedCard.task}
              isLifted
              onPress={() => actions.openTask(draggedCard.task.id)}
              onToggle={(isDone) => actions.toggleTask(draggedCard.task.id, isDone)}
            />
          </LiftedCard>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
