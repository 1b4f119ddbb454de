import type { QuickActions } from '@Services/QuickActions/quickActions';
import { createUrlSource } from './urlSource';

export interface FakeQuickActions extends QuickActions {
  /** Before the app starts, this simulates a cold start from the action with `url`. */
  pressAction: (url: string) => void;
}

export function createFakeQuickActions(): FakeQuickActions {
  const { subscribeToUrls, emitUrl } = createUrlSource();
  return { subscribeToPresses: subscribeToUrls, pressAction: emitUrl };
}
