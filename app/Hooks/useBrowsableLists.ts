import { useStores } from '@Contexts/StoresContext';
import { hasBrowsableTasks } from '@Domain/listContent';
import type { ListEntry } from '@Domain/listEntry';
import type { ListSummary } from '@Domain/listSummary';
import { useMemo } from 'react';
import { useStore } from 'zustand';

/** Returns the lists whose tasks may show outside the list itself. */
export function useBrowsableLists(): { entries: ListEntry[]; summaries: ListSummary[] } {
  const allEntries = useStore(useStores().library, (state) => state.entries);
  return useMemo(() => {
    const entries = allEntries.filter(hasBrowsableTasks);
    return { entries, summaries: entries.flatMap((entry) => entry.summary ?? []) };
  }, [allEntries]);
}
