import { toCalendarDate } from '@Domain/calendarDate';
import type { Reminder } from '@Domain/reminder';
import type { ScheduleEntry } from '@Domain/reminderSchedule';
import { formatDueAt } from './formatDate';
import { getText } from './getText';

/** Returns a notification's text. A due date is worded relative to the day of `fireAt`. */
export function describeReminder({
  subject,
  fireAt,
}: ScheduleEntry): Pick<Reminder, 'title' | 'body'> {
  switch (subject.kind) {
    case 'pomodoro':
    case 'lockedTask':
      return {
        title: getText(`reminders.notification.${subject.kind}Title`),
        body: getText(`reminders.notification.${subject.kind}Body`),
      };
    case 'countdown':
    case 'habit':
      return { title: subject.title, body: getText(`reminders.notification.${subject.kind}Body`) };
    case 'task': {
      const { title, listName, dueAt } = subject;
      const due = formatDueAt(dueAt, toCalendarDate(new Date(fireAt)));
      return { title, body: getText('reminders.notification.taskBody', { listName, due }) };
    }
  }
}
