import { Platform } from 'react-native';
import { requireStoreBillingModule } from '../../../modules/store-billing/src/storeBillingModule';
import { createAppStorePurchases } from './appStorePurchases';
import { type Billing, PRO_PRODUCT_ID } from './billing';
import { createPlayStorePurchases } from './playStorePurchases';

export function createDeviceBilling(): Billing {
  const storeBilling = requireStoreBillingModule();
  const purchaseMethods =
    Platform.OS === 'ios'
      ? createAppStorePurchases(requireStoreBillingModule())
      : createPlayStorePurchases(requireStoreBillingModule());

  return {
    ...purchaseMethods,
    getProduct: async () => {
      const localizedPrice = await storeBilling.getLocalizedPrice(PRO_PRODUCT_ID);
      return { id: PRO_PRODUCT_ID, localizedPrice };
    },
    subscribeToUpdates: (listener) => {
      const subscription = storeBilling.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
