import { useStores } from '@Contexts/StoresContext';
import type { ListConflict } from '@Domain/documentState';
import type { ListKey } from '@Domain/list';
import { selectDocument } from '@Stores/documentsStore';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export interface SaveStatus {
  saveError: Error | null;
  conflict: ListConflict | null;
}

/** Returns what keeps a list's edits out of its file. An ordinary edit causes no render. */
export function useSaveStatus(listKey: ListKey): SaveStatus {
  return useStore(
    useStores().documents,
    useShallow((state) => {
      const document = selectDocument(state, listKey);
      if (document.status !== 'ready') return { saveError: null, conflict: null };
      return { saveError: document.saveError, conflict: document.conflict };
    }),
  );
}
