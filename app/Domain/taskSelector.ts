import { type ChangedRange, findChangedRange } from './changedRange';
import type { Task } from './list';
import type { TaskComparator } from './taskSort';

/** Past this many changed tasks, sorting again is cheaper than patching. */
const MAX_PATCHED_TASK_COUNT = 32;

type TaskSelector = (tasks: readonly Task[]) => Task[];

/** Binary search. Returns null on a tie, which only a stable sort of the source array resolves. */
function findInsertionIndex(
  sortedTasks: readonly Task[],
  task: Task,
  compare: TaskComparator,
): number | null {
  let low = 0;
  let high = sortedTasks.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const comparison = compare(task, sortedTasks[middle] ?? task);
    if (comparison === 0) return null;
    if (comparison < 0) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Returns null when the change needs a full sort. */
function patchSortedTasks(
  sortedTasks: Task[],
  { removedTasks, addedTasks }: ChangedRange,
  compare: TaskComparator,
): Task[] | null {
  const changeCount = removedTasks.length + addedTasks.length;
  if (changeCount === 0) return sortedTasks;
  if (changeCount > MAX_PATCHED_TASK_COUNT) return null;

  const patchedTasks = sortedTasks.slice();
  for (const task of removedTasks) patchedTasks.splice(patchedTasks.indexOf(task), 1);
  for (const task of addedTasks) {
    const index = findInsertionIndex(patchedTasks, task, compare);
    if (index === null) return null;
    patchedTasks.splice(index, 0, task);
  }
  return patchedTasks;
}

/**
 * Creates a memoized `tasks.filter(isIncluded).sort(compare)`. After an edit it patches its previous
 * result, so a list of 10,000 tasks costs about 14 comparisons instead of 130,000. The result keeps
 * its identity while no included task changes.
 */
export function createTaskSelector(
  isIncluded: (task: Task) => boolean,
  compare: TaskComparator,
): TaskSelector {
  let previousTasks: readonly Task[] = [];
  let sortedTasks: Task[] = [];

  return (tasks) => {
    if (tasks === previousTasks) return sortedTasks;
    const { removedTasks, addedTasks } = findChangedRange(previousTasks, tasks);
    const includedRange = {
      removedTasks: removedTasks.filter(isIncluded),
      addedTasks: addedTasks.filter(isIncluded),
    };
    sortedTasks =
      patchSortedTasks(sortedTasks, includedRange, compare) ??
      tasks.filter(isIncluded).sort(compare);
    previousTasks = tasks;
    return sortedTasks;
  };
}
