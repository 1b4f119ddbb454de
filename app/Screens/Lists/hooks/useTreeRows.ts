import { useStores } from '@Contexts/StoresContext';
import { buildTreeRows, isSameTree, type TreeRow } from '@Domain/listTree';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

export function useTreeRows(): TreeRow[] {
  const { library, listTree } = useStores();
  const { directoryPaths, entries } = useStore(library);
  const collapsedPaths = useStore(listTree, (state) => state.collapsedPaths);

  // Every task edit replaces `entries`, and must not sort all the lists again.
  const [treeEntries, setTreeEntries] = useState(entries);
  if (!isSameTree(treeEntries, entries)) setTreeEntries(entries);

  return useMemo(
    () => buildTreeRows(directoryPaths, treeEntries, collapsedPaths),
    [directoryPaths, treeEntries, collapsedPaths],
  );
}
