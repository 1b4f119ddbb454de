import type { Task } from '@Domain/list';
import { useCallback, useEffect, useState } from 'react';

const ROW_MOVE_DELAY_MS = 400;
const NO_TASKS: readonly Task[] = [];

interface DelayedRowMove<Row> {
  /** The rows from before the first toggle, until the delay after the last toggle has passed. */
  displayedRows: readonly Row[];
  /** Copies of the tasks toggled during the delay, with their new `done`, oldest first. */
  toggledTasks: readonly Task[];
  delayRowMove: (toggledTask: Task) => void;
}

/** Keeps rows in position while a checkbox fills. The edit itself is not delayed. */
export function useDelayedRowMove<Row>(rows: readonly Row[]): DelayedRowMove<Row> {
  const [displayedRows, setDisplayedRows] = useState(rows);
  const [toggledTasks, setToggledTasks] = useState(NO_TASKS);
  if (toggledTasks.length === 0 && displayedRows !== rows) setDisplayedRows(rows);

  useEffect(() => {
    if (toggledTasks.length === 0) return;
    const timeout = setTimeout(() => setToggledTasks(NO_TASKS), ROW_MOVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [toggledTasks]);

  const delayRowMove = useCallback((toggledTask: Task) => {
    setToggledTasks((previousTasks) => [...previousTasks, toggledTask]);
  }, []);

  return { displayedRows, toggledTasks, delayRowMove };
}
