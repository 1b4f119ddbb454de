import { type CalendarDate, toCalendarDate, toTimeOfDay } from '@Domain/calendarDate';
import { type Completion, type Countdown, getDaysLeft } from '@Domain/countdown';
import { formatLongDate, formatShortDate, formatTime } from './formatDate';
import { getText } from './getText';

/** "days left" or "days ago": the words after the absolute value of a non-zero `daysLeft`. */
export function formatDaysUnit(daysLeft: number): string {
  const key = daysLeft > 0 ? 'countdowns.daysLeftUnit' : 'countdowns.daysAgoUnit';
  return getText(key, { count: Math.abs(daysLeft) });
}

/** "Today", "22 days left" or "35 days ago". */
export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return getText('common.today');
  return `${Math.abs(daysLeft)} ${formatDaysUnit(daysLeft)}`;
}

/** A card's accessible name: "Rent, 22 days left, Sunday 31 January, Monthly". */
export function describeCountdown(
  { title, targetDate, repeat }: Countdown,
  today: CalendarDate,
): string {
  const parts = [
    title,
    formatDaysLeft(getDaysLeft(targetDate, today)),
    formatLongDate(targetDate, today),
  ];
  if (repeat !== 'none') parts.push(getText(`countdowns.repeats.${repeat}`));
  return parts.join(', ');
}

/** "Completed at 10:15" on the date of the occurrence, otherwise "Completed on Sat 9 Jan". */
export function describeCompletionTime({ occurrenceDate, completedAt }: Completion): string {
  const instant = new Date(completedAt);
  const date = toCalendarDate(instant);
  return date === occurrenceDate
    ? getText('countdowns.completedAt', { time: formatTime(toTimeOfDay(instant)) })
    : getText('countdowns.completedOn', { date: formatShortDate(date, occurrenceDate) });
}
