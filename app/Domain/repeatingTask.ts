import uuid from 'react-native-uuid';
import { type CalendarDate, type TimeOfDay, toCalendarDate } from './calendarDate';
import { buildDueAt, getDueDate, getDueTime } from './dueAt';
import { findItemIndex } from './itemEdits';
import { isJsonEqual } from './jsonEquality';
import type { ListFile, Task, TaskRepeat } from './list';
import { getNextOccurrence } from './recurrence';
import { findTask, insertTask, removeTask, updateTask } from './taskEdits';

/** Part of the file format: every device must derive the same id for the same next occurrence. */
const OCCURRENCE_ID_NAMESPACE = '7d1c6f0e-52b4-4a8e-9c37-3e5a0b9d41f6';

function getNextOccurrenceId(id: string): string {
  return String(uuid.v5(id, OCCURRENCE_ID_NAMESPACE));
}

function replaceDueAt(task: Task, dueAt: string): Task {
  const updatedTask = { ...task, dueAt };
  delete updatedTask.recurrenceTime;
  return updatedTask;
}

/** Sets or clears `repeat`, and counts later occurrences from the current due date. */
export function setTaskRepeat(task: Task, repeat: TaskRepeat | null): Task {
  if (repeat !== null && task.dueAt !== null) {
    return { ...task, repeat, recurrenceStartDate: getDueDate(task.dueAt) };
  }
  const singleTask = { ...task };
  delete singleTask.repeat;
  delete singleTask.recurrenceStartDate;
  delete singleTask.recurrenceTime;
  return singleTask;
}

/** Sets `dueAt`. A new date restarts the recurrence; `null` also clears the repeat and reminder. */
export function setTaskDueAt(task: Task, dueAt: string | null): Task {
  if (dueAt === null) return setTaskRepeat({ ...task, dueAt, reminderMinutesBefore: null }, null);
  const isSameDate = task.dueAt !== null && getDueDate(task.dueAt) === getDueDate(dueAt);
  const updatedTask = replaceDueAt(task, dueAt);
  return isSameDate ? updatedTask : setTaskRepeat(updatedTask, task.repeat ?? null);
}

/** Moves a repeating task to `date`, and records its time if DST skips that time on `date`. */
function moveOccurrence(task: Task, date: CalendarDate, time: TimeOfDay | null): Task {
  const dueAt = buildDueAt(date, time);
  const isTimeSkipped = time !== null && getDueTime(dueAt) !== time;
  return isTimeSkipped ? { ...task, dueAt, recurrenceTime: time } : replaceDueAt(task, dueAt);
}

/** Returns the first occurrence after both the due date and `doneDate`, or null without a repeat. */
export function buildNextOccurrence(task: Task, doneDate: CalendarDate): Task | null {
  if (!task.repeat || task.dueAt === null) return null;
  const dueDate = getDueDate(task.dueAt);
  const recurrenceStartDate = task.recurrenceStartDate ?? dueDate;
  const afterDate = dueDate > doneDate ? dueDate : doneDate;
  const nextDate = getNextOccurrence(recurrenceStartDate, task.repeat, afterDate);
  return {
    ...moveOccurrence(task, nextDate, task.recurrenceTime ?? getDueTime(task.dueAt)),
    id: getNextOccurrenceId(task.id),
    done: false,
    doneAt: null,
    recurrenceStartDate,
    timeEntries: [],
    subtasks: task.subtasks.map((subtask) => ({
      ...subtask,
      id: getNextOccurrenceId(subtask.id),
      done: false,
      timeEntries: [],
    })),
  };
}

/** Marks a task as done. A repeating task also gets its next occurrence, in the same position. */
export function completeTask(list: ListFile, taskId: string, now: Date): ListFile {
  const index = findItemIndex(list.tasks, taskId);
  const task = list.tasks[index];
  if (!task || task.done) return list;

  const doneAt = now.toISOString();
  const updatedList = updateTask(list, taskId, () => ({ ...task, done: true, doneAt }));
  const nextTask = buildNextOccurrence(task, toCalendarDate(now));
  return nextTask ? insertTask(updatedList, nextTask, index) : updatedList;
}

function findUneditedNextOccurrence(list: ListFile, doneTask: Task): Task | undefined {
  if (doneTask.doneAt === null) return undefined;
  const expectedTask = buildNextOccurrence(doneTask, toCalendarDate(new Date(doneTask.doneAt)));
  if (!expectedTask) return undefined;
  const nextTask = findTask(list, expectedTask.id);
  return isJsonEqual(nextTask, expectedTask) ? nextTask : undefined;
}

/** Reverses `completeTask`. A next occurrence that was edited since then is kept. */
export function reopenTask(list: ListFile, taskId: string): ListFile {
  const task = findTask(list, taskId);
  if (!task?.done) return list;

  const updatedList = updateTask(list, taskId, () => ({ ...task, done: false, doneAt: null }));
  const nextTask = findUneditedNextOccurrence(list, task);
  return nextTask ? removeTask(updatedList, nextTask.id) : updatedList;
}
