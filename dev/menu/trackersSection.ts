import { addCalendarDays, type CalendarDate, listCalendarDates } from '@Domain/calendarDate';
import { setCheckinCount } from '@Domain/habit';
import { COUNTDOWN_FORMAT, HABIT_FORMAT } from '@Domain/trackerFile';
import { createSampleCountdowns, createSampleHabits } from '../sampleTrackers';
import type { Seed } from '../seedFakes';
import type { MenuSection } from './menuSection';

const LONG_TEXT = 'with the whole family, the neighbors and everyone from the old office';
const TEN_YEAR_DAY_COUNT = 3653;

function createTrackerSeed(today: CalendarDate): Seed {
  return {
    pro: true,
    countdowns: createSampleCountdowns(today),
    habits: createSampleHabits(today),
  };
}

function createLongSeed(today: CalendarDate): Seed {
  const startDate = addCalendarDays(today, -TEN_YEAR_DAY_COUNT);
  const dates = listCalendarDates(startDate, TEN_YEAR_DAY_COUNT);
  return {
    pro: true,
    countdowns: createSampleCountdowns(today).map((countdown, index) => ({
      ...countdown,
      title: `${countdown.title} ${LONG_TEXT}`,
      targetDate: addCalendarDays(today, 11 ** index),
      repeat: 'monthly',
    })),
    habits: createSampleHabits(today).map((habit) => ({
      ...habit,
      name: `${habit.name} ${LONG_TEXT}`,
      targetPerDay: 20,
      checkins: [...dates.map((date) => ({ date, count: 20 })), { date: today, count: 18 }],
    })),
  };
}

export const trackersSection: MenuSection = {
  title: 'Countdowns and habits',
  scenarios: {
    'Countdown today, habits half done': createTrackerSeed,
    'Countdowns ahead, habits all done': (today) => ({
      pro: true,
      countdowns: createSampleCountdowns(today).filter(({ targetDate }) => targetDate > today),
      habits: createSampleHabits(today).map((habit) =>
        setCheckinCount(habit, today, habit.targetPerDay),
      ),
    }),
    'Countdown in the past': (today) => ({
      countdowns: createSampleCountdowns(today).filter(({ targetDate }) => targetDate < today),
    }),
    'Countdowns and habits at the free limit': (today) => ({
      countdowns: createSampleCountdowns(today).slice(2),
      habits: createSampleHabits(today).slice(1),
    }),
    'Long countdowns, ten years of check-ins': createLongSeed,
    'Unreadable countdowns and habits': () => ({
      prepareFakes: ({ storage }) => {
        storage.privateFiles.putFile(COUNTDOWN_FORMAT.fileName, '{ "formatVersion": 1, "count');
        storage.privateFiles.putFile(HABIT_FORMAT.fileName, '{ "formatVersion": 2 }');
      },
    }),
    'Countdowns and habits on a full disk': (today) => ({
      ...createTrackerSeed(today),
      prepareFakes: ({ storage }) => {
        storage.privateFiles.behavior.isDiskFull = true;
      },
    }),
  },
};
