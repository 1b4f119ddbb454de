import { addCalendarDays, type CalendarDate, listCalendarDates } from '@Domain/calendarDate';
import type { Countdown } from '@Domain/countdown';
import type { Checkin, Habit } from '@Domain/habit';
import { createId } from '@Domain/id';

export function createCountdown(overrides: Partial<Countdown> = {}): Countdown {
  return {
    id: createId(),
    title: 'Lisbon',
    targetDate: '2027-02-26',
    repeat: 'none',
    reminderTime: null,
    archived: false,
    completions: [],
    ...overrides,
  };
}

/** Creates "Countdown 1" through "Countdown n" on consecutive dates. */
export function createCountdowns(countdownCount: number): Countdown[] {
  return listCalendarDates('2027-02-01', countdownCount).map((targetDate, index) =>
    createCountdown({ title: `Countdown ${index + 1}`, targetDate }),
  );
}

export function createHabit(overrides: Partial<Habit> = {}): Habit {
  return {
    id: createId(),
    name: 'Morning walk',
    targetPerDay: 1,
    reminderTime: null,
    checkins: [],
    createdAt: '2026-01-01T12:00:00.000Z',
    ...overrides,
  };
}

/** Creates "Habit 1" through "Habit n". */
export function createHabits(habitCount: number): Habit[] {
  return Array.from({ length: habitCount }, (_, index) =>
    createHabit({ name: `Habit ${index + 1}` }),
  );
}

/** Creates check-ins on the `dayCount` consecutive dates that end on `endDate`. */
export function createCheckins(endDate: CalendarDate, dayCount: number, count = 1): Checkin[] {
  const startDate = addCalendarDays(endDate, 1 - dayCount);
  return listCalendarDates(startDate, dayCount).map((date) => ({ date, count }));
}
