import type { PlayStoreModule } from '../../../modules/store-billing/src/storeBillingModule';
import { PRO_PRODUCT_ID, type PurchaseMethods, type PurchaseOutcome } from './billing';

// Values of BillingClient.BillingResponseCode and Purchase.PurchaseState.
const RESPONSE_CODE = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7 };
const PURCHASE_STATE = { purchased: 1, pending: 2 };

export function createPlayStorePurchases(playStore: PlayStoreModule): PurchaseMethods {
  async function queryOwnership(): Promise<'purchased' | 'pending' | 'notOwned'> {
    const purchases = await playStore.queryPurchases();
    const proPurchase = purchases.find(({ productIds }) => productIds.includes(PRO_PRODUCT_ID));
    if (proPurchase?.purchaseState === PURCHASE_STATE.pending) return 'pending';
    if (proPurchase?.purchaseState !== PURCHASE_STATE.purchased) return 'notOwned';
    if (!proPurchase.isAcknowledged) {
      // Google Play refunds a purchase left unacknowledged for three days. The user has paid, so a
      // failure here does not withhold Pro: the query at each launch and foreground retries it.
      await Promise.allSettled([playStore.acknowledgePurchase(proPurchase.purchaseToken)]);
    }
    return 'purchased';
  }

  async function isPro(): Promise<boolean> {
    return (await queryOwnership()) === 'purchased';
  }

  async function purchase(): Promise<PurchaseOutcome> {
    const responseCode = await playStore.launchBillingFlow(PRO_PRODUCT_ID);
    if (responseCode === RESPONSE_CODE.userCanceled) return 'cancelled';
    if (responseCode !== RESPONSE_CODE.ok && responseCode !== RESPONSE_CODE.itemAlreadyOwned) {
      return 'failed';
    }
    const ownership = await queryOwnership();
    return ownership === 'notOwned' ? 'failed' : ownership;
  }

  return { isPro, purchase, restore: async () => ({ pro: await isPro() }) };
}
