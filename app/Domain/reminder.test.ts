import { toLocalInstant } from './calendarDate';
import { getTaskReminderTime } from './reminder';

describe('getTaskReminderTime', () => {
  it('counts back from a due instant', () => {
    expect(getTaskReminderTime('2027-01-09T14:00:00.000Z', 30).toISOString()).toBe(
      '2027-01-09T13:30:00.000Z',
    );
  });

  it.each([
    [0, '2027-01-15', '09:00'],
    [90, '2027-01-15', '07:30'],
    [1440, '2027-01-14', '09:00'],
  ])('counts %i minutes back from 09:00 local time on a due date', (minutesBefore, date, time) => {
    expect(getTaskReminderTime('2027-01-15', minutesBefore)).toEqual(toLocalInstant(date, time));
  });

  it.each([
    ['Los Angeles', '2027-03-14', '2027-03-13'],
    ['Santiago', '2027-09-05', '2027-09-04'],
    ['Auckland', '2027-04-04', '2027-04-03'],
  ])('keeps 09:00 on the day before the DST change in %s', (_zone, dueDate, expectedDate) => {
    expect(getTaskReminderTime(dueDate, 1440)).toEqual(toLocalInstant(expectedDate, '09:00'));
  });
});
