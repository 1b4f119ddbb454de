import { areBytesEqual } from '@Domain/byteEquality';
import { isTooLargeError } from '@Domain/listFileError';
import { getAncestorPaths } from '@Domain/path';
import { type FileStore, FileStoreError } from '@Services/Storage/fileStore';
import { deleteEmptyDirectories } from './directoryOperations';
import { deleteLocalCopy, untrackList } from './listTracking';
import {
  createPathAllocator,
  readFileBytes,
  toSafeDirectoryPath,
  toSafeListPath,
  writeNewFile,
} from './locationFiles';
import { scanLocation } from './locationScan';
import type { LocationSession } from './locationSession';
import { getListName } from './sessionState';
import { runLibraryOperation } from './sessionStorage';
import { hasErrorCode, hasUnsavedEdits, type TrackedList } from './trackedList';

interface ListCopy {
  targetPath: string;
  /** False when the target already held the same bytes at that path. */
  isNewFile: boolean;
}

/** Keyed by source path. */
type ListCopies = Map<string, ListCopy>;

async function hasFileContent(files: FileStore, path: string, bytes: Uint8Array): Promise<boolean> {
  const entry = await files.getEntry(path);
  if (entry?.kind !== 'file' || !entry.isDownloaded) return false;
  if (entry.size !== null && entry.size > bytes.length) return false;
  return areBytesEqual(await files.readBytes(path), bytes);
}

function canMove(tracked: TrackedList): boolean {
  return (
    !isTooLargeError(tracked.error) &&
    !hasUnsavedEdits(tracked) &&
    !hasErrorCode(tracked, 'notDownloaded')
  );
}

/** Copies the directories and lists to `targetFiles` and verifies each copy. Changes no source. */
export async function copyLists(
  session: LocationSession,
  targetFiles: FileStore,
  onProgress?: (completedCount: number, totalCount: number) => void,
): Promise<ListCopies> {
  const allocatePath = createPathAllocator(targetFiles);

  async function copyList(tracked: TrackedList): Promise<ListCopy> {
    const bytes = await tracked.enqueue(() => readFileBytes(session.files, tracked.path));
    const preferredPath = toSafeListPath(tracked.path);
    if (await hasFileContent(targetFiles, preferredPath, bytes)) {
      return { targetPath: preferredPath, isNewFile: false };
    }
    const targetPath = await allocatePath(preferredPath);
    await writeNewFile(targetFiles, targetPath, bytes);
    if (await hasFileContent(targetFiles, targetPath, bytes))
      return { targetPath, isNewFile: true };
    await targetFiles.deleteFile(targetPath);
    throw new FileStoreError('failed', targetPath);
  }

  await scanLocation(session);
  if (session.error !== null) throw session.error;
  return runLibraryOperation(session, async () => {
    const copies: ListCopies = new Map();
    const lists = [...session.lists.values()].filter(canMove);
    onProgress?.(0, lists.length);
    for (const path of session.directoryPaths) {
      await targetFiles.createDirectory(toSafeDirectoryPath(path));
    }
    for (const tracked of lists) {
      copies.set(tracked.path, await copyList(tracked));
      onProgress?.(copies.size, lists.length);
    }
    return copies;
  });
}

/** Deletes each source that still equals its copy. Returns the names of the lists not moved. */
export function deleteCopiedLists(
  session: LocationSession,
  targetFiles: FileStore,
  copies: ListCopies,
): Promise<string[]> {
  async function finishMove(tracked: TrackedList): Promise<boolean> {
    const copy = copies.get(tracked.path);
    if (copy === undefined || hasUnsavedEdits(tracked)) return false;
    const bytes = await readFileBytes(session.files, tracked.path);
    if (!(await hasFileContent(targetFiles, copy.targetPath, bytes))) return false;
    // Two locations can be one directory, so a file that was already there may be the source itself.
    if (!copy.isNewFile) return true;
    await session.files.deleteFile(tracked.path);
    untrackList(session, tracked);
    await deleteLocalCopy(session, tracked);
    return true;
  }

  return runLibraryOperation(session, async () => {
    const lists = [...session.lists.values()];
    const skippedNames: string[] = [];
    for (const tracked of lists) {
      // The location has already changed, so a failure only means that the source stays.
      const [result] = await Promise.allSettled([tracked.enqueue(() => finishMove(tracked))]);
      if (result.status === 'rejected' || !result.value) skippedNames.push(getListName(tracked));
    }
    const vacatedPaths = lists.flatMap(({ isRemoved, path }) =>
      isRemoved ? getAncestorPaths(path) : [],
    );
    // The same holds for an empty directory that cannot be deleted.
    await Promise.allSettled([deleteEmptyDirectories(session, [...new Set(vacatedPaths)])]);
    return skippedNames;
  });
}
