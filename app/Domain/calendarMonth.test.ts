import { addCalendarMonths, getMonthEnd, getMonthStart, listWeeks } from './calendarMonth';

describe('getMonthStart', () => {
  it.each([
    [0, '2027-01-01'],
    [1, '2027-02-01'],
    [-1, '2026-12-01'],
  ])('applies a month offset of %i to 31 January', (monthOffset, expected) => {
    expect(getMonthStart('2027-01-31', monthOffset)).toBe(expected);
  });
});

describe('getMonthEnd', () => {
  it.each([
    ['2027-02-01', '2027-02-28'],
    ['2028-02-01', '2028-02-29'],
    ['2027-12-31', '2027-12-31'],
  ])('ends the month of %s on %s', (date, expected) => {
    expect(getMonthEnd(date)).toBe(expected);
  });
});

describe('addCalendarMonths', () => {
  it('clamps the day in a shorter month', () => {
    expect(addCalendarMonths('2027-03-31', -1)).toBe('2027-02-28');
  });
});

describe('listWeeks', () => {
  it.each([
    ['Monday', 1, '2026-11-30', '2027-01-03'],
    ['Sunday', 0, '2026-11-29', '2027-01-02'],
  ])('pads December 2026 to weeks that start on %s', (_weekday, firstWeekdayIndex, ...expected) => {
    const dates = listWeeks('2026-12-01', '2026-12-31', firstWeekdayIndex).flat();

    expect([dates.at(0), dates.at(-1)]).toEqual(expected);
  });

  it('adds no week to a range of whole weeks', () => {
    expect(listWeeks('2027-02-01', '2027-02-28', 1)).toHaveLength(4);
  });
});
