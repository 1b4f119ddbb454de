import { createAppStorePurchases } from './appStorePurchases';
import { PRO_PRODUCT_ID } from './billing';

function createTestPurchases(entitlements = []) {
  const appStore = {
    addListener: jest.fn(),
    getLocalizedPrice: jest.fn(),
    purchase: jest.fn(),
    getCurrentEntitlements: jest.fn().mockResolvedValue(entitlements),
    syncTransactions: jest.fn(),
  };
  return { appStore, purchases: createAppStorePurchases(appStore) };
}

const proEntitlement = { productId: PRO_PRODUCT_ID, isVerified: true };

it.each([
  ['verified', 'purchased'],
  ['pending', 'pending'],
  ['userCancelled', 'cancelled'],
  ['unverified', 'failed'],
  ['unknown', 'failed'],
])('maps the StoreKit result %s to %s', async (result, expectedOutcome) => {
  const { appStore, purchases } = createTestPurchases();
  appStore.purchase.mockResolvedValue(result);

  await expect(purchases.purchase()).resolves.toBe(expectedOutcome);
});

it.each([
  ['a verified entitlement', true, [proEntitlement]],
  ['no entitlement, as after a refund', false, []],
  ['another product', false, [{ ...proEntitlement, productId: 'other' }]],
])('with %s, isPro resolves to %s', async (_description, expectedIsPro, entitlements) => {
  await expect(createTestPurchases(entitlements).purchases.isPro()).resolves.toBe(expectedIsPro);
});

it('rejects isPro for an unverified entitlement', async () => {
  const { purchases } = createTestPurchases([{ ...proEntitlement, isVerified: false }]);

  await expect(purchases.isPro()).rejects.toThrow('failed StoreKit verification');
});

it('does not ask the user to sign in during verification', async () => {
  const { appStore, purchases } = createTestPurchases();

  await purchases.isPro();

  expect(appStore.syncTransactions).not.toHaveBeenCalled();
});

it('restores an entitlement that only a sync delivers', async () => {
  const { appStore, purchases } = createTestPurchases();
  appStore.syncTransactions.mockImplementation(async () => {
    appStore.getCurrentEntitlements.mockResolvedValue([proEntitlement]);
  });

  await expect(purchases.restore()).resolves.toEqual({ pro: true });
});

it('reports a sign-in that the user closed during a restore', async () => {
  const { appStore, purchases } = createTestPurchases();
  appStore.syncTransactions.mockResolvedValue('userCancelled');

  await expect(purchases.restore()).resolves.toMatchObject({ isCancelled: true });
});
