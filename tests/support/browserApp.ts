import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import type { Seed } from '../../dev/seedFakes';

interface Point {
  x: number;
  y: number;
}

export const NOW = new Date('2027-01-09T09:41:00Z');
const MOVE_STEP_COUNT = 12;

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function createAppDriver(page: Page) {
  const session = await page.context().newCDPSession(page);
  let touchPoint: Point | undefined;

  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } });
  await page.clock.setSystemTime(NOW);
  await page.goto('/');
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

    startTouch: async (point: Point) => {
      touchPoint = point;
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
    },
    moveTouch: async (target: Point) => {
      const origin = touchPoint;
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const fraction = step / MOVE_STEP_COUNT;
        touchPoint = {
          x: origin.x + (target.x - origin.x) * fraction,
          y: origin.y + (target.y - origin.y) * fraction,
        };
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [touchPoint],
        });
      }
    },
    endTouch: async () => {
      if (touchPoint)
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      touchPoint = undefined;
    },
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
