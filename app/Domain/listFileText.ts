import type { ListFile, Subtask, Task, TimeEntry } from './list';

// Each function lists the known keys in file order. Object.assign then appends the unknown ones.

function orderTimeEntryKeys(entry: TimeEntry): TimeEntry {
  const { startedAt, seconds, mode } = entry;
  return Object.assign({ startedAt, seconds, mode }, entry);
}

function orderSubtaskKeys(subtask: Subtask): Subtask {
  const { id, title, done, order, timeEntries } = subtask;
  const orderedSubtask = Object.assign({ id, title, done, order, timeEntries }, subtask);
  orderedSubtask.timeEntries = timeEntries.map(orderTimeEntryKeys);
  return orderedSubtask;
}

function orderTaskKeys(task: Task): Task {
  const knownFields: Task = {
    id: task.id,
    title: task.title,
    done: task.done,
    doneAt: task.doneAt,
    notesHtml: task.notesHtml,
    subtasks: task.subtasks,
    dueAt: task.dueAt,
    reminderMinutesBefore: task.reminderMinutesBefore,
    urgent: task.urgent,
    important: task.important,
    order: task.order,
    timeEntries: task.timeEntries,
    repeat: task.repeat,
    recurrenceStartDate: task.recurrenceStartDate,
  };
  const orderedTask = Object.assign(knownFields, task);
  orderedTask.subtasks = task.subtasks.map(orderSubtaskKeys);
  orderedTask.timeEntries = task.timeEntries.map(orderTimeEntryKeys);
  return orderedTask;
}

/** Returns indented JSON with a stable key order and a final newline. Checks no limit. */
export function formatListText(list: ListFile): string {
  const { formatVersion, id, name, locked, theme, createdAt, updatedAt, tasks } = list;
  const knownFields = { formatVersion, id, name, locked, theme, createdAt, updatedAt, tasks };
  const orderedList = Object.assign(knownFields, list);
  orderedList.tasks = tasks.map(orderTaskKeys);
  return `${JSON.stringify(orderedList, null, 2)}\n`;
}
