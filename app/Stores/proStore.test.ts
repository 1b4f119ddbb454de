import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeKeyValueStore } from '../../dev/fakeKeyValueStore';
import { createFakeLifecycle } from '../../dev/fakeLifecycle';
import { createProStore } from './proStore';
import { createSettingsStore } from './settingsStore';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T10:00:00.000Z') }));
afterEach(() => jest.useRealTimers());

function createTestStore({ isSavedAsPro = false, isOwned = false } = {}) {
  const billing = createFakeBilling({ isOwned });
  const lifecycle = createFakeLifecycle();
  const settings = createSettingsStore({ keyValueStore: createFakeKeyValueStore() });
  settings.updateSettings({ pro: isSavedAsPro });
  return { billing, lifecycle, settings, pro: createProStore({ billing, lifecycle, settings }) };
}

describe('verification', () => {
  it('saves the entitlement and its time at launch', async () => {
    const { pro, settings } = createTestStore({ isOwned: true });

    pro.startEffects();
    await jest.advanceTimersByTimeAsync(0);

    expect(settings.getState()).toMatchObject({
      pro: true,
      proVerifiedAt: '2027-01-09T10:00:00.000Z',
    });
  });

  it('removes Pro when a refund is found on foreground', async () => {
    const { pro, billing, lifecycle, settings } = createTestStore({ isOwned: true });
    pro.startEffects();
    await jest.advanceTimersByTimeAsync(0);

    billing.setOwned(false);
    lifecycle.setPhase('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(settings.getState().pro).toBe(false);
  });

  it('keeps Pro when the store is unreachable', async () => {
    const { pro, billing, settings } = createTestStore({ isSavedAsPro: true });
    billing.setBehavior({ isReachable: false });

    pro.startEffects();
    await jest.advanceTimersByTimeAsync(0);

    expect(settings.getState()).toMatchObject({ pro: true, proVerifiedAt: null });
  });

  it('grants Pro when a pending purchase is approved', async () => {
    const { pro, billing, settings } = createTestStore();
    pro.startEffects();
    await jest.advanceTimersByTimeAsync(0);

    billing.setOwned(true);
    billing.emitUpdate();
    await jest.advanceTimersByTimeAsync(0);

    expect(settings.getState().pro).toBe(true);
  });

  it('ignores a "not owned" response that predates a purchase', async () => {
    const { pro, billing, settings } = createTestStore();
    billing.isPro = () => new Promise((resolve) => setTimeout(() => resolve(false), 1000));
    pro.startEffects();

    await pro.purchasePro();
    await jest.advanceTimersByTimeAsync(1000);

    expect(settings.getState().pro).toBe(true);
  });
});

describe('purchasePro', () => {
  it.each([
    ['purchased', true],
    ['pending', false],
    ['cancelled', false],
    ['failed', false],
  ] as const)('with outcome %s sets pro to %s', async (purchaseOutcome, expectedIsPro) => {
    const { pro, billing, settings } = createTestStore();
    billing.setBehavior({ purchaseOutcome });

    await pro.purchasePro();

    expect(settings.getState().pro).toBe(expectedIsPro);
  });

  it.each([
    [19_999, 'purchased'],
    [20_001, 'timeout'],
  ])('with a response after %i ms resolves to %s', async (delayMs, expectedOutcome) => {
    const { pro, billing } = createTestStore();
    billing.setBehavior({ delayMs });

    const outcome = pro.purchasePro();
    await jest.advanceTimersByTimeAsync(delayMs);

    await expect(outcome).resolves.toBe(expectedOutcome);
  });

  it('grants Pro for a purchase that completes after the timeout', async () => {
    const { pro, billing, settings } = createTestStore();
    billing.setBehavior({ delayMs: 30_000 });

    void pro.purchasePro();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(settings.getState().pro).toBe(true);
  });
});

it('keeps Pro when a restore cannot reach the store', async () => {
  const { pro, billing, settings } = createTestStore({ isSavedAsPro: true });
  billing.setBehavior({ isReachable: false });

  await expect(pro.restorePurchase()).resolves.toBe('unreachable');

  expect(settings.getState().pro).toBe(true);
});

it('keeps Pro when the sign-in of a restore is canceled', async () => {
  const { pro, billing, settings } = createTestStore({ isSavedAsPro: true });
  billing.setBehavior({ isSignInCancelled: true });

  await pro.restorePurchase();

  expect(settings.getState().pro).toBe(true);
});

it('discards the deferred action when the Paywall closes without a purchase', async () => {
  const { pro } = createTestStore();
  const action = jest.fn();
  pro.deferAction(action);
  pro.resolveDeferredAction();

  await pro.purchasePro();
  pro.resolveDeferredAction();

  expect(action).not.toHaveBeenCalled();
});
