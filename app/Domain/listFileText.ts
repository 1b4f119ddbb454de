import type { ListFile, Subtask, Task, TimeEntry } from './list';

const LIST_KEYS: (keyof ListFile)[] = [
  'formatVersion',
  'id',
  'name',
  'locked',
  'theme',
  'createdAt',
  'updatedAt',
  'tasks',
];
const TASK_KEYS: (keyof Task)[] = [
  'id',
  'title',
  'done',
  'doneAt',
  'notesHtml',
  'subtasks',
  'dueAt',
  'reminderMinutesBefore',
  'urgent',
  'important',
  'order',
  'timeEntries',
  'repeat',
  'recurrenceStartDate',
  'recurrenceTime',
];
const SUBTASK_KEYS: (keyof Subtask)[] = ['id', 'title', 'done', 'order', 'timeEntries'];
const TIME_ENTRY_KEYS: (keyof TimeEntry)[] = ['startedAt', 'seconds', 'mode'];

/** Puts `knownKeys` first, then unknown keys, sorted. Returns `item` itself if it is in order. */
function orderKeys<Item extends object>(item: Item, knownKeys: (keyof Item)[]): Item {
  let index = 0;
  for (const key in item) {
    if (key !== knownKeys[index]) {
      const keys = [...knownKeys, ...Object.keys(item).sort()];
      // JSON.stringify omits the keys that stay undefined.
      return { ...Object.fromEntries(keys.map((orderedKey) => [orderedKey, undefined])), ...item };
    }
    index += 1;
  }
  return item;
}

function orderTimedItemKeys<Item extends Subtask>(item: Item, knownKeys: (keyof Item)[]): Item {
  if (item.timeEntries.length === 0) return orderKeys(item, knownKeys);
  const timeEntries = item.timeEntries.map((entry) => orderKeys(entry, TIME_ENTRY_KEYS));
  return { ...orderKeys(item, knownKeys), timeEntries };
}

function orderTaskKeys(task: Task): Task {
  if (task.subtasks.length === 0) return orderTimedItemKeys(task, TASK_KEYS);
  const subtasks = task.subtasks.map((subtask) => orderTimedItemKeys(subtask, SUBTASK_KEYS));
  return { ...orderTimedItemKeys(task, TASK_KEYS), subtasks };
}

/** Returns indented JSON with a stable key order and a final newline. Checks no limit. */
export function formatListText(list: ListFile): string {
  const orderedList = { ...orderKeys(list, LIST_KEYS), tasks: list.tasks.map(orderTaskKeys) };
  return `${JSON.stringify(orderedList, null, 2)}\n`;
}
