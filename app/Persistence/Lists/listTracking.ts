import type { ListFile } from '@Domain/list';
import { formatListText } from '@Domain/listFileText';
import { FileStoreError } from '@Services/Storage/fileStore';
import type { DeletedListDetails } from '../AppStorage/deletedLists';
import { addParentDirectories, type LocationSession, notifyListChange } from './locationSession';
import { getListName } from './sessionState';
import { storeUnsavedEdit } from './sessionStorage';
import { getCurrentSummary, type TrackedList, unloadDocument } from './trackedList';

/** Records that the list's file is now at `path`. The caller holds the list's queue. */
export async function setListPath(
  session: LocationSession,
  tracked: TrackedList,
  path: string,
): Promise<void> {
  const { listener, localCopies } = session;
  const previousPath = tracked.path;
  const summary = getCurrentSummary(tracked);
  tracked.path = path;
  addParentDirectories(session, path);
  listener.onPathChange(session, previousPath, path);
  if (summary === null) return;
  await storeUnsavedEdit(session, tracked).catch(listener.onBackupError);
  await localCopies.moveCopy(summary.id, previousPath, path).catch(listener.onBackupError);
}

/** Removes a list whose file is gone. A screen that shows it sees the status `missing`. */
export function untrackList(session: LocationSession, tracked: TrackedList): void {
  session.lists.delete(tracked.key);
  session.debouncer.cancelCallback(tracked.key);
  unloadDocument(tracked);
  tracked.isRemoved = true;
  tracked.error = new FileStoreError('notFound', tracked.path);
  session.listener.onPathChange(session, tracked.path, null);
  notifyListChange(session, tracked);
}

export async function deleteLocalCopy(
  session: LocationSession,
  tracked: TrackedList,
): Promise<void> {
  if (tracked.summary === null) return;
  await session.localCopies
    .deleteCopy(tracked.summary.id, tracked.path)
    .catch(session.listener.onBackupError);
}

export function getDeletedListDetails(
  tracked: TrackedList,
  lockedListIds: ReadonlySet<string>,
): DeletedListDetails {
  const summary = getCurrentSummary(tracked);
  return {
    name: getListName(tracked),
    path: tracked.path,
    isLocked: summary !== null && lockedListIds.has(summary.id),
    listId: summary?.id ?? null,
    taskCount: summary?.taskCount ?? null,
  };
}

export function encodeList(list: ListFile): Uint8Array {
  return new TextEncoder().encode(formatListText(list));
}
