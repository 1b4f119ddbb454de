import { isJsonEqual } from '@Domain/jsonEquality';
import type { ListEntry } from '@Domain/listEntry';
import type { LocationSession } from '@Persistence/Lists/locationSession';
import {
  buildDocumentState,
  buildEntries,
  getLockedListIds,
} from '@Persistence/Lists/sessionState';
import { isInUse, type TrackedList } from '@Persistence/Lists/trackedList';
import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { type DocumentsState, setDocumentState } from './documentsStore';
import type { LibraryState } from './libraryStore';
import { createPersistedStore } from './persistedStore';

/** Summarizing a long list after each edit waits until the edit has been painted. */
const ENTRY_UPDATE_DELAY_MS = 100;

/** Copies a session's state into the two zustand stores, keeping every unchanged value's identity. */
interface ListPublisher {
  libraryState: StoreApi<LibraryState>;
  documentsState: StoreApi<DocumentsState>;
  publishLibrary: (session: LocationSession) => void;
  publishList: (session: LocationSession, tracked: TrackedList) => void;
  /** Marks every published list as missing, before another location's session takes over. */
  closeSession: (session: LocationSession) => void;
}

function reuseIfEqual<Value>(previousValue: Value | undefined, value: Value): Value {
  return previousValue !== undefined && isJsonEqual(previousValue, value) ? previousValue : value;
}

function reuseEntries(previousEntries: ListEntry[], entries: ListEntry[]): ListEntry[] {
  const previousByKey = new Map(previousEntries.map((entry) => [entry.key, entry]));
  const reusedEntries = entries.map((entry) => reuseIfEqual(previousByKey.get(entry.key), entry));
  return reuseIfEqual(previousEntries, reusedEntries);
}

export function createListPublisher(keyValueStore: KeyValueStore): ListPublisher {
  const documentsState = createStore<DocumentsState>(() => ({ documents: {} }));
  const libraryState = createStore<LibraryState>(() => ({
    status: 'loading',
    error: null,
    directoryPaths: [],
    entries: [],
  }));
  // The last list opens before the index is read, and its lock can come from another file.
  const knownLocks = createPersistedStore<{ listIds: string[] }>(keyValueStore, 'lockedLists', {
    listIds: [],
  });

  function publishLibrary(session: LocationSession): void {
    const lockedListIds = getLockedListIds(session);
    const { listIds } = knownLocks.getState();
    if (session.status === 'loading') listIds.forEach((listId) => lockedListIds.add(listId));
    else if (!shallow(listIds, [...lockedListIds]))
      knownLocks.setState({ listIds: [...lockedListIds] });

    const previousState = libraryState.getState();
    const state: LibraryState = {
      status: session.status,
      error: reuseIfEqual(previousState.error, session.error),
      directoryPaths: reuseIfEqual(
        previousState.directoryPaths,
        [...session.directoryPaths].sort(),
      ),
      entries: reuseEntries(previousState.entries, buildEntries(session, lockedListIds)),
    };
    if (!shallow(state, previousState)) libraryState.setState(state);
  }

  return {
    libraryState,
    documentsState,
    publishLibrary,
    publishList: (session, tracked) => {
      const { document, summary } = tracked;
      // A new lock is published before the content, so that no task text shows in between.
      if (document !== null && document.localList.locked !== summary?.locked) {
        publishLibrary(session);
      }
      const state = isInUse(tracked) ? buildDocumentState(tracked) : undefined;
      setDocumentState(documentsState, tracked.key, state);
      session.debouncer.scheduleCallback('entries', ENTRY_UPDATE_DELAY_MS, () =>
        publishLibrary(session),
      );
    },
    closeSession: (session) => {
      session.debouncer.cancelCallback('entries');
      for (const listKey of Object.keys(documentsState.getState().documents)) {
        setDocumentState(documentsState, listKey, { status: 'missing' });
      }
      libraryState.setState(libraryState.getInitialState());
    },
  };
}
