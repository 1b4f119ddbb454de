import fc from 'fast-check';
import { createTask, createTasks } from '../../tests/support/listFixtures';
import { compareByOrder } from './itemOrder';
import type { Task } from './list';
import { createTaskSelector } from './taskSelector';

function isOpen(task: Task) {
  return !task.done;
}

it('equals filter and sort after any sequence of edits', () => {
  const task = fc.record({ done: fc.boolean(), order: fc.nat(20) }).map(createTask);
  const edit = fc.tuple(fc.nat(20), fc.nat(2), fc.array(task, { maxLength: 3 }));
  const property = fc.property(fc.array(edit, { maxLength: 30 }), (edits) => {
    const selectTasks = createTaskSelector(isOpen, compareByOrder);
    let tasks: Task[] = [];
    for (const [index, deleteCount, addedTasks] of edits) {
      tasks = [...tasks];
      tasks.splice(index, deleteCount, ...addedTasks);

      expect(selectTasks(tasks)).toEqual(tasks.filter(isOpen).sort(compareByOrder));
    }
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});

it('makes at most 14 comparisons to add a task to 10,000', () => {
  const compare = jest.fn(compareByOrder);
  const selectTasks = createTaskSelector(isOpen, compare);
  const tasks = createTasks(Array(10_000).fill('Buy paint'));
  selectTasks(tasks);
  compare.mockClear();

  selectTasks([createTask({ order: -1 }), ...tasks]);

  expect(compare.mock.calls.length).toBeLessThanOrEqual(14);
});

it('returns the same array when only an excluded task changes', () => {
  const selectTasks = createTaskSelector(isOpen, compareByOrder);
  const openTask = createTask();
  const firstResult = selectTasks([openTask]);

  expect(selectTasks([openTask, createTask({ done: true })])).toBe(firstResult);
});
