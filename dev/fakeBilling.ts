import type { Billing, PurchaseOutcome } from '@Services/Billing/billing';
import { createListenerSet } from './listenerSet';

interface BillingBehavior {
  purchaseOutcome: PurchaseOutcome;
  delayMs: number;
  isReachable: boolean;
  isSignInCancelled: boolean;
}

export interface FakeBilling extends Billing {
  /** Replaces the behavior. Omitted fields return to their defaults. */
  setBehavior: (behavior: Partial<BillingBehavior>) => void;
  /** Changes the entitlement outside the app: true approves a purchase, false refunds it. */
  setOwned: (isOwned: boolean) => void;
  /** Notifies the running app that a purchase changed. */
  emitUpdate: () => void;
}

const DEFAULT_BEHAVIOR: BillingBehavior = {
  purchaseOutcome: 'purchased',
  delayMs: 0,
  isReachable: true,
  isSignInCancelled: false,
};

export function createFakeBilling(options: { isOwned: boolean }): FakeBilling {
  const { addListener, emitEvent } = createListenerSet<void>();
  let { isOwned } = options;
  let behavior = DEFAULT_BEHAVIOR;

  async function waitForResponse(): Promise<void> {
    const { delayMs, isReachable } = behavior;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (!isReachable) throw new Error('Billing request failed: isReachable=false');
  }

  async function isPro(): Promise<boolean> {
    await waitForResponse();
    return isOwned;
  }

  return {
    isPro,
    getProduct: async () => {
      await waitForResponse();
      return { id: 'fake.pro', localizedPrice: '$4.99' };
    },
    purchase: async () => {
      await waitForResponse();
      if (behavior.purchaseOutcome === 'purchased') isOwned = true;
      return behavior.purchaseOutcome;
    },
    restore: async () =>
      behavior.isSignInCancelled ? { pro: false, isCancelled: true } : { pro: await isPro() },
    subscribeToUpdates: addListener,
    emitUpdate: emitEvent,
    setBehavior: (changes) => {
      behavior = { ...DEFAULT_BEHAVIOR, ...changes };
    },
    setOwned: (nextIsOwned) => {
      isOwned = nextIsOwned;
    },
  };
}
