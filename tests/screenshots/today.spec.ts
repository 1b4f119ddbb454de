import { captureState } from '../support/captureState';

captureState('today-due', 'Sample data', ({ app }) => app.pressButton(/^Today, /));

captureState('today-by-list', 'Lists without due dates', ({ app }) => app.pressButton(/^Today, /));

captureState('today-empty', 'Sample data', async ({ app, page }) => {
  await app.pressButton(/^Today, /);
  await page.getByRole('radio', { name: /13 January/ }).tap();
});

captureState('today-long-names', 'Long names in deep folders', ({ app }) =>
  app.pressButton(/^Today, /),
);
