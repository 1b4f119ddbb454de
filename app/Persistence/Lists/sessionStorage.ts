import { lockSummary } from '@Domain/listSummary';
import type { IndexContent } from '../AppStorage/listIndex';
import type { LocationSession } from './locationSession';
import { getLockedListIds } from './sessionState';
import {
  createDocument,
  createTrackedList,
  getCurrentSummary,
  getFileListId,
  hasUnsavedEdits,
  type TrackedList,
} from './trackedList';

/** Makes the list's record in app storage match memory, so that it survives process death. */
export function storeUnsavedEdit(session: LocationSession, tracked: TrackedList): Promise<void> {
  const { editId, path, document } = tracked;
  if (document === null || !hasUnsavedEdits(tracked)) {
    return session.unsavedEdits.storeEdit(editId, null);
  }
  const { baseList, localList, attemptedList } = document;
  return session.unsavedEdits.storeEdit(editId, { path, baseList, localList, attemptedList });
}

async function trackUnsavedEdit(session: LocationSession, editId: string): Promise<void> {
  const { path, ...lists } = await session.unsavedEdits.readEdit(editId);
  const tracked = createTrackedList(path, editId);
  tracked.document = { ...createDocument(lists.baseList), ...lists };
  session.lists.set(tracked.key, tracked);
}

async function trackUnsavedEdits(session: LocationSession): Promise<void> {
  for (const editId of await session.unsavedEdits.listEditIds()) {
    await trackUnsavedEdit(session, editId).catch(session.listener.onBackupError);
  }
}

/** Loads the edits that an earlier run could not write. Precedes every read of a list file. */
export function loadUnsavedEdits(session: LocationSession): Promise<void> {
  session.unsavedEditsLoad ??= trackUnsavedEdits(session).catch(session.listener.onBackupError);
  return session.unsavedEditsLoad;
}

/** True when `tracked`, loaded ahead of the index, has taken over the path of the list `listId`. */
function hasOtherId(tracked: TrackedList, listId: string): boolean {
  const summary = getCurrentSummary(tracked);
  return summary !== null && summary.id !== listId && getFileListId(tracked) !== listId;
}

async function trackIndexedLists(session: LocationSession): Promise<void> {
  await loadUnsavedEdits(session);
  const { directoryPaths, lists } = await session.index.readIndex();
  const trackedByPath = new Map([...session.lists.values()].map((list) => [list.path, list]));
  session.directoryPaths = new Set(directoryPaths);
  for (const { path, fileStamp, summary } of lists) {
    const knownList = trackedByPath.get(path);
    const tracked =
      knownList && !hasOtherId(knownList, summary.id) ? knownList : createTrackedList(path);
    if (getCurrentSummary(tracked) !== null) continue;
    tracked.summary = summary;
    tracked.fileStamp = fileStamp;
    session.lists.set(tracked.key, tracked);
  }
  session.listener.onLibraryChange(session);
}

export function loadIndex(session: LocationSession): Promise<void> {
  session.indexLoad ??= trackIndexedLists(session).catch(session.listener.onBackupError);
  return session.indexLoad;
}

function buildIndexContent(session: LocationSession): IndexContent {
  const lockedListIds = getLockedListIds(session);
  const lists = [...session.lists.values()].flatMap((tracked) => {
    const { path, document } = tracked;
    const summary = getCurrentSummary(tracked);
    if (summary === null) return [];
    if (!summary.locked && lockedListIds.has(summary.id)) {
      return { path, fileStamp: null, summary: lockSummary(summary) };
    }
    const isSummaryOfFile = !hasUnsavedEdits(tracked) && !document?.remoteList;
    return { path, fileStamp: isSummaryOfFile ? tracked.fileStamp : null, summary };
  });
  return { directoryPaths: [...session.directoryPaths].sort(), lists };
}

/** Publishes the entries and writes them to the index. */
export async function commitLibraryChange(session: LocationSession): Promise<void> {
  session.listener.onLibraryChange(session);
  await loadIndex(session);
  await session.index.writeIndex(buildIndexContent(session)).catch(session.listener.onBackupError);
}

/** Runs an operation that can add, move or remove files, one at a time. */
export function runLibraryOperation<Result>(
  session: LocationSession,
  operation: () => Promise<Result>,
): Promise<Result> {
  return session.enqueue(async () => {
    await loadIndex(session);
    try {
      return await operation();
    } finally {
      await commitLibraryChange(session);
    }
  });
}
