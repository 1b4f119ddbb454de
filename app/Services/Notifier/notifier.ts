import type { Reminder } from '@Domain/reminder';

export type NotificationPermission = 'granted' | 'denied';

/** An Android system setting that can make a notification late. */
export type DeliveryRestriction = 'inexactAlarms' | 'batteryOptimization';

export interface NotifierStatus {
  /** Also `denied` before the first request, because Android does not distinguish the two. */
  permission: NotificationPermission;
  restrictions: DeliveryRestriction[];
}

export interface Notifier {
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Never shows a prompt. */
  getStatus: () => Promise<NotifierStatus>;
  getPendingIds: () => Promise<string[]>;
  getDisplayedIds: () => Promise<string[]>;
  /** Replaces the pending notification that has the same `id`. */
  schedule: (reminder: Reminder) => Promise<void>;
  /** Cancels a pending notification. One that is already displayed stays. */
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Removes a displayed notification. */
  dismissNotification: (id: string) => Promise<void>;
  openRestrictionSettings: (restriction: DeliveryRestriction) => Promise<void>;
  /**
   * Calls `listener` with the link of each pressed notification. A press that precedes the
   * subscription, such as the one that launched the app, is delivered once.
   */
  subscribeToPress: (listener: (link: string) => void) => () => void;
}
