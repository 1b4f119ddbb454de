import { useStores } from '@Contexts/StoresContext';
import { buildTreeRows, type TreeRow } from '@Domain/listTree';
import { useMemo } from 'react';
import { useStore } from 'zustand';

/** Returns no rows while the library is loading, because its entries are incomplete until then. */
export function useTreeRows(): TreeRow[] {
  const { library, listTree } = useStores();
  const { status, directoryPaths, entries } = useStore(library);
  const collapsedPaths = useStore(listTree, (state) => state.collapsedPaths);
  return useMemo(
    () => (status === 'loading' ? [] : buildTreeRows(directoryPaths, entries, collapsedPaths)),
    [status, directoryPaths, entries, collapsedPaths],
  );
}
