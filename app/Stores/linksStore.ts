import type { IncomingLinks } from '@Services/IncomingLinks/incomingLinks';
import type { Notifier } from '@Services/Notifier/notifier';
import { createStore } from 'zustand/vanilla';
import type { ReadableStore, Startable } from './store';

interface LinksState {
  /** The URL of the latest deep link, quick action or notification press, until it is taken. */
  pendingUrl: string | null;
}

export interface LinksStore extends ReadableStore<LinksState>, Startable {
  /** Returns `pendingUrl` and clears it. */
  takePendingUrl: () => string | null;
}

interface Dependencies {
  incomingLinks: IncomingLinks;
  notifier: Notifier;
}

export function createLinksStore({ incomingLinks, notifier }: Dependencies): LinksStore {
  const store = createStore<LinksState>(() => ({ pendingUrl: null }));
  const setPendingUrl = (pendingUrl: string | null): void => store.setState({ pendingUrl });

  return {
    ...store,
    takePendingUrl: () => {
      const { pendingUrl } = store.getState();
      if (pendingUrl !== null) setPendingUrl(null);
      return pendingUrl;
    },
    startEffects: () => {
      const unsubscribeFunctions = [
        incomingLinks.subscribeToLinks(setPendingUrl),
        notifier.subscribeToPress(setPendingUrl),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
