import { DURATION_MS, MIN_HIT_SIZE } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import type { Subtask } from '@Domain/list';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridProps,
  type SortableGridRenderItem,
} from 'react-native-sortables';
import type { SubtaskActions } from '../hooks/useSubtaskActions';
import { SubtaskRow } from './SubtaskRow';

export type ScrollableRef = SortableGridProps<Subtask>['scrollableRef'];

interface SubtaskGridProps {
  sortedSubtasks: Subtask[];
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  actions: SubtaskActions;
  scrollableRef: ScrollableRef;
  onEdit: (subtaskId: string) => void;
}

/** A range of a task's subtasks, which a drag reorders. */
export function SubtaskGrid(props: SubtaskGridProps): ReactNode {
  const { sortedSubtasks, startIndex, endIndex, actions, scrollableRef, onEdit } = props;
  const { haptics } = useServices();
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const subtasks = useMemo(
    () => sortedSubtasks.slice(startIndex, endIndex),
    [sortedSubtasks, startIndex, endIndex],
  );

  const renderRow = useCallback<SortableGridRenderItem<Subtask>>(
    ({ item, index }) => (
      <SubtaskRow
        subtask={item}
        index={startIndex + index}
        isDragged={item.id === draggedId}
        actions={actions}
        onEdit={onEdit}
      />
    ),
    [actions, draggedId, onEdit, startIndex],
  );

  function handleDragEnd({ key, fromIndex, toIndex }: SortableGridDragEndParams<Subtask>): void {
    setDraggedId(null);
    if (toIndex === fromIndex) return;
    haptics.playLightImpact();
    actions.reorderSubtask(key, startIndex + toIndex);
  }

  if (subtasks.length === 0) return null;
  return (
    <Sortable.Grid
      data={subtasks}
      renderItem={renderRow}
      scrollableRef={scrollableRef}
      customHandle
      dragActivationDelay={0}
      dragActivationFailOffset={MIN_HIT_SIZE}
      overDrag="none"
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      activationAnimationDuration={DURATION_MS.short}
      dropAnimationDuration={DURATION_MS.medium}
      onDragStart={({ key }) => setDraggedId(key)}
      onDragEnd={handleDragEnd}
    />
  );
}
