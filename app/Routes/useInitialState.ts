import { useStores } from '@Contexts/StoresContext';
import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Returns the launch routes: the last list above Lists, or Lists alone. Null while loading. */
export function useInitialState(): InitialState | null {
  const { library, links } = useStores();
  const [initialState, setInitialState] = useState<InitialState | null>(null);

  useEffect(() => {
    void library.loadLastList().then((listKey) => {
      // A launch link takes precedence; a locked last list would otherwise prompt under it.
      const shouldRestore = listKey !== null && links.getState().pendingUrl === null;
      const listRoutes = shouldRestore ? [{ name: 'ListDetail', params: { listKey } }] : [];
      setInitialState({ routes: [{ name: 'Tabs' }, ...listRoutes] });
    });
  }, [library, links]);

  return initialState;
}
