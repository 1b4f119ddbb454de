import { findItemIndex, insertItem, removeItem, updateItem } from './itemEdits';
import { applyOrderChanges, getOrderBeforeFirst, planMove, sortByOrder } from './itemOrder';
import type { ListFile, Task } from './list';

export const REORDER_STEPS = ['top', 'up', 'down', 'bottom'] as const;

export type ReorderStep = (typeof REORDER_STEPS)[number];
/** An index among the open tasks, or a move relative to the task's current index. */
export type ReorderTarget = number | ReorderStep;
export type TaskUpdate = (task: Task) => Task;

/** Returns `list` itself when `tasks` is unchanged, so that an edit with no effect writes nothing. */
function replaceTasks(list: ListFile, tasks: Task[]): ListFile {
  return tasks === list.tasks ? list : { ...list, tasks };
}

export function findTask(list: ListFile, taskId: string): Task | undefined {
  return list.tasks.find((task) => task.id === taskId);
}

/** Adds `task` at the top of the manual order, next to the quick-add field. */
export function addTask(list: ListFile, task: Task): ListFile {
  return insertTask(list, { ...task, order: getOrderBeforeFirst(list.tasks) }, 0);
}

/** Inserts `task` at array position `index` with its own `order`, unless its id is in `list`. */
export function insertTask(list: ListFile, task: Task, index: number): ListFile {
  return replaceTasks(list, insertItem(list.tasks, task, index));
}

export function updateTask(list: ListFile, taskId: string, update: TaskUpdate): ListFile {
  return replaceTasks(list, updateItem(list.tasks, taskId, update));
}

export function removeTask(list: ListFile, taskId: string): ListFile {
  return replaceTasks(list, removeItem(list.tasks, taskId));
}

function resolveTargetIndex(openTasks: Task[], taskId: string, target: ReorderTarget): number {
  if (typeof target === 'number') return target;
  const index = findItemIndex(openTasks, taskId);
  const lastIndex = openTasks.length - 1;
  return {
    top: 0,
    up: Math.max(index - 1, 0),
    down: Math.min(index + 1, lastIndex),
    bottom: lastIndex,
  }[target];
}

/** Moves an open task within the manual order of the open tasks. */
export function reorderTask(list: ListFile, taskId: string, target: ReorderTarget): ListFile {
  const openTasks = sortByOrder(list.tasks.filter((task) => !task.done));
  const changes = planMove(openTasks, taskId, resolveTargetIndex(openTasks, taskId, target));
  return replaceTasks(list, applyOrderChanges(list.tasks, changes));
}
