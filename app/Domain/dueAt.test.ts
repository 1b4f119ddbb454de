import { INITIAL_TIME_ZONE, setTimeZone } from '../../tests/support/setTimeZone';
import { toCalendarDate } from './calendarDate';
import { getDueTimestamp } from './dueAt';

afterEach(() => setTimeZone(INITIAL_TIME_ZONE));

it('sorts a date with no time within its day when DST skips the last hour', () => {
  setTimeZone('America/Nuuk');

  const timestamp = getDueTimestamp({ dueAt: '2027-03-27' });

  expect(toCalendarDate(new Date(timestamp))).toBe('2027-03-27');
});
