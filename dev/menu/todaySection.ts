import { createSampleList } from '../sampleLists';
import type { MenuSection } from './menuSection';

export const todaySection: MenuSection = {
  title: 'Today',
  scenarios: {
    'Lists without due dates': () => ({
      lists: [
        createSampleList('Groceries', ['Oat milk', 'Sourdough', { title: 'Eggs', done: true }]),
        createSampleList('Weekend', ['Fix the bike light', 'Call Grandma', 'Repot the basil']),
      ],
    }),
  },
};
