import { EMPTY_WIDGET_SNAPSHOT, type WidgetSnapshot } from '@Domain/widgetSnapshot';
import type { WidgetPublisher } from '@Services/WidgetPublisher/widgetPublisher';

export interface FakeWidgetPublisher extends WidgetPublisher {
  /** Every published snapshot, oldest first. */
  publishedSnapshots: WidgetSnapshot[];
}

export function createFakeWidgetPublisher(): FakeWidgetPublisher {
  const publishedSnapshots: WidgetSnapshot[] = [];
  return {
    publishedSnapshots,
    readSnapshot: () => publishedSnapshots.at(-1) ?? EMPTY_WIDGET_SNAPSHOT,
    publishSnapshot: async (snapshot) => {
      publishedSnapshots.push(snapshot);
    },
  };
}
