import { useStores } from '@Contexts/StoresContext';
import type { ListKey } from '@Domain/list';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

interface ListOpener {
  openList: (listKey: ListKey, options?: { focusQuickAdd?: boolean }) => void;
  openTask: (listKey: ListKey, taskId: string) => void;
}

/** Both functions authenticate for a locked list first, and do not navigate if that fails. */
export function useOpenList(): ListOpener {
  const { lock } = useStores();
  const navigation = useNavigation();

  return useMemo(() => {
    function runIfAuthorized(listKey: ListKey, action: () => void): void {
      void lock.authorizeList(listKey).then((isAuthorized) => {
        if (isAuthorized) action();
      });
    }

    return {
      openList: (listKey, options) =>
        runIfAuthorized(listKey, () => navigation.navigate('ListDetail', { listKey, ...options })),
      openTask: (listKey, taskId) =>
        runIfAuthorized(listKey, () => navigation.navigate('TaskDetail', { listKey, taskId })),
    };
  }, [lock, navigation]);
}
