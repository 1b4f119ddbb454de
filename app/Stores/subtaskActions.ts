import { createId } from '@Domain/id';
import { findItemIndex } from '@Domain/itemEdits';
import { buildSubtask, type ListKey, type Subtask } from '@Domain/list';
import {
  addSubtask,
  insertSubtask,
  removeSubtask,
  reorderSubtask,
  updateSubtask,
} from '@Domain/subtaskEdits';
import type { TaskUpdate } from '@Domain/taskEdits';
import { getText } from '@Locales/getText';
import type { MessageStore } from './messageStore';

export type RemoveListener = (listKey: ListKey, taskId: string, subtaskId: string | null) => void;

export interface SubtaskActions {
  addSubtask: (listKey: ListKey, taskId: string, title: string) => void;
  renameSubtask: (listKey: ListKey, taskId: string, subtaskId: string, title: string) => void;
  setSubtaskDone: (listKey: ListKey, taskId: string, subtaskId: string, done: boolean) => void;
  reorderSubtask: (listKey: ListKey, taskId: string, subtaskId: string, index: number) => void;
  /** Offers undo. */
  deleteSubtask: (listKey: ListKey, taskId: string, subtaskId: string) => void;
}

interface Dependencies {
  messages: MessageStore;
  editTask: (listKey: ListKey, taskId: string, update: TaskUpdate) => void;
  notifyRemoval: RemoveListener;
}

export function createSubtaskActions({
  messages,
  editTask,
  notifyRemoval,
}: Dependencies): SubtaskActions {
  function editSubtask(
    listKey: ListKey,
    taskId: string,
    subtaskId: string,
    changes: Partial<Subtask>,
  ): void {
    editTask(listKey, taskId, (task) =>
      updateSubtask(task, subtaskId, (subtask) => ({ ...subtask, ...changes })),
    );
  }

  function deleteSubtask(listKey: ListKey, taskId: string, subtaskId: string): void {
    notifyRemoval(listKey, taskId, subtaskId);
    editTask(listKey, taskId, (task) => {
      const index = findItemIndex(task.subtasks, subtaskId);
      const subtask = task.subtasks[index];
      if (!subtask) return task;
      messages.showUndo(getText('listDetail.messages.subtaskDeleted'), () =>
        editTask(listKey, taskId, (currentTask) => insertSubtask(currentTask, subtask, index)),
      );
      return removeSubtask(task, subtaskId);
    });
  }

  return {
    addSubtask: (listKey, taskId, title) =>
      editTask(listKey, taskId, (task) =>
        addSubtask(task, buildSubtask({ id: createId(), title })),
      ),
    renameSubtask: (listKey, taskId, subtaskId, title) =>
      editSubtask(listKey, taskId, subtaskId, { title }),
    setSubtaskDone: (listKey, taskId, subtaskId, done) =>
      editSubtask(listKey, taskId, subtaskId, { done }),
    reorderSubtask: (listKey, taskId, subtaskId, index) =>
      editTask(listKey, taskId, (task) => reorderSubtask(task, subtaskId, index)),
    deleteSubtask,
  };
}
