import { insertItem, removeItem, updateItem } from './itemEdits';
import { applyOrderChanges, getOrderAfterLast, planMove, sortByOrder } from './itemOrder';
import type { Subtask, Task } from './list';

function replaceSubtasks(task: Task, subtasks: Subtask[]): Task {
  return subtasks === task.subtasks ? task : { ...task, subtasks };
}

/** Adds `subtask` at the end of the manual order. */
export function addSubtask(task: Task, subtask: Subtask): Task {
  const order = getOrderAfterLast(task.subtasks);
  return insertSubtask(task, { ...subtask, order }, task.subtasks.length);
}

/** Inserts `subtask` at array position `index` with its own `order`, unless its id is in `task`. */
export function insertSubtask(task: Task, subtask: Subtask, index: number): Task {
  return replaceSubtasks(task, insertItem(task.subtasks, subtask, index));
}

export function updateSubtask(
  task: Task,
  subtaskId: string,
  update: (subtask: Subtask) => Subtask,
): Task {
  return replaceSubtasks(task, updateItem(task.subtasks, subtaskId, update));
}

export function removeSubtask(task: Task, subtaskId: string): Task {
  return replaceSubtasks(task, removeItem(task.subtasks, subtaskId));
}

export function reorderSubtask(task: Task, subtaskId: string, targetIndex: number): Task {
  const changes = planMove(sortByOrder(task.subtasks), subtaskId, targetIndex);
  return replaceSubtasks(task, applyOrderChanges(task.subtasks, changes));
}
