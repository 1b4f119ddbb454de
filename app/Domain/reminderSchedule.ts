import { type AppLink, formatAppLink, parseAppLink } from './appLink';
import { addCalendarDays, toCalendarDate, toLocalInstant } from './calendarDate';
import { type Countdown, getActiveCountdowns } from './countdown';
import { type Habit, isHabitMet } from './habit';
import type { ListEntry } from './listEntry';
import { getTaskReminderTime, type Reminder } from './reminder';
import { type ActiveTimer, getPomodoroEndTime } from './timer';

/** Below the limits on pending notifications: 64 on iOS and 50 on Android. */
export const MAX_SCHEDULED_REMINDERS = 48;

/** Ends the id of a task reminder that has generic text. */
const LOCKED_ID_SUFFIX = '?locked';

export interface ReminderSources {
  activeTimer: ActiveTimer | null;
  entries: readonly ListEntry[];
  countdowns: readonly Countdown[];
  habits: readonly Habit[];
}

/** Everything that a notification's text may show. */
type ReminderSubject =
  | { kind: 'pomodoro' | 'lockedTask' }
  | { kind: 'task'; title: string; listName: string; dueAt: string }
  | { kind: 'countdown' | 'habit'; title: string };

export interface ScheduleEntry extends Pick<Reminder, 'id' | 'fireAt' | 'link'> {
  subject: ReminderSubject;
}

interface Candidate {
  fireAt: number;
  appLink: AppLink;
  subject: ReminderSubject;
  /** A query string that distinguishes the reminders of one item. */
  idSuffix?: string;
}

function listPomodoroCandidates(activeTimer: ActiveTimer | null): Candidate[] {
  const endTime = getPomodoroEndTime(activeTimer);
  if (endTime === null) return [];
  return [
    { fireAt: endTime.getTime(), appLink: { target: 'timer' }, subject: { kind: 'pomodoro' } },
  ];
}

function listTaskCandidates({ name, isLocked, summary, originalKey }: ListEntry): Candidate[] {
  if (summary === null || originalKey !== null) return [];
  return summary.datedTasks.flatMap<Candidate>(({ id, title, dueAt, reminderMinutesBefore }) => {
    if (reminderMinutesBefore === null) return [];
    const fireAt = getTaskReminderTime(dueAt, reminderMinutesBefore).getTime();
    const appLink: AppLink = { target: 'task', listId: summary.id, taskId: id };
    return isLocked || title === null
      ? { fireAt, appLink, subject: { kind: 'lockedTask' }, idSuffix: LOCKED_ID_SUFFIX }
      : { fireAt, appLink, subject: { kind: 'task', title, listName: name, dueAt } };
  });
}

function listCountdownCandidates({ id, title, targetDate, reminderTime }: Countdown): Candidate[] {
  if (reminderTime === null) return [];
  return [
    {
      fireAt: toLocalInstant(targetDate, reminderTime).getTime(),
      appLink: { target: 'countdowns', countdownId: id },
      subject: { kind: 'countdown', title },
    },
  ];
}

/** Lists the next `dayCount` reminders of `habit`, earliest first. */
function listHabitCandidates(habit: Habit, dayCount: number, now: Date): Candidate[] {
  const { id, name, reminderTime } = habit;
  if (reminderTime === null) return [];

  const today = toCalendarDate(now);
  const isDueToday = toLocalInstant(today, reminderTime) > now && !isHabitMet(habit, today);
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addCalendarDays(today, isDueToday ? dayIndex : dayIndex + 1);
    return {
      fireAt: toLocalInstant(date, reminderTime).getTime(),
      appLink: { target: 'habits', habitId: id },
      subject: { kind: 'habit', title: name },
      idSuffix: `?date=${date}`,
    };
  });
}

function sortByFireTime(candidates: Candidate[]): Candidate[] {
  return candidates.sort((left, right) => left.fireAt - right.fireAt);
}

/** The id is a link too, so `parseAppLink` finds the item of any pending notification. */
function toScheduleEntry({ fireAt, appLink, subject, idSuffix = '' }: Candidate): ScheduleEntry {
  const link = formatAppLink(appLink);
  return { id: link + idSuffix, fireAt, link, subject };
}

/** Returns true if the notification was created with a task's title, and its list is now locked. */
export function revealsLockedTask(reminderId: string, entries: readonly ListEntry[]): boolean {
  const link = parseAppLink(reminderId);
  if (link?.target !== 'task' || reminderId.endsWith(LOCKED_ID_SUFFIX)) return false;
  return entries.some(({ listId, isLocked }) => isLocked && listId === link.listId);
}

/**
 * Fills the notification slots with reminders later than `now`: first the Pomodoro's end, then each
 * item's next reminder, then further habit days, each group earliest first.
 */
export function buildReminderSchedule(sources: ReminderSources, now: Date): ScheduleEntry[] {
  const habits = sources.habits.filter((habit) => habit.reminderTime !== null);
  // Enough days for the habits alone to fill every slot, whether each starts today or tomorrow.
  const habitDayCount = Math.ceil(MAX_SCHEDULED_REMINDERS / habits.length) + 1;
  const habitSeries = habits.map((habit) => listHabitCandidates(habit, habitDayCount, now));

  const priorityGroups = [
    listPomodoroCandidates(sources.activeTimer),
    [
      ...sources.entries.flatMap(listTaskCandidates),
      ...getActiveCountdowns(sources.countdowns).flatMap(listCountdownCandidates),
      ...habitSeries.flatMap((candidates) => candidates.slice(0, 1)),
    ],
    habitSeries.flatMap((candidates) => candidates.slice(1)),
  ];
  return priorityGroups
    .flatMap((group) => sortByFireTime(group.filter(({ fireAt }) => fireAt > now.getTime())))
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map(toScheduleEntry);
}
