import { isTooLargeError, ListFileError } from '@Domain/listFileError';
import { formatListText } from '@Domain/listFileText';
import { getBaseName } from '@Domain/path';
import type { FileStore } from '@Services/Storage/fileStore';
import { isPartialWrite } from './listWrite';
import { getFileListId, type TrackedList } from './trackedList';

/** The files that no known list accounts for, by list id. The key of an unreadable file is null. */
export type NewFiles = Map<string | null, TrackedList[]>;

/** True when `candidate` is what an interrupted in-place write of `tracked` has left. */
async function isPartialFile(
  files: FileStore,
  tracked: TrackedList,
  candidate: TrackedList,
): Promise<boolean> {
  const attemptedList = tracked.document?.attemptedList;
  if (!attemptedList || files.hasAtomicWrite) return false;
  if (!(candidate.error instanceof ListFileError) || isTooLargeError(candidate.error)) return false;
  // A file that cannot be read again stays listed as unreadable.
  const [result] = await Promise.allSettled([files.readText(candidate.path)]);
  if (result.status === 'rejected') return false;
  // Up to its id, every list file starts with the same text.
  const isSameList = result.value.includes(attemptedList.id) || hasSameName(tracked, candidate);
  return isSameList && isPartialWrite(result.value, formatListText(attemptedList));
}

function hasSameName(tracked: TrackedList, candidate: TrackedList): boolean {
  return getBaseName(tracked.path) === getBaseName(candidate.path);
}

/** Removes from `newFiles`, and returns, the file that `tracked` was moved to outside the app. */
export async function takeMovedFile(
  files: FileStore,
  tracked: TrackedList,
  newFiles: NewFiles,
): Promise<TrackedList | undefined> {
  const listId = getFileListId(tracked);
  if (listId === null) return undefined;

  // A partial file comes first: a readable file with the same id would be an outdated copy.
  const unreadableFiles = newFiles.get(null) ?? [];
  for (const [index, candidate] of unreadableFiles.entries()) {
    if (await isPartialFile(files, tracked, candidate)) return unreadableFiles.splice(index, 1)[0];
  }

  const candidates = newFiles.get(listId) ?? [];
  const sameNameIndex = candidates.findIndex((candidate) => hasSameName(tracked, candidate));
  return candidates.splice(Math.max(sameNameIndex, 0), 1)[0];
}
