import { captureState } from '../support/captureState';
import { liftTask, startSwipe } from '../support/taskTouches';

const TASKS = 'List with tasks';
const QUICK_ADD = { name: 'Add a task' };
/** The large-text imitation resizes cards after they mount, so each pane measures them again. */
const PANE_LAYOUT_TIMEOUT_MS = 1000;

captureState('list-detail-tasks', TASKS);
captureState('list-detail-empty', 'List with no tasks');
captureState('list-detail-all-done', 'List with all tasks done');
captureState('list-detail-long-titles', 'List with long titles');
captureState('list-detail-pro-badges', 'List after a refund');

captureState('list-detail-done-section', 'List with all tasks done', ({ app }) =>
  app.pressButton(/^Done/),
);

captureState('list-detail-swipe-complete', TASKS, ({ app, page }) =>
  startSwipe({ app, page }, 'Measure the worktop', 125),
);

captureState('list-detail-swipe-delete', TASKS, ({ app, page }) =>
  startSwipe({ app, page }, 'Measure the worktop', -140),
);

captureState('list-detail-undo', TASKS, async ({ app, page }) => {
  await startSwipe({ app, page }, 'Measure the worktop', -160);
  await app.endTouch();
});

captureState('list-detail-date-chip', TASKS, ({ page }) =>
  page.getByRole('textbox', QUICK_ADD).fill('Collect the tiles tomorrow 2pm'),
);

captureState('list-detail-title-too-long', TASKS, ({ page }) =>
  page.getByRole('textbox', QUICK_ADD).fill('Sand the doors. '.repeat(32)),
);

captureState('list-detail-save-failed', 'List that cannot be saved', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Buy paint' }).tap();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

captureState('list-detail-menu', 'List after a refund', ({ app }) =>
  app.pressButton('List options'),
);

for (const [stateName, rowName] of [
  ['sort', /^Sort by/],
  ['theme', /^Theme/],
  ['reorder', /^Reorder tasks/],
] as const) {
  captureState(`list-detail-${stateName}`, 'List after a refund', async ({ app }) => {
    await app.pressButton('List options');
    await app.pressButton(rowName);
  });
}

captureState('list-detail-dragging', TASKS, async ({ app, page }) => {
  await liftTask({ app, page }, 'Buy paint');
  await app.moveTouch({ x: 215, y: 490 });
});

captureState('list-detail-task-menu', TASKS, async ({ app, page }) => {
  await liftTask({ app, page }, 'Buy paint');
  await app.endTouch();
});

captureState('quadrants-empty-and-overflowing', 'Quadrants, empty and overflowing', ({ page }) =>
  page.waitForTimeout(PANE_LAYOUT_TIMEOUT_MS),
);
captureState('quadrants-long-titles', 'Quadrants with long titles');

captureState('quadrants-dragging', 'Quadrants', async ({ app, page }) => {
  await liftTask({ app, page }, 'Buy paint');
  await app.moveTouch({ x: 150, y: 400 });
});

captureState('quadrants-task-menu', 'Quadrants', async ({ app, page }) => {
  await liftTask({ app, page }, 'Buy paint');
  await app.endTouch();
});
