import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

/** A `YYYY-MM-DD` date in the user's time zone. String order is chronological order. */
export type CalendarDate = string;

/** An `HH:mm` wall-clock time. */
export type TimeOfDay = string;

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// Date.parse reads a date-only string as UTC, where every day has the same length.
function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / millisecondsInDay;
}

function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
  if (!CALENDAR_DATE_PATTERN.test(text)) return false;
  const epochDay = toEpochDay(text);
  return !Number.isNaN(epochDay) && fromEpochDay(epochDay) === text;
}

export function toCalendarDate(instant: Date): CalendarDate {
  const utcMidnight = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return fromEpochDay(utcMidnight / millisecondsInDay);
}

export function toTimeOfDay(instant: Date): TimeOfDay {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the instant of `time` on `date` in the local zone. A time skipped by DST moves forward. */
export function toLocalInstant(date: CalendarDate, time: TimeOfDay): Date {
  const [year = NaN, month = NaN, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `endDate` minus `startDate` in whole days. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function listCalendarDates(startDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, offset) => addCalendarDays(startDate, offset));
}
