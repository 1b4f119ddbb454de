import { parseFields, parseVersionedJson } from './jsonFile';
import {
  exceedsByteLimit,
  MAX_BYTES_PER_CODE_UNIT,
  MAX_LIST_BYTES,
  MAX_TASK_COUNT,
} from './limits';
import type { ListFile, Task } from './list';
import { ListFileError } from './listFileError';
import { ListFileSchema } from './listFileSchema';
import { formatListText } from './listFileText';

export { ListFileError };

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
  const list = parseFields(ListFileSchema, value);
  assertUniqueIds(list.tasks);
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
  tasks.forEach((task, index) => {
    const isUnchanged = task === previousTasks[index] || task === previousTasks[index + indexShift];
    if (!isUnchanged) editedIds.add(task.id);
  });
  return tasks.filter((task) => editedIds.has(task.id));
}

/**
 * Throws a `ListFileError` if `parseListFile` would reject `list`, an edit of the valid
 * `previousList`. Takes and returns an upper bound of the file size in bytes, so that only the
 * edited tasks are serialized until that bound reaches the limit.
 */
export function validateListEdit(
  previousList: ListFile,
  list: ListFile,
  previousSizeBound: number,
): number {
  assertTaskCount(list);
  const editedPart = { ...list, tasks: findEditedTasks(previousList.tasks, list.tasks) };
  assertUniqueIds(parseFields(ListFileSchema, editedPart).tasks);
  const sizeBound = previousSizeBound + formatListText(editedPart).length * MAX_BYTES_PER_CODE_UNIT;
  if (sizeBound <= MAX_LIST_BYTES) return sizeBound;
  return new TextEncoder().encode(serializeListFile(list)).length;
}
