import type { Billing, Product, PurchaseOutcome } from '@Services/Billing/billing';
import type { Lifecycle } from '@Services/Lifecycle/lifecycle';
import type { SettingsStore } from './settingsStore';
import type { Startable } from './store';

const BILLING_TIMEOUT_MS = 20_000;

export type BillingFailure = 'timeout' | 'unreachable';
export type RestoreOutcome = 'restored' | 'notOwned' | 'cancelled';

/** Keeps `settings.pro` equal to the store's entitlement. No method rejects. */
export interface ProStore extends Startable {
  loadProduct: () => Promise<Product | BillingFailure>;
  purchasePro: () => Promise<PurchaseOutcome | BillingFailure>;
  restorePurchase: () => Promise<RestoreOutcome | BillingFailure>;
  /** Holds the action that opened the Paywall. */
  deferAction: (action: () => void) => void;
  /** Runs the deferred action if the user now has Pro, and discards it either way. */
  resolveDeferredAction: () => void;
}

/** The timeout does not cancel `request`, so a late purchase still takes effect. */
function raceWithTimeout<Result>(request: Promise<Result>): Promise<Result | BillingFailure> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve('timeout'), BILLING_TIMEOUT_MS);
    request
      .then(resolve)
      .catch(() => resolve('unreachable'))
      .finally(() => clearTimeout(timeout));
  });
}

interface Dependencies {
  billing: Billing;
  lifecycle: Lifecycle;
  settings: SettingsStore;
}

export function createProStore({ billing, lifecycle, settings }: Dependencies): ProStore {
  let grantCount = 0;
  let deferredAction: (() => void) | null = null;

  function saveEntitlement(isOwned: boolean): void {
    if (isOwned) grantCount += 1;
    settings.updateSettings({ pro: isOwned, proVerifiedAt: new Date().toISOString() });
  }

  async function requestEntitlement(): Promise<void> {
    const initialGrantCount = grantCount;
    const isOwned = await billing.isPro();
    // Closing the store's payment sheet foregrounds the app, so this response can predate a purchase.
    if (grantCount === initialGrantCount) saveEntitlement(isOwned);
  }

  async function requestPurchase(): Promise<PurchaseOutcome> {
    const outcome = await billing.purchase();
    if (outcome === 'purchased') saveEntitlement(true);
    return outcome;
  }

  async function requestRestore(): Promise<RestoreOutcome> {
    const { pro, isCancelled } = await billing.restore();
    if (isCancelled) return 'cancelled';
    saveEntitlement(pro);
    return pro ? 'restored' : 'notOwned';
  }

  // Being offline is normal for this app: the saved entitlement applies and no error is shown.
  function verifyEntitlement(): void {
    void raceWithTimeout(requestEntitlement());
  }

  return {
    loadProduct: () => raceWithTimeout(billing.getProduct()),
    purchasePro: () => raceWithTimeout(requestPurchase()),
    restorePurchase: () => raceWithTimeout(requestRestore()),
    deferAction: (action) => {
      deferredAction = action;
    },
    resolveDeferredAction: () => {
      const action = deferredAction;
      deferredAction = null;
      if (settings.getState().pro) action?.();
    },
    startEffects: () => {
      verifyEntitlement();
      const unsubscribeFromUpdates = billing.subscribeToUpdates(verifyEntitlement);
      const unsubscribeFromPhase = lifecycle.subscribeToPhase((phase) => {
        if (phase === 'active') verifyEntitlement();
      });
      return () => {
        unsubscribeFromUpdates();
        unsubscribeFromPhase();
      };
    },
  };
}
