import { millisecondsInMinute } from 'date-fns/constants';
import { type TimeOfDay, toLocalInstant } from './calendarDate';
import { hasDueTime } from './dueAt';

export const DEFAULT_REMINDER_TIME: TimeOfDay = '09:00';

/** One local notification. */
export interface Reminder {
  /** The same for one occurrence of one item across edits and launches. */
  id: string;
  /** Milliseconds since the epoch. */
  fireAt: number;
  title: string;
  body: string;
  /** The `sheaf://` link that a press opens. */
  link: string;
}

/**
 * For a `dueAt` with no time, `minutesBefore` counts back from 09:00 on the wall clock, so
 * "1 day before" is 09:00 across a DST change too.
 */
export function getTaskReminderTime(dueAt: string, minutesBefore: number): Date {
  if (hasDueTime(dueAt)) return new Date(Date.parse(dueAt) - minutesBefore * millisecondsInMinute);

  const reminderTime = toLocalInstant(dueAt, DEFAULT_REMINDER_TIME);
  reminderTime.setMinutes(reminderTime.getMinutes() - minutesBefore);
  return reminderTime;
}
