import { useStores } from '@Contexts/StoresContext';
import type { ListKey } from '@Domain/list';
import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** A cloud provider can block a read on the network, and the splash stays visible meanwhile. */
const LAST_LIST_TIMEOUT_MS = 3000;

/** Returns the launch routes: the last list above Lists, or Lists alone. Null while loading. */
export function useInitialState(): InitialState | null {
  const { library, links } = useStores();
  const [initialState, setInitialState] = useState<InitialState | null>(null);

  useEffect(() => {
    const timeout = setTimeout(() => setRoutes(null), LAST_LIST_TIMEOUT_MS);

    function setRoutes(listKey: ListKey | null): void {
      clearTimeout(timeout);
      // A launch link takes precedence; a locked last list would otherwise prompt under it.
      const shouldRestore = listKey !== null && links.getState().pendingUrl === null;
      const listRoutes = shouldRestore ? [{ name: 'ListDetail', params: { listKey } }] : [];
      setInitialState((state) => state ?? { routes: [{ name: 'Tabs' }, ...listRoutes] });
    }

    void library.loadLastList().then(setRoutes);
    return () => clearTimeout(timeout);
  }, [library, links]);

  return initialState;
}
