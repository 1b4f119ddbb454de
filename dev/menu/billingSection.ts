import type { FakeServices } from '../createFakeServices';
import { KITCHEN_PATH } from '../sampleLists';
import { createSampleSeed } from '../sampleSeed';
import type { MenuSection } from './menuSection';

function changeEntitlement({ billing }: FakeServices, isOwned: boolean): void {
  billing.setOwned(isOwned);
  billing.emitUpdate();
}

export const billingSection: MenuSection = {
  title: 'Pro purchase',
  scenarios: {
    'Free user in a list': (today) => ({
      ...createSampleSeed(today),
      pro: false,
      settings: { lastListPath: KITCHEN_PATH },
    }),
  },
  actions: {
    'Grant Pro': (fakes) => changeEntitlement(fakes, true),
    'Refund Pro': (fakes) => changeEntitlement(fakes, false),
    'Store has a purchase to restore': ({ billing }) => billing.setOwned(true),
    'Store works': ({ billing }) => billing.setBehavior({}),
    'Store answers after 5 seconds': ({ billing }) => billing.setBehavior({ delayMs: 5000 }),
    'Store answers after the timeout': ({ billing }) => billing.setBehavior({ delayMs: 40_000 }),
    'Store is unreachable': ({ billing }) => billing.setBehavior({ isReachable: false }),
    'Restore is canceled': ({ billing }) => billing.setBehavior({ isSignInCancelled: true }),
    'Purchase fails': ({ billing }) => billing.setBehavior({ purchaseOutcome: 'failed' }),
    'Purchase is canceled': ({ billing }) => billing.setBehavior({ purchaseOutcome: 'cancelled' }),
    'Purchase is pending': ({ billing }) => billing.setBehavior({ purchaseOutcome: 'pending' }),
  },
};
