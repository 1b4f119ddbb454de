import type { ListFile, ListKey } from '@Domain/list';
import type { ListEntry } from '@Domain/listEntry';
import type { DeletedList, EarlierVersion } from '@Domain/listRecovery';
import type { StorageLocation } from '@Services/Storage/storage';
import type { ReadableStore, Startable } from './store';

export interface LibraryState {
  /** While `unavailable`, `entries` are the local copies. While `loading`, they are incomplete. */
  status: 'loading' | 'ready' | 'unavailable';
  /** The cause, when `status` is `unavailable`. */
  error: Error | null;
  /** Every directory below the root. */
  directoryPaths: string[];
  /** Ordered by path. An entry keeps its identity until one of its fields changes. */
  entries: ListEntry[];
}

export type ProgressListener = (completedCount: number, totalCount: number) => void;

export interface SwitchOptions {
  shouldMoveLists: boolean;
  onProgress?: ProgressListener;
}

/** The files and directories of the current location. Callers authenticate for locked lists. */
export interface LibraryStore extends ReadableStore<LibraryState>, Startable {
  /** Resolves after the first scan, whether or not the location was reachable. */
  waitUntilLoaded: () => Promise<void>;
  /** Never rejects: a failure sets `status` to `unavailable`. */
  refreshLibrary: () => Promise<void>;
  /** Loads the last list and its entry ahead of the scan. Null if it is gone or unreadable. */
  loadLastList: () => Promise<ListKey | null>;
  setLastList: (listKey: ListKey) => void;
  /** Returns the key of the original, never that of a further copy. */
  findKeyById: (listId: string) => ListKey | null;
  findKeyByPath: (path: string) => ListKey | null;

  createList: (directoryPath: string, name: string) => Promise<ListKey>;
  /** Writes `list` as it is to a new file, creating `directoryPath` if needed. */
  addList: (directoryPath: string, list: ListFile) => Promise<ListKey>;
  /** Writes many list files, each under a safe and unused form of its path. */
  addFiles: (
    files: { path: string; bytes: Uint8Array }[],
    onProgress?: ProgressListener,
  ) => Promise<void>;
  renameList: (listKey: ListKey, name: string) => Promise<void>;
  moveList: (listKey: ListKey, directoryPath: string) => Promise<void>;
  duplicateList: (listKey: ListKey, copyName: string) => Promise<ListKey>;
  /** Moves the list to Recently deleted. */
  deleteList: (listKey: ListKey) => Promise<void>;
  /** `listener` is awaited before a list is deleted. Returns the function that removes it. */
  addDeleteListener: (listener: (listKey: ListKey) => Promise<void>) => () => void;

  /** The three resolve to the directory's new path, and reject if that name is taken. */
  createDirectory: (parentPath: string, name: string) => Promise<string>;
  renameDirectory: (path: string, name: string) => Promise<string>;
  moveDirectory: (path: string, parentPath: string) => Promise<string>;
  /** Deletes the lists inside. `isKept` is true when other files keep the directory in place. */
  deleteDirectory: (path: string) => Promise<{ isKept: boolean }>;

  /** Merges a further copy into its original and deletes the copy. */
  mergeDuplicate: (duplicateKey: ListKey) => Promise<void>;
  /** Makes a further copy an independent list by giving it new ids. */
  keepDuplicate: (duplicateKey: ListKey) => Promise<void>;
  mergeIntoList: (listKey: ListKey, otherList: ListFile) => Promise<void>;

  /** Newest first. */
  listEarlierVersions: (listKey: ListKey) => Promise<EarlierVersion[]>;
  readEarlierVersion: (listKey: ListKey, versionId: string) => Promise<ListFile>;
  /** Resolves to `listKey`, or to a new file's key when the list's own file is unreadable. */
  restoreEarlierVersion: (listKey: ListKey, versionId: string) => Promise<ListKey>;
  /** Newest first. */
  listDeletedLists: () => Promise<DeletedList[]>;
  restoreDeletedList: (deletedId: string) => Promise<void>;

  /** `skippedNames` are the lists that could not be moved and remain in the previous location. */
  switchLocation: (
    location: StorageLocation,
    options: SwitchOptions,
  ) => Promise<{ skippedNames: string[] }>;
}

export function selectEntry(state: LibraryState, listKey: ListKey): ListEntry | undefined {
  return state.entries.find((entry) => entry.key === listKey);
}
