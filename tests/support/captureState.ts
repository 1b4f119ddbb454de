import { test as baseTest, expect, type Page } from '@playwright/test';
import { type AppDriver, createAppDriver, NOW } from './browserApp';

interface Preview {
  app: AppDriver;
  page: Page;
}

const ANIMATION_TIMEOUT_MS = 600;

// A worker loads the bundle once; each scenario then starts a new app instance in the same page.
const test = baseTest.extend<object, { preview: Preview }>({
  preview: [
    async ({ browser }, runTests, { project }) => {
      const page = await browser.newPage(project.use);
      const app = await createAppDriver(page, project.metadata.fontScale);
      await runTests({ app, page });
    },
    { scope: 'worker' },
  ],
});

/** Launches a developer menu scenario, runs `reachState`, and saves screenshots/<project>/<name>.png. */
export function captureState(
  name: string,
  scenarioLabel: string,
  reachState?: (preview: Preview) => Promise<unknown>,
) {
  test(name, async ({ preview }, { project }) => {
    const { app, page } = preview;
    await app.endTouch();
    await page.clock.setSystemTime(NOW);
    await app.launchScenario(scenarioLabel);
    await reachState?.(preview);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({
      path: `screenshots/${project.name}/${name}.png`,
      style: '[aria-label="Developer menu"] { display: none; }',
    });
    expect(await page.pageErrors()).toEqual([]);
  });
}
