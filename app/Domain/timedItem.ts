import type { ListFile, Subtask, Task } from './list';
import type { ListEntry } from './listEntry';
import { findTask } from './taskEdits';
import type { ActiveTimer, TimedItem } from './timer';

/** Finds the timer's list by id. `listPath` only chooses between files that share the id. */
export function findTimedEntry(
  entries: readonly ListEntry[],
  timer: ActiveTimer,
): ListEntry | undefined {
  const copies = entries.filter((entry) => entry.summary?.id === timer.listId);
  return (
    copies.find((entry) => entry.path === timer.listPath) ??
    copies.find((entry) => entry.originalKey === null)
  );
}

export function findTimedSubtask(task: Task, item: TimedItem): Subtask | undefined {
  return task.subtasks.find((subtask) => subtask.id === item.subtaskId);
}

export function findTimedTitle(list: ListFile, item: TimedItem): string | null {
  const task = findTask(list, item.taskId);
  if (!task) return null;
  return (findTimedSubtask(task, item) ?? task).title;
}
