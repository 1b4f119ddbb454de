import { captureState } from '../support/captureState';

captureState('lock-awaiting-authentication', 'Locked list awaiting authentication');

captureState('lock-sheet', 'Sample data', async ({ app }) => {
  await app.pressButton('Lisbon trip');
  await app.pressButton('List options');
  await app.pressButton('Lock list');
});

captureState('lock-sheet-remove', 'Sample data', async ({ app }) => {
  await app.pressButton('Gift ideas');
  await app.pressButton('List options');
  await app.pressButton('Unlock list');
});

captureState('lock-no-passcode', 'Sample data', async ({ app }) => {
  await app.runAction('Device has no passcode');
  await app.pressButton('Gift ideas');
});

captureState('list-gate-unreadable', 'Fresh install', async ({ app }) => {
  await app.launchSeed({ files: { 'Kitchen.sheaf': '{"formatVersion": 1, "tasks": [' } });
  await app.pressButton('Kitchen');
});

captureState('list-gate-missing', 'Sample data', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Lisbon trip', exact: true }).waitFor();
  await page.evaluate(() =>
    window.launcher.getFakes().storage.cloudFiles.removePath('Lisbon trip.sheaf'),
  );
  await app.pressButton('Lisbon trip');
});
