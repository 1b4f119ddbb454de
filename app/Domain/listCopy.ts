import { createId } from './id';
import type { ListFile } from './list';

/** Returns an independent list: it, its tasks and their subtasks all have new ids. */
export function assignNewIds(list: ListFile): ListFile {
  const tasks = list.tasks.map((task) => ({
    ...task,
    id: createId(),
    subtasks: task.subtasks.map((subtask) => ({ ...subtask, id: createId() })),
  }));
  return { ...list, id: createId(), tasks };
}

/** Locks `list` if the content that it replaces or copies `isLocked`. Never unlocks it. */
export function inheritLock(list: ListFile, isLocked: boolean): ListFile {
  return isLocked && !list.locked ? { ...list, locked: true } : list;
}
