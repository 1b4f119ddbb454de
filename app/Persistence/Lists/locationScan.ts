import type { FileEntry } from '@Services/Storage/fileStore';
import { readDirectoryTree } from './directoryTree';
import { recreateList, syncList } from './listSync';
import { deleteLocalCopy, getDeletedListDetails, setListPath, untrackList } from './listTracking';
import { getFileStamp } from './locationFiles';
import type { LocationSession } from './locationSession';
import { type NewFiles, takeMovedFile } from './movedFiles';
import { getLockedListIds } from './sessionState';
import { runLibraryOperation } from './sessionStorage';
import {
  createTrackedList,
  getFileListId,
  hasErrorCode,
  hasUnsavedEdits,
  isInUse,
  type TrackedList,
} from './trackedList';

function needsSync(tracked: TrackedList, file: FileEntry): boolean {
  const isUnchanged = tracked.fileStamp !== null && tracked.fileStamp === getFileStamp(file);
  return !isUnchanged || tracked.error !== null || isInUse(tracked);
}

/** Syncs the known lists and removes their files from `filesByPath`. Returns those with no file. */
async function syncKnownLists(
  session: LocationSession,
  filesByPath: Map<string, FileEntry>,
): Promise<TrackedList[]> {
  const missingLists: TrackedList[] = [];
  for (const tracked of session.lists.values()) {
    const file = filesByPath.get(tracked.path);
    if (file && needsSync(tracked, file)) await syncList(session, tracked);
    if (file && !hasErrorCode(tracked, 'notFound')) filesByPath.delete(tracked.path);
    else missingLists.push(tracked);
  }
  return missingLists;
}

async function readNewFiles(session: LocationSession, paths: Iterable<string>): Promise<NewFiles> {
  const newFiles: NewFiles = new Map();
  for (const path of paths) {
    const tracked = createTrackedList(path);
    await syncList(session, tracked);
    if (hasErrorCode(tracked, 'notFound')) continue;
    const listId = getFileListId(tracked);
    const group = newFiles.get(listId) ?? [];
    group.push(tracked);
    newFiles.set(listId, group);
  }
  return newFiles;
}

async function followMove(
  session: LocationSession,
  tracked: TrackedList,
  path: string,
): Promise<void> {
  if (tracked.openCount === 0) session.listener.onPathChange(session, tracked.path, null);
  await tracked.enqueue(() => setListPath(session, tracked, path));
  await syncList(session, tracked);
}

/** The local copy may be the only copy left, so it goes to Recently deleted. */
async function removeDeletedList(
  session: LocationSession,
  tracked: TrackedList,
  lockedListIds: ReadonlySet<string>,
): Promise<void> {
  const { summary, path } = tracked;
  const copyText = summary && (await session.localCopies.readCopy(summary.id, path));
  if (copyText !== null) {
    const details = getDeletedListDetails(tracked, lockedListIds);
    // If this rejects, the list stays tracked and the next scan tries again.
    await session.deletedLists.addList(details, new TextEncoder().encode(copyText));
  }
  // The save of an edit made in the meantime writes the file again.
  if (hasUnsavedEdits(tracked)) return;
  untrackList(session, tracked);
  await deleteLocalCopy(session, tracked);
}

async function runScan(session: LocationSession): Promise<void> {
  session.queuedScan = null;
  const { directoryPaths, listFilesByPath, error } = await readDirectoryTree(session.files);
  const missingLists = await syncKnownLists(session, listFilesByPath);
  const newFiles = await readNewFiles(session, listFilesByPath.keys());
  const lockedListIds = getLockedListIds(session);

  if (error === null) session.directoryPaths.clear();
  for (const path of directoryPaths) session.directoryPaths.add(path);
  for (const tracked of missingLists) {
    const movedFile = await takeMovedFile(session.files, tracked, newFiles);
    if (movedFile) {
      await followMove(session, tracked, movedFile.path);
    } else if (hasUnsavedEdits(tracked)) {
      await (error === null ? recreateList(session, tracked) : syncList(session, tracked));
    } else if (error === null) {
      // Only a complete listing shows that a file is gone.
      await removeDeletedList(session, tracked, lockedListIds).catch(
        session.listener.onBackupError,
      );
    }
  }
  for (const tracked of [...newFiles.values()].flat()) session.lists.set(tracked.key, tracked);
  session.status = error === null ? 'ready' : 'unavailable';
  session.error = error;
}

/** Brings the session up to date with the location, and retries every unsaved edit. */
export function scanLocation(session: LocationSession): Promise<void> {
  session.queuedScan ??= runLibraryOperation(session, () => runScan(session));
  return session.queuedScan;
}
