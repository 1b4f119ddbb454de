import { useStores } from '@Contexts/StoresContext';
import { findTimedEntry, findTimedTitle } from '@Domain/timedItem';
import type { ActiveTimer } from '@Domain/timer';
import { getText } from '@Locales/getText';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

/**
 * Names a timer outside its own screen: the title of its task or subtask, or the name of its mode
 * when the list is locked or cannot be read.
 */
export function useTimerTitle(timer: ActiveTimer): string {
  const { library, documents } = useStores();
  const entry = useStore(library, (state) => findTimedEntry(state.entries, timer));
  // A dependency of the effect, so that the title follows an edit to the open list.
  const openDocument = useStore(documents, (state) => entry && state.documents[entry.key]);
  const [itemTitle, setItemTitle] = useState<string | null>(null);
  const { taskId, subtaskId } = timer;

  useEffect(() => {
    if (!entry || entry.isLocked) return;
    let isCurrent = true;
    void documents
      .readList(entry.key)
      .then((list) => (list.locked ? null : findTimedTitle(list, { taskId, subtaskId })))
      .catch(() => null)
      .then((title) => {
        if (isCurrent) setItemTitle(title);
      });
    return () => {
      isCurrent = false;
    };
  }, [documents, entry, openDocument, subtaskId, taskId]);

  const modeName = getText(`timer.modes.${timer.mode}`);
  return entry && !entry.isLocked ? (itemTitle ?? modeName) : modeName;
}
