import { formatDuration, formatTimerDigits } from './formatDuration';

it.each([
  [45, '45 s'],
  [3000, '50 min'],
  [7200, '2 h'],
  [7800, '2 h 10 min'],
])('formats %i seconds as "%s"', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

it.each([
  [0, '00:00'],
  [1500, '25:00'],
  [4084, '1:08:04'],
])('formats %i seconds as the digits %s', (seconds, expectedDigits) => {
  expect(formatTimerDigits(seconds)).toBe(expectedDigits);
});
