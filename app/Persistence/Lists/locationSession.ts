import type { ListKey } from '@Domain/list';
import { getAncestorPaths } from '@Domain/path';
import { type FileStore, FileStoreError } from '@Services/Storage/fileStore';
import type { Storage } from '@Services/Storage/storage';
import { type DeletedLists, openDeletedLists } from '../AppStorage/deletedLists';
import { type EarlierVersions, openEarlierVersions } from '../AppStorage/earlierVersions';
import { type ListIndex, openListIndex } from '../AppStorage/listIndex';
import { type LocalCopies, openLocalCopies } from '../AppStorage/localCopies';
import { openPrivateDirectory, toHashedName } from '../AppStorage/privateDirectory';
import { openUnsavedEdits, type UnsavedEdits } from '../AppStorage/unsavedEdits';
import type { Debouncer } from '../debouncer';
import { createSerialQueue, type SerialQueue } from '../serialQueue';
import { isInUse, type TrackedList, unloadDocument } from './trackedList';

export interface SessionListener {
  onListChange: (session: LocationSession, tracked: TrackedList) => void;
  onLibraryChange: (session: LocationSession) => void;
  /** `path` is null when the list is gone from `previousPath` without the user following it. */
  onPathChange: (session: LocationSession, previousPath: string, path: string | null) => void;
  /** An edit reached neither its file nor app storage, and no screen shows that. */
  onSaveError: (error: unknown) => void;
  /** The index, a local copy or a version failed. The operation on the list itself continues. */
  onBackupError: (error: unknown) => void;
}

/** The state of one storage location, which the functions of this directory operate on. */
export interface LocationSession {
  readonly files: FileStore;
  readonly index: ListIndex;
  readonly localCopies: LocalCopies;
  readonly unsavedEdits: UnsavedEdits;
  readonly versions: EarlierVersions;
  readonly deletedLists: DeletedLists;
  readonly debouncer: Debouncer;
  readonly listener: SessionListener;
  /**
   * Serializes scans and changes to the set of files. An operation in this queue may wait for a
   * list's queue, so an operation in a list's queue must never wait for this one.
   */
  readonly enqueue: SerialQueue;
  readonly lists: Map<ListKey, TrackedList>;
  directoryPaths: Set<string>;
  status: 'loading' | 'ready' | 'unavailable';
  /** Why the last scan failed. */
  error: Error | null;
  unsavedEditsLoad: Promise<void> | null;
  indexLoad: Promise<void> | null;
  /** A scan that is enqueued and has not started, which further requests can share. */
  queuedScan: Promise<void> | null;
}

export function createLocationSession(
  storage: Storage,
  storageRoot: string,
  debouncer: Debouncer,
  listener: SessionListener,
): LocationSession {
  const { privateFiles } = storage;
  const path = `locations/${toHashedName(storageRoot)}`;
  return {
    files: storage.openLocation(storageRoot),
    index: openListIndex(openPrivateDirectory(privateFiles, path)),
    localCopies: openLocalCopies(openPrivateDirectory(privateFiles, `${path}/copies`)),
    unsavedEdits: openUnsavedEdits(openPrivateDirectory(privateFiles, `${path}/unsaved`)),
    versions: openEarlierVersions(privateFiles),
    deletedLists: openDeletedLists(privateFiles),
    debouncer,
    listener,
    enqueue: createSerialQueue(),
    lists: new Map(),
    directoryPaths: new Set(),
    status: 'loading',
    error: null,
    unsavedEditsLoad: null,
    indexLoad: null,
    queuedScan: null,
  };
}

export function getTrackedList(session: LocationSession, listKey: ListKey): TrackedList {
  const tracked = session.lists.get(listKey);
  if (tracked === undefined) throw new FileStoreError('notFound', `<listKey ${listKey}>`);
  return tracked;
}

/** Publishes the list's state, after dropping its content from memory if nothing needs it. */
export function notifyListChange(session: LocationSession, tracked: TrackedList): void {
  if (tracked.pinCount === 0 && !isInUse(tracked)) unloadDocument(tracked);
  session.listener.onListChange(session, tracked);
}

/** Keeps the list's content in memory while `operation` runs. */
export async function runPinned<Result>(
  session: LocationSession,
  tracked: TrackedList,
  operation: () => Promise<Result>,
): Promise<Result> {
  tracked.pinCount += 1;
  try {
    return await operation();
  } finally {
    tracked.pinCount -= 1;
    notifyListChange(session, tracked);
  }
}

export function addParentDirectories(session: LocationSession, path: string): void {
  for (const ancestorPath of getAncestorPaths(path)) session.directoryPaths.add(ancestorPath);
}
