import type { CalendarDate } from '@Domain/calendarDate';
import { createSampleFiles, KITCHEN_PATH } from './sampleLists';
import { createSampleCountdowns, createSampleHabits } from './sampleTrackers';
import type { Seed } from './seedFakes';

/** A Pro user with lists in a cloud directory, countdowns and habits. */
export function createSampleSeed(today: CalendarDate): Seed {
  return {
    location: 'cloud',
    pro: true,
    settings: { widgetListPath: KITCHEN_PATH },
    files: createSampleFiles(today),
    countdowns: createSampleCountdowns(today),
    habits: createSampleHabits(today),
  };
}
