import { createSampleSeed } from '../sampleSeed';
import type { MenuSection } from './menuSection';

export const lockSection: MenuSection = {
  title: 'List lock',
  scenarios: {
    'Locked list awaiting authentication': (today) => ({
      ...createSampleSeed(today),
      settings: { lastListPath: 'Gift ideas.sheaf' },
      prepareFakes: ({ authenticator }) => authenticator.setOutcome(new Promise(() => {})),
    }),
  },
  actions: {
    'Authentication succeeds': ({ authenticator }) => authenticator.setOutcome('authenticated'),
    'Authentication is canceled': ({ authenticator }) => authenticator.setOutcome('canceled'),
    'Authentication fails': ({ authenticator }) => authenticator.setOutcome('failed'),
    'Device has no passcode': ({ authenticator }) => authenticator.setOutcome('noPasscode'),
  },
};
