import type { ListKey } from '@Domain/list';
import { inheritLock } from '@Domain/listCopy';
import { ListFileError, parseListFile } from '@Domain/listFile';
import { strFromU8 } from 'fflate';
import { addFiles } from './listCreation';
import { runFileOperation } from './listMoves';
import { deleteLocalCopy, encodeList, getDeletedListDetails, untrackList } from './listTracking';
import { readFileBytes } from './locationFiles';
import type { LocationSession } from './locationSession';
import { getLockedListIds } from './sessionState';
import { storeUnsavedEdit } from './sessionStorage';
import { hasUnsavedEdits } from './trackedList';

/** Moves the file to Recently deleted. Edits that it does not hold go there as a second item. */
export function deleteList(session: LocationSession, listKey: ListKey): Promise<void> {
  return runFileOperation(session, listKey, async (tracked) => {
    const { deletedLists, files } = session;
    const details = getDeletedListDetails(tracked, getLockedListIds(session));
    const taskCount = tracked.error instanceof ListFileError ? null : details.taskCount;
    await deletedLists.addList({ ...details, taskCount }, await readFileBytes(files, tracked.path));
    await files.deleteFile(tracked.path);
    const unsavedList = hasUnsavedEdits(tracked) ? tracked.document?.localList : undefined;
    untrackList(session, tracked);
    if (unsavedList) await deletedLists.addList(details, encodeList(unsavedList));
    await storeUnsavedEdit(session, tracked);
    await deleteLocalCopy(session, tracked);
  });
}

export async function restoreDeletedList(
  session: LocationSession,
  deletedId: string,
): Promise<void> {
  const { path, isLocked, taskCount } = await session.deletedLists.readRecord(deletedId);
  const content = await session.deletedLists.readContent(deletedId);
  // The lock may have come from another file with the same id, which can be gone by now.
  const needsLock = isLocked && taskCount !== null;
  const bytes = needsLock
    ? encodeList(inheritLock(parseListFile(strFromU8(content)), true))
    : content;
  await addFiles(session, [{ path, bytes }]);
  await session.deletedLists.removeList(deletedId);
}
