import { NativeModules, Platform } from 'react-native';

// Notifee's own JavaScript runs, with its validators. Only its native module is replaced.
const settings = { authorizationStatus: 1, android: { alarm: 1 }, ios: {} };
const nativeResults = {
  addListener: undefined,
  removeListeners: undefined,
  createChannel: undefined,
  createTriggerNotification: undefined,
  getNotificationSettings: settings,
  requestPermission: settings,
  isChannelBlocked: false,
  isBatteryOptimizationEnabled: false,
  getInitialNotification: null,
  getDisplayedNotifications: [],
};
const nativeModule = Object.fromEntries(
  Object.keys(nativeResults).map((name) => [name, jest.fn()]),
);
NativeModules.NotifeeApiModule = { ...nativeModule, ANDROID_API_LEVEL: 35 };

const { default: notifee, AlarmType, EventType } = jest.requireActual('@notifee/react-native');
const { createDeviceNotifier, registerNotifierBackgroundHandler } =
  jest.requireActual('./deviceNotifier');

const isAndroid = Platform.OS === 'android';
const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const notifier = createDeviceNotifier();
registerNotifierBackgroundHandler();
const [emitForegroundEvent] = onForegroundEvent.mock.lastCall;
const [emitBackgroundEvent] = onBackgroundEvent.mock.lastCall;

/** Returns the arguments that reached the native module. */
async function scheduleReminder(overrides = {}) {
  const id = expect.getState().currentTestName;
  const fields = { id, title: 'Rent', body: 'Today', link: 'sheaf://countdowns/rent' };
  await notifier.schedule({ ...fields, fireAt: Date.now() + 60_000, ...overrides });
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall ?? [];
  return { notification, trigger };
}

async function createPressEvent() {
  const { notification } = await scheduleReminder();
  return { type: EventType.PRESS, detail: { notification } };
}

async function collectPressedLinks(emitEvents?: () => void) {
  const links: string[] = [];
  const unsubscribe = notifier.subscribeToPress((link: string) => links.push(link));
  emitEvents?.();
  await new Promise((resolve) => setTimeout(resolve));
  unsubscribe();
  return links;
}

beforeEach(() => {
  for (const [name, result] of Object.entries(nativeResults)) {
    nativeModule[name].mockReset().mockResolvedValue(result);
  }
});

it('schedules a one-time trigger under the id of the reminder', async () => {
  const { notification, trigger } = await scheduleReminder({ id: 'rent', fireAt: 4102444800000 });

  expect(notification.id).toBe('rent');
  expect(trigger).toMatchObject({ timestamp: 4102444800000, repeatFrequency: -1 });
});

it('sets the fields that the platform needs to show, sound and open a notification', async () => {
  const expectedFields = isAndroid
    ? { channelId: 'reminders', smallIcon: 'notification_icon', pressAction: { id: 'default' } }
    : { sound: 'default' };

  const { notification } = await scheduleReminder();

  expect(notification[Platform.OS]).toMatchObject(expectedFields);
});

it('shows a title as typed, although Android parses it as HTML', async () => {
  const { notification } = await scheduleReminder({ title: 'Q&A <draft>' });

  expect(notification.title).toBe(isAndroid ? 'Q&amp;A &lt;draft>' : 'Q&A <draft>');
});

it('skips a reminder whose time has passed', async () => {
  await scheduleReminder({ fireAt: Date.now() - 1 });

  expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
});

it.each([
  [-1, 'denied'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('reads authorization status %i as %s', async (authorizationStatus, expectedPermission) => {
  nativeModule.requestPermission.mockResolvedValue({ ...settings, authorizationStatus });

  expect(await notifier.requestPermission()).toBe(expectedPermission);
});

it('reads the status without a prompt', async () => {
  expect(await notifier.getStatus()).toEqual({ permission: 'granted', restrictions: [] });
  expect(nativeModule.requestPermission).not.toHaveBeenCalled();
});

it('lists the ids of the displayed notifications that have one', async () => {
  nativeModule.getDisplayedNotifications.mockResolvedValue([{ id: 'rent' }, {}]);

  expect(await notifier.getDisplayedIds()).toEqual(['rent']);
});

it('delivers the link of a press in the foreground', async () => {
  const event = await createPressEvent();

  expect(await collectPressedLinks(() => emitForegroundEvent(event))).toEqual([
    'sheaf://countdowns/rent',
  ]);
});

it('ignores a dismissal', async () => {
  const event = { ...(await createPressEvent()), type: EventType.DISMISSED };

  expect(await collectPressedLinks(() => emitForegroundEvent(event))).toEqual([]);
});

it('delivers the press that launched the app', async () => {
  const event = await createPressEvent();
  if (isAndroid) nativeModule.getInitialNotification.mockResolvedValue(event.detail);
  else emitForegroundEvent(event);

  expect(await collectPressedLinks()).toEqual(['sheaf://countdowns/rent']);
});

it('delivers a background press once when it is the initial notification too', async () => {
  const event = await createPressEvent();
  nativeModule.getInitialNotification.mockResolvedValue(event.detail);
  await emitBackgroundEvent(event);

  const links = [...(await collectPressedLinks()), ...(await collectPressedLinks())];

  expect(links).toEqual(['sheaf://countdowns/rent']);
});

if (isAndroid) {
  it.each([
    ['an exact alarm when it is allowed', 1, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    ['an inexact alarm when exact alarms are denied', 0, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('sets %s', async (_title, alarm, expectedType) => {
    nativeModule.getNotificationSettings.mockResolvedValue({ ...settings, android: { alarm } });

    const { trigger } = await scheduleReminder();

    expect(trigger.alarmManager).toEqual({ type: expectedType });
  });

  it('reports the settings that delay reminders', async () => {
    nativeModule.getNotificationSettings.mockResolvedValue({ ...settings, android: { alarm: 0 } });
    nativeModule.isBatteryOptimizationEnabled.mockResolvedValue(true);

    const { restrictions } = await notifier.getStatus();

    expect(restrictions).toEqual(['inexactAlarms', 'batteryOptimization']);
  });

  it('creates the channel with a sound', async () => {
    await scheduleReminder();

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'reminders', sound: 'default' }),
    );
  });

  it('reads a blocked channel as denied', async () => {
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await notifier.getStatus()).toMatchObject({ permission: 'denied' });
  });
}
