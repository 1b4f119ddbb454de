import { isJsonEqual } from './jsonEquality';
import type { ListFile, Task } from './list';

/** What one side of a conflict changed. Each task is counted once. */
export interface ListChanges {
  addedCount: number;
  doneCount: number;
  renamedCount: number;
  deletedCount: number;
  /** Tasks changed in any other way, plus one if a field of the list itself changed. */
  otherCount: number;
  updatedAt: string;
}

type TaskCounter = 'addedCount' | 'doneCount' | 'renamedCount' | 'otherCount';

function classifyTaskChange(baseTask: Task | undefined, task: Task): TaskCounter | null {
  if (baseTask === undefined) return 'addedCount';
  if (task.done && !baseTask.done) return 'doneCount';
  if (task.title !== baseTask.title) return 'renamedCount';
  return isJsonEqual(baseTask, task) ? null : 'otherCount';
}

export function summarizeChanges(baseList: ListFile, list: ListFile): ListChanges {
  const { tasks, updatedAt } = list;
  const otherCount = isJsonEqual({ ...baseList, tasks, updatedAt }, list) ? 0 : 1;
  const counts = { addedCount: 0, doneCount: 0, renamedCount: 0, otherCount };
  const baseTasks = new Map(baseList.tasks.map((task) => [task.id, task]));
  for (const task of tasks) {
    const counter = classifyTaskChange(baseTasks.get(task.id), task);
    if (counter !== null) counts[counter] += 1;
  }
  const deletedCount = baseList.tasks.length + counts.addedCount - tasks.length;
  return { ...counts, deletedCount, updatedAt };
}
