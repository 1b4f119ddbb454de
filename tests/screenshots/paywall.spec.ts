import type { Page } from '@playwright/test';
import type { AppDriver } from '../support/browserApp';
import { captureState } from '../support/captureState';

const PURCHASE_LABEL = 'Unlock for $4.99';

interface Context {
  app: AppDriver;
  page: Page;
}

function capturePaywall(name: string, reachState: (context: Context) => Promise<unknown>) {
  captureState(`paywall-${name}`, 'Free user in a list', reachState);
}

function openPaywall({ page }: Context) {
  return page.getByRole('radio', { name: 'Quadrant view' }).tap();
}

async function purchaseAfterAction(context: Context, actionLabel: string) {
  await openPaywall(context);
  await context.page.getByRole('button', { name: PURCHASE_LABEL }).waitFor();
  await context.app.runAction(actionLabel);
  await context.app.pressButton(PURCHASE_LABEL);
}

capturePaywall('ready', openPaywall);
capturePaywall('loading-price', async (context) => {
  await context.app.runAction('Store answers after the timeout');
  await openPaywall(context);
});
capturePaywall('purchasing', (context) =>
  purchaseAfterAction(context, 'Store answers after the timeout'),
);
capturePaywall('pending', (context) => purchaseAfterAction(context, 'Purchase is pending'));
capturePaywall('failed', (context) => purchaseAfterAction(context, 'Purchase fails'));
capturePaywall('store-error', (context) => purchaseAfterAction(context, 'Store is unreachable'));
capturePaywall('unlocked', (context) => purchaseAfterAction(context, 'Store works'));
capturePaywall('timeout', async (context) => {
  await purchaseAfterAction(context, 'Store answers after the timeout');
  await context.page.clock.fastForward(20_000);
});
capturePaywall('nothing-to-restore', async (context) => {
  await openPaywall(context);
  await context.app.pressButton('Restore purchase');
});
