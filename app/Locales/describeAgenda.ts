import type { AgendaOverview } from '@Domain/agenda';
import type { CalendarDate } from '@Domain/calendarDate';
import { getDueDate, getDueTime } from '@Domain/dueAt';
import type { DatedTask } from '@Domain/listSummary';
import { formatDueAt, formatTime } from './formatDate';
import { getText } from './getText';

interface AgendaDescription {
  headline: string;
  detail: string;
  doneCount: number;
  totalCount: number;
}

function describeNextTask(task: DatedTask, today: CalendarDate): string {
  const title = task.title ?? '';
  if (task.dueAt === today) return getText('today.nextTask', { title });
  if (getDueDate(task.dueAt) < today) return getText('today.overdueTask', { title });
  const time = getDueDate(task.dueAt) === today ? getDueTime(task.dueAt) : null;
  const date = time === null ? formatDueAt(task.dueAt, today) : formatTime(time);
  return getText('today.nextTaskWithDate', { title, date });
}

/** Describes the tasks due today or, when no task has a due date, all open tasks. */
export function describeAgenda(overview: AgendaOverview, today: CalendarDate): AgendaDescription {
  const { nextTask, dueTaskCount, doneTodayCount, openTaskCount, taskCount } = overview;
  if (nextTask === null) {
    return {
      headline: getText('today.openCount', { count: openTaskCount }),
      detail: getText('today.openListCount', { count: overview.listsWithOpenTasksCount }),
      doneCount: taskCount - openTaskCount,
      totalCount: taskCount,
    };
  }
  const isAllDone = dueTaskCount === 0 && doneTodayCount > 0;
  return {
    headline: getText(isAllDone ? 'today.allDone' : 'today.dueCount', { count: dueTaskCount }),
    detail: describeNextTask(nextTask, today),
    doneCount: doneTodayCount,
    totalCount: doneTodayCount + dueTaskCount,
  };
}
