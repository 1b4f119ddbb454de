import type { ListFile, ListKey } from '@Domain/list';
import { assertValidEdit } from '@Domain/listFile';
import { WRITE_DEBOUNCE_MS } from '../debouncer';
import { accessDocument, syncOrLocateList } from './listAccess';
import { type LocationSession, notifyListChange } from './locationSession';
import { commitLibraryChange, storeUnsavedEdit } from './sessionStorage';
import { hasUnsavedEdits, type TrackedList } from './trackedList';

export function setUpdatedAt(list: ListFile): ListFile {
  return { ...list, updatedAt: new Date().toISOString() };
}

/** Resolves once the edits so far are in the file or in app storage, and rejects otherwise. */
export async function saveList(session: LocationSession, tracked: TrackedList): Promise<void> {
  // An edit that waits for the content to load is applied before this continues.
  await tracked.pendingLoad;
  session.debouncer.cancelCallback(tracked.key);
  if (!hasUnsavedEdits(tracked)) return;
  await syncOrLocateList(session, tracked);
  await storeUnsavedEdit(session, tracked);
  await commitLibraryChange(session);
}

export async function flushPendingWrites(session: LocationSession): Promise<void> {
  await Promise.all([...session.lists.values()].map((tracked) => saveList(session, tracked)));
}

/** Also stores the edits in app storage at once: the process can die before a slow write ends. */
export async function flushBeforeSuspension(session: LocationSession): Promise<void> {
  session.listener.onLibraryChange(session);
  const unsavedLists = [...session.lists.values()].filter(hasUnsavedEdits);
  await Promise.all([
    flushPendingWrites(session),
    ...unsavedLists.map((tracked) =>
      storeUnsavedEdit(session, tracked).catch(session.listener.onBackupError),
    ),
  ]);
}

function scheduleSave(session: LocationSession, tracked: TrackedList): void {
  session.debouncer.scheduleCallback(tracked.key, WRITE_DEBOUNCE_MS, () => {
    saveList(session, tracked).catch((error: unknown) => {
      // An open list shows this error as its saveError.
      if (tracked.openCount === 0) session.listener.onSaveError(error);
    });
  });
}

export function editList(
  session: LocationSession,
  listKey: ListKey,
  update: (list: ListFile) => ListFile,
): Promise<void> {
  return accessDocument(session, listKey, (document, tracked) => {
    const list = update(document.localList);
    if (list === document.localList) return;
    assertValidEdit(document.localList.tasks, list);
    document.localList = setUpdatedAt(list);
    scheduleSave(session, tracked);
    notifyListChange(session, tracked);
  });
}
