import type { ListFile, ListKey } from '@Domain/list';
import { ListFileError } from '@Domain/listFileError';
import { toError } from '../toError';
import { syncList } from './listSync';
import { encodeList, untrackList } from './listTracking';
import { readFileBytes } from './locationFiles';
import { scanLocation } from './locationScan';
import {
  getTrackedList,
  type LocationSession,
  notifyListChange,
  runPinned,
} from './locationSession';
import { loadUnsavedEdits } from './sessionStorage';
import {
  createTrackedList,
  hasErrorCode,
  type ListDocument,
  type TrackedList,
} from './trackedList';

/** How long a preloaded list stays in memory for a screen to open it. */
const PRELOAD_RETENTION_MS = 10_000;

/** Like `syncList`, but when the file is gone a scan finds out whether it was moved or deleted. */
export async function syncOrLocateList(
  session: LocationSession,
  tracked: TrackedList,
): Promise<void> {
  await syncList(session, tracked);
  if (hasErrorCode(tracked, 'notFound') && !tracked.isRemoved) await scanLocation(session);
}

function loadDocument(session: LocationSession, tracked: TrackedList): Promise<void> {
  tracked.pendingLoad ??= runPinned(session, tracked, async () => {
    await syncOrLocateList(session, tracked);
    tracked.pendingLoad = null;
  });
  return tracked.pendingLoad;
}

/** Calls `operation` with the list's content, synchronously if that is already in memory. */
export async function accessDocument<Result>(
  session: LocationSession,
  listKey: ListKey,
  operation: (document: ListDocument, tracked: TrackedList) => Result | Promise<Result>,
): Promise<Result> {
  const tracked = getTrackedList(session, listKey);
  return runPinned(session, tracked, async () => {
    if (tracked.document === null) await loadDocument(session, tracked);
    if (tracked.document === null) throw toError(tracked.error);
    return operation(tracked.document, tracked);
  });
}

export function readList(session: LocationSession, listKey: ListKey): Promise<ListFile> {
  return accessDocument(session, listKey, (document) => document.localList);
}

export async function readListBytes(
  session: LocationSession,
  listKey: ListKey,
): Promise<Uint8Array> {
  try {
    return encodeList(await readList(session, listKey));
  } catch (error) {
    if (!(error instanceof ListFileError)) throw error;
    return readFileBytes(session.files, getTrackedList(session, listKey).path);
  }
}

/** Marks the list as shown by a screen. Returns the function that ends that. */
export function openList(session: LocationSession, tracked: TrackedList): () => void {
  tracked.openCount += 1;
  if (tracked.document === null) void loadDocument(session, tracked);
  notifyListChange(session, tracked);
  return () => {
    tracked.openCount -= 1;
    notifyListChange(session, tracked);
  };
}

export function findListByPath(session: LocationSession, path: string): TrackedList | undefined {
  return [...session.lists.values()].find((tracked) => tracked.path === path);
}

/** Loads the list at `path` without the index or a scan. Resolves to null if it has no content. */
export async function preloadList(session: LocationSession, path: string): Promise<ListKey | null> {
  await loadUnsavedEdits(session);
  const tracked = findListByPath(session, path) ?? createTrackedList(path);
  session.lists.set(tracked.key, tracked);
  tracked.pinCount += 1;
  const sync = syncList(session, tracked);
  // Unsaved edits show at once, while their write is retried.
  if (tracked.document === null) await sync;
  session.debouncer.scheduleCallback('preload', PRELOAD_RETENTION_MS, () => {
    tracked.pinCount -= 1;
    notifyListChange(session, tracked);
  });
  if (tracked.document === null && hasErrorCode(tracked, 'notFound')) untrackList(session, tracked);
  session.listener.onLibraryChange(session);
  return tracked.document === null ? null : tracked.key;
}
