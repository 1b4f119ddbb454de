import type { Task } from '@Domain/list';
import { screen } from '@testing-library/react-native';
import { LIST_PATH, renderTaskDetail } from '../support/renderTaskDetail';

const TODAY_AT_14 = new Date(2027, 0, 9, 14).toISOString();

function renderProTask(task: Partial<Task> = {}) {
  return renderTaskDetail({ pro: true, task });
}

describe('due date', () => {
  it.each([
    ['Today', '2027-01-09'],
    ['Tomorrow', '2027-01-10'],
    ['Next week', '2027-01-16'],
  ])('is set by the shortcut %s', async (shortcutName, expectedDueAt) => {
    const { pressButton, readSavedTask } = await renderProTask();

    await pressButton('Due, None');
    await pressButton(shortcutName);

    expect(await readSavedTask()).toMatchObject({ dueAt: expectedDueAt });
  });

  it('keeps its time when another date is picked', async () => {
    const { pressButton, readSavedTask } = await renderProTask({ dueAt: TODAY_AT_14 });

    await pressButton('Due, Today 14:00');
    await pressButton(/^Date/);
    await pressButton('2027-01-22');
    await pressButton('Done');

    expect(await readSavedTask()).toMatchObject({ dueAt: new Date(2027, 0, 22, 14).toISOString() });
  });

  it('is unchanged until the picker is confirmed', async () => {
    const { pressButton, readSavedTask } = await renderProTask();

    await pressButton('Due, None');
    await pressButton('Date, Pick a date');
    await pressButton('2027-01-22');

    expect(await readSavedTask()).toMatchObject({ dueAt: null });
  });

  it('takes a time', async () => {
    const { pressButton, readSavedTask } = await renderProTask({ dueAt: '2027-01-10' });

    await pressButton('Due, Tomorrow');
    await pressButton('Time, Add a time');
    await pressButton('Hour 17');
    await pressButton('Minute 30');
    await pressButton('Done');

    const expectedDueAt = new Date(2027, 0, 10, 17, 30).toISOString();
    expect(await readSavedTask()).toMatchObject({ dueAt: expectedDueAt });
  });

  it('keeps its date when the time is cleared', async () => {
    const { pressButton, readSavedTask } = await renderProTask({ dueAt: TODAY_AT_14 });

    await pressButton('Due, Today 14:00');
    await pressButton('Clear time');

    expect(await readSavedTask()).toMatchObject({ dueAt: '2027-01-09' });
  });

  describe('when cleared', () => {
    const schedule = {
      dueAt: '2027-02-28',
      reminderMinutesBefore: 0,
      repeat: 'monthly',
      recurrenceStartDate: '2027-01-31',
    } as const;

    it('takes the repeat and the reminder with it', async () => {
      const { pressButton, readSavedTask } = await renderProTask(schedule);

      await pressButton('Clear due date');

      const { dueAt, reminderMinutesBefore, repeat } = await readSavedTask();
      expect([dueAt, reminderMinutesBefore, repeat]).toEqual([null, null, undefined]);
    });

    it('comes back with both on undo', async () => {
      const { pressButton, readSavedTask } = await renderProTask(schedule);
      await pressButton('Clear due date');

      await pressButton('Undo');

      expect(await readSavedTask()).toMatchObject(schedule);
    });
  });
});

describe('repeat', () => {
  it('adds the next occurrence when the task is completed', async () => {
    const app = await renderProTask({ dueAt: '2027-01-09' });
    await app.pressButton('Repeat, Never');
    await app.pressRadio('Weekly');

    await app.pressCheckbox('Task done');

    const { tasks } = await app.readSavedList(LIST_PATH);
    expect(tasks.filter((task) => !task.done)).toMatchObject([{ dueAt: '2027-01-16' }]);
  });

  it('is removed by Never', async () => {
    const app = await renderProTask({ dueAt: '2027-01-09', repeat: 'daily' });

    await app.pressButton('Repeat, Daily');
    await app.pressRadio('Never');

    expect(await app.readSavedTask()).not.toHaveProperty('repeat');
  });
});

describe('reminder', () => {
  it('is scheduled at its offset from the due time', async () => {
    const app = await renderProTask({ dueAt: TODAY_AT_14 });
    app.fakes.notifier.setPermission('undetermined');
    await app.setAppPhase('active');

    await app.pressButton('Reminder, None');
    await app.pressRadio('30 min before');

    expect(await app.readSavedTask()).toMatchObject({ reminderMinutesBefore: 30 });
    expect(app.fakes.notifier.getScheduled()).toMatchObject([
      { fireAt: new Date(2027, 0, 9, 13, 30).getTime() },
    ]);
  });

  it('is canceled by None', async () => {
    const app = await renderProTask({ dueAt: TODAY_AT_14, reminderMinutesBefore: 60 });

    await app.pressButton('Reminder, 1 h before');
    await app.pressRadio('None');

    expect(await app.readSavedTask()).toMatchObject({ reminderMinutesBefore: null });
    expect(app.fakes.notifier.getScheduled()).toEqual([]);
  });

  it('shows the hint when notifications are denied', async () => {
    const app = await renderProTask({ dueAt: TODAY_AT_14, reminderMinutesBefore: 0 });

    app.fakes.notifier.setPermission('denied');
    await app.setAppPhase('active');

    expect(await screen.findByText('Notifications off – open Settings')).toBeOnTheScreen();
  });

  it('marks the choices whose time has passed', async () => {
    const { pressButton } = await renderProTask({ dueAt: TODAY_AT_14 });

    await pressButton('Reminder, None');

    expect(screen.getByRole('radio', { name: '1 day before' })).toHaveTextContent(/has passed/);
  });

  it('asks for a due date first when the task has none', async () => {
    const { pressButton, pressRadio, readSavedTask } = await renderProTask();

    await pressButton('Reminder, None');
    await pressButton('Tomorrow');
    await pressRadio('On the day');

    expect(await readSavedTask()).toMatchObject({ dueAt: '2027-01-10', reminderMinutesBefore: 0 });
  });

  it('is not offered when that due date is declined', async () => {
    const { pressButton } = await renderProTask();

    await pressButton('Reminder, None');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Reminder, None' })).toBeOnTheScreen();
  });
});
