import { type Action, addListener, initial } from 'expo-quick-actions';
import type { QuickActions } from './quickActions';

/** Serves iOS. Android's actions arrive as links: see plugins/withQuickActions.js. */
export function createDeviceQuickActions(): QuickActions {
  let launchAction = initial;

  return {
    subscribeToPresses: (listener) => {
      function deliverAction(action: Action | undefined): void {
        const url = action?.params?.url;
        if (typeof url === 'string') listener(url);
      }

      const subscription = addListener(deliverAction);
      deliverAction(launchAction);
      launchAction = undefined;
      return () => subscription.remove();
    },
  };
}
