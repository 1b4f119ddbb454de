import { expect } from '@playwright/test';
import { test } from '../support/browserApp';

test('a first list and its first task take one tap and the keyboard', async ({ app, page }) => {
  await app.pressButton('New list');
  await expect(page.getByLabel('List name')).toBeFocused();
  await page.keyboard.type('Kitchen\n');

  await expect(page.getByLabel('Add a task')).toBeFocused();
  await page.keyboard.type('Buy paint\n');

  await expect
    .poll(() => app.readList('Kitchen.sheaf'))
    .toMatchObject({ tasks: [{ title: 'Buy paint' }] });
});
