import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

/** One finger. Playwright's own touchscreen can only tap. */
interface Touchscreen {
  startTouch: (point: Point) => Promise<void>;
  moveTouch: (target: Point) => Promise<void>;
  /** Does nothing when no touch is active. */
  endTouch: () => Promise<void>;
}

const MOVE_STEP_COUNT = 12;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (box === null) throw new Error('getCenter received a locator that is not visible');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function createTouchscreen(page: Page): Promise<Touchscreen> {
  const session = await page.context().newCDPSession(page);
  let touchPoints: Point[] = [];

  async function dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ): Promise<void> {
    touchPoints = points;
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  return {
    startTouch: (point) => dispatchTouch('touchStart', [point]),
    moveTouch: async (target) => {
      const [origin = target] = touchPoints;
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const fraction = step / MOVE_STEP_COUNT;
        const x = origin.x + (target.x - origin.x) * fraction;
        const y = origin.y + (target.y - origin.y) * fraction;
        await dispatchTouch('touchMove', [{ x, y }]);
      }
    },
    endTouch: async () => {
      if (touchPoints.length > 0) await dispatchTouch('touchEnd', []);
    },
  };
}
