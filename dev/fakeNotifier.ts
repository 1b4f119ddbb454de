import type { Reminder } from '@Domain/reminder';
import type {
  DeliveryRestriction,
  NotificationPermission,
  Notifier,
} from '@Services/Notifier/notifier';
import { createPressChannel } from '@Services/Notifier/pressChannel';

/** `undetermined` reads as denied until the first request, which grants it. */
type FakePermission = NotificationPermission | 'undetermined';

export interface FakeNotifier extends Notifier {
  /** Returns the notifications that have not fired yet, earliest first. */
  getScheduled: () => Reminder[];
  getPermissionRequestCount: () => number;
  getOpenedRestrictionSettings: () => DeliveryRestriction[];
  setPermission: (permission: FakePermission) => void;
  setRestrictions: (restrictions: DeliveryRestriction[]) => void;
  /** With no app subscribed, this is the press that launches it. */
  pressNotification: (reminder: Pick<Reminder, 'link'>) => void;
}

export function createFakeNotifier(): FakeNotifier {
  const { emitPress, subscribeToPress } = createPressChannel();
  const openedRestrictionSettings: DeliveryRestriction[] = [];
  let reminders: Reminder[] = [];
  let permission: FakePermission = 'granted';
  let permissionRequestCount = 0;
  let restrictions: DeliveryRestriction[] = [];

  function getScheduled(): Reminder[] {
    return reminders
      .filter((reminder) => reminder.fireAt > Date.now())
      .sort((left, right) => left.fireAt - right.fireAt);
  }

  async function removeReminder(id: string): Promise<void> {
    reminders = reminders.filter((reminder) => reminder.id !== id);
  }

  return {
    requestPermission: async () => {
      permissionRequestCount += 1;
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    getStatus: async () => ({
      permission: permission === 'granted' ? 'granted' : 'denied',
      restrictions,
    }),
    getPendingIds: async () => getScheduled().map((reminder) => reminder.id),
    getDisplayedIds: async () =>
      reminders.filter(({ fireAt }) => fireAt <= Date.now()).map(({ id }) => id),
    schedule: async (reminder) => {
      reminders = [...reminders.filter(({ id }) => id !== reminder.id), reminder];
    },
    cancel: removeReminder,
    dismissNotification: removeReminder,
    cancelAll: async () => {
      reminders = [];
    },
    openRestrictionSettings: async (restriction) => {
      openedRestrictionSettings.push(restriction);
    },
    subscribeToPress,
    getScheduled,
    getPermissionRequestCount: () => permissionRequestCount,
    getOpenedRestrictionSettings: () => openedRestrictionSettings,
    setPermission: (nextPermission) => {
      permission = nextPermission;
    },
    setRestrictions: (nextRestrictions) => {
      restrictions = nextRestrictions;
    },
    pressNotification: ({ link }) => emitPress(link),
  };
}
