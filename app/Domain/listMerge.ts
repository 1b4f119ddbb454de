import { isJsonEqual } from './jsonEquality';
import {
  buildSubtask,
  buildTask,
  type ListFile,
  type Subtask,
  type Task,
  type TimeEntry,
} from './list';

type MergeItem<Item> = (baseItem: Item | undefined, localItem: Item, remoteItem: Item) => Item;

/** Takes the remote value of each field that the local side left as it is in the base. */
function mergeFields<Item extends object>(
  baseItem: Item | undefined,
  localItem: Item,
  remoteItem: Item,
): Item {
  const mergedItem = { ...remoteItem, ...localItem };
  for (const key of Object.keys(mergedItem) as (keyof Item)[]) {
    const value = isJsonEqual(baseItem?.[key], localItem[key]) ? remoteItem[key] : localItem[key];
    if (value === undefined) delete mergedItem[key];
    else mergedItem[key] = value;
  }
  return mergedItem;
}

function mergeItems<Item>(
  baseItems: Item[] | undefined,
  localItems: Item[],
  remoteItems: Item[],
  identityKey: keyof Item,
  mergeItem: MergeItem<Item>,
): Item[] {
  const baseById = new Map(baseItems?.map((item) => [item[identityKey], item]));
  const remoteById = new Map(remoteItems.map((item) => [item[identityKey], item]));
  const localIds = new Set(localItems.map((item) => item[identityKey]));

  function isAddedOrEdited(item: Item): boolean {
    return !isJsonEqual(baseById.get(item[identityKey]), item);
  }

  const mergedLocalItems = localItems.flatMap((localItem) => {
    const id = localItem[identityKey];
    const remoteItem = remoteById.get(id);
    if (remoteItem === undefined) return isAddedOrEdited(localItem) ? [localItem] : [];
    if (!isAddedOrEdited(remoteItem)) return [localItem];
    return [mergeItem(baseById.get(id), localItem, remoteItem)];
  });
  const remoteOnlyItems = remoteItems.filter(
    (item) => !localIds.has(item[identityKey]) && isAddedOrEdited(item),
  );
  return [...mergedLocalItems, ...remoteOnlyItems];
}

function mergeTimedItem<Item extends { timeEntries: TimeEntry[] }>(
  baseItem: Item | undefined,
  localItem: Item,
  remoteItem: Item,
): Item {
  const timeEntries = mergeItems<TimeEntry>(
    baseItem?.timeEntries,
    localItem.timeEntries,
    remoteItem.timeEntries,
    'startedAt',
    mergeFields,
  );
  return { ...mergeFields(baseItem, localItem, remoteItem), timeEntries };
}

function mergeTask(baseTask: Task | undefined, localTask: Task, remoteTask: Task): Task {
  const task = mergeTimedItem(baseTask, localTask, remoteTask);
  const subtasks = mergeItems<Subtask>(
    baseTask?.subtasks,
    localTask.subtasks,
    remoteTask.subtasks,
    'id',
    mergeTimedItem,
  );
  if (localTask.done === remoteTask.done) return { ...task, subtasks };
  // doneAt belongs to done, so both come from the same side.
  const { doneAt } = task.done === localTask.done ? localTask : remoteTask;
  return { ...task, subtasks, doneAt };
}

/**
 * Merges three-way by id and field. Additions from both sides stay, an edit beats a delete,
 * `locked` beats unlocked, and the local value wins where both sides changed one field.
 */
export function mergeLists(
  baseList: ListFile,
  localList: ListFile,
  remoteList: ListFile,
): ListFile {
  const isRemoteNewer = Date.parse(remoteList.updatedAt) > Date.parse(localList.updatedAt);
  return {
    ...mergeFields(baseList, localList, remoteList),
    locked: localList.locked || remoteList.locked,
    updatedAt: isRemoteNewer ? remoteList.updatedAt : localList.updatedAt,
    tasks: mergeItems(baseList.tasks, localList.tasks, remoteList.tasks, 'id', mergeTask),
  };
}

/** Pairs the items that both sides have, as `[localItem, remoteItem]`. */
function pairById<Item extends { id: string }>(
  localItems: Item[],
  remoteItems: Item[],
): [Item, Item][] {
  const localById = new Map(localItems.map((item) => [item.id, item]));
  return remoteItems.flatMap((remoteItem): [Item, Item][] => {
    const localItem = localById.get(remoteItem.id);
    return localItem ? [[localItem, remoteItem]] : [];
  });
}

/**
 * Builds a base with default values, so that a value set on only one side counts as an addition.
 * `title` and `order` are always set: taking them from `remoteTask` makes the local value win.
 */
function buildDefaultBase([localTask, remoteTask]: [Task, Task]): Task {
  const subtasks = pairById(localTask.subtasks, remoteTask.subtasks).map(
    ([, { id, title, order }]) => buildSubtask({ id, title, order }),
  );
  const { id, title, order } = remoteTask;
  return buildTask({ id, title, order, subtasks });
}

/** Merges two lists that have no common base, so that nothing counts as deleted or cleared. */
export function mergeWithoutBase(localList: ListFile, remoteList: ListFile): ListFile {
  const { formatVersion, id, name, locked, theme, createdAt, updatedAt } = remoteList;
  const tasks = pairById(localList.tasks, remoteList.tasks).map(buildDefaultBase);
  const baseList = { formatVersion, id, name, locked, theme, createdAt, updatedAt, tasks };
  return mergeLists(baseList, localList, remoteList);
}
