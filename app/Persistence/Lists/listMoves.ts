import type { ListKey } from '@Domain/list';
import { getBaseName, getParentPath, joinPath } from '@Domain/path';
import { toError } from '../toError';
import { syncOrLocateList } from './listAccess';
import { editList, saveList } from './listEditing';
import { setListPath } from './listTracking';
import { buildListPath, createPathAllocator } from './locationFiles';
import { getTrackedList, type LocationSession } from './locationSession';
import { getEntryStatus } from './sessionState';
import { runLibraryOperation } from './sessionStorage';
import { hasErrorCode, type TrackedList } from './trackedList';

/** Writes pending edits, makes sure of the list's path, then runs `operation` with the file to itself. */
export async function runFileOperation(
  session: LocationSession,
  listKey: ListKey,
  operation: (tracked: TrackedList) => Promise<void>,
): Promise<void> {
  const tracked = getTrackedList(session, listKey);
  await syncOrLocateList(session, tracked);
  await runLibraryOperation(session, () =>
    tracked.enqueue(async () => {
      // Whatever is at the path now is not this list.
      if (hasErrorCode(tracked, 'notFound')) throw toError(tracked.error);
      await operation(tracked);
    }),
  );
}

async function moveFile(
  session: LocationSession,
  tracked: TrackedList,
  preferredPath: string,
): Promise<void> {
  const path = await createPathAllocator(session.files, tracked.path)(preferredPath);
  if (path === tracked.path) return;
  await session.files.moveEntry(tracked.path, path);
  await setListPath(session, tracked, path);
}

export function moveList(
  session: LocationSession,
  listKey: ListKey,
  directoryPath: string,
): Promise<void> {
  return runFileOperation(session, listKey, (tracked) =>
    moveFile(session, tracked, joinPath(directoryPath, getBaseName(tracked.path))),
  );
}

export async function renameList(
  session: LocationSession,
  listKey: ListKey,
  typedName: string,
): Promise<void> {
  const name = typedName.trim();
  const tracked = getTrackedList(session, listKey);
  await runFileOperation(session, listKey, () =>
    moveFile(session, tracked, buildListPath(getParentPath(tracked.path), name)),
  );
  if (getEntryStatus(tracked) === 'unreadable') return;
  await editList(session, listKey, (list) => (list.name === name ? list : { ...list, name }));
  await saveList(session, tracked);
}
