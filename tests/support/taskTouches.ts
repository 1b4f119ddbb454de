import { expect, type Page } from '@playwright/test';
import { type AppDriver, getCenter } from './browserApp';

interface BrowserContext {
  app: AppDriver;
  page: Page;
}

export function getTaskCenter(page: Page, title: string) {
  return getCenter(page.getByRole('button', { name: title, exact: true }));
}

/** Swipes a task by `distance` points and leaves the touch down. */
export async function startSwipe({ app, page }: BrowserContext, title: string, distance: number) {
  const { x, y } = await getTaskCenter(page, title);
  await app.startTouch({ x, y });
  await app.moveTouch({ x: x + distance, y });
}

/** Holds a task until its lifted copy appears, and leaves the touch down. */
export async function liftTask({ app, page }: BrowserContext, title: string) {
  await app.startTouch(await getTaskCenter(page, title));
  await expect(page.getByText(title, { exact: true }).filter({ visible: true })).toHaveCount(2);
}
