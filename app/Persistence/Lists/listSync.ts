import { isJsonEqual } from '@Domain/jsonEquality';
import type { ListFile } from '@Domain/list';
import { ListFileError, parseListFile } from '@Domain/listFile';
import { formatListText } from '@Domain/listFileText';
import { FileStoreError } from '@Services/Storage/fileStore';
import { toError } from '../toError';
import { setListPath } from './listTracking';
import { finishAttemptedWrite, writeDocument } from './listWrite';
import { createPathAllocator, getFileStamp, getReadableEntry } from './locationFiles';
import { type LocationSession, runPinned } from './locationSession';
import { loadIndex, storeUnsavedEdit } from './sessionStorage';
import {
  createDocument,
  getFileListId,
  hasErrorCode,
  hasUnsavedEdits,
  isInUse,
  type TrackedList,
  unloadDocument,
} from './trackedList';

/** Stores `text` as the local copy. A copy with other content becomes an earlier version first. */
async function updateLocalCopy(
  session: LocationSession,
  listId: string,
  path: string,
  text: string,
): Promise<void> {
  const copyText = await session.localCopies.readCopy(listId, path);
  if (copyText === text) return;
  if (copyText !== null) {
    await session.versions.addVersion(parseListFile(copyText), 'replacedOutside');
  }
  await session.localCopies.writeCopy(listId, path, text);
}

/** Reads the file. Returns the document's `baseList` itself when the content equals it. */
async function readRemoteList(session: LocationSession, tracked: TrackedList): Promise<ListFile> {
  const { path, document } = tracked;
  const fileStamp = getFileStamp(await getReadableEntry(session.files, path));
  const text = await session.files.readText(path);
  if (document !== null) {
    if (await finishAttemptedWrite(session, tracked, document, text)) return document.baseList;
    // Compare content, not updatedAt: device clocks can differ.
    if (text === formatListText(document.baseList)) return document.baseList;
  }

  const remoteList = parseListFile(text);
  const expectedId = getFileListId(tracked) ?? remoteList.id;
  // Another list has taken over the path, so this one was moved or deleted.
  if (remoteList.id !== expectedId) throw new FileStoreError('notFound', path);
  if (fileStamp === null || fileStamp !== tracked.fileStamp) {
    await updateLocalCopy(session, remoteList.id, path, text).catch(session.listener.onBackupError);
    tracked.fileStamp = fileStamp;
  }
  return document && isJsonEqual(remoteList, document.baseList) ? document.baseList : remoteList;
}

async function reconcileWithFile(session: LocationSession, tracked: TrackedList): Promise<void> {
  const { document } = tracked;
  if (document !== null && hasUnsavedEdits(tracked)) {
    await session.versions.addDailyVersion(document.baseList).catch(session.listener.onBackupError);
  }
  const remoteList = await readRemoteList(session, tracked);

  if (document === null) {
    tracked.document = createDocument(remoteList);
  } else if (remoteList === document.baseList) {
    document.remoteList = null;
    if (hasUnsavedEdits(tracked)) await writeDocument(session, tracked, document);
  } else if (isInUse(tracked) && !isJsonEqual(remoteList, document.localList)) {
    document.remoteList = remoteList;
  } else {
    Object.assign(document, createDocument(remoteList));
  }
}

/** The local copy replaces an unreachable file, and is an earlier version of an unreadable one. */
async function fallBackToLocalCopy(session: LocationSession, tracked: TrackedList): Promise<void> {
  const isUnreadable = tracked.error instanceof ListFileError;
  if (isUnreadable && !hasUnsavedEdits(tracked)) unloadDocument(tracked);
  if (tracked.document !== null || hasErrorCode(tracked, 'notFound')) return;

  await loadIndex(session);
  if (tracked.summary === null) return;
  const copyText = await session.localCopies.readCopy(tracked.summary.id, tracked.path);
  if (copyText === null) return;
  const copiedList = parseListFile(copyText);
  if (isUnreadable) await session.versions.addVersion(copiedList, 'replacedOutside');
  else tracked.document = createDocument(copiedList);
}

/** Runs `operation` in the list's queue. A failure goes to `tracked.error` and never rejects. */
function runListOperation(
  session: LocationSession,
  tracked: TrackedList,
  operation: () => Promise<void>,
): Promise<void> {
  return runPinned(session, tracked, () =>
    tracked.enqueue(async () => {
      if (tracked.isRemoved) return;
      try {
        await operation();
        tracked.error = null;
      } catch (error) {
        tracked.error = toError(error);
        tracked.fileStamp = null;
        await fallBackToLocalCopy(session, tracked).catch(session.listener.onBackupError);
      }
      await storeUnsavedEdit(session, tracked).catch((error: unknown) => {
        tracked.error ??= toError(error);
      });
    }),
  );
}

/**
 * Reads the file and does one of three things: loads its content, writes the unsaved edits over
 * it, or records a conflict. Edits that remain unsaved are stored in app storage.
 */
export function syncList(session: LocationSession, tracked: TrackedList): Promise<void> {
  return runListOperation(session, tracked, () => reconcileWithFile(session, tracked));
}

/** Writes the unsaved edits of a list whose file is gone or unreadable to an unused path. */
export function recreateList(session: LocationSession, tracked: TrackedList): Promise<void> {
  return runListOperation(session, tracked, async () => {
    const { document } = tracked;
    if (document === null || !hasUnsavedEdits(tracked)) return;
    await setListPath(session, tracked, await createPathAllocator(session.files)(tracked.path));
    document.remoteList = null;
    await writeDocument(session, tracked, document);
  });
}
