import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE_OPTIONS } from './scripts/chromiumOptions';

const PORT = 8091;
/** The address of a running `npm run dev`. Without it, the static export in dev/build is served. */
const previewUrl = process.env.SHEAF_PREVIEW_URL;

const SCREEN_VARIANTS = [
  { suffix: '', viewport: PHONE_OPTIONS.viewport, fontScale: 1 },
  { suffix: '-320', viewport: { width: 320, height: 690 }, fontScale: 1 },
  { suffix: '-large-text', viewport: PHONE_OPTIONS.viewport, fontScale: 2 },
];

const screenshotProjects = (['light', 'dark'] as const).flatMap((colorScheme) =>
  SCREEN_VARIANTS.map(({ suffix, viewport, fontScale }) => ({
    name: `${colorScheme}${suffix}`,
    testDir: 'tests/screenshots',
    metadata: { fontScale },
    use: { colorScheme, viewport, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_OPTIONS,
    baseURL: previewUrl ?? `http://127.0.0.1:${PORT}`,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 15_000,
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `sirv dev/build --host 127.0.0.1 --port ${PORT} --quiet`,
        url: `http://127.0.0.1:${PORT}`,
      },
  projects: [{ name: 'flows', testDir: 'tests/browser' }, ...screenshotProjects],
});
