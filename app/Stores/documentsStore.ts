import type { ConflictResolution, DocumentState } from '@Domain/documentState';
import { isJsonEqual } from '@Domain/jsonEquality';
import type { ListFile, ListKey } from '@Domain/list';
import { openList, readList, readListBytes, syncOrLocateList } from '@Persistence/Lists/listAccess';
import { saveAsNewFile } from '@Persistence/Lists/listCreation';
import { editList, flushPendingWrites, saveList } from '@Persistence/Lists/listEditing';
import { resolveConflict } from '@Persistence/Lists/listReplacement';
import { getTrackedList, type LocationSession } from '@Persistence/Lists/locationSession';
import { commitLibraryChange } from '@Persistence/Lists/sessionStorage';
import type { StoreApi } from 'zustand/vanilla';
import type { ReadableStore } from './store';

export interface DocumentsState {
  /** The lists that are open or have unsaved edits. */
  documents: Readonly<Record<ListKey, DocumentState>>;
}

/** The content of lists. */
export interface DocumentsStore extends ReadableStore<DocumentsState> {
  /** Loads the list and keeps it in `documents` until the returned function is called. */
  openList: (listKey: ListKey) => () => void;
  /** Resolves to the current content, including unsaved edits, without retaining it. */
  readList: (listKey: ListKey) => Promise<ListFile>;
  /** Like `readList`, but as file content. An unreadable file is returned byte for byte. */
  readListBytes: (listKey: ListKey) => Promise<Uint8Array>;
  /**
   * Applies `update` once, synchronously if the list is loaded, sets `updatedAt` and schedules a
   * write. Rejects, changing nothing, if the list cannot be read or the result is not a valid file.
   */
  editList: (listKey: ListKey, update: (list: ListFile) => ListFile) => Promise<void>;
  /** Resolves once the edits so far survive process death, in the file or else in app storage. */
  saveList: (listKey: ListKey) => Promise<void>;
  /** Calls `saveList` for every list with unsaved edits. */
  flushPendingWrites: () => Promise<void>;
  /** Reads the file again and writes any unsaved edits. The outcome is in the list's state. */
  retrySave: (listKey: ListKey) => Promise<void>;
  /** Like `retrySave`, but while the file is unreadable the edits go to a new file beside it. */
  saveAsNewFile: (listKey: ListKey) => Promise<void>;
  resolveConflict: (listKey: ListKey, resolution: ConflictResolution) => Promise<void>;
}

const LOADING_DOCUMENT: DocumentState = { status: 'loading' };

export function selectDocument(state: DocumentsState, listKey: ListKey): DocumentState {
  return state.documents[listKey] ?? LOADING_DOCUMENT;
}

/** Sets one list's state, or removes it when `state` is undefined. An equal state notifies nobody. */
export function setDocumentState(
  store: StoreApi<DocumentsState>,
  listKey: ListKey,
  state: DocumentState | undefined,
): void {
  const documents = { ...store.getState().documents };
  if (isJsonEqual(documents[listKey], state)) return;
  if (state === undefined) delete documents[listKey];
  else documents[listKey] = state;
  store.setState({ documents });
}

export function createDocumentsStore(
  store: StoreApi<DocumentsState>,
  getSession: () => LocationSession,
): DocumentsStore {
  return {
    ...store,
    openList: (listKey) => {
      const tracked = getSession().lists.get(listKey);
      if (tracked !== undefined) return openList(getSession(), tracked);
      setDocumentState(store, listKey, { status: 'missing' });
      return () => undefined;
    },
    readList: (listKey) => readList(getSession(), listKey),
    readListBytes: (listKey) => readListBytes(getSession(), listKey),
    editList: (listKey, update) => editList(getSession(), listKey, update),
    saveList: async (listKey) => saveList(getSession(), getTrackedList(getSession(), listKey)),
    flushPendingWrites: () => flushPendingWrites(getSession()),
    retrySave: async (listKey) => {
      const session = getSession();
      await syncOrLocateList(session, getTrackedList(session, listKey));
      await commitLibraryChange(session);
    },
    saveAsNewFile: (listKey) => saveAsNewFile(getSession(), listKey),
    resolveConflict: (listKey, resolution) => resolveConflict(getSession(), listKey, resolution),
  };
}
