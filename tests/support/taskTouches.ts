import { expect, type Page } from '@playwright/test';
import { getCenter } from '../../scripts/touchscreen';
import type { AppDriver } from './browserApp';

/** `clock.pauseAt` rejects a time that has passed. */
const PAUSE_OFFSET_MS = 30_000;
/** An earlier release starts a fling, and Chromium then sends no click for the next tap. */
const FLING_TIMEOUT_MS = 150;

interface BrowserContext {
  app: AppDriver;
  page: Page;
}

export async function getTaskCenter(page: Page, title: string) {
  const task = page.getByRole('button', { name: title, exact: true });
  // Also waits until the row has stopped moving.
  await task.scrollIntoViewIfNeeded();
  return getCenter(task);
}

/** Swipes a task by `distance` points and leaves the touch down. */
export async function startSwipe({ app, page }: BrowserContext, title: string, distance: number) {
  const { x, y } = await getTaskCenter(page, title);
  // With a running clock, a slow first move would turn the touch into a long press.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_OFFSET_MS);
  await app.startTouch({ x, y });
  await app.moveTouch({ x: x + distance, y });
  await page.clock.resume();
  await page.waitForTimeout(FLING_TIMEOUT_MS);
}

/** Holds a task until its lifted copy appears, and leaves the touch down. */
export async function liftTask({ app, page }: BrowserContext, title: string) {
  await app.startTouch(await getTaskCenter(page, title));
  await expect(page.getByText(title, { exact: true }).filter({ visible: true })).toHaveCount(2);
}
