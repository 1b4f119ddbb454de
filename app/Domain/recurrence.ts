import { daysInWeek, monthsInYear } from 'date-fns/constants';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  getWeekdayIndex,
} from './calendarDate';
import { addCalendarMonths, countMonthsBetween } from './calendarMonth';
import type { TaskRepeat } from './list';

const WEEKEND_INDEXES = [0, 6];

function getNextWeekday(afterDate: CalendarDate): CalendarDate {
  let date = addCalendarDays(afterDate, 1);
  while (WEEKEND_INDEXES.includes(getWeekdayIndex(date))) date = addCalendarDays(date, 1);
  return date;
}

function getNextWeeklyDate(startDate: CalendarDate, afterDate: CalendarDate): CalendarDate {
  const elapsedWeekCount = Math.floor(countDaysBetween(startDate, afterDate) / daysInWeek);
  return addCalendarDays(startDate, (elapsedWeekCount + 1) * daysInWeek);
}

function getNextDateByMonths(
  startDate: CalendarDate,
  intervalMonths: number,
  afterDate: CalendarDate,
): CalendarDate {
  const intervalCount = Math.floor(countMonthsBetween(startDate, afterDate) / intervalMonths);
  const candidateDate = addCalendarMonths(startDate, intervalCount * intervalMonths);
  if (candidateDate > afterDate) return candidateDate;
  return addCalendarMonths(startDate, (intervalCount + 1) * intervalMonths);
}

/**
 * Returns the first date later than `afterDate` in the series that begins on `startDate`.
 * Each occurrence is counted from `startDate`, so a day clamped in a short month does not drift.
 */
export function getNextOccurrence(
  startDate: CalendarDate,
  repeat: TaskRepeat,
  afterDate: CalendarDate,
): CalendarDate {
  if (afterDate < startDate) return startDate;
  switch (repeat) {
    case 'daily':
      return addCalendarDays(afterDate, 1);
    case 'weekdays':
      return getNextWeekday(afterDate);
    case 'weekly':
      return getNextWeeklyDate(startDate, afterDate);
    case 'monthly':
      return getNextDateByMonths(startDate, 1, afterDate);
    case 'yearly':
      return getNextDateByMonths(startDate, monthsInYear, afterDate);
  }
}
