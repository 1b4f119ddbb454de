import fc from 'fast-check';
import { calendarDateArbitrary } from '../../tests/support/dateArbitraries';
import { createCheckins, createHabit } from '../../tests/support/trackerFixtures';
import { addCalendarDays, toLocalInstant } from './calendarDate';
import {
  getBestStreak,
  getCheckinCount,
  getCompletionRate,
  getCurrentStreak,
  setCheckinCount,
  toggleCheckin,
  uniteCheckins,
} from './habit';

const TODAY = '2027-01-09';

/** `counts` holds one digit per day, ending on `today`. The target is 2. */
function createHabitWithCounts(counts: string, today = TODAY) {
  const checkins = [...counts].map((digit, index) => ({
    date: addCalendarDays(today, index + 1 - counts.length),
    count: Number(digit),
  }));
  return createHabit({ targetPerDay: 2, checkins: checkins.filter(({ count }) => count > 0) });
}

const countsArbitrary = fc.string({
  unit: fc.constantFrom(...'012223'),
  maxLength: 400,
  size: 'max',
});

describe('getCurrentStreak', () => {
  it.each([
    ['includes today when it is met', '222', 3],
    ['ends yesterday while today has no check-in', '220', 2],
    ['ends yesterday while today is below the target', '221', 2],
    ['is 0 after a missed yesterday', '2200', 0],
    ['stops at a day below the target', '22122', 2],
    ['counts a day above the target', '232', 3],
    ['is 0 without check-ins', '', 0],
  ])('%s', (_title, counts, expected) => {
    expect(getCurrentStreak(createHabitWithCounts(counts), TODAY)).toBe(expected);
  });

  it('ignores a check-in dated tomorrow, as after flying west', () => {
    expect(getCurrentStreak(createHabitWithCounts('222', '2027-01-10'), TODAY)).toBe(2);
  });

  it('counts ten years of days through every DST change', () => {
    const habit = createHabit({ checkins: createCheckins(TODAY, 3653) });

    expect(getCurrentStreak(habit, TODAY)).toBe(3653);
  });

  it('equals the trailing run of met days in any history', () => {
    fc.assert(
      fc.property(countsArbitrary, calendarDateArbitrary, (counts, today) => {
        const expectedStreak = counts.replace(/[01]$/, '').replace(/.*[01]/, '').length;

        expect(getCurrentStreak(createHabitWithCounts(counts, today), today)).toBe(expectedStreak);
      }),
      { seed: 20270109 },
    );
  });
});

describe('getBestStreak', () => {
  it('finds a run that has ended', () => {
    expect(getBestStreak(createHabitWithCounts('2022210220'))).toBe(3);
  });

  it('equals the longest run of met days in any history, whatever the order of check-ins', () => {
    fc.assert(
      fc.property(countsArbitrary, calendarDateArbitrary, (counts, today) => {
        const habit = createHabitWithCounts(counts, today);
        habit.checkins.reverse();
        const expectedStreak = Math.max(...counts.split(/[01]/).map((run) => run.length));

        expect(getBestStreak(habit)).toBe(expectedStreak);
      }),
      { seed: 20270109 },
    );
  });
});

describe('getCompletionRate', () => {
  it('covers only the last 30 days', () => {
    const habit = createHabit({ checkins: createCheckins('2026-12-25', 100) });

    expect(getCompletionRate(habit, TODAY)).toBe(0.5);
  });

  it.each(['00:00', '23:59'])('starts on the local date of a habit created at %s', (time) => {
    const createdAt = toLocalInstant('2027-01-06', time).toISOString();
    const habit = createHabit({ createdAt, checkins: createCheckins(TODAY, 1) });

    expect(getCompletionRate(habit, TODAY)).toBe(0.25);
  });

  it('includes days that were filled in before the creation date', () => {
    const createdAt = toLocalInstant(TODAY, '12:00').toISOString();
    const habit = createHabit({ createdAt, checkins: createCheckins('2027-01-08', 4) });

    expect(getCompletionRate(habit, TODAY)).toBe(0.8);
  });
});

describe('toggleCheckin', () => {
  it.each([
    ['adds the first check-in', '0', 1],
    ['adds one more below the target', '1', 2],
    ['takes one back from a met day', '2', 1],
    ['leaves a day above a lowered target unmet', '5', 1],
  ])('%s', (_title, counts, expected) => {
    const habit = toggleCheckin(createHabitWithCounts(counts), TODAY);

    expect(getCheckinCount(habit, TODAY)).toBe(expected);
  });
});

describe('setCheckinCount', () => {
  it('inserts a corrected day in date order', () => {
    const habit = setCheckinCount(createHabitWithCounts('102'), '2027-01-08', 3);

    expect(habit.checkins).toEqual(createHabitWithCounts('132').checkins);
  });

  it('removes the entry of a day set to 0', () => {
    expect(setCheckinCount(createHabitWithCounts('2'), TODAY, 0).checkins).toEqual([]);
  });

  it('keeps the unknown keys of the entry', () => {
    const checkin = { date: TODAY, count: 1, note: 'Rain' };

    const { checkins } = setCheckinCount(createHabit({ checkins: [checkin] }), TODAY, 2);

    expect(checkins).toEqual([{ date: TODAY, count: 2, note: 'Rain' }]);
  });
});

describe('uniteCheckins', () => {
  it('takes the higher count of each day', () => {
    const habit = uniteCheckins(createHabitWithCounts('0212'), createHabitWithCounts('1120'));

    expect(habit.checkins).toEqual(createHabitWithCounts('1222').checkins);
  });

  it('takes no other field from the restored habit', () => {
    const habit = createHabitWithCounts('22');

    expect(uniteCheckins(habit, { ...habit, name: 'Old name' })).toBe(habit);
  });
});
