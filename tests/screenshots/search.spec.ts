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
