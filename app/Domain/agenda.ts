import { addCalendarDays, type CalendarDate, toCalendarDate } from './calendarDate';
import { buildDueAt, getDueDate, getDueTime, getDueTimestamp } from './dueAt';
import type { Task } from './list';
import { countTasksDoneOn, type DatedTask, type ListSummary } from './listSummary';

export interface AgendaOverview {
  /** Open tasks that are overdue or due today. */
  dueTaskCount: number;
  doneTodayCount: number;
  openTaskCount: number;
  taskCount: number;
  listsWithOpenTasksCount: number;
  /** The first task due today; otherwise the earliest. Null when no open task has a due date. */
  nextTask: DatedTask | null;
}

/** Returns the date that lists a task due at `dueAt`. An overdue task is listed on `today`. */
export function getAgendaDate(dueAt: string, today: CalendarDate): CalendarDate {
  const dueDate = getDueDate(dueAt);
  return dueDate < today ? today : dueDate;
}

function findEarliestTask(tasks: DatedTask[]): DatedTask | null {
  if (tasks.length === 0) return null;
  return tasks.reduce((earliest, task) =>
    getDueTimestamp(task) < getDueTimestamp(earliest) ? task : earliest,
  );
}

export function buildAgendaOverview(summaries: ListSummary[], today: CalendarDate): AgendaOverview {
  const sumCounts = (getCount: (summary: ListSummary) => number): number =>
    summaries.reduce((total, summary) => total + getCount(summary), 0);
  const datedTasks = summaries.flatMap((summary) => summary.datedTasks);
  const dueTasks = datedTasks.filter(({ dueAt }) => getAgendaDate(dueAt, today) === today);
  const todayTasks = dueTasks.filter(({ dueAt }) => getDueDate(dueAt) === today);

  return {
    dueTaskCount: dueTasks.length,
    doneTodayCount: sumCounts((summary) => countTasksDoneOn(summary, today)),
    openTaskCount: sumCounts((summary) => summary.openTaskCount),
    taskCount: sumCounts((summary) => summary.taskCount),
    listsWithOpenTasksCount: summaries.filter((summary) => summary.openTaskCount > 0).length,
    nextTask: findEarliestTask(todayTasks) ?? findEarliestTask(datedTasks),
  };
}

export function countTasksByAgendaDate(
  summaries: ListSummary[],
  today: CalendarDate,
): Map<CalendarDate, number> {
  const taskCounts = new Map<CalendarDate, number>();
  for (const { dueAt } of summaries.flatMap((summary) => summary.datedTasks)) {
    const date = getAgendaDate(dueAt, today);
    taskCounts.set(date, (taskCounts.get(date) ?? 0) + 1);
  }
  return taskCounts;
}

/** A time entry counts for the date on which it started. */
export function sumFocusSecondsByDate(summaries: ListSummary[]): Map<CalendarDate, number> {
  const secondsByDate = new Map<CalendarDate, number>();
  for (const { startedAt, seconds } of summaries.flatMap((summary) => summary.recentTimeEntries)) {
    const date = toCalendarDate(new Date(startedAt));
    secondsByDate.set(date, (secondsByDate.get(date) ?? 0) + seconds);
  }
  return secondsByDate;
}

/** Moves one occurrence to the day after `today`. Its time and its repeat schedule stay. */
export function postponeTask(task: Task, today: CalendarDate): Task {
  if (task.dueAt === null) return task;
  const dueAt = buildDueAt(addCalendarDays(today, 1), getDueTime(task.dueAt));
  if (task.repeat === undefined) return { ...task, dueAt };
  return {
    ...task,
    dueAt,
    recurrenceStartDate: task.recurrenceStartDate ?? getDueDate(task.dueAt),
  };
}
