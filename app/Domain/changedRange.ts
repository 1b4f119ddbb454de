import type { Task } from './list';

export interface ChangedRange {
  removedTasks: Task[];
  addedTasks: Task[];
}

/** Returns what differs between the common prefix and the common suffix of the two arrays. */
export function findChangedRange(
  previousTasks: readonly Task[],
  tasks: readonly Task[],
): ChangedRange {
  let start = 0;
  let previousEnd = previousTasks.length;
  let end = tasks.length;
  while (start < end && previousTasks[start] === tasks[start]) start += 1;
  while (end > start && previousEnd > start && previousTasks[previousEnd - 1] === tasks[end - 1]) {
    previousEnd -= 1;
    end -= 1;
  }
  return {
    removedTasks: previousTasks.slice(start, previousEnd),
    addedTasks: tasks.slice(start, end),
  };
}
