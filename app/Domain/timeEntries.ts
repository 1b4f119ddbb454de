import { findItemIndex } from './itemEdits';
import type { Subtask, Task, TimeEntry } from './list';
import { updateSubtask } from './subtaskEdits';

export interface TaskTimeEntry {
  entry: TimeEntry;
  /** Null for an entry on the task itself. */
  subtask: Subtask | null;
}

export function sumSeconds(timeEntries: readonly TimeEntry[]): number {
  return timeEntries.reduce((totalSeconds, entry) => totalSeconds + entry.seconds, 0);
}

/** Returns the seconds recorded on `task` and on its subtasks. */
export function getTaskSeconds(task: Task): number {
  return task.subtasks.reduce(
    (totalSeconds, subtask) => totalSeconds + sumSeconds(subtask.timeEntries),
    sumSeconds(task.timeEntries),
  );
}

/** Lists the entries of `task` and of its subtasks, newest first. */
export function listTimeEntries(task: Task): TaskTimeEntry[] {
  const taskEntries = task.timeEntries.map((entry) => ({ entry, subtask: null }));
  const subtaskEntries = task.subtasks.flatMap((subtask) =>
    subtask.timeEntries.map((entry) => ({ entry, subtask })),
  );
  return [...taskEntries, ...subtaskEntries].sort(
    (first, second) => Date.parse(second.entry.startedAt) - Date.parse(first.entry.startedAt),
  );
}

function updateTimeEntries(
  task: Task,
  subtaskId: string | null,
  update: (timeEntries: TimeEntry[]) => TimeEntry[],
): Task {
  if (subtaskId === null || findItemIndex(task.subtasks, subtaskId) === -1) {
    return { ...task, timeEntries: update(task.timeEntries) };
  }
  return updateSubtask(task, subtaskId, (subtask) => ({
    ...subtask,
    timeEntries: update(subtask.timeEntries),
  }));
}

/**
 * Adds `entry` to the subtask, or to the task when no subtask has `subtaskId`. Returns `task`
 * unchanged if it already holds an entry with the same `startedAt`.
 */
export function addTimeEntry(task: Task, subtaskId: string | null, entry: TimeEntry): Task {
  const isRecorded = listTimeEntries(task).some((item) => item.entry.startedAt === entry.startedAt);
  if (isRecorded) return task;
  return updateTimeEntries(task, subtaskId, (timeEntries) => [...timeEntries, entry]);
}

export function removeTimeEntry(task: Task, subtaskId: string | null, startedAt: string): Task {
  return updateTimeEntries(task, subtaskId, (timeEntries) =>
    timeEntries.filter((entry) => entry.startedAt !== startedAt),
  );
}
