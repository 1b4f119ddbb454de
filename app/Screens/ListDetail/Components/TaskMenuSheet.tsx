import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { Sheet } from '@Components/Sheet';
import type { Task } from '@Domain/list';
import { getQuadrant, QUADRANTS } from '@Domain/quadrant';
import { REORDER_STEPS } from '@Domain/taskEdits';
import { getText } from '@Locales/getText';
import type { ListView } from '@Stores/listViewsStore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { TaskActions } from '../hooks/useTaskActions';
import { QUADRANT_STYLES } from '../quadrantStyles';

const STEP_ICONS = { top: ArrowUpToLine, up: ArrowUp, down: ArrowDown, bottom: ArrowDownToLine };

interface TaskMenuSheetProps {
  task: Task;
  view: ListView;
  actions: TaskActions;
  onClose: () => void;
}

/** The alternative to dragging or swiping a task. */
export function TaskMenuSheet({ task, view, actions, onClose }: TaskMenuSheetProps): ReactElement {
  const isReorderable = view.layout === 'list' && view.sort === 'manual' && !task.done;

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={task.title} onClose={onClose}>
      {view.layout === 'quadrants' && (
        <RowGroup>
          {QUADRANTS.map((quadrant) => (
            <Row
              key={quadrant}
              icon={QUADRANT_STYLES[quadrant].icon}
              label={getText(`listDetail.quadrants.${quadrant}.title`)}
              description={getText(`listDetail.quadrants.${quadrant}.description`)}
              isSelected={quadrant === getQuadrant(task)}
              onPress={() => closeAndRun(() => actions.moveToQuadrant(task.id, quadrant))}
            />
          ))}
        </RowGroup>
      )}
      {isReorderable && (
        <RowGroup>
          {REORDER_STEPS.map((step) => (
            <Row
              key={step}
              icon={STEP_ICONS[step]}
              label={getText(`listDetail.reorder.${step}`)}
              onPress={() => closeAndRun(() => actions.reorderTask(task.id, step))}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <Row
          icon={Trash}
          label={getText('listDetail.task.delete')}
          isDestructive
          onPress={() => closeAndRun(() => actions.deleteTask(task.id))}
        />
      </RowGroup>
    </Sheet>
  );
}
