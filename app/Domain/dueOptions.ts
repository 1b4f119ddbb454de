import { addHours } from 'date-fns/addHours';
import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';
import { startOfHour } from 'date-fns/startOfHour';
import {
  addCalendarDays,
  type CalendarDate,
  type TimeOfDay,
  toCalendarDate,
  toTimeOfDay,
} from './calendarDate';
import { hasDueTime } from './dueAt';
import type { Task } from './list';

export interface DueShortcut {
  name: 'today' | 'tomorrow' | 'nextWeek';
  date: CalendarDate;
}

const INTRADAY_REMINDER_OFFSETS = [5, 15, 30, minutesInHour];
const DAY_REMINDER_OFFSETS = [minutesInDay, 2 * minutesInDay, daysInWeek * minutesInDay];

export function listDueShortcuts(today: CalendarDate): DueShortcut[] {
  return [
    { name: 'today', date: today },
    { name: 'tomorrow', date: addCalendarDays(today, 1) },
    { name: 'nextWeek', date: addCalendarDays(today, daysInWeek) },
  ];
}

/** Returns the time picker's initial value: the next full hour today, or the morning of another day. */
export function suggestDueTime(dueDate: CalendarDate, now: Date): TimeOfDay {
  if (dueDate !== toCalendarDate(now)) return '09:00';
  const nextHour = startOfHour(addHours(now, 1));
  return toCalendarDate(nextHour) === dueDate ? toTimeOfDay(nextHour) : '23:59';
}

/** Lists the reminder offsets to offer, in minutes. `currentOffset` is always one of them. */
export function listReminderOffsets(dueAt: string, currentOffset: number | null): number[] {
  const intradayOffsets = hasDueTime(dueAt) ? INTRADAY_REMINDER_OFFSETS : [];
  const offsets = new Set([0, ...intradayOffsets, ...DAY_REMINDER_OFFSETS, currentOffset ?? 0]);
  return [...offsets].sort((first, second) => first - second);
}

/** Gives `task` the due date, reminder and repeat that `previousTask` had before they were cleared. */
export function restoreSchedule(task: Task, previousTask: Task): Task {
  const { dueAt, reminderMinutesBefore, repeat, recurrenceStartDate, recurrenceTime } =
    previousTask;
  return {
    ...task,
    dueAt,
    reminderMinutesBefore,
    ...(repeat && { repeat }),
    ...(recurrenceStartDate && { recurrenceStartDate }),
    ...(recurrenceTime && { recurrenceTime }),
  };
}
