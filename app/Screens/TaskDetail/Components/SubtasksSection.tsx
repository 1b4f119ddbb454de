import { AppText } from '@Components/AppText';
import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { SectionHeader } from '@Components/SectionHeader';
import type { TaskProps } from '@Components/TaskGate';
import { DURATION_MS, MIN_HIT_SIZE } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { sortByOrder } from '@Domain/itemOrder';
import type { Subtask } from '@Domain/list';
import { getText } from '@Locales/getText';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridProps,
  type SortableGridRenderItem,
} from 'react-native-sortables';
import { useSubtaskActions } from '../hooks/useSubtaskActions';
import { AddSubtaskField } from './AddSubtaskField';
import { SubtaskRow } from './SubtaskRow';
import { SubtaskSheet } from './SubtaskSheet';

/** The grid is not virtualized, so a long list is shown one page at a time. */
const PAGE_SIZE = 25;

type SubtasksSectionProps = TaskProps & Pick<SortableGridProps<Subtask>, 'scrollableRef'>;

export function SubtasksSection({
  listKey,
  task,
  scrollableRef,
}: SubtasksSectionProps): ReactElement {
  const { haptics } = useServices();
  const actions = useSubtaskActions(listKey, task.id);
  const [editedId, setEditedId] = useState<string | null>(null);
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const subtasks = useMemo(() => sortByOrder(task.subtasks), [task.subtasks]);
  const visibleSubtasks = useMemo(() => subtasks.slice(0, rowLimit), [rowLimit, subtasks]);
  const hiddenCount = subtasks.length - visibleSubtasks.length;
  const doneCount = subtasks.filter((subtask) => subtask.done).length;
  const editedSubtask = subtasks.find((subtask) => subtask.id === editedId);

  const renderRow = useCallback<SortableGridRenderItem<Subtask>>(
    ({ item, index }) => (
      <SubtaskRow
        subtask={item}
        index={index}
        isDragged={item.id === draggedId}
        actions={actions}
        onEdit={setEditedId}
      />
    ),
    [actions, draggedId],
  );

  function handleDragEnd({ key, fromIndex, toIndex }: SortableGridDragEndParams<Subtask>): void {
    setDraggedId(null);
    if (toIndex === fromIndex) return;
    haptics.playLightImpact();
    actions.reorderSubtask(key, toIndex);
  }

  function addSubtask(title: string): void {
    // The new subtask is the last row, and must be visible.
    setRowLimit(Infinity);
    actions.addSubtask(title);
  }

  return (
    <View>
      <SectionHeader
        title={getText('taskDetail.subtasks.title')}
        trailing={
          subtasks.length > 0 && (
            <AppText variant="caption" isSecondary isTabular>
              {getText('taskDetail.subtasks.progress', { doneCount, totalCount: subtasks.length })}
            </AppText>
          )
        }
      />
      <RowGroup>
        {subtasks.length > 0 && (
          <Sortable.Grid
            data={visibleSubtasks}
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
        )}
        {hiddenCount > 0 && (
          <Row
            icon={ChevronDown}
            label={getText('taskDetail.subtasks.showMore', {
              count: Math.min(hiddenCount, PAGE_SIZE),
            })}
            onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
          />
        )}
        <AddSubtaskField onAdd={addSubtask} />
      </RowGroup>
      {editedSubtask && (
        <SubtaskSheet
          subtask={editedSubtask}
          index={subtasks.indexOf(editedSubtask)}
          subtaskCount={subtasks.length}
          actions={actions}
          onClose={() => setEditedId(null)}
        />
      )}
    </View>
  );
}
