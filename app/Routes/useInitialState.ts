import { useStores } from '@Contexts/StoresContext';
import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Returns the launch routes: the last list above Lists, or Lists alone. Null while loading. */
export function useInitialState(): InitialState | null {
  const { library } = useStores();
  const [initialState, setInitialState] = useState<InitialState | null>(null);

  useEffect(() => {
    void library.loadLastList().then((listKey) => {
      const listRoutes = listKey === null ? [] : [{ name: 'ListDetail', params: { listKey } }];
      setInitialState({ routes: [{ name: 'Tabs' }, ...listRoutes] });
    });
  }, [library]);

  return initialState;
}
