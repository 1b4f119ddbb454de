import type { IncomingLinks } from '@Services/IncomingLinks/incomingLinks';
import { createUrlSource } from './urlSource';

export interface FakeIncomingLinks extends IncomingLinks {
  /** Before the app starts, this simulates a cold start from `url`. */
  openLink: (url: string) => void;
}

export function createFakeIncomingLinks(): FakeIncomingLinks {
  const { subscribeToUrls, emitUrl } = createUrlSource();
  return { subscribeToLinks: subscribeToUrls, openLink: emitUrl };
}
