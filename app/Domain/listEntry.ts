import type { ListKey } from './list';
import type { ListSummary } from './listSummary';
import { getBaseName } from './path';

/** One list file of the current location. */
export interface ListEntry {
  key: ListKey;
  /** The list's id when the file was last readable. Null if it never was. */
  listId: string | null;
  path: string;
  /** The name to display: the list's own, or the file's after a rename outside the app. */
  name: string;
  /** True when this file or any other with the same list id is locked. */
  isLocked: boolean;
  status: 'ready' | 'unreadable' | 'notDownloaded';
  /** Null when the file is unreadable, or was never downloaded to this device. */
  summary: ListSummary | null;
  /** The cause, when `status` is `unreadable`. */
  error: Error | null;
  /** The key of the first file with the same list id, when this file is a further copy. */
  originalKey: ListKey | null;
}

/** A copy usually has a suffix in its name, so prefer the list's own name, then the shorter one. */
function isLikelierOriginal(entry: ListEntry, otherEntry: ListEntry): boolean {
  const hasOwnName = entry.name === entry.summary?.name;
  if (hasOwnName !== (otherEntry.name === otherEntry.summary?.name)) return hasOwnName;
  const lengthDifference = getBaseName(entry.path).length - getBaseName(otherEntry.path).length;
  return lengthDifference === 0 ? entry.path.length < otherEntry.path.length : lengthDifference < 0;
}

/** Sets `originalKey` on every entry but one of each list id. */
export function linkDuplicates(entries: ListEntry[]): ListEntry[] {
  const originalsById = new Map<string, ListEntry>();
  for (const entry of entries) {
    if (entry.summary === null) continue;
    const original = originalsById.get(entry.summary.id);
    if (!original || isLikelierOriginal(entry, original))
      originalsById.set(entry.summary.id, entry);
  }
  return entries.map((entry) => {
    const original = entry.summary && originalsById.get(entry.summary.id);
    return original && original !== entry ? { ...entry, originalKey: original.key } : entry;
  });
}
