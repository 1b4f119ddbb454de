import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

async function renderRestore(billingBehavior) {
  const app = await renderApp();
  app.fakes.billing.setBehavior(billingBehavior);
  await app.openTab('Settings');
  await app.pressButton('Restore purchase');
  return app;
}

it('says when there is nothing to restore', async () => {
  await renderRestore({});

  expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
});

it('disables the row while the store answers', async () => {
  await renderRestore({ delayMs: 5000 });

  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
});

it('restores on "Try again" after the store was unreachable', async () => {
  const { fakes, pressButton } = await renderRestore({ isReachable: false });
  fakes.billing.setBehavior({});
  fakes.billing.setOwned(true);

  await pressButton('Try again');

  expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
});
