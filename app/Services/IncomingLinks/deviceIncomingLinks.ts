import { hasAppScheme } from '@Domain/appLink';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import type { IncomingLinks } from './incomingLinks';

export function createDeviceIncomingLinks(): IncomingLinks {
  return {
    subscribeToLinks: (listener) => {
      function deliverUrl(url: string | null): void {
        if (url === null || !hasAppScheme(url)) return;
        // getLinkingURL keeps the latest URL, so a recreated Android activity would open it again.
        clearInitialURL();
        listener(url);
      }

      const subscription = addEventListener('url', ({ url }) => deliverUrl(url));
      deliverUrl(getLinkingURL());
      return () => subscription.remove();
    },
  };
}
