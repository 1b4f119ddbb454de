import { expect, type Page } from '@playwright/test';
import { getCenter } from '../../scripts/touchscreen';
import { type AppDriver, test } from '../support/browserApp';

const BACKDROP_POINT = { x: 100, y: 100 };

async function openCreateSheet(app: AppDriver, page: Page) {
  await app.pressButton('Create');
  const listCard = page.getByRole('button', { name: 'List', exact: true });
  // A trial tap waits until the sheet has stopped moving.
  await listCard.tap({ trial: true });
  return { listCard, backdrop: page.getByRole('button', { name: 'Close sheet' }) };
}

test('a tap on the backdrop closes a sheet', async ({ app, page }) => {
  const { backdrop } = await openCreateSheet(app, page);

  await backdrop.tap({ position: BACKDROP_POINT });

  await expect(backdrop).toHaveCount(0);
});

test('a swipe down closes a sheet', async ({ app, page }) => {
  const { listCard, backdrop } = await openCreateSheet(app, page);
  const startPoint = await getCenter(listCard);

  await app.startTouch(startPoint);
  await app.moveTouch({ x: startPoint.x, y: page.viewportSize().height - 1 });
  await app.endTouch();

  await expect(backdrop).toHaveCount(0);
});
