import { captureState } from '../support/captureState';

const PROBLEM_SCENARIO = 'Unreadable, not downloaded and duplicate lists';
const LONG_NAMES_SCENARIO = 'Long names in deep folders';

function captureAfterPresses(name: string, scenarioLabel: string, buttonNames: string[]) {
  captureState(name, scenarioLabel, async ({ app }) => {
    for (const buttonName of buttonNames) await app.pressButton(buttonName);
  });
}

captureState('lists-empty', 'Fresh install');
captureState('lists-loading', 'Lists that never finish loading');
captureState('lists-tree', 'Sample data');
captureState('lists-file-problems', PROBLEM_SCENARIO);
captureState('lists-duplicate-copy', PROBLEM_SCENARIO, ({ page }) =>
  page
    .getByRole('button', { name: 'Keep both' })
    .evaluate((button) => button.scrollIntoView({ block: 'center' })),
);
captureState('lists-long-names', LONG_NAMES_SCENARIO, ({ page }) =>
  page
    .getByRole('button', { name: 'Tickets', exact: true })
    .evaluate((button) => button.scrollIntoView()),
);
captureState('lists-unavailable-without-copies', 'Location unreachable at first launch');
captureState('lists-unavailable', 'Sample data', async ({ app, page }) => {
  await app.pressButton('Kitchen');
  await app.runAction('Cloud Drive is unreachable');
  await page.getByRole('checkbox').first().tap();
  await page.getByText('Not saved', { exact: true }).waitFor();
  await app.runAction('Leave the app and return');
  await app.pressButton('Back');
});

captureAfterPresses('lists-not-downloaded', PROBLEM_SCENARIO, ['Holidays']);
captureAfterPresses('lists-create', 'Sample data', ['Kitchen', 'Back', 'Create']);
captureAfterPresses('lists-picker', 'Sample data', ['Create', 'Task']);
captureAfterPresses('lists-name-error', 'Fresh install', ['New list', 'Create']);
captureAfterPresses('lists-menu', 'Sample data', ['Options for Kitchen']);
captureAfterPresses('lists-directory-menu', 'Sample data', ['Options for Home']);
captureAfterPresses('lists-rename', 'Sample data', ['Options for Kitchen', 'Rename']);
captureAfterPresses('lists-move', 'Sample data', ['Options for Kitchen', 'Move']);
captureAfterPresses('lists-delete', 'Sample data', ['Options for Kitchen', 'Delete list']);
captureAfterPresses('lists-create-long-names', LONG_NAMES_SCENARIO, ['Create']);
captureState('lists-move-long-names', LONG_NAMES_SCENARIO, async ({ app, page }) => {
  await page
    .getByRole('button', { name: /^Options for Everything/ })
    .nth(1)
    .tap();
  await app.pressButton('Move');
});
