import { foldName, toSafeName } from '@Domain/fileName';
import { assertDirectoryDepth } from '@Domain/limits';
import type { ListKey } from '@Domain/list';
import {
  getBaseName,
  getParentPath,
  getPathDepth,
  isWithinDirectory,
  joinPath,
} from '@Domain/path';
import { type FileStore, FileStoreError } from '@Services/Storage/fileStore';
import { setListPath } from './listTracking';
import { readFoldedNames } from './locationFiles';
import { scanLocation } from './locationScan';
import { addParentDirectories, type LocationSession } from './locationSession';
import { runLibraryOperation } from './sessionStorage';
import { hasErrorCode, type TrackedList } from './trackedList';

function getListsWithin(session: LocationSession, directoryPath: string): TrackedList[] {
  return [...session.lists.values()].filter(({ path }) => isWithinDirectory(path, directoryPath));
}

function getDirectoriesWithin(session: LocationSession, directoryPath: string): string[] {
  return [...session.directoryPaths].filter((path) => isWithinDirectory(path, directoryPath));
}

async function assertUnusedPath(
  files: FileStore,
  path: string,
  ignoredPath?: string,
): Promise<void> {
  const foldedNames = await readFoldedNames(files, getParentPath(path), ignoredPath);
  if (foldedNames.has(foldName(getBaseName(path)))) throw new FileStoreError('alreadyExists', path);
}

/** Runs `operation` while holding the queue of each list from `index` on. */
function holdListQueues(
  lists: TrackedList[],
  operation: () => Promise<void>,
  index = 0,
): Promise<void> {
  const tracked = lists[index];
  if (tracked === undefined) return operation();
  return tracked.enqueue(() => holdListQueues(lists, operation, index + 1));
}

export function createDirectory(
  session: LocationSession,
  parentPath: string,
  name: string,
): Promise<string> {
  return runLibraryOperation(session, async () => {
    const path = joinPath(parentPath, toSafeName(name));
    assertDirectoryDepth(getPathDepth(path));
    await assertUnusedPath(session.files, path);
    await session.files.createDirectory(path);
    addParentDirectories(session, path);
    session.directoryPaths.add(path);
    return path;
  });
}

async function moveDirectoryTree(
  session: LocationSession,
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  const getMovedPath = (path: string): string => targetPath + path.slice(sourcePath.length);
  const directoryPaths = getDirectoriesWithin(session, sourcePath);
  const lists = getListsWithin(session, sourcePath);
  const placeholder = lists.find((tracked) => hasErrorCode(tracked, 'notDownloaded'));
  if (placeholder) throw new FileStoreError('notDownloaded', placeholder.path);
  directoryPaths.forEach((path) => assertDirectoryDepth(getPathDepth(getMovedPath(path))));
  await assertUnusedPath(session.files, targetPath, sourcePath);

  await holdListQueues(lists, async () => {
    await session.files.moveEntry(sourcePath, targetPath);
    directoryPaths.forEach((path) => session.directoryPaths.delete(path));
    directoryPaths.forEach((path) => session.directoryPaths.add(getMovedPath(path)));
    await Promise.all(lists.map((list) => setListPath(session, list, getMovedPath(list.path))));
  });
}

async function relocateDirectory(
  session: LocationSession,
  sourcePath: string,
  targetPath: string,
): Promise<string> {
  if (targetPath === sourcePath) return targetPath;
  if (isWithinDirectory(targetPath, sourcePath)) {
    throw new Error(`targetPath "${targetPath}" is inside sourcePath "${sourcePath}"`);
  }
  // The scan writes pending edits and finds every list that the directory holds by now.
  await scanLocation(session);
  await runLibraryOperation(session, () => moveDirectoryTree(session, sourcePath, targetPath));
  return targetPath;
}

export function renameDirectory(
  session: LocationSession,
  path: string,
  name: string,
): Promise<string> {
  return relocateDirectory(session, path, joinPath(getParentPath(path), toSafeName(name)));
}

export function moveDirectory(
  session: LocationSession,
  path: string,
  parentPath: string,
): Promise<string> {
  return relocateDirectory(session, path, joinPath(parentPath, getBaseName(path)));
}

/** Deletes each of `paths` that is empty, children before their parents. */
export async function deleteEmptyDirectories(
  session: LocationSession,
  paths: string[],
): Promise<void> {
  for (const path of [...paths].sort().reverse()) {
    try {
      await session.files.deleteEmptyDirectory(path);
      session.directoryPaths.delete(path);
    } catch (error) {
      if (!(error instanceof FileStoreError && error.code === 'notEmpty')) throw error;
    }
  }
}

/** Deletes the downloaded lists that the user has seen inside, then each directory left empty. */
export async function deleteDirectory(
  session: LocationSession,
  directoryPath: string,
  deleteList: (listKey: ListKey) => Promise<void>,
): Promise<{ isKept: boolean }> {
  for (const tracked of getListsWithin(session, directoryPath)) {
    if (!hasErrorCode(tracked, 'notDownloaded') && !tracked.isRemoved)
      await deleteList(tracked.key);
  }
  return runLibraryOperation(session, async () => {
    await deleteEmptyDirectories(session, getDirectoriesWithin(session, directoryPath));
    return { isKept: session.directoryPaths.has(directoryPath) };
  });
}
