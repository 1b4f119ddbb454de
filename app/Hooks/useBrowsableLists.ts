import { useStores } from '@Contexts/StoresContext';
import type { ListKey } from '@Domain/list';
import { hasBrowsableTasks } from '@Domain/listContent';
import type { ListEntry } from '@Domain/listEntry';
import type { ListSummary } from '@Domain/listSummary';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import { useIsScreenFocused } from './useIsScreenFocused';

interface BrowsableLists {
  entries: ListEntry[];
  summaries: ListSummary[];
  /** Also holds the lists that are locked, unreadable or a copy. */
  allEntries: ListEntry[];
}

function getBrowsableKeys(entries: ListEntry[]): ListKey[] {
  return entries.filter(hasBrowsableTasks).map((entry) => entry.key);
}

/**
 * Returns the lists whose tasks may show outside the list itself. While the caller's screen is
 * covered, task edits do not change the result, but locking a list does.
 */
export function useBrowsableLists(): BrowsableLists {
  const isFocused = useIsScreenFocused();
  const latestEntries = useStore(useStores().library, (state) => state.entries);
  const [allEntries, setAllEntries] = useState(latestEntries);
  const shouldUpdate =
    allEntries !== latestEntries &&
    (isFocused || !shallow(getBrowsableKeys(allEntries), getBrowsableKeys(latestEntries)));
  if (shouldUpdate) setAllEntries(latestEntries);

  return useMemo(() => {
    const entries = allEntries.filter(hasBrowsableTasks);
    return { entries, summaries: entries.flatMap((entry) => entry.summary ?? []), allEntries };
  }, [allEntries]);
}
