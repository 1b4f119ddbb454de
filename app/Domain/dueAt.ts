import {
  type CalendarDate,
  type TimeOfDay,
  toCalendarDate,
  toLocalInstant,
  toTimeOfDay,
} from './calendarDate';

export function hasDueTime(dueAt: string): boolean {
  return dueAt.includes('T');
}

export function getDueDate(dueAt: string): CalendarDate {
  return hasDueTime(dueAt) ? toCalendarDate(new Date(dueAt)) : dueAt;
}

export function getDueTime(dueAt: string): TimeOfDay | null {
  return hasDueTime(dueAt) ? toTimeOfDay(new Date(dueAt)) : null;
}

export function buildDueAt(date: CalendarDate, time: TimeOfDay | null): string {
  return time === null ? date : toLocalInstant(date, time).toISOString();
}

/** A sort key. A date with no time follows that day's times; a task with no date is last. */
export function getDueTimestamp({ dueAt }: { dueAt: string | null }): number {
  if (dueAt === null) return Number.MAX_SAFE_INTEGER;
  return hasDueTime(dueAt) ? Date.parse(dueAt) : toLocalInstant(dueAt, '24:00').getTime() - 1;
}
