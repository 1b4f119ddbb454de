import { createId } from '@Domain/id';
import {
  buildList,
  buildSubtask,
  buildTask,
  type ListFile,
  type Subtask,
  type Task,
} from '@Domain/list';

export function createSubtask(overrides: Partial<Subtask> = {}) {
  return buildSubtask({ id: createId(), title: 'Pick a color', ...overrides });
}

export function createTask(overrides: Partial<Task> = {}) {
  return buildTask({ id: createId(), title: 'Buy paint', ...overrides });
}

/** Creates one task per title, with `order` following the array. */
export function createTasks(titles: string[]) {
  return titles.map((title, order) => createTask({ title, order }));
}

export function createList(overrides: Partial<ListFile> = {}) {
  return buildList({
    id: createId(),
    name: 'Kitchen',
    createdAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  });
}
