import { AppState } from 'react-native';
import type { Lifecycle } from './lifecycle';

export function createDeviceLifecycle(): Lifecycle {
  return {
    subscribeToPhase: (listener) => {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status !== 'unknown' && status !== 'extension') listener(status);
      });
      return () => subscription.remove();
    },
  };
}
