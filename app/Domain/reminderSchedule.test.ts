import { createList, createTask } from '../../tests/support/listFixtures';
import { createEntry, createRemindedTasks } from '../../tests/support/reminderFixtures';
import { createActiveTimer } from '../../tests/support/timerFixtures';
import { createCheckins, createCountdown, createHabit } from '../../tests/support/trackerFixtures';
import { toCalendarDate, toLocalInstant, toTimeOfDay } from './calendarDate';
import { buildReminderSchedule, type ReminderSources } from './reminderSchedule';

const NOW = toLocalInstant('2027-01-09', '09:41');
const pomodoro = createActiveTimer({ mode: 'pomodoro', startedAt: NOW.toISOString() });

function buildSchedule(sources: Partial<ReminderSources>, now = NOW) {
  const allSources = { activeTimer: null, entries: [], countdowns: [], habits: [], ...sources };
  return buildReminderSchedule(allSources, now).map((entry) => ({
    ...entry,
    date: toCalendarDate(new Date(entry.fireAt)),
    time: toTimeOfDay(new Date(entry.fireAt)),
  }));
}

describe('a task', () => {
  const task = createTask({ id: 'paint', dueAt: '2027-01-15', reminderMinutesBefore: 60 });
  const entry = createEntry(createList({ id: 'kitchen', tasks: [task] }));

  it('reminds at its offset and links to itself', () => {
    expect(buildSchedule({ entries: [entry] })).toMatchObject([
      { date: '2027-01-15', time: '08:00', link: 'sheaf://task/kitchen/paint' },
    ]);
  });

  it.each([{ reminderMinutesBefore: null }, { done: true }, { dueAt: '2027-01-09' }])(
    'has no reminder with %j',
    (changes) => {
      const list = createList({ tasks: [{ ...task, ...changes }] });

      expect(buildSchedule({ entries: [createEntry(list)] })).toEqual([]);
    },
  );

  it('has no reminder in a further copy of its list', () => {
    expect(buildSchedule({ entries: [{ ...entry, originalKey: 'original' }] })).toEqual([]);
  });

  it('exposes no text when another copy of its list is locked', () => {
    const [{ subject }] = buildSchedule({ entries: [{ ...entry, isLocked: true }] });

    expect(subject).toEqual({ kind: 'lockedTask' });
  });
});

describe('a countdown', () => {
  const countdown = createCountdown({ targetDate: '2027-09-05', reminderTime: '18:30' });

  it('reminds on its target date', () => {
    expect(buildSchedule({ countdowns: [countdown] })).toMatchObject([
      { date: '2027-09-05', time: '18:30' },
    ]);
  });

  it('reminds on its target date when DST skips that midnight, as in Santiago', () => {
    const [{ date }] = buildSchedule({ countdowns: [{ ...countdown, reminderTime: '00:00' }] });

    expect(date).toBe('2027-09-05');
  });

  it.each([{ archived: true }, { reminderTime: null }, { targetDate: '2027-01-08' }])(
    'has no reminder with %j',
    (changes) => {
      expect(buildSchedule({ countdowns: [{ ...countdown, ...changes }] })).toEqual([]);
    },
  );
});

describe('a habit', () => {
  it.each([
    ['today while it is below its target', '20:00', 1, '2027-01-09'],
    ['tomorrow once it is met', '20:00', 2, '2027-01-10'],
    ['tomorrow once its time has passed', '07:30', 1, '2027-01-10'],
  ])('first reminds %s', (_title, reminderTime, count, expectedDate) => {
    const checkins = createCheckins('2027-01-09', 1, count);

    const [{ date }] = buildSchedule({
      habits: [createHabit({ reminderTime, checkins, targetPerDay: 2 })],
    });

    expect(date).toBe(expectedDate);
  });

  it('keeps its wall-clock time across the DST changes of March and April', () => {
    const habits = [createHabit({ reminderTime: '07:30' })];

    const schedule = buildSchedule({ habits }, toLocalInstant('2027-03-01', '12:00'));

    expect(schedule.map(({ time }) => time)).toEqual(Array(48).fill('07:30'));
  });

  it('keeps the id of a day from one day to the next', () => {
    const habits = [createHabit({ reminderTime: '20:00' })];

    const [nextDayEntry] = buildSchedule({ habits }, toLocalInstant('2027-01-10', '00:00'));

    expect(nextDayEntry).toEqual(buildSchedule({ habits })[1]);
  });
});

describe('a timer', () => {
  it('reminds at the end of a running Pomodoro', () => {
    expect(buildSchedule({ activeTimer: pomodoro })).toMatchObject([
      { time: '10:06', link: 'sheaf://timer' },
    ]);
  });

  it.each([{ state: 'paused' }, { mode: 'stopwatch' }] as const)(
    'has no reminder with %j',
    (changes) => {
      expect(buildSchedule({ activeTimer: { ...pomodoro, ...changes } })).toEqual([]);
    },
  );
});

describe('with more reminders than slots', () => {
  const habits = [createHabit({ reminderTime: '07:30' })];

  it('takes the nearest 48 of 200', () => {
    const tasks = createRemindedTasks(200, NOW, 60).reverse();

    const schedule = buildSchedule({ entries: [createEntry(createList({ tasks }))] });

    expect(schedule).toHaveLength(48);
    expect(schedule.at(-1)).toMatchObject({ date: '2027-01-11', time: '09:41' });
  });

  it('takes the Pomodoro before earlier tasks', () => {
    const entries = [createEntry(createList({ tasks: createRemindedTasks(60, NOW, 0.1) }))];

    const [{ subject }] = buildSchedule({ entries, activeTimer: pomodoro });

    expect(subject.kind).toBe('pomodoro');
  });

  it('takes a distant countdown before further habit days', () => {
    const countdowns = [createCountdown({ targetDate: '2030-01-01', reminderTime: '09:00' })];

    const kinds = buildSchedule({ habits, countdowns }).map(({ subject }) => subject.kind);

    expect(kinds).toEqual(['habit', 'countdown', ...Array(46).fill('habit')]);
  });
});
