import { findItemIndex } from '@Domain/itemEdits';
import type { Task } from '@Domain/list';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

/** An object, so that a second request for the same task differs from the first. */
export interface ScrollRequest {
  taskId: string;
}

/**
 * Scrolls the requested task into view once it is in `tasks`, the first rows of the list.
 * `bottomInset` is the height of the viewport that the keyboard covers.
 */
export function useScrollToTask<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  tasks: readonly Task[],
  request: ScrollRequest | null,
  bottomInset = 0,
): void {
  const handledRequest = useRef(request);

  useEffect(() => {
    const list = listRef.current;
    if (!list || !request || request === handledRequest.current) return;
    const index = findItemIndex(tasks, request.taskId);
    const layout = list.getLayout(index);
    if (!layout) return;
    handledRequest.current = request;

    const top = layout.y - list.getAbsoluteLastScrollOffset();
    if (top >= 0 && top + layout.height <= list.getWindowSize().height - bottomInset) return;
    if (index === 0) list.scrollToTop();
    else void list.scrollToIndex({ index });
  }, [listRef, tasks, request, bottomInset]);
}
