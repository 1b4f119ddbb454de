import { useStores } from '@Contexts/StoresContext';
import { useProGate } from '@Hooks/useProGate';
import { type ListView, selectListView } from '@Stores/listViewsStore';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

interface ListViewState {
  view: ListView;
  updateView: (changes: Partial<ListView>) => void;
}

/** Without Pro the layout is always the list. The stored choice returns with Pro. */
export function useListView(listId: string): ListViewState {
  const { listViews } = useStores();
  const { isPro } = useProGate();
  const storedView = useStore(listViews, (state) => selectListView(state, listId));
  const updateView = useCallback(
    (changes: Partial<ListView>) => listViews.updateListView(listId, changes),
    [listViews, listId],
  );
  const view = useMemo<ListView>(
    () => (isPro ? storedView : { ...storedView, layout: 'list' }),
    [isPro, storedView],
  );
  return { view, updateView };
}
