import type { ListFile, ListKey } from '@Domain/list';
import { inheritLock } from '@Domain/listCopy';
import type { EarlierVersion } from '@Domain/listRecovery';
import { FileStoreError } from '@Services/Storage/fileStore';
import { addListAtPath } from './listCreation';
import { replaceContent } from './listReplacement';
import { getTrackedList, type LocationSession } from './locationSession';
import { getEntryStatus, getLockedListIds } from './sessionState';
import { getFileListId } from './trackedList';

export async function listEarlierVersions(
  session: LocationSession,
  listKey: ListKey,
): Promise<EarlierVersion[]> {
  const listId = getFileListId(getTrackedList(session, listKey));
  return listId === null ? [] : session.versions.listVersions(listId);
}

export async function readEarlierVersion(
  session: LocationSession,
  listKey: ListKey,
  versionId: string,
): Promise<ListFile> {
  const listId = getFileListId(getTrackedList(session, listKey));
  if (listId === null) throw new FileStoreError('notFound', versionId);
  const version = await session.versions.readVersion(listId, versionId);
  return inheritLock(version, getLockedListIds(session).has(listId));
}

export async function restoreEarlierVersion(
  session: LocationSession,
  listKey: ListKey,
  versionId: string,
): Promise<ListKey> {
  const tracked = getTrackedList(session, listKey);
  const version = await readEarlierVersion(session, listKey, versionId);
  if (getEntryStatus(tracked) === 'unreadable')
    return addListAtPath(session, tracked.path, version);

  await replaceContent(session, listKey, (localList) => ({
    // The name stays, because the file name derives from it.
    list: inheritLock({ ...version, name: localList.name }, localList.locked),
    replacedLists: [localList],
    reason: 'beforeRestore',
  }));
  return listKey;
}
