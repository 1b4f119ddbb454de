import { DURATION_MS, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { Task } from '@Domain/list';
import { getQuadrant, type Quadrant } from '@Domain/quadrant';
import { TASK_COMPARATORS, type TaskSort } from '@Domain/taskSort';
import { getText } from '@Locales/getText';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useCallback, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { CardLayout } from '../hooks/useCardDrag';
import { useScrollToTask } from '../hooks/useScrollToTask';
import { useSelectedTasks } from '../hooks/useSelectedTasks';
import { QUADRANT_STYLES } from '../quadrantStyles';
import { findRowAt } from '../rowLayout';
import { FLASH_LIST_PROPS, type TaskViewProps } from '../taskViewProps';
import { QuadrantCard } from './QuadrantCard';
import { EmptyPaneHint, PaneHeader } from './QuadrantPaneLabels';

const PANE_PADDING = 8;
const CARD_SPACING = 6;
/** FlashList's default of 250 would render more hidden cards than visible ones in each pane. */
const DRAW_DISTANCE = 100;

const getTaskKey = (task: Task): string => task.id;

export interface QuadrantPaneHandle {
  /** `y` and the result are relative to the pane. */
  findCard: (y: number) => CardLayout | null;
}

interface QuadrantPaneProps extends TaskViewProps {
  sort: TaskSort;
  ref: Ref<QuadrantPaneHandle>;
  quadrant: Quadrant;
  /** Null unless one of this pane's own cards is being dragged. */
  draggedTaskId: string | null;
  targetQuadrant: DerivedValue<Quadrant | null>;
}

export function QuadrantPane({
  ref,
  quadrant,
  tasks,
  toggledTasks,
  sort,
  scrollRequest,
  actions,
  draggedTaskId,
  targetQuadrant,
}: QuadrantPaneProps): ReactElement {
  const { foreground, tint } = useTheme().hues[QUADRANT_STYLES[quadrant].hueId];
  const listRef = useRef<FlashListRef<Task>>(null);
  const listTop = useRef(0);
  const isInPane = useCallback(
    (task: Task) => !task.done && getQuadrant(task) === quadrant,
    [quadrant],
  );
  const paneTasks = useSelectedTasks(tasks, toggledTasks, isInPane, TASK_COMPARATORS[sort]);
  useScrollToTask(listRef, paneTasks, scrollRequest);

  useImperativeHandle(ref, () => ({
    findCard: (y) => {
      const row = findRowAt(listRef.current, y - listTop.current);
      const task = row && paneTasks[row.index];
      if (!row || !task) return null;
      const top = listTop.current + row.top;
      const width = row.width - 2 * PANE_PADDING;
      return { task, left: PANE_PADDING, top, width, height: row.height - CARD_SPACING };
    },
  }));

  const renderCard = useCallback(
    ({ item: task }: { item: Task }) => (
      <View style={[styles.cell, task.id === draggedTaskId && styles.dragged]}>
        <QuadrantCard task={task} actions={actions} />
      </View>
    ),
    [draggedTaskId, actions],
  );

  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(targetQuadrant.get() === quadrant ? 1 : 0, { duration: DURATION_MS.short }),
  }));

  return (
    <View
      role="group"
      aria-label={getText(`listDetail.quadrants.${quadrant}.description`)}
      style={[styles.pane, { backgroundColor: tint }]}
    >
      <PaneHeader quadrant={quadrant} taskCount={paneTasks.length} color={foreground} />
      <View
        onLayout={({ nativeEvent }) => {
          listTop.current = nativeEvent.layout.y;
        }}
        style={styles.list}
      >
        {paneTasks.length === 0 && <EmptyPaneHint quadrant={quadrant} color={foreground} />}
        <FlashList
          {...FLASH_LIST_PROPS}
          ref={listRef}
          data={paneTasks}
          renderItem={renderCard}
          keyExtractor={getTaskKey}
          drawDistance={DRAW_DISTANCE}
        />
      </View>
      <Animated.View style={[styles.highlight, { borderColor: foreground }, highlightStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, paddingBottom: PANE_PADDING, borderRadius: RADIUS.card, overflow: 'hidden' },
  list: { flex: 1 },
  cell: { paddingHorizontal: PANE_PADDING, paddingBottom: CARD_SPACING },
  dragged: { opacity: 0.35 },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});
