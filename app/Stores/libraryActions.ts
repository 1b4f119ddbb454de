import type { ListKey } from '@Domain/list';
import {
  createDirectory,
  deleteDirectory,
  moveDirectory,
  renameDirectory,
} from '@Persistence/Lists/directoryOperations';
import { findListByPath, readList } from '@Persistence/Lists/listAccess';
import { addFiles, addList, createList } from '@Persistence/Lists/listCreation';
import { deleteList, restoreDeletedList } from '@Persistence/Lists/listDeletion';
import { duplicateList, keepDuplicate, mergeIntoList } from '@Persistence/Lists/listDuplicates';
import { moveList, renameList } from '@Persistence/Lists/listMoves';
import {
  listEarlierVersions,
  readEarlierVersion,
  restoreEarlierVersion,
} from '@Persistence/Lists/listVersions';
import type { LocationSession } from '@Persistence/Lists/locationSession';
import { type LibraryState, type LibraryStore, selectEntry } from './libraryStore';
import type { ReadableStore } from './store';

/** The actions that stay within the current location. */
type LibraryActions = Omit<
  LibraryStore,
  | keyof ReadableStore<LibraryState>
  | 'startEffects'
  | 'waitUntilLoaded'
  | 'refreshLibrary'
  | 'loadLastList'
  | 'setLastList'
  | 'switchLocation'
>;

export function createLibraryActions(
  store: ReadableStore<LibraryState>,
  getSession: () => LocationSession,
): LibraryActions {
  const deleteListeners = new Set<(listKey: ListKey) => Promise<void>>();

  async function notifyAndDeleteList(listKey: ListKey): Promise<void> {
    for (const listener of deleteListeners) await listener(listKey);
    await deleteList(getSession(), listKey);
  }

  return {
    findKeyById: (listId) => {
      const entry = store.getState().entries.find(({ summary }) => summary?.id === listId);
      return entry?.originalKey ?? entry?.key ?? null;
    },
    findKeyByPath: (path) => findListByPath(getSession(), path)?.key ?? null,

    createList: (directoryPath, name) => createList(getSession(), directoryPath, name),
    addList: (directoryPath, list) => addList(getSession(), directoryPath, list),
    addFiles: (files, onProgress) => addFiles(getSession(), files, onProgress),
    renameList: (listKey, name) => renameList(getSession(), listKey, name),
    moveList: (listKey, directoryPath) => moveList(getSession(), listKey, directoryPath),
    duplicateList: (listKey, copyName) => duplicateList(getSession(), listKey, copyName),
    deleteList: notifyAndDeleteList,
    addDeleteListener: (listener) => {
      deleteListeners.add(listener);
      return () => deleteListeners.delete(listener);
    },

    createDirectory: (parentPath, name) => createDirectory(getSession(), parentPath, name),
    renameDirectory: (path, name) => renameDirectory(getSession(), path, name),
    moveDirectory: (path, parentPath) => moveDirectory(getSession(), path, parentPath),
    deleteDirectory: (path) => deleteDirectory(getSession(), path, notifyAndDeleteList),

    mergeDuplicate: async (duplicateKey) => {
      const originalKey = selectEntry(store.getState(), duplicateKey)?.originalKey;
      if (!originalKey) throw new Error(`No original list for duplicateKey "${duplicateKey}"`);
      await mergeIntoList(getSession(), originalKey, await readList(getSession(), duplicateKey));
      await notifyAndDeleteList(duplicateKey);
    },
    keepDuplicate: (duplicateKey) => keepDuplicate(getSession(), duplicateKey),
    mergeIntoList: (listKey, otherList) => mergeIntoList(getSession(), listKey, otherList),

    listEarlierVersions: (listKey) => listEarlierVersions(getSession(), listKey),
    readEarlierVersion: (listKey, versionId) =>
      readEarlierVersion(getSession(), listKey, versionId),
    restoreEarlierVersion: (listKey, versionId) =>
      restoreEarlierVersion(getSession(), listKey, versionId),
    listDeletedLists: () => getSession().deletedLists.listRecords(),
    restoreDeletedList: (deletedId) => restoreDeletedList(getSession(), deletedId),
  };
}
