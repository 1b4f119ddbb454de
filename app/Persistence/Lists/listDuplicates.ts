import type { ListFile, ListKey } from '@Domain/list';
import { assignNewIds, inheritLock } from '@Domain/listCopy';
import { mergeWithoutBase } from '@Domain/listMerge';
import { getParentPath } from '@Domain/path';
import { readList } from './listAccess';
import { addList } from './listCreation';
import { editList, saveList } from './listEditing';
import { replaceContent } from './listReplacement';
import { getTrackedList, type LocationSession } from './locationSession';
import { getLockedListIds } from './sessionState';

function buildIndependentCopy(session: LocationSession, list: ListFile): ListFile {
  return assignNewIds(inheritLock(list, getLockedListIds(session).has(list.id)));
}

export async function duplicateList(
  session: LocationSession,
  listKey: ListKey,
  name: string,
): Promise<ListKey> {
  const copy = buildIndependentCopy(session, await readList(session, listKey));
  const directoryPath = getParentPath(getTrackedList(session, listKey).path);
  const now = new Date().toISOString();
  return addList(session, directoryPath, { ...copy, name, createdAt: now, updatedAt: now });
}

export async function keepDuplicate(session: LocationSession, listKey: ListKey): Promise<void> {
  await editList(session, listKey, (list) => buildIndependentCopy(session, list));
  await saveList(session, getTrackedList(session, listKey));
}

export function mergeIntoList(
  session: LocationSession,
  listKey: ListKey,
  otherList: ListFile,
): Promise<void> {
  return replaceContent(session, listKey, (localList) => ({
    list: mergeWithoutBase(localList, otherList),
    replacedLists: [{ ...otherList, id: localList.id }, localList],
    reason: 'beforeMerge',
  }));
}
