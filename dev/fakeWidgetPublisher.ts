import { EMPTY_WIDGET_SNAPSHOT, type WidgetSnapshot } from '@Domain/widgetSnapshot';
import type { WidgetPublisher } from '@Services/WidgetPublisher/widgetPublisher';
import { createListenerSet } from './listenerSet';

export interface FakeWidgetPublisher extends WidgetPublisher {
  /** Every published snapshot, oldest first. */
  publishedSnapshots: WidgetSnapshot[];
  subscribeToSnapshot: (listener: () => void) => () => void;
}

export function createFakeWidgetPublisher(): FakeWidgetPublisher {
  const publishedSnapshots: WidgetSnapshot[] = [];
  const { addListener, emitEvent } = createListenerSet<void>();
  return {
    publishedSnapshots,
    subscribeToSnapshot: addListener,
    readSnapshot: () => publishedSnapshots.at(-1) ?? EMPTY_WIDGET_SNAPSHOT,
    publishSnapshot: async (snapshot) => {
      publishedSnapshots.push(snapshot);
      emitEvent();
    },
  };
}
