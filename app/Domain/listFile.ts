import { parseVersionedJson } from './jsonFile';
import {
  exceedsByteLimit,
  MAX_BYTES_PER_CODE_UNIT,
  MAX_LIST_BYTES,
  MAX_TASK_COUNT,
} from './limits';
import type { ListFile, Task } from './list';
import { ListFileError } from './listFileError';
import { parseListFields } from './listFileSchema';
import { formatListText } from './listFileText';

export { ListFileError };

/** A high estimate of the file size of a list, in bytes, by its `tasks` array. */
const sizeEstimates = new WeakMap<Task[], number>();

function assertTextSize(text: string): void {
  if (exceedsByteLimit(text, MAX_LIST_BYTES)) throw new ListFileError({ kind: 'tooLarge' });
}

function assertTaskCount(list: object): void {
  if ('tasks' in list && Array.isArray(list.tasks) && list.tasks.length > MAX_TASK_COUNT) {
    throw new ListFileError({ kind: 'tooManyTasks' });
  }
}

function findDuplicateIndex(items: { id: string }[]): number {
  if (items.length < 2) return -1;
  const ids = new Set<string>();
  return items.findIndex(({ id }, index) => ids.add(id).size === index);
}

function assertUniqueIds(tasks: Task[]): void {
  const duplicateIndex = findDuplicateIndex(tasks);
  if (duplicateIndex !== -1) {
    throw new ListFileError({ kind: 'duplicateId', fieldPath: ['tasks', duplicateIndex, 'id'] });
  }
  tasks.forEach((task, taskIndex) => {
    const subtaskIndex = findDuplicateIndex(task.subtasks);
    if (subtaskIndex === -1) return;
    const fieldPath = ['tasks', taskIndex, 'subtasks', subtaskIndex, 'id'];
    throw new ListFileError({ kind: 'duplicateId', fieldPath });
  });
}

/** Throws a `ListFileError` when `text` is not a valid version 1 list. */
export function parseListFile(text: string): ListFile {
  assertTextSize(text);
  const value = parseVersionedJson(text);
  assertTaskCount(value);
  const list = parseListFields(value);
  assertUniqueIds(list.tasks);
  sizeEstimates.set(list.tasks, text.length * MAX_BYTES_PER_CODE_UNIT);
  return list;
}

/** Throws a `ListFileError` when `list` exceeds the size limit or the task limit. */
export function serializeListFile(list: ListFile): string {
  assertTaskCount(list);
  const text = formatListText(list);
  assertTextSize(text);
  return text;
}

/** Returns every task that an edit may have added or changed, and any task that shares its id. */
function findEditedTasks(previousTasks: Task[], tasks: Task[]): Task[] {
  const indexShift = previousTasks.length - tasks.length;
  const editedIds = new Set<string>();
  let lastMatchIndex = -1;
  tasks.forEach((task, index) => {
    // An unchanged task keeps its index, counted from the start or from the end, and matches once.
    const matchIndex = task === previousTasks[index] ? index : index + indexShift;
    if (matchIndex > lastMatchIndex && task === previousTasks[matchIndex]) {
      lastMatchIndex = matchIndex;
    } else {
      editedIds.add(task.id);
    }
  });
  return tasks.filter((task) => editedIds.has(task.id));
}

/**
 * Throws a `ListFileError` if `parseListFile` would reject the file of `list`. Tasks that are also
 * in `validTasks` are not validated again, which keeps an edit of a long list quick.
 */
export function assertValidEdit(validTasks: Task[], list: ListFile): void {
  assertTaskCount(list);
  const editedPart = { ...list, tasks: findEditedTasks(validTasks, list.tasks) };
  assertUniqueIds(parseListFields(editedPart).tasks);

  const addedSize = formatListText(editedPart).length * MAX_BYTES_PER_CODE_UNIT;
  let size = (sizeEstimates.get(validTasks) ?? Infinity) + addedSize;
  if (size > MAX_LIST_BYTES) size = new TextEncoder().encode(serializeListFile(list)).length;
  sizeEstimates.set(list.tasks, size);
}
