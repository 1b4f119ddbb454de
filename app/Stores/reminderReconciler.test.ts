import { CLOUD_LOCATION } from '../../dev/fakeStorage';
import { createList, createTask } from '../../tests/support/listFixtures';
import { createRemindedTasks } from '../../tests/support/reminderFixtures';
import { createReminderHarness, NOW, waitForReconcile } from '../../tests/support/reminderHarness';
import { INITIAL_TIME_ZONE, setTimeZone } from '../../tests/support/setTimeZone';
import { createActiveTimer } from '../../tests/support/timerFixtures';
import { createCountdown, createHabit } from '../../tests/support/trackerFixtures';

const countdowns = [createCountdown({ reminderTime: '09:00' })];
const habits = [createHabit({ reminderTime: '20:00' })];

function createFiles(taskCount: number) {
  return { 'Kitchen.sheaf': createList({ tasks: createRemindedTasks(taskCount, NOW, 60) }) };
}

async function returnToForeground({ lifecycle }) {
  lifecycle.setPhase('active');
  await waitForReconcile();
}

afterEach(() => jest.restoreAllMocks());

it('schedules the rest of 200 reminders as earlier ones fire', async () => {
  const app = await createReminderHarness({ files: createFiles(200) });

  jest.setSystemTime(new Date(2027, 0, 9, 20));
  await returnToForeground(app);

  const titles = app.getScheduledTitles();
  expect([titles.length, titles.at(0), titles.at(-1)]).toEqual([48, 'Task 11', 'Task 58']);
});

it('does not schedule an unchanged reminder again', async () => {
  const app = await createReminderHarness({ countdowns, habits });
  const schedule = jest.spyOn(app.notifier, 'schedule');

  await returnToForeground(app);

  expect(schedule).not.toHaveBeenCalled();
});

it('schedules every reminder again when the exact alarm permission changes', async () => {
  const app = await createReminderHarness({ countdowns });
  const schedule = jest.spyOn(app.notifier, 'schedule');

  app.notifier.setRestrictions(['inexactAlarms']);
  await returnToForeground(app);

  expect(schedule).toHaveBeenCalledTimes(1);
});

describe('within a minute of a change from London to New York time', () => {
  afterEach(() => setTimeZone(INITIAL_TIME_ZONE));

  function createTaskFiles(dueAt: string) {
    const tasks = [createTask({ dueAt, reminderMinutesBefore: 0 })];
    return { 'Kitchen.sheaf': createList({ tasks }) };
  }

  it.each([
    ['a countdown keeps its wall-clock time', { countdowns }, '2027-02-26T14:00Z'],
    [
      'a task with no time keeps 09:00',
      { files: createTaskFiles('2027-02-26') },
      '2027-02-26T14:00Z',
    ],
    [
      'a task with a time keeps its instant',
      { files: createTaskFiles('2027-02-26T09:00:00.000Z') },
      '2027-02-26T09:00Z',
    ],
  ])('%s', async (_title, options, expectedInstant) => {
    setTimeZone('Europe/London');
    const { notifier } = await createReminderHarness(options);

    setTimeZone('America/New_York');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(notifier.getScheduled()).toMatchObject([{ fireAt: Date.parse(expectedInstant) }]);
  });
});

it('cancels today’s reminder when it is moved to a time that has just passed', async () => {
  const app = await createReminderHarness({ habits });

  app.habits.editHabit(habits[0].id, { reminderTime: '09:30' });
  await waitForReconcile();

  expect(app.notifier.getScheduled()[0].fireAt).toBe(new Date(2027, 0, 10, 9, 30).getTime());
});

describe('when the system delivers late', () => {
  /** Keeps the current ids pending past their time, and returns the spy on `cancel`. */
  async function delayDelivery({ notifier }) {
    const pendingIds = await notifier.getPendingIds();
    jest.spyOn(notifier, 'getPendingIds').mockResolvedValue(pendingIds);
    return jest.spyOn(notifier, 'cancel');
  }

  it('keeps a reminder that is already due', async () => {
    const app = await createReminderHarness({ countdowns });
    const cancel = await delayDelivery(app);

    jest.setSystemTime(new Date(2027, 1, 26, 9, 5));
    await returnToForeground(app);

    expect(cancel).not.toHaveBeenCalled();
  });

  it('keeps the notification of a Pomodoro that finished on screen', async () => {
    const app = await createReminderHarness({});
    app.timer.setState({
      activeTimer: createActiveTimer({ mode: 'pomodoro', startedAt: NOW.toISOString() }),
    });
    await waitForReconcile();
    const cancel = await delayDelivery(app);

    jest.setSystemTime(new Date(2027, 0, 9, 10, 6));
    app.timer.setState({ activeTimer: null });
    await waitForReconcile();

    expect(cancel).not.toHaveBeenCalled();
  });
});

it.each([
  ['while the data loads', () => undefined],
  [
    'while the location is unreachable',
    ({ cloudFiles }) => (cloudFiles.behavior.isUnreachable = true),
  ],
  ['while a file is unreadable', ({ privateFiles }) => privateFiles.putFile('habits.json', '')],
])('cancels nothing at launch %s', async (_condition, prepareStorage) => {
  const app = await createReminderHarness({
    files: createFiles(3),
    countdowns,
    habits,
    settings: CLOUD_LOCATION,
  });
  const expectedReminders = app.notifier.getScheduled();
  const cancel = jest.fn();
  Object.assign(app.notifier, { cancel, cancelAll: cancel });

  prepareStorage(app.storage);
  await app.relaunchStores();

  expect(cancel).not.toHaveBeenCalled();
  expect(app.notifier.getScheduled()).toEqual(expectedReminders);
});

describe('when scheduling fails', () => {
  async function createFailedSchedule() {
    const app = await createReminderHarness({ countdowns, settings: { pro: false } });
    jest.spyOn(app.notifier, 'schedule').mockRejectedValueOnce(new Error('Native call failed'));
    app.settings.updateSettings({ pro: true });
    await waitForReconcile();
    return app;
  }

  it('tells the user', async () => {
    const { messages } = await createFailedSchedule();

    expect(messages.getState().message.text).toContain("Can't update your reminders");
  });

  it('retries on foreground', async () => {
    const app = await createFailedSchedule();

    await returnToForeground(app);

    expect(app.getScheduledTitles()).toEqual(['Lisbon']);
  });
});
