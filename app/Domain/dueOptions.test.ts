import { listDueShortcuts, listReminderOffsets, suggestDueTime } from './dueOptions';

it('counts the due shortcuts across the end of a year', () => {
  expect(listDueShortcuts('2027-12-31')).toEqual([
    { name: 'today', date: '2027-12-31' },
    { name: 'tomorrow', date: '2028-01-01' },
    { name: 'nextWeek', date: '2028-01-07' },
  ]);
});

it.each([
  ['2027-01-09', '09:41', '10:00'],
  ['2027-01-09', '23:10', '23:59'],
  ['2027-01-10', '15:00', '09:00'],
])('suggests for %s, at %s on 9 January, the time %s', (dueDate, time, expectedTime) => {
  expect(suggestDueTime(dueDate, new Date(`2027-01-09T${time}`))).toBe(expectedTime);
});

describe('listReminderOffsets', () => {
  it('offers whole days for a due date with no time', () => {
    expect(listReminderOffsets('2027-01-09', null)).toEqual([0, 1440, 2880, 10080]);
  });

  it('also offers minutes for a due time', () => {
    expect(listReminderOffsets('2027-01-09T14:00:00.000Z', null)).toEqual([
      0, 5, 15, 30, 60, 1440, 2880, 10080,
    ]);
  });

  it('includes a current offset that is not a preset', () => {
    expect(listReminderOffsets('2027-01-09', 45)).toEqual([0, 45, 1440, 2880, 10080]);
  });
});
