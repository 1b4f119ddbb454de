import { useStores } from '@Contexts/StoresContext';
import type { ListKey, Task } from '@Domain/list';
import { type Quadrant, setQuadrant } from '@Domain/quadrant';
import type { ReorderTarget } from '@Domain/taskEdits';
import { useNavigation } from '@react-navigation/native';
import type { NewTask } from '@Stores/tasksStore';
import { useMemo } from 'react';
import type { ScrollRequest } from './useScrollToTask';

export interface TaskActions {
  addTask: (newTask: NewTask) => void;
  openTask: (taskId: string) => void;
  openTaskMenu: (taskId: string) => void;
  /** Moves the row after its checkbox has filled. */
  toggleTask: (task: Task, isDone: boolean) => void;
  /** Moves the row at once. */
  setTaskDone: (taskId: string, isDone: boolean) => void;
  deleteTask: (taskId: string) => void;
  reorderTask: (taskId: string, target: ReorderTarget) => void;
  moveToQuadrant: (taskId: string, quadrant: Quadrant) => void;
}

interface TaskActionOptions {
  listKey: ListKey;
  delayRowMove: (toggledTask: Task) => void;
  openTaskMenu: (taskId: string) => void;
  requestScroll: (request: ScrollRequest) => void;
}

/** The result keeps its identity, so that memoized rows do not render again. */
export function useTaskActions({
  listKey,
  delayRowMove,
  openTaskMenu,
  requestScroll,
}: TaskActionOptions): TaskActions {
  const { tasks } = useStores();
  const navigation = useNavigation();

  return useMemo(
    () => ({
      addTask: (newTask) => requestScroll({ taskId: tasks.addTask(listKey, newTask) }),
      openTask: (taskId) => navigation.navigate('TaskDetail', { listKey, taskId }),
      openTaskMenu,
      toggleTask: (task, isDone) => {
        delayRowMove({ ...task, done: isDone });
        tasks.setTaskDone(listKey, task.id, isDone);
      },
      setTaskDone: (taskId, isDone) => tasks.setTaskDone(listKey, taskId, isDone),
      deleteTask: (taskId) => tasks.deleteTask(listKey, taskId),
      reorderTask: (taskId, target) => tasks.reorderTask(listKey, taskId, target),
      moveToQuadrant: (taskId, quadrant) => {
        tasks.updateTask(listKey, taskId, (task) => setQuadrant(task, quadrant));
        requestScroll({ taskId });
      },
    }),
    [tasks, navigation, listKey, delayRowMove, openTaskMenu, requestScroll],
  );
}
