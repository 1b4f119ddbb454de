import type { Task } from '@Domain/list';
import { createTaskSelector } from '@Domain/taskSelector';
import type { TaskComparator } from '@Domain/taskSort';
import { useMemo } from 'react';

/** Returns `tasks` filtered and sorted. `isIncluded` and `compare` must keep their identity. */
export function useSelectedTasks(
  tasks: readonly Task[],
  isIncluded: (task: Task) => boolean,
  compare: TaskComparator,
): readonly Task[] {
  const selectTasks = useMemo(() => createTaskSelector(isIncluded, compare), [isIncluded, compare]);
  return selectTasks(tasks);
}
