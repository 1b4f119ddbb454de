import { useStores } from '@Contexts/StoresContext';
import type { ListKey } from '@Domain/list';
import type { ListEntry } from '@Domain/listEntry';
import { selectEntry } from '@Stores/libraryStore';
import { useStore } from 'zustand';

/** Returns undefined once the list's file is gone. */
export function useListEntry(listKey: ListKey): ListEntry | undefined {
  return useStore(useStores().library, (state) => selectEntry(state, listKey));
}
