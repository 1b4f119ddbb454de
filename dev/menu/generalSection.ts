import { createSampleSeed } from '../sampleSeed';
import type { MenuSection } from './menuSection';

export const generalSection: MenuSection = {
  title: 'General',
  scenarios: {
    'Fresh install': () => ({}),
    'Sample data': createSampleSeed,
    'Sample data, refunded': (today) => ({ ...createSampleSeed(today), pro: false }),
    'Unexpected error on opening notes': (today) => ({
      ...createSampleSeed(today),
      prepareFakes: (fakes) => {
        fakes.NotesEditorView = () => {
          throw new Error('Rendering failure forced by the developer menu');
        };
      },
    }),
  },
  actions: {
    'Leave the app and return': ({ lifecycle }) => {
      lifecycle.setPhase('background');
      lifecycle.setPhase('active');
    },
  },
};
