import {
  addCalendarDays,
  countDaysBetween,
  isCalendarDate,
  listCalendarDates,
  toCalendarDate,
  toLocalInstant,
} from './calendarDate';

it.each(['00:00', '23:59'])('maps local %s to its own date on every day of a year', (time) => {
  const dates = listCalendarDates('2027-01-01', 365);

  expect(dates.map((date) => toCalendarDate(toLocalInstant(date, time)))).toEqual(dates);
});

it('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts whole days across a DST change', () => {
  expect(countDaysBetween('2027-03-01', '2027-05-01')).toBe(61);
});

it.each(['2027-02-30', '2027-13-01', '2027-1-9', '2027-01-09T10:00:00Z'])(
  'rejects %s as a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
