import type { Reminder } from '@Domain/reminder';
import { getText } from '@Locales/getText';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  DeliveryRestriction,
  NotificationPermission,
  Notifier,
  NotifierStatus,
} from './notifier';
import { createPressChannel } from './pressChannel';

const CHANNEL_ID = 'reminders';
const SMALL_ICON_DRAWABLE = 'notification_icon';

// Module state, because Notifee holds one background handler per process.
const { emitPress, subscribeToPress } = createPressChannel();
const emittedPressKeys = new Set<unknown>();

/** Deduplicates: Android reports one press both as an event and as the initial notification. */
function emitNotificationPress(notification: Notification | undefined): void {
  const { link, pressKey } = notification?.data ?? {};
  if (typeof link !== 'string' || emittedPressKeys.has(pressKey)) return;
  emittedPressKeys.add(pressKey);
  emitPress(link);
}

async function emitInitialPress(): Promise<void> {
  const initialNotification = await notifee.getInitialNotification();
  emitNotificationPress(initialNotification?.notification);
}

function handleNotifeeEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) emitNotificationPress(detail.notification);
}

/** Call from the entry file: Android delivers a press to a backgrounded app as a headless task. */
export function registerNotifierBackgroundHandler(): void {
  notifee.onBackgroundEvent(async (event) => handleNotifeeEvent(event));
}

function canSetExactAlarms(settings: NotificationSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function resolvePermission(settings: NotificationSettings): Promise<NotificationPermission> {
  if (settings.authorizationStatus < AuthorizationStatus.AUTHORIZED) return 'denied';
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

async function getStatus(): Promise<NotifierStatus> {
  const settings = await notifee.getNotificationSettings();
  const restrictions: DeliveryRestriction[] = [];
  if (!canSetExactAlarms(settings)) restrictions.push('inexactAlarms');
  if (await notifee.isBatteryOptimizationEnabled()) restrictions.push('batteryOptimization');
  return { permission: await resolvePermission(settings), restrictions };
}

/** Notifee parses `title` and `body` as HTML on Android. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function buildNotification({ id, fireAt, title, body, link }: Reminder): Notification {
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { link, pressKey: `${id}@${fireAt}` },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON_DRAWABLE,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: getText('reminders.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Without the permission, a request for an exact alarm resolves and sets nothing.
  const alarmType = canSetExactAlarms(await notifee.getNotificationSettings())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  // Notifee throws on a past timestamp, and `fireAt` can pass during the calls above.
  if (reminder.fireAt <= Date.now()) return;

  await notifee.createTriggerNotification(buildNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.fireAt,
    alarmManager: { type: alarmType },
  });
}

export function createDeviceNotifier(): Notifier {
  notifee.onForegroundEvent(handleNotifeeEvent);

  return {
    requestPermission: async () => resolvePermission(await notifee.requestPermission()),
    getStatus,
    getPendingIds: () => notifee.getTriggerNotificationIds(),
    getDisplayedIds: async () =>
      (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []),
    schedule: scheduleReminder,
    cancel: (id) => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelTriggerNotifications(),
    dismissNotification: (id) => notifee.cancelDisplayedNotification(id),
    openRestrictionSettings: (restriction) =>
      restriction === 'inexactAlarms'
        ? notifee.openAlarmPermissionSettings()
        : notifee.openBatteryOptimizationSettings(),
    subscribeToPress: (listener) => {
      // iOS reports the launching press as a foreground event instead.
      if (Platform.OS === 'android') void emitInitialPress();
      return subscribeToPress(listener);
    },
  };
}
