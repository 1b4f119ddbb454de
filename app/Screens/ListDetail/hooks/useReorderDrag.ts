import { CARD_GAP, SCREEN_MARGIN } from '@Constants/layout';
import { findItemIndex, insertItem, removeItem } from '@Domain/itemEdits';
import type { Task } from '@Domain/list';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { findNearestRow, findRowAt } from '../rowLayout';
import {
  type CardDrag,
  type CardLayout,
  type DraggedCard,
  MIN_DRAG_DISTANCE,
  useCardDrag,
} from './useCardDrag';

const FRAME_INTERVAL_MS = 16;
const SCROLL_ZONE_HEIGHT = 96;
const MAX_SCROLL_STEP = 24;

export const DONE_HEADER = 'doneHeader';
export type TaskListRow = Task | typeof DONE_HEADER;

interface ReorderDragOptions {
  listRef: RefObject<FlashListRef<TaskListRow> | null>;
  /** The first rows of the list. */
  openTasks: Task[];
  isSortedManually: boolean;
  onDrop: (taskId: string, targetIndex: number) => void;
  onLongPress: (taskId: string) => void;
}

interface ReorderDrag extends CardDrag {
  /** `openTasks`, with the dragged task at the index where it would be dropped. */
  previewTasks: readonly Task[];
}

/** Returns the points to scroll in one frame. It grows as `pointerY` nears the top or bottom edge. */
function getScrollStep(pointerY: number, grabY: number, viewportHeight: number): number {
  // A card that is lifted near an edge does not scroll the list until it moves toward that edge.
  if (Math.abs(pointerY - grabY) < MIN_DRAG_DISTANCE) return 0;
  const direction = Math.sign(pointerY - grabY);
  const edgeDistance = direction < 0 ? pointerY : viewportHeight - pointerY;
  const zoneDepth = Math.min(Math.max(1 - edgeDistance / SCROLL_ZONE_HEIGHT, 0), 1);
  return direction * zoneDepth * MAX_SCROLL_STEP;
}

/** Reorders a virtualized list by long-press drag, scrolling it near its edges. */
export function useReorderDrag({
  listRef,
  openTasks,
  isSortedManually,
  onDrop,
  onLongPress,
}: ReorderDragOptions): ReorderDrag {
  const [preview, setPreview] = useState<{ card: DraggedCard; index: number } | null>(null);

  function findCard(y: number): CardLayout | null {
    const row = findRowAt(listRef.current, y);
    const task = row && listRef.current?.props.data?.[row.index];
    if (!row || !task || task === DONE_HEADER) return null;
    const width = row.width - 2 * SCREEN_MARGIN;
    return { task, left: SCREEN_MARGIN, top: row.top, width, height: row.height - CARD_GAP };
  }

  /** A row gives way once the card's leading edge passes its middle, so unequal rows do not oscillate. */
  function findTargetIndex(card: DraggedCard, pointerY: number): number {
    const currentIndex =
      preview?.card === card ? preview.index : findItemIndex(openTasks, card.task.id);
    const cardTop = card.top + pointerY - card.grabPoint.y;
    const row = listRef.current && findNearestRow(listRef.current, cardTop + card.height / 2);
    if (!row) return currentIndex;
    const rowMiddle = row.top + row.height / 2;
    const isPassed =
      row.index < currentIndex ? cardTop < rowMiddle : cardTop + card.height > rowMiddle;
    return isPassed ? Math.min(row.index, openTasks.length - 1) : currentIndex;
  }

  const cardDrag = useCardDrag({
    findCard: (point) => findCard(point.y),
    onDrop: (card, point) => {
      if (!card.task.done) onDrop(card.task.id, findTargetIndex(card, point.y));
    },
    onLongPress,
  });
  const { draggedCard, pointer } = cardDrag;
  const reorderedCard = isSortedManually && !draggedCard?.task.done ? draggedCard : null;

  const followPointer = useEffectEvent((card: DraggedCard) => {
    const list = listRef.current;
    if (!list) return;
    const pointerY = pointer.get().y;
    const step = getScrollStep(pointerY, card.grabPoint.y, list.getWindowSize().height);
    const offset = Math.max(list.getAbsoluteLastScrollOffset() + step, 0);
    if (step !== 0) list.scrollToOffset({ offset, animated: false });
    const index = findTargetIndex(card, pointerY);
    if (preview?.card !== card || preview.index !== index) setPreview({ card, index });
  });

  useEffect(() => {
    if (!reorderedCard) return;
    const interval = setInterval(() => followPointer(reorderedCard), FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [reorderedCard]);

  const previewTasks = useMemo(() => {
    if (preview?.card !== draggedCard) return openTasks;
    const task = openTasks.find(({ id }) => id === draggedCard.task.id);
    return task ? insertItem(removeItem(openTasks, task.id), task, preview.index) : openTasks;
  }, [openTasks, draggedCard, preview]);

  return { ...cardDrag, previewTasks };
}
