import { PRO_PRODUCT_ID } from './billing';
import { createPlayStorePurchases } from './playStorePurchases';

const newPurchase = {
  productIds: [PRO_PRODUCT_ID],
  purchaseToken: 'token',
  purchaseState: 1,
  isAcknowledged: false,
};
const acknowledgedPurchase = { ...newPurchase, isAcknowledged: true };
const pendingPurchase = { ...newPurchase, purchaseState: 2 };

function createTestPurchases(playPurchases = []) {
  const playStore = {
    addListener: jest.fn(),
    getLocalizedPrice: jest.fn(),
    launchBillingFlow: jest.fn().mockResolvedValue(0),
    queryPurchases: jest.fn().mockResolvedValue(playPurchases),
    acknowledgePurchase: jest.fn(),
  };
  return { playStore, purchases: createPlayStorePurchases(playStore) };
}

it.each([
  ['OK', 'purchased', 0, [newPurchase]],
  ['OK with a pending payment', 'pending', 0, [pendingPurchase]],
  ['OK with no purchase', 'failed', 0, []],
  ['USER_CANCELED', 'cancelled', 1, []],
  ['BILLING_UNAVAILABLE', 'failed', 3, []],
  ['ITEM_ALREADY_OWNED', 'purchased', 7, [acknowledgedPurchase]],
  ['ITEM_ALREADY_OWNED with a pending payment', 'pending', 7, [pendingPurchase]],
])('maps %s to %s', async (_description, expectedOutcome, responseCode, playPurchases) => {
  const { playStore, purchases } = createTestPurchases(playPurchases);
  playStore.launchBillingFlow.mockResolvedValue(responseCode);

  await expect(purchases.purchase()).resolves.toBe(expectedOutcome);
});

it.each([
  ['a completed purchase', true, [acknowledgedPurchase]],
  ['a pending purchase', false, [pendingPurchase]],
  ['no purchase, as after a refund', false, []],
  ['another product', false, [{ ...newPurchase, productIds: ['other'] }]],
])('with %s, isPro resolves to %s', async (_description, expectedIsPro, playPurchases) => {
  await expect(createTestPurchases(playPurchases).purchases.isPro()).resolves.toBe(expectedIsPro);
});

it('rejects isPro when the query fails', async () => {
  const { playStore, purchases } = createTestPurchases();
  playStore.queryPurchases.mockRejectedValue(new Error('responseCode=2'));

  await expect(purchases.isPro()).rejects.toThrow('responseCode=2');
});

describe('acknowledgement', () => {
  it.each(['purchase', 'isPro', 'restore'])(
    'follows a new purchase found by %s',
    async (method) => {
      const { playStore, purchases } = createTestPurchases([newPurchase]);

      await purchases[method]();

      expect(playStore.acknowledgePurchase).toHaveBeenCalledWith('token');
    },
  );

  it.each([
    ['pending', pendingPurchase],
    ['already acknowledged', acknowledgedPurchase],
  ])('is skipped for a purchase that is %s', async (_description, playPurchase) => {
    const { playStore, purchases } = createTestPurchases([playPurchase]);

    await purchases.isPro();

    expect(playStore.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('does not withhold Pro when it fails', async () => {
    const { playStore, purchases } = createTestPurchases([newPurchase]);
    playStore.acknowledgePurchase.mockRejectedValue(new Error('responseCode=12'));

    await expect(purchases.purchase()).resolves.toBe('purchased');
  });
});
