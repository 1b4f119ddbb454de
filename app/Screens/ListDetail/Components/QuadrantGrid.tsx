import { CARD_GAP, RADIUS, SCREEN_MARGIN } from '@Constants/layout';
import { getQuadrant, type Quadrant } from '@Domain/quadrant';
import type { TaskSort } from '@Domain/taskSort';
import { useBottomPadding } from '@Hooks/useBottomPadding';
import { useKeyboardHeight } from '@Hooks/useKeyboardHeight';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { type CardLayout, type Point, useCardDrag } from '../hooks/useCardDrag';
import type { TaskViewProps } from '../taskViewProps';
import { LiftedCard } from './LiftedCard';
import { QuadrantCard } from './QuadrantCard';
import { QuadrantPane, type QuadrantPaneHandle } from './QuadrantPane';

const GRID_ROWS = [
  ['urgentImportant', 'important'],
  ['urgent', 'neither'],
] as const;

interface Size {
  width: number;
  height: number;
}

/** Returns the pane nearest to `point`, with the pane's origin in the grid. */
function findPane(point: Point, gridSize: Size): { quadrant: Quadrant; origin: Point } {
  'worklet';
  const columnIndex = point.x < gridSize.width / 2 ? 0 : 1;
  const rowIndex = point.y < gridSize.height / 2 ? 0 : 1;
  return {
    quadrant: GRID_ROWS[rowIndex][columnIndex],
    origin: {
      x: (columnIndex * (gridSize.width + CARD_GAP)) / 2,
      y: (rowIndex * (gridSize.height + CARD_GAP)) / 2,
    },
  };
}

/** Above the grid there is no target, so a release there cancels the drag. */
function findDropTarget(point: Point, gridSize: Size): Quadrant | null {
  'worklet';
  return point.y < 0 ? null : findPane(point, gridSize).quadrant;
}

export function QuadrantGrid(paneProps: TaskViewProps & { sort: TaskSort }): ReactElement {
  const { actions } = paneProps;
  // A new task appears in a bottom pane, so the grid stays above the keyboard.
  const marginBottom = Math.max(useBottomPadding(), useKeyboardHeight() + CARD_GAP);
  const [gridSize, setGridSize] = useState<Size>({ width: 0, height: 0 });
  const panes = useRef(new Map<Quadrant, QuadrantPaneHandle | null>());

  function findCard(point: Point): CardLayout | null {
    const { quadrant, origin } = findPane(point, gridSize);
    const card = panes.current.get(quadrant)?.findCard(point.y - origin.y);
    return card ? { ...card, left: origin.x + card.left, top: origin.y + card.top } : null;
  }

  const { gesture, pointer, draggedCard } = useCardDrag({
    findCard,
    onDrop: ({ task }, releasePoint) => {
      const quadrant = findDropTarget(releasePoint, gridSize);
      if (quadrant) actions.moveToQuadrant(task.id, quadrant);
    },
    onLongPress: actions.openTaskMenu,
  });
  const isDragging = draggedCard !== null;
  const targetQuadrant = useDerivedValue(() =>
    isDragging ? findDropTarget(pointer.get(), gridSize) : null,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setGridSize(nativeEvent.layout)}
        style={[styles.grid, { marginBottom }]}
      >
        {GRID_ROWS.map((quadrants) => (
          <View key={quadrants[0]} style={styles.row}>
            {quadrants.map((quadrant) => (
              <QuadrantPane
                key={quadrant}
                ref={(pane) => {
                  panes.current.set(quadrant, pane);
                }}
                quadrant={quadrant}
                draggedTaskId={
                  draggedCard && getQuadrant(draggedCard.task) === quadrant
                    ? draggedCard.task.id
                    : null
                }
                targetQuadrant={targetQuadrant}
                {...paneProps}
              />
            ))}
          </View>
        ))}
        {draggedCard && (
          <LiftedCard
            card={draggedCard}
            pointer={pointer}
            borderRadius={RADIUS.tile}
            rotationDegrees={-4}
          >
            <QuadrantCard task={draggedCard.task} isLifted actions={actions} />
          </LiftedCard>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: CARD_GAP, marginHorizontal: SCREEN_MARGIN },
  row: { flex: 1, flexDirection: 'row', gap: CARD_GAP },
});
