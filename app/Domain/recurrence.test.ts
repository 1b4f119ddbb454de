import { addDays } from 'date-fns/addDays';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import fc from 'fast-check';
import { calendarDateArbitrary } from '../../tests/support/dateArbitraries';
import { addCalendarDays, toCalendarDate, toLocalInstant } from './calendarDate';
import { TASK_REPEATS, type TaskRepeat } from './list';
import { getNextOccurrence } from './recurrence';

const ADD_INTERVALS = {
  daily: addDays,
  weekdays: addBusinessDays,
  weekly: addWeeks,
  monthly: addMonths,
  yearly: addYears,
};

function findOccurrenceByEnumeration(startDate: string, repeat: TaskRepeat, afterDate: string) {
  const startInstant = toLocalInstant(startDate, '12:00');
  let date = startDate;
  for (let index = 1; date <= afterDate; index += 1) {
    date = toCalendarDate(ADD_INTERVALS[repeat](startInstant, index));
  }
  return date;
}

describe('getNextOccurrence', () => {
  it.each<[TaskRepeat, string, string, string]>([
    ['daily', '2027-01-01', '2027-12-31', '2028-01-01'],
    ['weekdays', '2027-01-04', '2027-01-07', '2027-01-08'],
    ['weekdays', '2027-01-04', '2027-01-08', '2027-01-11'],
    ['weekly', '2027-01-09', '2027-01-09', '2027-01-16'],
    ['weekly', '2027-01-09', '2027-02-02', '2027-02-06'],
    ['monthly', '2027-01-15', '2027-03-14', '2027-03-15'],
    ['monthly', '2027-01-15', '2027-12-15', '2028-01-15'],
    ['yearly', '1961-06-12', '2027-01-09', '2027-06-12'],
  ])('advances a %s series from %s past %s to %s', (repeat, startDate, afterDate, expected) => {
    expect(getNextOccurrence(startDate, repeat, afterDate)).toBe(expected);
  });

  it('returns the start date of a series that has not begun', () => {
    expect(getNextOccurrence('2027-05-31', 'monthly', '2027-01-09')).toBe('2027-05-31');
  });

  it.each([
    ['2027-01-31', '2027-02-28'],
    ['2027-02-28', '2027-03-31'],
    ['2028-01-31', '2028-02-29'],
  ])(
    'clamps a monthly series on the 31st without drift: after %s comes %s',
    (afterDate, expected) => {
      expect(getNextOccurrence('2027-01-31', 'monthly', afterDate)).toBe(expected);
    },
  );

  it.each([
    ['2024-02-29', '2025-02-28'],
    ['2027-02-28', '2028-02-29'],
  ])(
    'clamps a yearly series on a leap day without drift: after %s comes %s',
    (afterDate, expected) => {
      expect(getNextOccurrence('2024-02-29', 'yearly', afterDate)).toBe(expected);
    },
  );

  it.each([
    ['Los Angeles', '2027-03-07', '2027-03-14', '2027-03-21'],
    ['Santiago', '2027-08-29', '2027-09-05', '2027-09-12'],
    ['Auckland', '2027-09-19', '2027-09-26', '2027-10-03'],
  ])('keeps the weekday across the DST change in %s', (_zone, startDate, afterDate, expected) => {
    expect(getNextOccurrence(startDate, 'weekly', afterDate)).toBe(expected);
  });

  it.each(TASK_REPEATS)('agrees with an enumeration of any %s series by date-fns', (repeat) => {
    const dayOffsetArbitrary = fc.integer({ min: -40, max: 1500 });
    fc.assert(
      fc.property(calendarDateArbitrary, dayOffsetArbitrary, (startDate, dayOffset) => {
        const afterDate = addCalendarDays(startDate, dayOffset);

        expect(getNextOccurrence(startDate, repeat, afterDate)).toBe(
          findOccurrenceByEnumeration(startDate, repeat, afterDate),
        );
      }),
      { seed: 20270109 },
    );
  });
});
