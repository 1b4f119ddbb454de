import { createId } from '@Domain/id';
import { isJsonEqual } from '@Domain/jsonEquality';
import type { ListKey } from '@Domain/list';
import { addTask, findTask, removeTask } from '@Domain/taskEdits';
import type { DocumentsStore } from './documentsStore';

interface TaskTransfer {
  sourceKey: ListKey;
  targetKey: ListKey;
  taskId: string;
}

/**
 * Copies a task to the target list and removes it from the source only once the copy is durable,
 * so an interruption can leave a duplicate but never loses the task.
 */
export async function transferTask(
  documents: DocumentsStore,
  { sourceKey, targetKey, taskId }: TaskTransfer,
): Promise<void> {
  if (sourceKey === targetKey) return;
  const isIdTaken = findTask(await documents.readList(targetKey), taskId) !== undefined;
  const copyId = isIdTaken ? createId() : taskId;

  // Repeats if the source task is edited while the target is being saved.
  for (;;) {
    const task = findTask(await documents.readList(sourceKey), taskId);
    if (!task) return;
    await documents.editList(targetKey, (list) =>
      addTask(removeTask(list, copyId), { ...task, id: copyId }),
    );
    await documents.saveList(targetKey);
    await documents.editList(sourceKey, (list) =>
      isJsonEqual(findTask(list, taskId), task) ? removeTask(list, taskId) : list,
    );
  }
}
