import type { ListFile } from './list';
import type { ListEntry } from './listEntry';

/** A list, or any copy or version of one. */
export type LockableContent = Pick<ListFile, 'id' | 'locked'>;

export function toLockableContent(entry: ListEntry): LockableContent {
  return { id: entry.listId ?? entry.key, locked: entry.isLocked };
}

/**
 * The lock check. Returns the ids in `contents` that need authentication: those that are locked,
 * or share their id with a locked entry, and are not in `authorizedIds`.
 */
export function findHiddenIds(
  contents: readonly LockableContent[],
  entries: readonly ListEntry[],
  authorizedIds: ReadonlySet<string>,
): string[] {
  const lockedEntries = entries.filter((entry) => entry.isLocked);
  const lockedIds = new Set(lockedEntries.map((entry) => toLockableContent(entry).id));
  return contents
    .filter(({ id, locked }) => (locked || lockedIds.has(id)) && !authorizedIds.has(id))
    .map(({ id }) => id);
}
