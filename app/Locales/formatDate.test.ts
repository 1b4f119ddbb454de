import { formatRelativeDate, formatTime, setRegionSettings } from './formatDate';

function setRegion(languageTag: string, uses24HourClock: boolean | null = null) {
  setRegionSettings({ languageTag, uses24HourClock, firstWeekdayIndex: 1 });
}

it.each([
  ['2027-01-08', 'Yesterday'],
  ['2027-01-09', 'Today'],
  ['2027-01-10', 'Tomorrow'],
  ['2027-01-15', 'Fri, Jan 15'],
  ['2026-12-05', 'Sat, Dec 5, 2026'],
])('formats %s as "%s" for en-US', (date, expectedText) => {
  setRegion('en-US');

  expect(formatRelativeDate(date, '2027-01-09')).toBe(expectedText);
});

it.each([
  [true, /^14:05$/],
  [false, /^2:05\sPM$/],
  [null, /^2:05\sPM$/],
])('formats a time for en-US when uses24HourClock is %s', (uses24HourClock, expectedPattern) => {
  setRegion('en-US', uses24HourClock);

  expect(formatTime('14:05')).toMatch(expectedPattern);
});
