import { createId } from '@Domain/id';
import { buildList, type ListFile, type ListKey } from '@Domain/list';
import { assertValidEdit, ListFileError, serializeListFile } from '@Domain/listFile';
import { summarizeList } from '@Domain/listSummary';
import { recreateList, syncList } from './listSync';
import { buildListPath, createPathAllocator, toSafeListPath, writeNewFile } from './locationFiles';
import { scanLocation } from './locationScan';
import { addParentDirectories, getTrackedList, type LocationSession } from './locationSession';
import { runLibraryOperation } from './sessionStorage';
import { createTrackedList, getCurrentSummary } from './trackedList';

/** Writes `list` to a new file at `preferredPath`, or beside it if that name is taken. */
export function addListAtPath(
  session: LocationSession,
  preferredPath: string,
  list: ListFile,
): Promise<ListKey> {
  return runLibraryOperation(session, async () => {
    assertValidEdit([], list);
    const text = serializeListFile(list);
    const path = await createPathAllocator(session.files)(preferredPath);
    await writeNewFile(session.files, path, text);
    await session.localCopies.writeCopy(list.id, path, text).catch(session.listener.onBackupError);

    const tracked = createTrackedList(path);
    tracked.summary = summarizeList(list, new Date());
    session.lists.set(tracked.key, tracked);
    addParentDirectories(session, path);
    return tracked.key;
  });
}

export function addList(
  session: LocationSession,
  directoryPath: string,
  list: ListFile,
): Promise<ListKey> {
  return addListAtPath(session, buildListPath(directoryPath, list.name), list);
}

export function createList(
  session: LocationSession,
  directoryPath: string,
  name: string,
): Promise<ListKey> {
  const createdAt = new Date().toISOString();
  return addList(
    session,
    directoryPath,
    buildList({ id: createId(), name: name.trim(), createdAt }),
  );
}

/** Continues a list whose file is unreadable in a new file beside it. */
export function saveAsNewFile(session: LocationSession, listKey: ListKey): Promise<void> {
  return runLibraryOperation(session, async () => {
    const tracked = getTrackedList(session, listKey);
    await syncList(session, tracked);
    if (!(tracked.error instanceof ListFileError)) return;

    const unreadableFile = createTrackedList(tracked.path);
    unreadableFile.error = tracked.error;
    // The summary carries the lock.
    unreadableFile.summary = getCurrentSummary(tracked);
    await recreateList(session, tracked);
    if (tracked.path !== unreadableFile.path) session.lists.set(unreadableFile.key, unreadableFile);
  });
}

export async function addFiles(
  session: LocationSession,
  files: { path: string; bytes: Uint8Array }[],
  onProgress?: (completedCount: number, totalCount: number) => void,
): Promise<void> {
  const allocatePath = createPathAllocator(session.files);
  try {
    await runLibraryOperation(session, async () => {
      for (const [index, { path, bytes }] of files.entries()) {
        await writeNewFile(session.files, await allocatePath(toSafeListPath(path)), bytes);
        onProgress?.(index + 1, files.length);
      }
    });
  } finally {
    await scanLocation(session);
  }
}
