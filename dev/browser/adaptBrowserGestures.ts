import { LONG_PRESS_MS } from '@Screens/ListDetail/hooks/useCardDrag';

const TOUCH_SLOP = 10;
/** Gesture Handler sets `touch-action` inline on each view that has a gesture. */
const GESTURE_VIEW_SELECTOR = '[style*="touch-action"]';

/**
 * On a phone, a gesture that activates cancels scrolling and the press under it. A browser does
 * neither, so this blocks scrolling after a long press, and the click after a gesture.
 */
export function adaptBrowserGestures(): void {
  let pressEvent: PointerEvent | null = null;
  let firstMoveDelay: number | null = null;

  function handlePointerDown(event: PointerEvent): void {
    const hasGesture =
      event.target instanceof Element && event.target.closest(GESTURE_VIEW_SELECTOR);
    pressEvent = hasGesture ? event : null;
    firstMoveDelay = null;
  }

  function handlePointerMove(event: PointerEvent): void {
    if (pressEvent && Math.hypot(event.x - pressEvent.x, event.y - pressEvent.y) > TOUCH_SLOP) {
      firstMoveDelay ??= event.timeStamp - pressEvent.timeStamp;
    }
  }

  function handleTouchMove(event: TouchEvent): void {
    if (event.cancelable && (firstMoveDelay ?? 0) >= LONG_PRESS_MS) event.preventDefault();
  }

  function handleClick(event: MouseEvent): void {
    const isMouseLongPress =
      pressEvent?.pointerType === 'mouse' &&
      event.timeStamp - pressEvent.timeStamp >= LONG_PRESS_MS;
    if (firstMoveDelay !== null || isMouseLongPress) event.stopPropagation();
    firstMoveDelay = null;
    pressEvent = null;
  }

  document.addEventListener('pointerdown', handlePointerDown, { capture: true });
  document.addEventListener('pointermove', handlePointerMove, { capture: true });
  document.addEventListener('touchmove', handleTouchMove, { capture: true, passive: false });
  document.addEventListener('click', handleClick, { capture: true });
}
