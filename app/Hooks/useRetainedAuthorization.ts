import { useStores } from '@Contexts/StoresContext';
import type { ListEntry } from '@Domain/listEntry';
import { toLockableContent } from '@Domain/listLock';
import { useEffect } from 'react';

/** Lets one authentication for `entry` last while the caller is mounted, and no longer. */
export function useRetainedAuthorization(entry: ListEntry | undefined): void {
  const { lock } = useStores();
  const listId = entry && toLockableContent(entry).id;
  useEffect(
    () => (listId === undefined ? undefined : lock.retainAuthorization(listId)),
    [listId, lock],
  );
}
