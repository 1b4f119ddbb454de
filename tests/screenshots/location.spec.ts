import type { AppDriver } from '../support/browserApp';
import { captureState } from '../support/captureState';

async function openSheet({ app }: { app: AppDriver }) {
  await app.pressButton('Storage location, Cloud Drive');
}

function captureMove(name: string, action: string, expectedText: string) {
  captureState(name, 'Sample data', async ({ app, page }) => {
    await openSheet({ app });
    await page.getByRole('radio', { name: 'On this phone' }).tap();
    await app.runAction(action);
    await app.pressButton('Move 5 lists');
    await page.getByText(expectedText).waitFor();
  });
}

captureState('location-choices', 'Sample data', openSheet);

captureState('location-move-offer', 'Sample data', async ({ app, page }) => {
  await openSheet({ app });
  await page.getByRole('radio', { name: 'On this phone' }).tap();
});

captureMove('location-progress', 'Each write takes 2 seconds', '1 of 5 lists');

captureMove('location-failed', 'Storage is full', "Can't change the location");

captureMove(
  'location-skipped',
  'Kitchen becomes a cloud placeholder (sample data)',
  '1 list stayed behind',
);
