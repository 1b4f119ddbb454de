import type { ListFile } from '@Domain/list';
import { serializeListFile } from '@Domain/listFile';
import type { LocationSession } from './locationSession';
import { storeUnsavedEdit } from './sessionStorage';
import type { ListDocument, TrackedList } from './trackedList';

// A file that is cut off inside a multi-byte character decodes with U+FFFD at its end.
const PARTIAL_CHARACTER = /\uFFFD{1,3}$/;

async function recordWrite(
  session: LocationSession,
  tracked: TrackedList,
  document: ListDocument,
  written: { list: ListFile; text: string },
): Promise<void> {
  const { localCopies, listener } = session;
  const previousListId = document.baseList.id;
  document.baseList = written.list;
  document.attemptedList = null;
  tracked.fileStamp = null;
  await localCopies
    .writeCopy(written.list.id, tracked.path, written.text)
    .catch(listener.onBackupError);
  if (previousListId !== written.list.id) {
    await localCopies.deleteCopy(previousListId, tracked.path).catch(listener.onBackupError);
  }
}

/** Writes `localList` to the file. The caller holds the list's queue and has ruled out a conflict. */
export async function writeDocument(
  session: LocationSession,
  tracked: TrackedList,
  document: ListDocument,
): Promise<void> {
  const list = document.localList;
  const text = serializeListFile(list);
  document.attemptedList = list;
  // The record is the recovery copy of an in-place write. An existing record must name this write
  // too, or after process death the written file would look like another device's edit.
  if (!session.files.hasAtomicWrite || session.unsavedEdits.hasEdit(tracked.editId)) {
    await storeUnsavedEdit(session, tracked);
  }
  await session.files.writeText(tracked.path, text);
  await recordWrite(session, tracked, document, { list, text });
}

/** An in-place write stops early, or leaves the old tail on a provider that does not truncate. */
export function isPartialWrite(fileText: string, attemptedText: string): boolean {
  return (
    attemptedText.startsWith(fileText.replace(PARTIAL_CHARACTER, '')) ||
    fileText.startsWith(attemptedText)
  );
}

/**
 * Resolves a write whose outcome is unknown, redoing it if `fileText` is what it left half done.
 * Returns true when the file then holds that write, which has become `baseList`.
 */
export async function finishAttemptedWrite(
  session: LocationSession,
  tracked: TrackedList,
  document: ListDocument,
  fileText: string,
): Promise<boolean> {
  const list = document.attemptedList;
  if (list === null) return false;
  const text = serializeListFile(list);
  if (fileText !== text) {
    if (session.files.hasAtomicWrite || !isPartialWrite(fileText, text)) {
      document.attemptedList = null;
      return false;
    }
    await session.files.writeText(tracked.path, text);
  }
  await recordWrite(session, tracked, document, { list, text });
  return true;
}
