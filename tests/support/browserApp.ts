import { test as baseTest, expect, type Page } from '@playwright/test';
import type { Seed } from '../../dev/seedFakes';
import { createTouchscreen } from '../../scripts/touchscreen';

export const NOW = new Date('2027-01-09T09:41:00Z');

export async function createAppDriver(page: Page, fontScale = 1) {
  const session = await page.context().newCDPSession(page);

  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } });
  await page.clock.setSystemTime(NOW);
  await page.goto(`/?fontScale=${fontScale}`);
  await page.waitForFunction(() => 'launcher' in window);

  return {
    /** Each takes the label of a developer menu item. */
    launchScenario: (label: string) =>
      page.evaluate((item) => window.launcher.launchScenario(item), label),
    runAction: (label: string) => page.evaluate((item) => window.launcher.runAction(item), label),
    showPreview: (label: string) =>
      page.evaluate((item) => window.launcher.showPreview(item), label),

    launchSeed: (seed: Omit<Seed, 'prepareFakes'>) =>
      page.evaluate((data) => window.launcher.launchSeed(data), seed),
    /** Parses the list at `path` in the app's own directory. */
    readList: (path: string) =>
      page.evaluate(
        (filePath) => JSON.parse(window.launcher.getFakes().storage.appFiles.getFileText(filePath)),
        path,
      ),
    pressButton: (name: string | RegExp) => page.getByRole('button', { name, exact: true }).tap(),
    openTab: (name: string) => page.getByRole('tab', { name }).tap(),
    ...(await createTouchscreen(page)),
  };
}

export type AppDriver = Awaited<ReturnType<typeof createAppDriver>>;

/** Adds the `app` fixture: a fresh install on 9 January 2027 at 09:41. An uncaught page error fails the test. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    await runTest(await createAppDriver(page));
    expect(await page.pageErrors()).toEqual([]);
  },
});
