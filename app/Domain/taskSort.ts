import { getDueTimestamp } from './dueAt';
import { compareByOrder, sortByOrder } from './itemOrder';
import type { Task } from './list';
import { compareText } from './textOrder';

export const TASK_SORTS = ['manual', 'title', 'dueDate'] as const;

export type TaskSort = (typeof TASK_SORTS)[number];
export type TaskComparator = (first: Task, second: Task) => number;

function compareByTitle(first: Task, second: Task): number {
  return compareText(first.title, second.title) || compareByOrder(first, second);
}

function getDoneTimestamp({ doneAt }: Task): number {
  return doneAt === null ? 0 : Date.parse(doneAt);
}

/** Compares by a numeric key, computed once per task, and then by manual order. */
function createKeyComparator(computeKey: (task: Task) => number): TaskComparator {
  const keyCache = new WeakMap<Task, number>();
  function getKey(task: Task): number {
    let key = keyCache.get(task);
    if (key === undefined) {
      key = computeKey(task);
      keyCache.set(task, key);
    }
    return key;
  }
  return (first, second) => getKey(first) - getKey(second) || compareByOrder(first, second);
}

export const TASK_COMPARATORS: Record<TaskSort, TaskComparator> = {
  manual: compareByOrder,
  title: compareByTitle,
  dueDate: createKeyComparator(getDueTimestamp),
};

export const compareByLatestDone = createKeyComparator((task) => -getDoneTimestamp(task));

export function sortOpenTasksFirst(tasks: Task[]): Task[] {
  return sortByOrder(tasks).sort((first, second) => Number(first.done) - Number(second.done));
}
