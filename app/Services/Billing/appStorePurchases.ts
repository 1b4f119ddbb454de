import type {
  AppStoreModule,
  AppStorePurchaseResult,
} from '../../../modules/store-billing/src/storeBillingModule';
import { PRO_PRODUCT_ID, type PurchaseMethods, type PurchaseOutcome } from './billing';

const OUTCOME_BY_RESULT: Record<AppStorePurchaseResult, PurchaseOutcome> = {
  verified: 'purchased',
  pending: 'pending',
  userCancelled: 'cancelled',
  unverified: 'failed',
  unknown: 'failed',
};

export function createAppStorePurchases(appStore: AppStoreModule): PurchaseMethods {
  // currentEntitlements omits a refunded purchase, so absence means "not owned".
  async function isPro(): Promise<boolean> {
    const entitlements = await appStore.getCurrentEntitlements();
    const proEntitlements = entitlements.filter(({ productId }) => productId === PRO_PRODUCT_ID);
    if (proEntitlements.length === 0) return false;
    if (proEntitlements.some(({ isVerified }) => isVerified)) return true;
    throw new Error(`Entitlement failed StoreKit verification: productId=${PRO_PRODUCT_ID}`);
  }

  return {
    isPro,
    purchase: async () => OUTCOME_BY_RESULT[await appStore.purchase(PRO_PRODUCT_ID)],
    restore: async () => {
      // AppStore.sync() asks the user to sign in, so nothing else calls it.
      const syncResult = await appStore.syncTransactions();
      if (syncResult === 'userCancelled') return { pro: false, isCancelled: true };
      return { pro: await isPro() };
    },
  };
}
