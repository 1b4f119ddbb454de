import { expect } from '@playwright/test';
import { test } from '../support/browserApp';
import { createList, createTask } from '../support/listFixtures';

test('a downloaded export restores its list on a fresh install', async ({ app, page }) => {
  const list = createList({ tasks: [createTask()] });
  await app.launchSeed({ lists: [list] });
  await app.openTab('Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Export all data'),
  ]);

  await app.launchSeed({});
  await app.openTab('Settings');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.pressButton('Restore from an export'),
  ]);
  await fileChooser.setFiles(await download.path());

  await expect(page.getByText('Restore complete')).toBeVisible();
  expect(await app.readList('Kitchen.sheaf')).toEqual(list);
});
