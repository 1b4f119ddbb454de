import { updateItem } from '@Domain/itemEdits';
import type { Task } from '@Domain/list';
import { createTaskSelector } from '@Domain/taskSelector';
import type { TaskComparator } from '@Domain/taskSort';
import { useMemo } from 'react';

/**
 * Returns `tasks` filtered and sorted, with each of `toggledTasks` in the position of its original.
 * `isIncluded` and `compare` must keep their identity.
 */
export function useSelectedTasks(
  tasks: readonly Task[],
  toggledTasks: readonly Task[],
  isIncluded: (task: Task) => boolean,
  compare: TaskComparator,
): Task[] {
  const selectTasks = useMemo(() => createTaskSelector(isIncluded, compare), [isIncluded, compare]);
  return useMemo(() => {
    let selectedTasks = selectTasks(tasks);
    for (const task of toggledTasks) selectedTasks = updateItem(selectedTasks, task.id, () => task);
    return selectedTasks;
  }, [selectTasks, tasks, toggledTasks]);
}
