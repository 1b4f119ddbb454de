import { findChangedRange } from './changedRange';
import type { Task } from './list';
import { getTaskSeconds } from './timeEntries';

export interface TaskTotals {
  openCount: number;
  doneCount: number;
  focusedSeconds: number;
}

/** Creates a function that totals `tasks`, visiting only those changed since its previous call. */
export function createTotalsSelector(): (tasks: readonly Task[]) => TaskTotals {
  let previousTasks: readonly Task[] = [];
  let doneCount = 0;
  let focusedSeconds = 0;

  function addToTotals(tasks: readonly Task[], sign: 1 | -1): void {
    for (const task of tasks) {
      if (task.done) doneCount += sign;
      focusedSeconds += sign * getTaskSeconds(task);
    }
  }

  return (tasks) => {
    const { removedTasks, addedTasks } = findChangedRange(previousTasks, tasks);
    addToTotals(removedTasks, -1);
    addToTotals(addedTasks, 1);
    previousTasks = tasks;
    return { openCount: tasks.length - doneCount, doneCount, focusedSeconds };
  };
}
