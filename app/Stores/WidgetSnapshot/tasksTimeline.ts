import { formatAppLink } from '@Domain/appLink';
import { addCalendarDays, type CalendarDate, toLocalInstant } from '@Domain/calendarDate';
import { getDueDate, getDueTime, getDueTimestamp } from '@Domain/dueAt';
import type { ListFile, Task } from '@Domain/list';
import { TASK_COMPARATORS } from '@Domain/taskSort';
import { resolveThemeId, type ThemeId } from '@Domain/themeId';
import type { TaskRow, TasksContent, WidgetTimeline } from '@Domain/widgetSnapshot';
import { formatRelativeDate, formatTime } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import { buildContentTimeline, buildMessageTimeline, MAX_ROW_COUNT } from './timeline';

/** The chosen list, or the reason that there is none to show. */
export type WidgetList = ListFile | 'noList' | 'lockedList' | 'missingList';

const LIST_PICKER_URL = formatAppLink({ target: 'widgetList' });

function describeDueAt(
  dueAt: string | null,
  date: CalendarDate,
  themeId: ThemeId,
): Pick<TaskRow, 'detail' | 'tint'> {
  if (dueAt === null) return { detail: '', tint: 'textSecondary' };
  const dueDate = getDueDate(dueAt);
  if (dueDate < date) return { detail: formatRelativeDate(dueDate, date), tint: 'rose' };
  const dueTime = getDueTime(dueAt);
  return { detail: dueTime ? formatTime(dueTime) : getText('common.today'), tint: themeId };
}

/** Shows the open tasks that are overdue, due on the date or undated, in that order. */
export function buildTasksTimeline(
  list: WidgetList,
  today: CalendarDate,
  appThemeId: ThemeId,
): WidgetTimeline<TasksContent> {
  if (typeof list === 'string') return buildMessageTimeline(LIST_PICKER_URL, today, list);
  if (list.locked) return buildMessageTimeline(LIST_PICKER_URL, today, 'lockedList');

  const listId = list.id;
  const themeId = resolveThemeId(list.theme, appThemeId);
  const openTasks = list.tasks.filter((task) => !task.done).sort(TASK_COMPARATORS.dueDate);
  const dueTimestamps = openTasks.filter(({ dueAt }) => dueAt !== null).map(getDueTimestamp);
  const undatedTasks = openTasks.slice(dueTimestamps.length);

  function buildRow({ id, title, dueAt }: Task, date: CalendarDate): TaskRow {
    const url = formatAppLink({ target: 'task', listId, taskId: id });
    return { title, url, ...describeDueAt(dueAt, date, themeId) };
  }

  return buildContentTimeline(formatAppLink({ target: 'list', listId }), today, (date) => {
    const endTimestamp = toLocalInstant(addCalendarDays(date, 1), '00:00').getTime();
    const dueTaskCount = dueTimestamps.findLastIndex((timestamp) => timestamp < endTimestamp) + 1;
    const dueTasks = openTasks.slice(0, Math.min(dueTaskCount, MAX_ROW_COUNT));
    const visibleTasks = [...dueTasks, ...undatedTasks.slice(0, MAX_ROW_COUNT - dueTasks.length)];
    return {
      listName: list.name,
      countLabel: getText('widgets.toDoCount', { count: dueTaskCount + undatedTasks.length }),
      themeId,
      addLabel: getText('widgets.addTask'),
      addUrl: formatAppLink({ target: 'quickAdd', listId }),
      rows: visibleTasks.map((task) => buildRow(task, date)),
      emptyLabel: getText('widgets.nothingToday'),
    };
  });
}
