import {
  type CalendarDate,
  countDaysBetween,
  type TimeOfDay,
  toCalendarDate,
  toTimeOfDay,
} from '@Domain/calendarDate';
import { hasDueTime } from '@Domain/dueAt';
import type { RegionSettings } from '@Services/Localization/localization';
import { getText } from './getText';

/** Each comment is the output for `en-GB`. */
const DATE_STYLES = {
  long: { weekday: 'long', day: 'numeric', month: 'long' }, // Saturday 9 January
  longWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  short: { weekday: 'short', day: 'numeric', month: 'short' }, // Sat 9 Jan
  shortWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' }, // January 2027
  weekday: { weekday: 'short' }, // Sat
  weekdayInitial: { weekday: 'narrow' }, // S
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

let region: RegionSettings = { languageTag: 'en-GB', uses24HourClock: true, firstWeekdayIndex: 1 };
// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function setRegionSettings(regionSettings: RegionSettings): void {
  region = regionSettings;
  formatters.clear();
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getFirstWeekdayIndex(): number {
  return region.firstWeekdayIndex;
}

// Wall-clock values are formatted as UTC, so a cached formatter survives a time zone change.
function getFormatter(cacheKey: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const formatter =
    formatters.get(cacheKey) ??
    new Intl.DateTimeFormat(region.languageTag, { ...options, timeZone: 'UTC' });
  formatters.set(cacheKey, formatter);
  return formatter;
}

export function formatDate(date: CalendarDate, style: keyof typeof DATE_STYLES): string {
  return getFormatter(style, DATE_STYLES[style]).format(new Date(date));
}

function isSameYear(date: CalendarDate, otherDate: CalendarDate): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** "Fri 15 Jan", with the year when it differs from the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, isSameYear(date, today) ? 'short' : 'shortWithYear');
}

/** "Friday 15 January", with the year when it differs from the year of `today`. */
export function formatLongDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, isSameYear(date, today) ? 'long' : 'longWithYear');
}

/** "Yesterday", "Today", "Tomorrow" or the short date. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === -1) return getText('common.yesterday');
  if (dayOffset === 0) return getText('common.today');
  if (dayOffset === 1) return getText('common.tomorrow');
  return formatShortDate(date, today);
}

function getTimeOptions(): Intl.DateTimeFormatOptions {
  if (region.uses24HourClock === null) return { hour: 'numeric', minute: '2-digit' };
  return region.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

/** "14:00" or "2:00 PM". */
export function formatTime(time: TimeOfDay): string {
  return getFormatter('time', getTimeOptions()).format(new Date(`2000-01-01T${time}:00Z`));
}

/** "Today 14:00". */
export function formatInstant(instant: Date, today: CalendarDate): string {
  return `${formatRelativeDate(toCalendarDate(instant), today)} ${formatTime(toTimeOfDay(instant))}`;
}

/** "Today 14:00", or "Today" for a `dueAt` with no time. */
export function formatDueAt(dueAt: string, today: CalendarDate): string {
  return hasDueTime(dueAt)
    ? formatInstant(new Date(dueAt), today)
    : formatRelativeDate(dueAt, today);
}
