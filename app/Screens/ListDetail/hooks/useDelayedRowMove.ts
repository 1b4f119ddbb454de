import type { Task } from '@Domain/list';
import { useCallback, useEffect, useState } from 'react';

const ROW_MOVE_DELAY_MS = 400;

/** The `done` value that each just-toggled row shows, by task id. */
export type DoneOverrides = ReadonlyMap<string, boolean>;

const NO_OVERRIDES: DoneOverrides = new Map();

interface DelayedRowMove {
  /** The tasks from before the first toggle, until the delay after the last toggle has passed. */
  displayedTasks: readonly Task[];
  doneOverrides: DoneOverrides;
  delayRowMove: (taskId: string, isDone: boolean) => void;
}

/** Keeps rows in position while a checkbox fills. The edit itself is not delayed. */
export function useDelayedRowMove(tasks: readonly Task[]): DelayedRowMove {
  const [displayedTasks, setDisplayedTasks] = useState(tasks);
  const [doneOverrides, setDoneOverrides] = useState(NO_OVERRIDES);
  if (doneOverrides === NO_OVERRIDES && displayedTasks !== tasks) setDisplayedTasks(tasks);

  useEffect(() => {
    if (doneOverrides === NO_OVERRIDES) return;
    const timeout = setTimeout(() => setDoneOverrides(NO_OVERRIDES), ROW_MOVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [doneOverrides]);

  const delayRowMove = useCallback((taskId: string, isDone: boolean) => {
    setDoneOverrides((overrides) => new Map(overrides).set(taskId, isDone));
  }, []);

  return { displayedTasks, doneOverrides, delayRowMove };
}
