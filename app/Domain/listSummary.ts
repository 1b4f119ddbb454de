import { millisecondsInDay } from 'date-fns/constants';
import { type CalendarDate, toCalendarDate } from './calendarDate';
import type { ListFile, Task, TimeEntry } from './list';

// Longer than the longest calendar day in any time zone.
const RECENT_COMPLETION_MS = 2 * millisecondsInDay;
// Longer than a calendar week.
const RECENT_TIME_ENTRY_MS = 8 * millisecondsInDay;

/** An open task that has a due date. */
export interface DatedTask {
  id: string;
  dueAt: string;
  reminderMinutesBefore: number | null;
  /** Null in a locked list. */
  title: string | null;
}

/** What the app knows about a list without reading its file. */
export interface ListSummary {
  id: string;
  name: string;
  locked: boolean;
  theme: string;
  taskCount: number;
  openTaskCount: number;
  datedTasks: DatedTask[];
  /** The `doneAt` of each recently completed task, for `countTasksDoneOn`. */
  recentDoneTimes: string[];
  /** The past week's time entries of tasks and subtasks. Empty in a locked list. */
  recentTimeEntries: Pick<TimeEntry, 'startedAt' | 'seconds'>[];
}

export function lockSummary(summary: ListSummary): ListSummary {
  const datedTasks = summary.datedTasks.map((task) => ({ ...task, title: null }));
  return { ...summary, locked: true, datedTasks, recentTimeEntries: [] };
}

function findRecentTimeEntries(tasks: Task[], now: Date): ListSummary['recentTimeEntries'] {
  const earliestTime = now.getTime() - RECENT_TIME_ENTRY_MS;
  const recentEntries: ListSummary['recentTimeEntries'] = [];

  function addIfRecent({ startedAt, seconds }: TimeEntry): void {
    if (Date.parse(startedAt) >= earliestTime) recentEntries.push({ startedAt, seconds });
  }

  for (const task of tasks) {
    task.timeEntries.forEach(addIfRecent);
    for (const subtask of task.subtasks) subtask.timeEntries.forEach(addIfRecent);
  }
  return recentEntries;
}

export function summarizeList(list: ListFile, now: Date): ListSummary {
  const { id, name, locked, theme, tasks } = list;
  const earliestDoneTime = now.getTime() - RECENT_COMPLETION_MS;
  const datedTasks: DatedTask[] = [];
  const recentDoneTimes: string[] = [];
  let openTaskCount = 0;

  for (const task of tasks) {
    const { done, doneAt, dueAt, reminderMinutesBefore, title } = task;
    if (!done) {
      openTaskCount += 1;
      if (dueAt !== null) datedTasks.push({ id: task.id, dueAt, reminderMinutesBefore, title });
    } else if (doneAt !== null && Date.parse(doneAt) >= earliestDoneTime) {
      recentDoneTimes.push(doneAt);
    }
  }

  const summary = {
    id,
    name,
    locked,
    theme,
    taskCount: tasks.length,
    openTaskCount,
    datedTasks,
    recentDoneTimes,
    recentTimeEntries: findRecentTimeEntries(tasks, now),
  };
  return locked ? lockSummary(summary) : summary;
}

export function countTasksDoneOn(summary: ListSummary, today: CalendarDate): number {
  return summary.recentDoneTimes.filter((doneAt) => toCalendarDate(new Date(doneAt)) === today)
    .length;
}
