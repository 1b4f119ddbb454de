import { screen } from '@testing-library/react-native';
import { createList, createTask } from '../support/listFixtures';
import { renderApp, triggerEvent } from '../support/renderApp';
import { renderTrackerTab } from '../support/trackerApp';
import { createCountdown, createHabit } from '../support/trackerFixtures';

const HINT_TEXT = 'Notifications off – open Settings';
const list = createList({ tasks: [createTask({ dueAt: '2027-01-15', reminderMinutesBefore: 0 })] });
const countdowns = [createCountdown({ reminderTime: '09:00' })];
const habits = [createHabit({ reminderTime: '20:00' })];

describe.each([
  ['task', { lists: [list] }, () => screen.findByDisplayValue('Buy paint')],
  ['countdown', { countdowns }, () => screen.findByRole('heading', { name: 'Lisbon' })],
  ['habit', { habits }, () => screen.findByRole('heading', { name: 'Morning walk' })],
])('a press on a %s reminder', (_kind, seed, findItem) => {
  it('opens the item', async () => {
    const { notifier } = (await renderApp({ ...seed, pro: true })).fakes;

    await triggerEvent(() => notifier.pressNotification(notifier.getScheduled()[0]));

    expect(await findItem()).toBeOnTheScreen();
  });

  it('opens the item from a cold start', async () => {
    const { fakes, relaunchApp } = await renderApp({ ...seed, pro: true });

    await relaunchApp(() => fakes.notifier.pressNotification(fakes.notifier.getScheduled()[0]));

    expect(await findItem()).toBeOnTheScreen();
  });
});

it('shows no task when authentication is canceled after a press on a locked list’s reminder', async () => {
  const { fakes } = await renderApp({ pro: true, lists: [{ ...list, locked: true }] });
  fakes.authenticator.setOutcome('canceled');

  await triggerEvent(() => fakes.notifier.pressNotification(fakes.notifier.getScheduled()[0]));

  expect(fakes.authenticator.getPromptCount()).toBe(1);
  expect(screen.queryByDisplayValue('Buy paint')).not.toBeOnTheScreen();
  expect(screen.queryByText('Buy paint')).not.toBeOnTheScreen();
});

describe('the permission', () => {
  async function openReminderField(permission: 'denied' | 'undetermined') {
    const app = await renderTrackerTab('Countdowns', {
      pro: true,
      countdowns,
      prepareFakes: ({ notifier }) => notifier.setPermission(permission),
    });
    await app.pressButton(/^Lisbon/);
    await app.pressButton('Edit');
    return app;
  }

  it('is not requested before a reminder is set', async () => {
    const { fakes } = await openReminderField('undetermined');

    expect(fakes.notifier.getPermissionRequestCount()).toBe(0);
  });

  it('is requested when a reminder is set', async () => {
    const { fakes, pressButton } = await openReminderField('undetermined');

    await pressButton('Reminder, 09:00');
    await pressButton('Done');

    expect(fakes.notifier.getPermissionRequestCount()).toBe(1);
  });

  it('is requested by the hint if it never was, in place of opening Settings', async () => {
    const { fakes, pressButton } = await openReminderField('undetermined');

    await pressButton(HINT_TEXT);

    expect(fakes.notifier.getScheduled()).toHaveLength(1);
    expect(fakes.externalApps.systemSettingsOpenCount).toBe(0);
  });

  it('is changed in the system settings, which the hint opens', async () => {
    const { fakes, pressButton } = await openReminderField('denied');

    await pressButton(HINT_TEXT);

    expect(fakes.externalApps.systemSettingsOpenCount).toBe(1);
  });

  it('takes effect on return from the system settings', async () => {
    const { fakes, setAppPhase } = await openReminderField('denied');

    fakes.notifier.setPermission('granted');
    await setAppPhase('active');

    expect(fakes.notifier.getScheduled()).toMatchObject([{ title: 'Lisbon' }]);
    expect(screen.queryByText(HINT_TEXT)).not.toBeOnTheScreen();
  });
});

describe.each([
  ['inexactAlarms', 'Allow exact alarms'],
  ['batteryOptimization', 'Lift battery restrictions'],
] as const)('the Settings row for %s', (restriction, name) => {
  async function openSettings(pro: boolean) {
    const app = await renderApp({
      pro,
      prepareFakes: ({ notifier }) => notifier.setRestrictions([restriction]),
    });
    await app.openTab('Settings');
    return app;
  }

  it('leads through its help sheet to the system setting', async () => {
    const { fakes, pressButton } = await openSettings(true);

    await pressButton(name);
    await pressButton('Open Settings');

    expect(fakes.notifier.getOpenedRestrictionSettings()).toEqual([restriction]);
  });

  it('disappears once the restriction is lifted', async () => {
    const { fakes, setAppPhase } = await openSettings(true);

    fakes.notifier.setRestrictions([]);
    await setAppPhase('active');

    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  });

  it('is absent for a free user, who has no reminders', async () => {
    await openSettings(false);

    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  });
});
