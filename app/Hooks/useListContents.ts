import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresContext';
import type { ListFile, ListKey } from '@Domain/list';
import type { ListContent } from '@Domain/listContent';
import type { ListEntry } from '@Domain/listEntry';
import { getText } from '@Locales/getText';
import type { DocumentsState } from '@Stores/documentsStore';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useIsScreenFocused } from './useIsScreenFocused';

const READ_BATCH_SIZE = 50;

/** The list is null after a failed read. */
type KeyedList = [ListKey, ListFile | null];

function getLoadedLists({ documents }: DocumentsState): KeyedList[] {
  return Object.entries(documents).flatMap(([listKey, document]): KeyedList[] =>
    document.status === 'ready' ? [[listKey, document.list]] : [],
  );
}

/**
 * Reads the memoized `entries` in batches and follows later edits, but only while the caller's
 * screen is focused. Omits a list that is locked.
 */
export function useListContents(entries: ListEntry[]): {
  contents: ListContent[];
  isLoading: boolean;
} {
  const { lifecycle } = useServices();
  const { documents, library, messages } = useStores();
  const isFocused = useIsScreenFocused();
  const isScanning = useStore(library, (state) => state.status === 'loading');
  const [listsByKey, setListsByKey] = useState(() => new Map<ListKey, ListFile | null>());
  // The entry of each list when it was last read. A list with another entry, or none, is read again.
  const [readEntries, setReadEntries] = useState(() => new Map<ListKey, ListEntry>());

  useEffect(() => {
    if (!isFocused) return;
    let isCanceled = false;

    async function readEntry({ key, name }: ListEntry): Promise<KeyedList> {
      try {
        return [key, await documents.readList(key)];
      } catch (error) {
        messages.showError(getText('search.readFailed', { name }), error);
        return [key, null];
      }
    }

    async function readChangedEntries(): Promise<void> {
      const changedEntries = entries.filter((entry) => readEntries.get(entry.key) !== entry);
      while (changedEntries.length > 0) {
        const batch = changedEntries.splice(0, READ_BATCH_SIZE);
        const keyedLists = await Promise.all(batch.map(readEntry));
        if (isCanceled) return;
        batch.forEach((entry) => readEntries.set(entry.key, entry));
        setListsByKey((lists) => new Map([...lists, ...keyedLists]));
      }
    }

    void readChangedEntries();
    return () => {
      isCanceled = true;
    };
  }, [documents, messages, entries, readEntries, isFocused]);

  useEffect(
    () =>
      documents.subscribe((state) => {
        const loadedLists = getLoadedLists(state);
        if (isFocused) setListsByKey((lists) => new Map([...lists, ...loadedLists]));
        else loadedLists.forEach(([listKey]) => readEntries.delete(listKey));
      }),
    [documents, readEntries, isFocused],
  );

  // An edit on another device, such as a new title, can leave the list's entry unchanged.
  useEffect(
    () =>
      lifecycle.subscribeToPhase((phase) => {
        if (phase === 'active') setReadEntries(new Map());
      }),
    [lifecycle],
  );

  return useMemo(() => {
    const contents = entries.flatMap((entry) => {
      const list = listsByKey.get(entry.key);
      // The file can have been locked on another device since its entry was indexed.
      return list && !list.locked ? [{ entry, list }] : [];
    });
    return { contents, isLoading: isScanning || entries.some(({ key }) => !listsByKey.has(key)) };
  }, [entries, listsByKey, isScanning]);
}
