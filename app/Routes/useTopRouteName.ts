import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Returns the name of the stack's top route, for a component outside the navigator. */
export function useTopRouteName(): string | undefined {
  const container = use(NavigationContainerRefContext);
  const subscribeToState = useCallback(
    (listener: () => void) => {
      const removeListener = container?.addListener('state', listener);
      return () => removeListener?.();
    },
    [container],
  );
  return useSyncExternalStore(subscribeToState, () =>
    container?.isReady() ? container.getRootState()?.routes.at(-1)?.name : undefined,
  );
}
