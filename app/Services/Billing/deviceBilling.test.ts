import { Platform } from 'react-native';
import { requireStoreBillingModule } from '../../../modules/store-billing/src/storeBillingModule';
import { createDeviceBilling } from './deviceBilling';

jest.mock('../../../modules/store-billing/src/storeBillingModule');

function createTestBilling() {
  const listeners = new Map();
  const platformMethods = Platform.select({
    ios: { purchase: async () => 'userCancelled' },
    android: { launchBillingFlow: async () => 1 },
  });
  jest.mocked(requireStoreBillingModule).mockReturnValue({
    ...platformMethods,
    getLocalizedPrice: async () => '5,99 €',
    addListener: (eventName, listener) => {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  });
  const emitUpdate = () => listeners.get('onPurchasesUpdated')?.();
  return { billing: createDeviceBilling(), emitUpdate };
}

it("returns the store's own price text", async () => {
  await expect(createTestBilling().billing.getProduct()).resolves.toEqual({
    id: 'app.sheaf.mobile.pro',
    localizedPrice: '5,99 €',
  });
});

it("purchases through the platform's store", async () => {
  await expect(createTestBilling().billing.purchase()).resolves.toBe('cancelled');
});

it('forwards purchase updates until unsubscribed', () => {
  const { billing, emitUpdate } = createTestBilling();
  const listener = jest.fn();

  const unsubscribe = billing.subscribeToUpdates(listener);
  emitUpdate();
  unsubscribe();
  emitUpdate();

  expect(listener).toHaveBeenCalledTimes(1);
});
