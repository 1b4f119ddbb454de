import { useServices } from '@Contexts/ServicesContext';
import type { Task } from '@Domain/list';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const LONG_PRESS_MS = 400;
/** A release closer than this to the grab point is a long press, not a drag. */
export const MIN_DRAG_DISTANCE = 12;

export interface Point {
  x: number;
  y: number;
}

/** Coordinates are relative to the view that has the gesture. */
export interface CardLayout {
  task: Task;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface DraggedCard extends CardLayout {
  grabPoint: Point;
}

interface CardDragOptions {
  findCard: (point: Point) => CardLayout | null;
  onDrop: (card: DraggedCard, releasePoint: Point) => void;
  onLongPress: (taskId: string) => void;
}

export interface CardDrag {
  /** Attach it to the container: a row's own view is recycled while the list scrolls. */
  gesture: PanGesture;
  pointer: SharedValue<Point>;
  draggedCard: DraggedCard | null;
}

/** A long-press drag. The pointer is tracked on the UI thread; React renders at lift and release. */
export function useCardDrag({ findCard, onDrop, onLongPress }: CardDragOptions): CardDrag {
  const { haptics } = useServices();
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const hasMoved = useSharedValue(false);
  const [draggedCard, setDraggedCard] = useState<DraggedCard | null>(null);

  function grabCard(grabPoint: Point): DraggedCard | null {
    const card = findCard(grabPoint);
    return card && { ...card, grabPoint };
  }

  function liftCard(grabPoint: Point): void {
    const card = grabCard(grabPoint);
    if (!card) return;
    setDraggedCard(card);
    haptics.playLightImpact();
    Keyboard.dismiss();
  }

  function releaseCard(grabPoint: Point, releasePoint: Point, isDrop: boolean): void {
    // The release can arrive before `draggedCard` has rendered.
    const card = draggedCard ?? grabCard(grabPoint);
    setDraggedCard(null);
    if (!card) return;
    if (!isDrop) {
      onLongPress(card.task.id);
      return;
    }
    haptics.playLightImpact();
    onDrop(card, releasePoint);
  }

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .maxPointers(1)
    .onStart(({ x, y }) => {
      startPoint.set({ x, y });
      pointer.set({ x, y });
      hasMoved.set(false);
      scheduleOnRN(liftCard, { x, y });
    })
    .onUpdate(({ x, y, translationX, translationY }) => {
      pointer.set({ x, y });
      if (Math.hypot(translationX, translationY) >= MIN_DRAG_DISTANCE) hasMoved.set(true);
    })
    .onEnd(({ x, y }, isCompleted) => {
      if (isCompleted) scheduleOnRN(releaseCard, startPoint.get(), { x, y }, hasMoved.get());
      else scheduleOnRN(setDraggedCard, null);
    });

  return { gesture, pointer, draggedCard };
}
