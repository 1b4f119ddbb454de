import { useStores } from '@Contexts/StoresContext';
import type { ListKey, Task } from '@Domain/list';
import { useCallback } from 'react';
import { useDelayedRowMove } from './useDelayedRowMove';

interface TaskToggle<Row> {
  displayedRows: readonly Row[];
  /** Returns a task of `displayedRows` with its latest `done`. */
  getDisplayedTask: (task: Task) => Task;
  toggleTask: (listKey: ListKey, task: Task) => void;
}

/** Completes and reopens the tasks in `rows`, which can belong to different lists. */
export function useTaskToggle<Row>(rows: readonly Row[]): TaskToggle<Row> {
  const { tasks } = useStores();
  const { displayedRows, toggledTasks, delayRowMove } = useDelayedRowMove(rows);
  const toggleTask = useCallback(
    (listKey: ListKey, task: Task) => {
      delayRowMove({ ...task, done: !task.done });
      tasks.setTaskDone(listKey, task.id, !task.done);
    },
    [tasks, delayRowMove],
  );
  return {
    displayedRows,
    getDisplayedTask: (task) => toggledTasks.findLast(({ id }) => id === task.id) ?? task,
    toggleTask,
  };
}
