import { useStores } from '@Contexts/StoresContext';
import { findHiddenIds, type LockableContent } from '@Domain/listLock';
import { useStore } from 'zustand';

/** Returns true while `content` needs authentication, so also after a relock. */
export function useIsContentHidden(content: LockableContent): boolean {
  const { lock, library } = useStores();
  const authorizedIds = useStore(lock, (state) => state.authorizedIds);
  return useStore(
    library,
    (state) => findHiddenIds([content], state.entries, authorizedIds).length > 0,
  );
}
