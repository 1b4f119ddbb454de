import { useStores } from '@Contexts/StoresContext';
import { findTimedEntry, findTimedTitle } from '@Domain/timedItem';
import type { ActiveTimer } from '@Domain/timer';
import { getText } from '@Locales/getText';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAsyncValue } from './useAsyncValue';

/**
 * Names a timer outside its own screen: the title of its task or subtask, or the name of its mode
 * when the list is locked or cannot be read.
 */
export function useTimerTitle(timer: ActiveTimer): string {
  const { library, documents } = useStores();
  const { taskId, subtaskId, mode } = timer;
  const unlockedKey = useStore(library, (state) => {
    const entry = findTimedEntry(state.entries, timer);
    return entry && !entry.isLocked ? entry.key : null;
  });
  const openDocument = useStore(documents, (state) =>
    unlockedKey ? state.documents[unlockedKey] : undefined,
  );

  const loadTitle = useCallback(async () => {
    if (!unlockedKey) return null;
    const list =
      openDocument?.status === 'ready' ? openDocument.list : await documents.readList(unlockedKey);
    return list.locked ? null : findTimedTitle(list, { taskId, subtaskId });
  }, [documents, openDocument, subtaskId, taskId, unlockedKey]);
  const { result } = useAsyncValue(loadTitle);

  const itemTitle = unlockedKey && result.status === 'ready' ? result.value : null;
  return itemTitle ?? getText(`timer.modes.${mode}`);
}
