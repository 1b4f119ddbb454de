import { addCalendarDays } from '@Domain/calendarDate';
import fc from 'fast-check';

/** Twelve years, which hold every month length, three leap days and each zone's DST changes. */
export const calendarDateArbitrary = fc
  .integer({ min: 0, max: 4382 })
  .map((dayOffset) => addCalendarDays('2023-01-01', dayOffset));

/** Includes the times at which the local date differs from the UTC date, and those DST skips. */
export const timeOfDayArbitrary = fc.constantFrom('00:00', '00:30', '02:30', '12:00', '23:59');
