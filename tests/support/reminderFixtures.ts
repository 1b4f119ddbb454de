import type { ListFile } from '@Domain/list';
import type { ListEntry } from '@Domain/listEntry';
import { summarizeList } from '@Domain/listSummary';
import { addMinutes } from 'date-fns/addMinutes';
import { createTask } from './listFixtures';

/** Creates "Task 1" through "Task n", each reminding `intervalMinutes` after the previous one. */
export function createRemindedTasks(taskCount: number, now: Date, intervalMinutes: number) {
  return Array.from({ length: taskCount }, (_, index) =>
    createTask({
      title: `Task ${index + 1}`,
      dueAt: addMinutes(now, (index + 1) * intervalMinutes).toISOString(),
      reminderMinutesBefore: 0,
    }),
  );
}

export function createEntry(list: ListFile): ListEntry {
  return {
    key: list.id,
    listId: list.id,
    path: `${list.name}.sheaf`,
    name: list.name,
    isLocked: list.locked,
    status: 'ready',
    summary: summarizeList(list, new Date()),
    error: null,
    originalKey: null,
  };
}
