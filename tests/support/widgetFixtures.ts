import type { WidgetSnapshot } from '@Domain/widgetSnapshot';
import { buildCountdownsTimeline } from '@Stores/WidgetSnapshot/countdownsTimeline';
import { buildHabitsTimeline } from '@Stores/WidgetSnapshot/habitsTimeline';
import { buildTasksTimeline } from '@Stores/WidgetSnapshot/tasksTimeline';
import { createList, createTask } from './listFixtures';
import { createCheckins, createCountdown, createHabit } from './trackerFixtures';

const TODAY = '2027-01-09';

/** A snapshot, published on 9 January 2027, in which each widget has content and rows. */
export function createWidgetSnapshot(): WidgetSnapshot {
  const list = createList({ id: 'kitchen', tasks: [createTask({ id: 'paint', dueAt: TODAY })] });
  const countdowns = [
    createCountdown({ title: 'Rent', targetDate: '2027-01-31' }),
    createCountdown(),
  ];
  const habits = [createHabit({ checkins: createCheckins(TODAY, 1) })];
  return {
    tasks: buildTasksTimeline(list, TODAY, 'blue'),
    countdowns: buildCountdownsTimeline(countdowns, TODAY, 'blue'),
    habits: buildHabitsTimeline(habits, TODAY, 'blue'),
  };
}
