import { captureState } from '../support/captureState';

captureState('settings-free', 'Fresh install', ({ app }) => app.openTab('Settings'));

captureState('settings-pro', 'Sample data', ({ app }) => app.openTab('Settings'));

captureState('settings-long-names', 'Long names in deep folders', ({ app }) =>
  app.openTab('Settings'),
);

captureState('settings-privacy', 'Fresh install', async ({ app }) => {
  await app.openTab('Settings');
  await app.pressButton('Privacy and about');
});

for (const themeName of ['Blue', 'Green', 'Teal', 'Amber', 'Rose', 'Violet']) {
  captureState(`theme-${themeName.toLowerCase()}`, 'Sample data', async ({ app, page }) => {
    await app.openTab('Settings');
    await page.getByRole('radio', { name: themeName }).tap();
    await app.openTab('Lists');
  });
}
