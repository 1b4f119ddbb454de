import {
  type CalendarDate,
  countDaysBetween,
  type TimeOfDay,
  toCalendarDate,
} from './calendarDate';
import { getNextOccurrence } from './recurrence';
import type { ThemeId } from './themeId';

export const COUNTDOWN_REPEATS = ['none', 'weekly', 'monthly', 'yearly'] as const;

export type CountdownRepeat = (typeof COUNTDOWN_REPEATS)[number];

export interface Completion {
  occurrenceDate: CalendarDate;
  completedAt: string;
}

export interface Countdown {
  id: string;
  title: string;
  targetDate: CalendarDate;
  repeat: CountdownRepeat;
  reminderTime: TimeOfDay | null;
  archived: boolean;
  completions: Completion[];
  /** The date that occurrences are counted from; `targetDate` when absent. */
  recurrenceStartDate?: CalendarDate;
  /** A `ThemeId`. Any other value selects the app's theme. */
  color?: string;
}

/** The fields that the countdown form edits. */
export interface CountdownDraft extends Pick<
  Countdown,
  'title' | 'targetDate' | 'repeat' | 'reminderTime'
> {
  color: ThemeId;
}

export function buildCountdown(id: string, draft: CountdownDraft): Countdown {
  return { id, ...draft, title: draft.title.trim(), archived: false, completions: [] };
}

/** A changed `targetDate` or `repeat` restarts the series at `draft.targetDate`. */
export function applyCountdownDraft(countdown: Countdown, draft: CountdownDraft): Countdown {
  const editedCountdown = { ...countdown, ...draft, title: draft.title.trim() };
  if (draft.targetDate !== countdown.targetDate || draft.repeat !== countdown.repeat) {
    delete editedCountdown.recurrenceStartDate;
  }
  return editedCountdown;
}

/** Returns a negative count once `targetDate` has passed. */
export function getDaysLeft(targetDate: CalendarDate, today: CalendarDate): number {
  return countDaysBetween(today, targetDate);
}

/**
 * Records the current occurrence, then advances to the first occurrence after both today and
 * `targetDate`. A countdown that does not repeat is archived instead.
 */
export function completeOccurrence(countdown: Countdown, now: Date): Countdown {
  const { targetDate, repeat, recurrenceStartDate = targetDate } = countdown;
  const completions = [
    ...countdown.completions,
    { occurrenceDate: targetDate, completedAt: now.toISOString() },
  ];
  if (repeat === 'none') return { ...countdown, completions, archived: true };

  const today = toCalendarDate(now);
  const afterDate = today > targetDate ? today : targetDate;
  return {
    ...countdown,
    completions,
    recurrenceStartDate,
    targetDate: getNextOccurrence(recurrenceStartDate, repeat, afterDate),
  };
}

export function getActiveCountdowns(countdowns: readonly Countdown[]): Countdown[] {
  return countdowns.filter((countdown) => !countdown.archived);
}

/** Orders upcoming countdowns nearest first, followed by past ones, most recent first. */
export function sortCountdowns(countdowns: readonly Countdown[], today: CalendarDate): Countdown[] {
  const upcomingCountdowns = countdowns
    .filter((countdown) => countdown.targetDate >= today)
    .sort((left, right) => countDaysBetween(right.targetDate, left.targetDate));
  const pastCountdowns = countdowns
    .filter((countdown) => countdown.targetDate < today)
    .sort((left, right) => countDaysBetween(left.targetDate, right.targetDate));
  return [...upcomingCountdowns, ...pastCountdowns];
}

/**
 * Adds the completions that only `restoredCountdown` has, and keeps every other field.
 * Returns `countdown` itself when there are none.
 */
export function uniteCompletions(countdown: Countdown, restoredCountdown: Countdown): Countdown {
  const completedDates = new Set(countdown.completions.map(({ occurrenceDate }) => occurrenceDate));
  const missingCompletions = restoredCountdown.completions.filter(
    ({ occurrenceDate }) => !completedDates.has(occurrenceDate),
  );
  if (missingCompletions.length === 0) return countdown;

  const completions = [...countdown.completions, ...missingCompletions].sort(
    (left, right) => Date.parse(left.completedAt) - Date.parse(right.completedAt),
  );
  return { ...countdown, completions };
}
