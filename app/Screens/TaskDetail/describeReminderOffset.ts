import { hasDueTime } from '@Domain/dueAt';
import { formatDuration } from '@Locales/formatDuration';
import { getText } from '@Locales/getText';
import { minutesInDay, secondsInMinute } from 'date-fns/constants';

/** "None", "At the due time", "30 min before" or "2 days before". */
export function describeReminderOffset(dueAt: string | null, minutesBefore: number | null): string {
  if (dueAt === null || minutesBefore === null) return getText('taskDetail.none');
  if (minutesBefore === 0) {
    return getText(`taskDetail.reminder.${hasDueTime(dueAt) ? 'atDueTime' : 'onDueDate'}`);
  }
  if (minutesBefore % minutesInDay === 0) {
    return getText('taskDetail.reminder.daysBefore', { count: minutesBefore / minutesInDay });
  }
  const duration = formatDuration(minutesBefore * secondsInMinute);
  return getText('taskDetail.reminder.durationBefore', { duration });
}
