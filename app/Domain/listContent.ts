import type { ListFile } from './list';
import type { ListEntry } from './listEntry';

export interface ListContent {
  entry: ListEntry;
  list: ListFile;
}

/** True when Today and Search may show the tasks of `entry`: readable, unlocked and not a copy. */
export function hasBrowsableTasks(entry: ListEntry): boolean {
  return entry.status === 'ready' && !entry.isLocked && entry.originalKey === null;
}
