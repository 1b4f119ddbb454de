import { captureState } from '../support/captureState';

for (const [stateName, query] of Object.entries({
  empty: '',
  results: 'pa',
  'no-results': 'zebra',
})) {
  captureState(`search-${stateName}`, 'Sample data', async ({ app, page }) => {
    await app.pressButton('Search');
    await page.getByRole('searchbox').fill(query);
  });
}

captureState('search-long-names', 'Long names in deep folders', async ({ app, page }) => {
  await app.pressButton('Search');
  await page.getByRole('searchbox').fill('every');
});
