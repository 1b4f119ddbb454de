import type { Task } from '@Domain/list';
import { Keyboard } from 'react-native';
import { SlidingCell } from './Components/SlidingCell';
import type { ScrollRequest } from './hooks/useScrollToTask';
import type { TaskActions } from './hooks/useTaskActions';

/** What both the list view and the quadrant view receive. */
export interface TaskViewProps {
  tasks: readonly Task[];
  toggledTasks: readonly Task[];
  scrollRequest: ScrollRequest | null;
  actions: TaskActions;
}

/** What both views pass to FlashList. */
export const FLASH_LIST_PROPS = {
  CellRendererComponent: SlidingCell,
  // With anchoring, a row added at the top would stay hidden above the viewport.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: (): void => Keyboard.dismiss(),
} as const;
