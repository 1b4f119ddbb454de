import type { Page } from '@playwright/test';
import type { AppDriver } from '../support/browserApp';
import { captureState } from '../support/captureState';

const HISTORY_SCENARIO = 'Earlier versions and deleted lists';

async function openVersions(app: AppDriver) {
  await app.pressButton('Options for Kitchen');
  await app.pressButton('Earlier versions');
}

async function pressSettingsRow(app: AppDriver, name: string) {
  await app.openTab('Settings');
  await app.pressButton(name);
}

async function editOnBothSides(app: AppDriver, page: Page, listName: string) {
  await app.pressButton(listName);
  await page.getByRole('checkbox').nth(1).waitFor();
  await app.runAction('File edited outside, noticed at the next save');
  await page.getByRole('checkbox').nth(1).tap();
  await page.getByRole('button', { name: 'Merge both' }).tap({ trial: true });
}

captureState('recovery-conflict', 'Sample data', ({ app, page }) =>
  editOnBothSides(app, page, 'Kitchen'),
);
captureState('recovery-conflict-one-side', 'Sample data', async ({ app, page }) => {
  await app.pressButton('Kitchen');
  await page.getByRole('checkbox').first().waitFor();
  await app.runAction('File edited outside');
});
captureState('recovery-conflict-dismissed', 'Sample data', async ({ app, page }) => {
  await editOnBothSides(app, page, 'Kitchen');
  await page.getByRole('button', { name: 'Close sheet' }).tap({ position: { x: 20, y: 20 } });
});
captureState('recovery-conflict-locked', 'Sample data', async ({ app, page }) => {
  await editOnBothSides(app, page, 'Gift ideas');
  await app.runAction('Authentication is canceled');
  await app.runAction('Leave the app and return');
});
captureState('recovery-conflict-unlocked', 'Sample data', async ({ app, page }) => {
  await editOnBothSides(app, page, 'Gift ideas');
  await app.runAction('Authentication is canceled');
  await app.runAction('Leave the app and return');
  await page.getByRole('button', { name: 'Unlock to review' }).waitFor();
  await app.runAction('Authentication succeeds');
  await app.pressButton('Unlock to review');
});

captureState('recovery-save-copy', 'Sample data', async ({ app, page }) => {
  await app.pressButton('Kitchen');
  await page.getByRole('checkbox').nth(1).waitFor();
  await app.runAction('File truncated outside, noticed at the next save');
  await page.getByRole('checkbox').nth(1).tap();
  await page.getByRole('button', { name: 'Save a copy' }).waitFor();
});

captureState('recovery-versions-empty', 'Sample data', ({ app }) => openVersions(app));
captureState('recovery-versions', HISTORY_SCENARIO, ({ app }) => openVersions(app));
captureState('recovery-version-preview', HISTORY_SCENARIO, async ({ app, page }) => {
  await openVersions(app);
  await page
    .getByRole('button', { name: /^Today \d/ })
    .first()
    .tap();
});
captureState('recovery-deleted-empty', 'Sample data', ({ app }) =>
  pressSettingsRow(app, 'Recently deleted'),
);
captureState('recovery-deleted', HISTORY_SCENARIO, ({ app }) =>
  pressSettingsRow(app, 'Recently deleted'),
);

captureState('recovery-export-progress', 'Sample data', async ({ app, page }) => {
  await app.openTab('Settings');
  await app.runAction('Each file takes a second to read');
  await app.pressButton('Export all data');
  await page.getByText(/^[12] of \d+ lists/).waitFor();
});
captureState(
  'recovery-export-summary',
  'Unreadable, not downloaded and duplicate lists',
  ({ app }) => pressSettingsRow(app, 'Export all data'),
);
captureState('recovery-restore-summary', HISTORY_SCENARIO, async ({ app }) => {
  await app.runAction('The next picked file is an export');
  await pressSettingsRow(app, 'Restore from an export');
});
captureState('recovery-restore-error', 'Sample data', async ({ app }) => {
  await app.runAction('The next picked file is a truncated export');
  await pressSettingsRow(app, 'Restore from an export');
});
