import { createList, createTask } from '../../tests/support/listFixtures';
import { createReminderHarness, NOW, waitForReconcile } from '../../tests/support/reminderHarness';
import { createActiveTimer } from '../../tests/support/timerFixtures';
import { createCountdown, createHabit } from '../../tests/support/trackerFixtures';

const task = createTask({
  dueAt: new Date(2027, 0, 15, 14).toISOString(),
  reminderMinutesBefore: 1440,
});
const list = createList({ tasks: [task] });
const files = { 'Kitchen.sheaf': list };
const countdown = createCountdown({ reminderTime: '09:00', repeat: 'weekly' });

describe('a task reminder', () => {
  async function editList(changes) {
    const app = await createReminderHarness({ files });
    await app.documents.editList(app.getKey('Kitchen.sheaf'), (current) => ({
      ...current,
      ...changes,
    }));
    await waitForReconcile();
    return app;
  }

  it('is scheduled for a list that was never opened on this device', async () => {
    const { notifier } = await createReminderHarness({ files: { 'Home/Kitchen.sheaf': list } });

    expect(notifier.getScheduled()).toMatchObject([
      {
        title: 'Buy paint',
        body: 'Kitchen · Tomorrow 14:00',
        fireAt: new Date(2027, 0, 14, 14).getTime(),
      },
    ]);
  });

  it('is scheduled once, from the original, when a conflict copy exists', async () => {
    const conflictCopy = { ...list, tasks: [{ ...task, title: 'Buy primer' }] };

    const { getScheduledTitles } = await createReminderHarness({
      files: { ...files, 'Kitchen.sync-conflict-20270109-101500-ABCDEFG.sheaf': conflictCopy },
    });

    expect(getScheduledTitles()).toEqual(['Buy paint']);
  });

  it('follows an edit', async () => {
    const { notifier } = await editList({ tasks: [{ ...task, reminderMinutesBefore: 0 }] });

    expect(notifier.getScheduled()).toMatchObject([
      { fireAt: new Date(2027, 0, 15, 14).getTime() },
    ]);
  });

  it.each([
    ['completed', [{ ...task, done: true }]],
    ['deleted', []],
  ])('is canceled when the task is %s', async (_change, tasks) => {
    const { notifier } = await editList({ tasks });

    expect(notifier.getScheduled()).toEqual([]);
  });

  it('gets generic text when its list is locked', async () => {
    const { notifier } = await editList({ locked: true });

    expect(notifier.getScheduled()).toMatchObject([
      { title: 'Task reminder', body: 'Open Sheaf to see it.' },
    ]);
  });

  it('is canceled when its list is deleted', async () => {
    const { library, notifier, getKey } = await createReminderHarness({ files });

    await library.deleteList(getKey('Kitchen.sheaf'));
    await waitForReconcile();

    expect(notifier.getScheduled()).toEqual([]);
  });

  it('stays while its file is unreadable', async () => {
    const { lifecycle, putList, getScheduledTitles } = await createReminderHarness({ files });

    putList('Kitchen.sheaf', '{"cut off');
    lifecycle.setPhase('active');
    await waitForReconcile();

    expect(getScheduledTitles()).toEqual(['Buy paint']);
  });

  it('follows a change made outside the app', async () => {
    const { lifecycle, putList, getScheduledTitles } = await createReminderHarness({ files });

    putList('Kitchen.sheaf', { ...list, tasks: [{ ...task, title: 'Buy primer' }] });
    lifecycle.setPhase('active');
    await waitForReconcile();

    expect(getScheduledTitles()).toEqual(['Buy primer']);
  });

  it('follows an edit made just before the background suspends timers', async () => {
    const { documents, lifecycle, notifier, openPath } = await createReminderHarness({ files });
    const listKey = await openPath('Kitchen.sheaf');

    await documents.editList(listKey, (current) => ({ ...current, tasks: [] }));
    lifecycle.setPhase('background');
    jest.clearAllTimers();
    await jest.advanceTimersByTimeAsync(0);

    expect(notifier.getScheduled()).toEqual([]);
  });
});

it.each([
  ['dismisses a displayed reminder that names a task', false, 0],
  ['keeps a displayed reminder with generic text', true, 1],
])('a locked list %s', async (_title, wasLocked, expectedCount) => {
  const { documents, lifecycle, notifier, getKey } = await createReminderHarness({
    files: { 'Kitchen.sheaf': { ...list, locked: wasLocked } },
  });
  jest.setSystemTime(new Date(2027, 0, 14, 15));

  await documents.editList(getKey('Kitchen.sheaf'), (current) => ({ ...current, locked: true }));
  lifecycle.setPhase('active');
  await waitForReconcile();

  expect(await notifier.getDisplayedIds()).toHaveLength(expectedCount);
});

it('moves a countdown’s reminder to the next occurrence on completion', async () => {
  const { countdowns, notifier } = await createReminderHarness({ countdowns: [countdown] });

  countdowns.completeCountdown(countdown.id);
  await waitForReconcile();

  expect(notifier.getScheduled()).toMatchObject([{ fireAt: new Date(2027, 2, 5, 9).getTime() }]);
});

it('cancels today’s habit reminder on check-in', async () => {
  const habit = createHabit({ reminderTime: '20:00' });
  const { habits, notifier } = await createReminderHarness({ habits: [habit] });

  habits.toggleCheckin(habit.id, '2027-01-09');
  await waitForReconcile();

  expect(notifier.getScheduled()[0].fireAt).toBe(new Date(2027, 0, 10, 20).getTime());
});

it('schedules the Pomodoro’s end without any task text', async () => {
  const { timer, notifier } = await createReminderHarness({});

  timer.setState({
    activeTimer: createActiveTimer({ mode: 'pomodoro', startedAt: NOW.toISOString() }),
  });
  await waitForReconcile();

  expect(notifier.getScheduled()).toMatchObject([
    { title: 'Pomodoro finished', body: 'Nice work. Time for a short break.' },
  ]);
});

describe('Pro', () => {
  const freeOptions = { files, countdowns: [countdown], settings: { pro: false } };

  it('is needed for any reminder', async () => {
    const { notifier } = await createReminderHarness(freeOptions);

    expect(notifier.getScheduled()).toEqual([]);
  });

  it('schedules existing reminders when it is bought', async () => {
    const { settings, getScheduledTitles } = await createReminderHarness(freeOptions);

    settings.updateSettings({ pro: true });
    await waitForReconcile();

    expect(getScheduledTitles()).toEqual(['Buy paint', 'Lisbon']);
  });

  it('cancels every reminder when it is refunded', async () => {
    const { settings, notifier } = await createReminderHarness({ files, countdowns: [countdown] });

    settings.updateSettings({ pro: false });
    await waitForReconcile();

    expect(notifier.getScheduled()).toEqual([]);
  });
});
