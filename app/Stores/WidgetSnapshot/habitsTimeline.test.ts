import type { Habit } from '@Domain/habit';
import { createHabit, createHabits } from '../../../tests/support/trackerFixtures';
import { getWidgetContent, getWidgetMessageTitle } from '../../../tests/support/widgetStates';
import { buildHabitsTimeline } from './habitsTimeline';

const TODAY = '2027-01-09';

function buildTimeline(habits: Habit[]) {
  return buildHabitsTimeline(habits, TODAY, 'blue');
}

it.each([
  [0, { detail: '0/8', progress: 0 }],
  [2, { detail: '2/8', progress: 0.25 }],
  [9, { detail: '8/8', progress: 1 }],
])('shows %i check-ins against a target of 8 as %j', (count, expectedRow) => {
  const habit = createHabit({ targetPerDay: 8, checkins: [{ date: TODAY, count }] });

  expect(getWidgetContent(buildTimeline([habit])).rows).toMatchObject([expectedRow]);
});

it('counts only the habits that meet their target', () => {
  const checkins = [{ date: TODAY, count: 1 }];
  const habits = [createHabit({ checkins }), createHabit({ checkins, targetPerDay: 2 })];

  expect(getWidgetContent(buildTimeline(habits))).toMatchObject({
    countLabel: '1/2',
    progress: 0.5,
  });
});

it('counts the habits that it has no rows for', () => {
  expect(getWidgetContent(buildTimeline(createHabits(12))).countLabel).toBe('0/12');
});

it('shows the empty state without habits', () => {
  expect(getWidgetMessageTitle(buildTimeline([]))).toBe('No habits yet');
});
