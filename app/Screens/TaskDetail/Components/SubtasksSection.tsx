import { AppText } from '@Components/AppText';
import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { SectionHeader } from '@Components/SectionHeader';
import { sortByOrder } from '@Domain/itemOrder';
import type { ListKey, Subtask } from '@Domain/list';
import { getText } from '@Locales/getText';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSubtaskActions } from '../hooks/useSubtaskActions';
import { AddSubtaskField } from './AddSubtaskField';
import { type ScrollableRef, SubtaskGrid } from './SubtaskGrid';
import { SubtaskSheet } from './SubtaskSheet';

/** The grid is not virtualized, so a long list is shown one page at a time. */
const PAGE_SIZE = 25;

interface SubtasksSectionProps {
  listKey: ListKey;
  taskId: string;
  subtasks: Subtask[];
  scrollableRef: ScrollableRef;
}

export const SubtasksSection = memo(function SubtasksSection({
  listKey,
  taskId,
  subtasks,
  scrollableRef,
}: SubtasksSectionProps): ReactElement {
  const actions = useSubtaskActions(listKey, taskId);
  const [editedId, setEditedId] = useState<string | null>(null);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  // Subtasks added on this screen are the last rows, and show below the hidden ones.
  const [addedCount, setAddedCount] = useState(0);
  const sortedSubtasks = useMemo(() => sortByOrder(subtasks), [subtasks]);
  const totalCount = subtasks.length;
  const hiddenCount = Math.max(totalCount - rowLimit - addedCount, 0);
  const doneCount = subtasks.filter((subtask) => subtask.done).length;
  const editedSubtask = subtasks.find((subtask) => subtask.id === editedId);
  const gridProps = { sortedSubtasks, actions, scrollableRef, onEdit: setEditedId };

  function addSubtask(title: string): void {
    setAddedCount((count) => count + 1);
    actions.addSubtask(title);
  }

  return (
    <View>
      <SectionHeader
        title={getText('taskDetail.subtasks.title')}
        trailing={
          totalCount > 0 && (
            <AppText variant="caption" isSecondary isTabular>
              {getText('taskDetail.subtasks.progress', { doneCount, totalCount })}
            </AppText>
          )
        }
      />
      <RowGroup>
        <SubtaskGrid
          {...gridProps}
          startIndex={0}
          endIndex={hiddenCount > 0 ? rowLimit : totalCount}
        />
        {hiddenCount > 0 && (
          <>
            <Row
              icon={ChevronDown}
              label={getText('taskDetail.subtasks.showMore', {
                count: Math.min(hiddenCount, PAGE_SIZE),
              })}
              onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
            />
            <SubtaskGrid {...gridProps} startIndex={rowLimit + hiddenCount} endIndex={totalCount} />
          </>
        )}
        <AddSubtaskField taskId={taskId} onAdd={addSubtask} />
      </RowGroup>
      {editedSubtask && (
        <SubtaskSheet
          subtask={editedSubtask}
          index={sortedSubtasks.indexOf(editedSubtask)}
          subtaskCount={totalCount}
          actions={actions}
          onClose={() => setEditedId(null)}
        />
      )}
    </View>
  );
});
