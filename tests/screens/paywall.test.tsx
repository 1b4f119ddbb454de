import { screen } from '@testing-library/react-native';
import { advanceTime, triggerEvent } from '../support/renderApp';
import { renderLockedList } from '../support/renderLockedList';
import { renderTaskDetail } from '../support/renderTaskDetail';

/** Opens the Paywall by choosing Pomodoro as a free user. */
async function renderPaywall(billingBehavior = {}) {
  const app = await renderTaskDetail();
  await app.pressButton('Focus');
  app.fakes.billing.setBehavior(billingBehavior);
  await app.pressRadio('Pomodoro');
  return { ...app, billing: app.fakes.billing };
}

async function renderPurchase(billingBehavior = {}) {
  const app = await renderPaywall();
  app.billing.setBehavior(billingBehavior);
  await app.pressButton('Unlock for $4.99');
  return app;
}

it('marks the item that opened it', async () => {
  await renderPaywall();

  expect(screen.getByRole('listitem', { selected: true })).toHaveTextContent('Pomodoro timer');
});

it('shows a busy button while the price loads', async () => {
  await renderPaywall({ delayMs: 5000 });

  expect(screen.getByRole('button', { name: 'Getting the price' })).toBeBusy();
});

it('loads the price on "Try again" after the store was unreachable', async () => {
  const { billing, pressButton } = await renderPaywall({ isReachable: false });

  billing.setBehavior({});
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Unlock for $4.99' })).toBeEnabled();
});

it.each(['Continue', 'Close'])(
  "continues the user's action on %s after a purchase",
  async (buttonName) => {
    const { pressButton } = await renderPurchase();

    await pressButton(buttonName);

    expect(screen.getByRole('radio', { name: 'Pomodoro' })).toBeChecked();
  },
);

describe('when the payment sheet sends a locked list to the background', () => {
  async function renderPurchaseInLockedList() {
    const app = await renderLockedList('authenticated', { pro: false });
    await app.pressButton('Gifts');
    await app.user.press(screen.getByRole('radio', { name: 'Quadrant view' }));
    await app.pressButton('Unlock for $4.99');
    await app.setAppPhase('background');
    await app.setAppPhase('active');
    return app;
  }

  it('does not prompt over the Paywall', async () => {
    const { fakes } = await renderPurchaseInLockedList();

    expect(fakes.authenticator.getPromptCount()).toBe(1);
  });

  it("continues the user's action after authentication", async () => {
    const { pressButton } = await renderPurchaseInLockedList();

    await pressButton('Continue');

    expect(screen.getByRole('radio', { name: 'Quadrant view' })).toBeChecked();
  });
});

it('drops the action when closed without a purchase', async () => {
  const { pressButton } = await renderPaywall();

  await pressButton('Close');

  expect(screen.getByRole('radio', { name: 'Stopwatch' })).toBeChecked();
});

it('shows no error after a canceled purchase', async () => {
  await renderPurchase({ purchaseOutcome: 'cancelled' });

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Unlock for $4.99' })).toBeEnabled();
});

it.each([
  [{ purchaseOutcome: 'failed' }, "The purchase didn't go through"],
  [{ purchaseOutcome: 'pending' }, 'Purchase pending'],
  [{ isReachable: false }, "Can't reach the store"],
])('explains a purchase with %j', async (billingBehavior, expectedText) => {
  await renderPurchase(billingBehavior);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('unlocks when a pending purchase is approved', async () => {
  const { billing } = await renderPurchase({ purchaseOutcome: 'pending' });

  billing.setOwned(true);
  await triggerEvent(billing.emitUpdate);

  expect(screen.getByRole('heading', { name: 'Pro is unlocked' })).toBeOnTheScreen();
});

it('says "Try again" after 20 seconds without an answer', async () => {
  await renderPurchase({ delayMs: 21_000 });

  await advanceTime(20_000);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

it('unlocks when the purchase completes after the timeout', async () => {
  await renderPurchase({ delayMs: 21_000 });

  await advanceTime(21_000);

  expect(screen.getByRole('heading', { name: 'Pro is unlocked' })).toBeOnTheScreen();
});

it.each([
  [true, 'Pro is unlocked'],
  [false, 'Nothing to restore'],
])('on restore with isOwned=%s says "%s"', async (isOwned, expectedText) => {
  const { billing, pressButton } = await renderPaywall();
  billing.setOwned(isOwned);

  await pressButton('Restore purchase');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows no error after the sign-in of a restore is canceled', async () => {
  const { pressButton } = await renderPaywall({ isSignInCancelled: true });

  await pressButton('Restore purchase');

  expect(screen.queryByRole('alert')).toBeNull();
});
