import { addCalendarDays, type CalendarDate, toLocalInstant } from '@Domain/calendarDate';
import { addCalendarMonths } from '@Domain/calendarMonth';
import type { Completion, Countdown } from '@Domain/countdown';
import type { Checkin, Habit } from '@Domain/habit';

const HISTORY_DAY_COUNT = 170;

function createCompletions(targetDate: CalendarDate, monthOffsets: number[]): Completion[] {
  return monthOffsets.map((monthOffset) => {
    const occurrenceDate = addCalendarMonths(targetDate, monthOffset);
    return { occurrenceDate, completedAt: toLocalInstant(occurrenceDate, '10:15').toISOString() };
  });
}

export function createSampleCountdowns(today: CalendarDate): Countdown[] {
  const rentDate = addCalendarDays(today, 22);
  const samples: (Pick<Countdown, 'title' | 'targetDate'> & Partial<Countdown>)[] = [
    {
      title: 'Mom’s birthday',
      targetDate: today,
      repeat: 'yearly',
      color: 'blue',
      completions: createCompletions(today, [-36, -24, -12]),
    },
    {
      title: 'Rent',
      targetDate: rentDate,
      repeat: 'monthly',
      reminderTime: '09:00',
      color: 'amber',
      completions: createCompletions(rentDate, [-6, -5, -4, -3, -2, -1]),
    },
    { title: 'Lisbon', targetDate: addCalendarDays(today, 48), color: 'teal' },
    { title: 'Half marathon', targetDate: addCalendarDays(today, 120), color: 'rose' },
    { title: 'Moved in', targetDate: addCalendarDays(today, -35), color: 'violet' },
    {
      title: 'Driving test',
      targetDate: addCalendarMonths(today, -2),
      color: 'green',
      archived: true,
      completions: createCompletions(today, [-2]),
    },
  ];
  return samples.map((sample, index) => ({
    id: `sample-countdown-${index + 1}`,
    repeat: 'none',
    reminderTime: null,
    archived: false,
    completions: [],
    ...sample,
  }));
}

/** `recentCounts` holds one digit per day, ending today. Earlier days follow a fixed pattern. */
function createHistory(today: CalendarDate, targetPerDay: number, recentCounts: string): Checkin[] {
  const checkins = Array.from({ length: HISTORY_DAY_COUNT }, (_, dayIndex) => {
    const daysAgo = HISTORY_DAY_COUNT - 1 - dayIndex;
    const isMissed = daysAgo > 70 && (daysAgo * daysAgo) % 17 < daysAgo / 22;
    const count = recentCounts.at(-1 - daysAgo) ?? (isMissed ? 0 : targetPerDay);
    return { date: addCalendarDays(today, -daysAgo), count: Number(count) };
  });
  return checkins.filter((checkin) => checkin.count > 0);
}

export function createSampleHabits(today: CalendarDate): Habit[] {
  const samples = [
    {
      name: 'Morning walk',
      targetPerDay: 1,
      color: 'green',
      reminderTime: '07:30',
      recentCounts: '01111111101111110111110110111111111111',
    },
    { name: 'Drink water', targetPerDay: 8, color: 'blue', recentCounts: '6888488888088885' },
    { name: 'Read 20 pages', targetPerDay: 1, color: 'amber', recentCounts: '1101011' },
    { name: 'Practice piano', targetPerDay: 1, color: 'violet', recentCounts: '0101110' },
  ];
  return samples.map(({ recentCounts, reminderTime = null, ...sample }, index) => ({
    id: `sample-habit-${index + 1}`,
    ...sample,
    reminderTime,
    checkins: createHistory(today, sample.targetPerDay, recentCounts),
    createdAt: toLocalInstant(addCalendarDays(today, -HISTORY_DAY_COUNT), '08:00').toISOString(),
  }));
}
