import { getMaxFontScale } from '@Constants/typography';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { type AppDriver, createAppDriver, NOW } from './browserApp';

interface Preview {
  app: AppDriver;
  page: Page;
}

const ANIMATION_TIMEOUT_MS = 600;
const MAX_FONT_SIZE = 100;

/** Imitates the system text size, which a browser lacks, by scaling each text rule as the phone would. */
async function scaleText(page: Page, fontScale: number) {
  const scalesByFontSize = Array.from({ length: MAX_FONT_SIZE }, (_, fontSize) =>
    Math.min(fontScale, getMaxFontScale(fontSize)),
  );
  await page.evaluate((scales) => {
    function scaleNewElements() {
      const selector = ':is(div[dir], h1[dir], input, textarea):not([data-scaled])';
      for (const element of document.querySelectorAll<HTMLElement>(selector)) {
        const style = getComputedStyle(element);
        const [fontSize, lineHeight] = [style.fontSize, style.lineHeight].map(parseFloat);
        const scale = scales[Math.round(fontSize)];
        element.dataset.scaled = 'true';
        element.style.fontSize = `${fontSize * scale}px`;
        if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
      }
    }
    new MutationObserver(scaleNewElements).observe(document.body, {
      childList: true,
      subtree: true,
    });
  }, scalesByFontSize);
}

// A worker loads the bundle once; each scenario then starts a new app instance in the same page.
const test = baseTest.extend<object, { preview: Preview }>({
  preview: [
    async ({ browser }, runTests, { project }) => {
      const page = await browser.newPage(project.use);
      const app = await createAppDriver(page);
      const { fontScale } = project.metadata;
      if (fontScale !== 1) await scaleText(page, fontScale);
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
