import { getAgendaDate } from './agenda';
import type { CalendarDate } from './calendarDate';
import { getDueDate } from './dueAt';
import { sortByOrder } from './itemOrder';
import type { Task } from './list';
import type { ListContent } from './listContent';
import type { ListEntry } from './listEntry';
import { TASK_COMPARATORS } from './taskSort';

interface TaskRow {
  kind: 'task';
  key: string;
  entry: ListEntry;
  task: Task;
}

export type HeaderRow = { key: string; taskCount: number } & (
  | { kind: 'overdueHeader' }
  | { kind: 'dateHeader'; date: CalendarDate }
  | { kind: 'listHeader'; entry: ListEntry }
);

export type AgendaRow = HeaderRow | TaskRow;

function buildTaskRow(entry: ListEntry, task: Task): TaskRow {
  return { kind: 'task', key: `${entry.key}/${task.id}`, entry, task };
}

function buildSection(header: HeaderRow, taskRows: TaskRow[]): AgendaRow[] {
  return taskRows.length === 0 ? [] : [header, ...taskRows];
}

/** Lists the open tasks of `date` by due time. On `today`, overdue tasks come first. */
export function buildDateRows(
  contents: ListContent[],
  date: CalendarDate,
  today: CalendarDate,
): AgendaRow[] {
  const overdueRows: TaskRow[] = [];
  const dueRows: TaskRow[] = [];
  for (const { entry, list } of contents) {
    for (const task of list.tasks) {
      if (task.done || task.dueAt === null || getAgendaDate(task.dueAt, today) !== date) continue;
      const rows = getDueDate(task.dueAt) < today ? overdueRows : dueRows;
      rows.push(buildTaskRow(entry, task));
    }
  }
  for (const rows of [overdueRows, dueRows]) {
    rows.sort((first, second) => TASK_COMPARATORS.dueDate(first.task, second.task));
  }
  return [
    ...buildSection(
      { kind: 'overdueHeader', key: 'overdue', taskCount: overdueRows.length },
      overdueRows,
    ),
    ...buildSection({ kind: 'dateHeader', key: date, date, taskCount: dueRows.length }, dueRows),
  ];
}

/** Lists the open tasks of each list in manual order. */
export function buildListRows(contents: ListContent[]): AgendaRow[] {
  return contents.flatMap(({ entry, list }) => {
    const openTasks = sortByOrder(list.tasks.filter((task) => !task.done));
    const taskRows = openTasks.map((task) => buildTaskRow(entry, task));
    return buildSection(
      { kind: 'listHeader', key: entry.key, entry, taskCount: taskRows.length },
      taskRows,
    );
  });
}
