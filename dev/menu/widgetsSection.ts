import type { CalendarDate } from '@Domain/calendarDate';
import { createElement } from 'react';
import { createSampleList, KITCHEN_PATH } from '../sampleLists';
import { createSampleSeed } from '../sampleSeed';
import { createSampleCountdowns, createSampleHabits } from '../sampleTrackers';
import type { Seed } from '../seedFakes';
import { HomeScreenPreview } from '../widgetPreview/HomeScreenPreview';
import type { MenuSection } from './menuSection';

const LONG_TITLE = 'Compare the three quotes for the new kitchen worktop';

function createWidgetSeed(today: CalendarDate, widgetListPath: string): Seed {
  return { ...createSampleSeed(today), settings: { widgetListPath } };
}

export const widgetsSection: MenuSection = {
  title: 'Widgets',
  scenarios: {
    'Widgets with content': (today) => ({
      ...createWidgetSeed(today, KITCHEN_PATH),
      countdowns: createSampleCountdowns(today).filter(({ targetDate }) => targetDate > today),
    }),
    'Widget list locked': (today) => createWidgetSeed(today, 'Gift ideas.sheaf'),
    'Widget list missing': (today) => createWidgetSeed(today, 'Removed.sheaf'),
    'Widgets with everything done': (today) => ({
      lists: [createSampleList('Kitchen', [])],
      countdowns: createSampleCountdowns(today)
        .slice(0, 1)
        .map((countdown) => ({ ...countdown, targetDate: today })),
      habits: createSampleHabits(today).map((habit) => ({
        ...habit,
        checkins: [{ date: today, count: habit.targetPerDay }],
      })),
      settings: { widgetListPath: 'Kitchen.sheaf' },
    }),
    'Widgets with long titles': (today) => ({
      lists: [
        createSampleList(LONG_TITLE, [{ title: LONG_TITLE, dueAt: '2020-02-26' }, LONG_TITLE]),
      ],
      countdowns: createSampleCountdowns(today).map((countdown) => ({
        ...countdown,
        title: LONG_TITLE,
        targetDate: '2070-01-01',
      })),
      habits: createSampleHabits(today).map((habit) => ({ ...habit, name: LONG_TITLE })),
      settings: { widgetListPath: `${LONG_TITLE}.sheaf` },
    }),
  },
  previews: {
    'Home screen': HomeScreenPreview,
    'Home screen tomorrow': (props) => createElement(HomeScreenPreview, { ...props, dayOffset: 1 }),
    'Home screen in two months': (props) =>
      createElement(HomeScreenPreview, { ...props, dayOffset: 60 }),
  },
};
