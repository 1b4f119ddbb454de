import { daysInWeek, monthsInYear } from 'date-fns/constants';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  getWeekdayIndex,
  listCalendarDates,
} from './calendarDate';

function toEpochMonth(date: CalendarDate): number {
  const utcDate = new Date(date);
  return utcDate.getUTCFullYear() * monthsInYear + utcDate.getUTCMonth();
}

export function getDayOfMonth(date: CalendarDate): number {
  return new Date(date).getUTCDate();
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  const utcDate = new Date(date);
  utcDate.setUTCMonth(utcDate.getUTCMonth() + monthOffset, 1);
  return utcDate.toISOString().slice(0, 10);
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return addCalendarDays(getMonthStart(date, 1), -1);
}

/** Keeps the day of the month, clamped to the last day of the resulting month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const monthStart = getMonthStart(date, monthCount);
  const dayOfMonth = Math.min(getDayOfMonth(date), getDayOfMonth(getMonthEnd(monthStart)));
  return addCalendarDays(monthStart, dayOfMonth - 1);
}

/** Returns the month of `endDate` minus the month of `startDate`, ignoring the days. */
export function countMonthsBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toEpochMonth(endDate) - toEpochMonth(startDate);
}

/** `firstWeekdayIndex` is 0 for Sunday through 6 for Saturday. */
export function getWeekStart(date: CalendarDate, firstWeekdayIndex: number): CalendarDate {
  const dayOffset = (getWeekdayIndex(date) - firstWeekdayIndex + daysInWeek) % daysInWeek;
  return addCalendarDays(date, -dayOffset);
}

/** Returns the whole weeks that cover `startDate` through `endDate`. */
export function listWeeks(
  startDate: CalendarDate,
  endDate: CalendarDate,
  firstWeekdayIndex: number,
): CalendarDate[][] {
  const firstDate = getWeekStart(startDate, firstWeekdayIndex);
  const weekCount = Math.floor(countDaysBetween(firstDate, endDate) / daysInWeek) + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    listCalendarDates(addCalendarDays(firstDate, weekIndex * daysInWeek), daysInWeek),
  );
}
