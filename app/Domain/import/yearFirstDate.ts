import { type CalendarDate, isCalendarDate } from '../calendarDate';

/** Parses `2027-01-09`, `2027/1/9` and the like. A year-last date is ambiguous and gives null. */
export function parseYearFirstDate(text: string): CalendarDate | null {
  const date = text
    .split(/[-/.]/)
    .map((part) => part.padStart(2, '0'))
    .join('-');
  return isCalendarDate(date) ? date : null;
}
