import { type CalendarDate, toCalendarDate } from '@Domain/calendarDate';
import { createId } from '@Domain/id';
import { findItemIndex } from '@Domain/itemEdits';
import { buildTask, type ListFile, type ListKey, type Task } from '@Domain/list';
import { toLockableContent } from '@Domain/listLock';
import { buildNextOccurrence, completeTask, reopenTask } from '@Domain/repeatingTask';
import {
  addTask,
  findTask,
  insertTask,
  removeTask,
  type ReorderTarget,
  reorderTask,
  type TaskUpdate,
  updateTask,
} from '@Domain/taskEdits';
import { formatDueAt } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import type { DocumentsStore } from './documentsStore';
import type { LibraryStore } from './libraryStore';
import type { LockStore } from './lockStore';
import type { MessageStore } from './messageStore';
import { runAuthorized } from './runAuthorized';
import { createSubtaskActions, type RemoveListener, type SubtaskActions } from './subtaskActions';
import { transferTask } from './transferTask';

export interface NewTask {
  title: string;
  dueAt?: string | null;
}

/** Task edits. The tasks themselves are in `documents`. A `void` action reports its own failure. */
export interface TasksStore extends SubtaskActions {
  /** Returns the id of the new task. */
  addTask: (listKey: ListKey, newTask: NewTask) => string;
  updateTask: (listKey: ListKey, taskId: string, update: TaskUpdate) => void;
  /** Completing offers undo, and adds the next occurrence of a repeating task. */
  setTaskDone: (listKey: ListKey, taskId: string, isDone: boolean) => void;
  /** Offers undo. */
  deleteTask: (listKey: ListKey, taskId: string) => void;
  reorderTask: (listKey: ListKey, taskId: string, target: ReorderTarget) => void;
  /** Resolves to false if authentication for a locked list is canceled. */
  moveTaskToList: (listKey: ListKey, taskId: string, targetKey: ListKey) => Promise<boolean>;
  /** Calls `listener` before a task or subtask is deleted or moved. Returns its unsubscribe function. */
  addRemoveListener: (listener: RemoveListener) => () => void;
}

interface Dependencies {
  documents: DocumentsStore;
  library: LibraryStore;
  lock: LockStore;
  messages: MessageStore;
}

function describeCompletion(task: Task, today: CalendarDate): string {
  const nextDueAt = buildNextOccurrence(task, today)?.dueAt;
  return nextDueAt
    ? getText('listDetail.messages.occurrenceCompleted', { date: formatDueAt(nextDueAt, today) })
    : getText('listDetail.messages.taskCompleted');
}

export function createTasksStore({ documents, library, lock, messages }: Dependencies): TasksStore {
  const removeListeners = new Set<RemoveListener>();

  function notifyRemoval(listKey: ListKey, taskId: string, subtaskId: string | null): void {
    removeListeners.forEach((listener) => listener(listKey, taskId, subtaskId));
  }

  function editList(listKey: ListKey, update: (list: ListFile) => ListFile): void {
    const failureText = getText('listDetail.messages.editFailed');
    messages.reportFailure(failureText, documents.editList(listKey, update));
  }

  function editTask(listKey: ListKey, taskId: string, update: TaskUpdate): void {
    editList(listKey, (list) => updateTask(list, taskId, update));
  }

  function setTaskDone(listKey: ListKey, taskId: string, isDone: boolean): void {
    if (!isDone) {
      editList(listKey, (list) => reopenTask(list, taskId));
      return;
    }
    editList(listKey, (list) => {
      const task = findTask(list, taskId);
      if (!task) return list;
      const now = new Date();
      messages.showUndo(describeCompletion(task, toCalendarDate(now)), () =>
        setTaskDone(listKey, taskId, false),
      );
      return completeTask(list, taskId, now);
    });
  }

  function deleteTask(listKey: ListKey, taskId: string): void {
    notifyRemoval(listKey, taskId, null);
    editList(listKey, (list) => {
      const index = findItemIndex(list.tasks, taskId);
      const task = list.tasks[index];
      if (!task) return list;
      messages.showUndo(getText('listDetail.messages.taskDeleted'), () =>
        editList(listKey, (currentList) => insertTask(currentList, task, index)),
      );
      return removeTask(list, taskId);
    });
  }

  async function moveTaskToList(
    sourceKey: ListKey,
    taskId: string,
    targetKey: ListKey,
  ): Promise<boolean> {
    const lockableLists = library
      .getState()
      .entries.filter(({ key }) => key === sourceKey || key === targetKey)
      .map(toLockableContent);
    const isMoved = await runAuthorized(lock, lockableLists, async () => {
      notifyRemoval(sourceKey, taskId, null);
      await transferTask(documents, { sourceKey, targetKey, taskId });
      return true;
    });
    return isMoved ?? false;
  }

  return {
    ...createSubtaskActions({ messages, editTask, notifyRemoval }),
    addTask: (listKey, { title, dueAt = null }) => {
      const task = buildTask({ id: createId(), title, dueAt });
      editList(listKey, (list) => addTask(list, task));
      return task.id;
    },
    updateTask: editTask,
    setTaskDone,
    deleteTask,
    reorderTask: (listKey, taskId, target) =>
      editList(listKey, (list) => reorderTask(list, taskId, target)),
    moveTaskToList,
    addRemoveListener: (listener) => {
      removeListeners.add(listener);
      return () => removeListeners.delete(listener);
    },
  };
}
