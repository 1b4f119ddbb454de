import fc from 'fast-check';
import { calendarDateArbitrary, timeOfDayArbitrary } from '../../tests/support/dateArbitraries';
import { createCountdown } from '../../tests/support/trackerFixtures';
import { toLocalInstant } from './calendarDate';
import {
  applyCountdownDraft,
  completeOccurrence,
  type CountdownDraft,
  getDaysLeft,
  sortCountdowns,
  uniteCompletions,
} from './countdown';

describe('getDaysLeft', () => {
  it.each([
    ['2027-01-09', 0],
    ['2027-01-31', 22],
    ['2026-12-05', -35],
  ])('counts %s as %i days from 9 January', (targetDate, expected) => {
    expect(getDaysLeft(targetDate, '2027-01-09')).toBe(expected);
  });

  it.each([
    ['Los Angeles', '2027-03-13', '2027-03-15'],
    ['Santiago', '2027-09-04', '2027-09-06'],
    ['Auckland', '2027-04-03', '2027-04-05'],
  ])('counts whole days across the DST change in %s', (_zone, today, targetDate) => {
    expect(getDaysLeft(targetDate, today)).toBe(2);
  });
});

describe('completeOccurrence', () => {
  const now = toLocalInstant('2027-01-09', '09:41');

  it('records the occurrence date and the instant of completion', () => {
    const countdown = createCountdown({ targetDate: '2027-01-07', repeat: 'weekly' });

    expect(completeOccurrence(countdown, now).completions).toEqual([
      { occurrenceDate: '2027-01-07', completedAt: now.toISOString() },
    ]);
  });

  it('moves a monthly countdown from 31 January through each month end', () => {
    let countdown = createCountdown({ targetDate: '2027-01-31', repeat: 'monthly' });

    const targetDates = Array.from({ length: 3 }, () => {
      countdown = completeOccurrence(countdown, toLocalInstant(countdown.targetDate, '12:00'));
      return countdown.targetDate;
    });

    expect(targetDates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  });

  it('advances past the current target when completed early', () => {
    const countdown = createCountdown({ targetDate: '2027-01-20', repeat: 'monthly' });

    expect(completeOccurrence(countdown, now).targetDate).toBe('2027-02-20');
  });

  it.each(['00:00', '23:59'])(
    'skips an occurrence on the local date when completed at %s',
    (time) => {
      const countdown = createCountdown({ targetDate: '2026-12-12', repeat: 'weekly' });

      const { targetDate } = completeOccurrence(countdown, toLocalInstant('2027-01-09', time));

      expect(targetDate).toBe('2027-01-16');
    },
  );

  it('keeps an occurrence that starts one minute after the completion', () => {
    const countdown = createCountdown({ targetDate: '2027-08-22', repeat: 'weekly' });

    const { targetDate } = completeOccurrence(countdown, toLocalInstant('2027-09-04', '23:59'));

    expect(targetDate).toBe('2027-09-05');
  });

  it('archives a countdown that does not repeat, on its date', () => {
    const countdown = createCountdown({ targetDate: '2027-01-09', repeat: 'none' });

    expect(completeOccurrence(countdown, now)).toMatchObject({
      archived: true,
      targetDate: '2027-01-09',
    });
  });

  it('always advances past both today and the current target', () => {
    const scenarioArbitrary = fc.record({
      targetDate: calendarDateArbitrary,
      repeat: fc.constantFrom('weekly', 'monthly', 'yearly'),
      today: calendarDateArbitrary,
      time: timeOfDayArbitrary,
    });
    fc.assert(
      fc.property(scenarioArbitrary, ({ targetDate, repeat, today, time }) => {
        const countdown = createCountdown({ targetDate, repeat });

        const nextDate = completeOccurrence(countdown, toLocalInstant(today, time)).targetDate;

        expect(getDaysLeft(nextDate, today)).toBeGreaterThan(0);
        expect(getDaysLeft(nextDate, targetDate)).toBeGreaterThan(0);
      }),
      { seed: 20270109, numRuns: 500 },
    );
  });
});

describe('applyCountdownDraft', () => {
  const draft: CountdownDraft = {
    title: 'Rent',
    targetDate: '2027-02-28',
    repeat: 'monthly',
    reminderTime: null,
    color: 'amber',
  };
  const countdown = createCountdown({ ...draft, recurrenceStartDate: '2027-01-31' });

  it.each([{ targetDate: '2027-02-27' }, { repeat: 'weekly' } as const])(
    'restarts the series after the change %j',
    (changes) => {
      expect(applyCountdownDraft(countdown, { ...draft, ...changes })).not.toHaveProperty(
        'recurrenceStartDate',
      );
    },
  );

  it('keeps the series after a rename', () => {
    const { recurrenceStartDate } = applyCountdownDraft(countdown, { ...draft, title: 'Flat' });

    expect(recurrenceStartDate).toBe('2027-01-31');
  });
});

describe('sortCountdowns', () => {
  it('puts upcoming dates first and past dates last, each nearest first', () => {
    const countdowns = ['2026-06-01', '2027-05-09', '2027-01-08', '2027-01-09'].map((targetDate) =>
      createCountdown({ targetDate }),
    );

    const targetDates = sortCountdowns(countdowns, '2027-01-09').map(
      ({ targetDate }) => targetDate,
    );

    expect(targetDates).toEqual(['2027-01-09', '2027-05-09', '2027-01-08', '2026-06-01']);
  });
});

describe('uniteCompletions', () => {
  const november = { occurrenceDate: '2026-11-30', completedAt: '2026-11-30T10:00:00.000Z' };
  const december = { occurrenceDate: '2026-12-31', completedAt: '2026-12-31T10:00:00.000Z' };

  it('keeps each occurrence once, in order of completion', () => {
    const countdown = createCountdown({ completions: [december] });

    const united = uniteCompletions(countdown, { ...countdown, completions: [november, december] });

    expect(united.completions).toEqual([november, december]);
  });

  it('takes no other field from the restored countdown', () => {
    const countdown = createCountdown({ completions: [december] });

    expect(uniteCompletions(countdown, { ...countdown, title: 'Old title' })).toBe(countdown);
  });
});
