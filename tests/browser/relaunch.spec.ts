import { expect } from '@playwright/test';
import { test } from '../support/browserApp';
import { createList } from '../support/listFixtures';

test('a task survives a reload within the write debounce', async ({ app, page }) => {
  await app.launchSeed({ lists: [createList()] });
  await app.pressButton('Kitchen');
  await page.getByLabel('Add a task').fill('Buy paint');

  await page.keyboard.press('Enter');
  await page.reload();

  await expect(page.getByRole('checkbox', { name: 'Buy paint' })).toBeVisible();
});
