import type { CalendarDate } from '@Domain/calendarDate';
import type { ListFile } from '@Domain/list';
import { createListViewsStore, type ListView } from '@Stores/listViewsStore';
import { createKitchenList, createSampleList } from '../sampleLists';
import type { Seed } from '../seedFakes';
import type { MenuSection } from './menuSection';

const VERBS = ['Measure', 'Order', 'Sand', 'Paint', 'Fit', 'Clean', 'Photograph'];
const NOUNS = ['shelf', 'cabinet door', 'window frame', 'drawer', 'skirting board'];

/** A Pro user whose last list is `list`, so that the app launches on it. */
function createOpenListSeed(list: ListFile, view: Partial<ListView> = {}): Seed {
  return {
    pro: true,
    lists: [list],
    settings: { lastListPath: `${list.name}.sheaf` },
    prepareFakes: (fakes) => createListViewsStore(fakes).updateListView(list.id, view),
  };
}

function createLargeList(taskCount: number): ListFile {
  const tasks = Array.from({ length: taskCount }, (_, index) => ({
    title: [VERBS[index % VERBS.length], NOUNS[index % NOUNS.length], index + 1].join(' '),
    urgent: index % 6 === 0,
    important: index % 3 === 0,
  }));
  return createSampleList('Renovation', tasks);
}

function createLongTitleList(today: CalendarDate): ListFile {
  const list = createKitchenList(today);
  const suffix = ', once the builder has confirmed the dates and the neighbours have been told';
  const tasks = list.tasks.map((task) => ({ ...task, title: task.title + suffix }));
  return { ...list, name: 'Kitchen and utility room renovation', tasks };
}

function createFinishedList(today: CalendarDate): ListFile {
  const list = createKitchenList(today);
  return { ...list, tasks: list.tasks.map((task) => ({ ...task, done: true })) };
}

export const listDetailSection: MenuSection = {
  title: 'List detail',
  scenarios: {
    'List with tasks': (today) => createOpenListSeed(createKitchenList(today)),
    'List with no tasks': () => createOpenListSeed(createSampleList('Kitchen', [])),
    'List with all tasks done': (today) => createOpenListSeed(createFinishedList(today)),
    'List with long titles': (today) => createOpenListSeed(createLongTitleList(today)),
    'List with 10,000 tasks': () => createOpenListSeed(createLargeList(10_000)),
    'List after a refund': (today) => ({
      ...createOpenListSeed(createKitchenList(today)),
      pro: false,
    }),
    'List that cannot be saved': (today) => ({
      ...createOpenListSeed(createKitchenList(today)),
      prepareFakes: ({ storage }) => {
        storage.appFiles.behavior.isDiskFull = true;
      },
    }),
    Quadrants: (today) => createOpenListSeed(createKitchenList(today), { layout: 'quadrants' }),
    'Quadrants with long titles': (today) =>
      createOpenListSeed(createLongTitleList(today), { layout: 'quadrants' }),
    'Quadrants, empty and overflowing': () =>
      createOpenListSeed(createLargeList(60), { layout: 'quadrants' }),
  },
};
