/** The non-consumable product, under the same id in App Store Connect and Play Console. */
export const PRO_PRODUCT_ID = 'app.sheaf.mobile.pro';

export interface Product {
  id: string;
  localizedPrice: string;
}

/** `pending` is a purchase that awaits approval or payment, such as Ask to Buy. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';

interface RestoreResult {
  pro: boolean;
  /** The user closed the store's sign-in, so `pro` says nothing about the entitlement. */
  isCancelled?: boolean;
}

/** The one-time Pro purchase. Every method rejects when the store cannot answer. */
export interface Billing {
  getProduct: () => Promise<Product>;
  purchase: () => Promise<PurchaseOutcome>;
  /** May ask the user to sign in to the store, so call it only from a button. */
  restore: () => Promise<RestoreResult>;
  /** Resolves to false only when the store confirms that the product is not owned. */
  isPro: () => Promise<boolean>;
  /** Calls `listener` when a purchase changes outside `purchase()`, as when one is approved. */
  subscribeToUpdates: (listener: () => void) => () => void;
}

/** The methods whose rules differ between the two stores. */
export type PurchaseMethods = Pick<Billing, 'purchase' | 'restore' | 'isPro'>;
