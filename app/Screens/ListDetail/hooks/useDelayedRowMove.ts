import type { Task } from '@Domain/list';
import { useCallback, useEffect, useState } from 'react';

const ROW_MOVE_DELAY_MS = 400;
const NO_TASKS: readonly Task[] = [];

interface DelayedRowMove {
  /** The tasks from before the first toggle, until the delay after the last toggle has passed. */
  displayedTasks: readonly Task[];
  /** Copies of the tasks toggled during the delay, with their new `done`, oldest first. */
  toggledTasks: readonly Task[];
  delayRowMove: (toggledTask: Task) => void;
}

/** Keeps rows in position while a checkbox fills. The edit itself is not delayed. */
export function useDelayedRowMove(tasks: readonly Task[]): DelayedRowMove {
  const [displayedTasks, setDisplayedTasks] = useState(tasks);
  const [toggledTasks, setToggledTasks] = useState(NO_TASKS);
  if (toggledTasks.length === 0 && displayedTasks !== tasks) setDisplayedTasks(tasks);

  useEffect(() => {
    if (toggledTasks.length === 0) return;
    const timeout = setTimeout(() => setToggledTasks(NO_TASKS), ROW_MOVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [toggledTasks]);

  const delayRowMove = useCallback((toggledTask: Task) => {
    setToggledTasks((previousTasks) => [...previousTasks, toggledTask]);
  }, []);

  return { displayedTasks, toggledTasks, delayRowMove };
}
