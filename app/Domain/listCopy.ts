import { createId } from './id';
import type { ListFile } from './list';

/** Returns an independent list: it, its tasks and their subtasks all have new ids. */
export function assignNewIds(list: ListFile, generateId = createId): ListFile {
  const tasks = list.tasks.map((task) => ({
    ...task,
    id: generateId(),
    subtasks: task.subtasks.map((subtask) => ({ ...subtask, id: generateId() })),
  }));
  return { ...list, id: generateId(), tasks };
}

/** Locks `list` if the content that it replaces or copies `isLocked`. Never unlocks it. */
export function inheritLock(list: ListFile, isLocked: boolean): ListFile {
  return isLocked && !list.locked ? { ...list, locked: true } : list;
}
