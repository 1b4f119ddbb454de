import type { Page } from '@playwright/test';
import { getCenter } from '../../scripts/touchscreen';
import type { AppDriver } from './browserApp';

const LIFT_DURATION_MS = 250;

export function getEditor(page: Page) {
  return page.frameLocator('iframe').getByLabel('Notes');
}

/** Moves the last subtask's handle by `offsetY` and leaves the finger down. */
export async function dragLastSubtask(
  { app, page }: { app: AppDriver; page: Page },
  offsetY: number,
) {
  // The grid ignores touches until it has measured its rows and positioned them.
  const handle = page.locator('[style*="position: absolute"]').getByTestId('subtaskHandle').last();
  await handle.scrollIntoViewIfNeeded();
  const { x, y } = await getCenter(handle);
  await app.startTouch({ x, y });
  await page.waitForTimeout(LIFT_DURATION_MS);
  await app.moveTouch({ x, y: y + offsetY });
}
