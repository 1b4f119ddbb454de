import type { WidgetSnapshot } from '@Domain/widgetSnapshot';

export interface WidgetPublisher {
  /** Returns the last published snapshot, also after a relaunch, or an empty one. */
  readSnapshot: () => WidgetSnapshot;
  /** Stores `snapshot` where the widgets read it, and redraws them. */
  publishSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}
