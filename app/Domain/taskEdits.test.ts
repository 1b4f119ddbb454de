import { createList, createTask, createTasks } from '../../tests/support/listFixtures';
import { sortByOrder } from './itemOrder';
import { addTask, insertTask, removeTask, reorderTask, updateTask } from './taskEdits';

const list = createList({ tasks: createTasks(['Sand', 'Prime', 'Paint']) });
const [firstTask, secondTask] = list.tasks;

it('changes no existing task when one is added', () => {
  expect(addTask(list, createTask()).tasks.slice(1)).toEqual(list.tasks);
});

it('skips done tasks when a task moves down', () => {
  const partlyDoneList = updateTask(list, secondTask.id, (task) => ({ ...task, done: true }));

  const { tasks } = reorderTask(partlyDoneList, firstTask.id, 'down');

  expect(sortByOrder(tasks).map((task) => task.title)).toEqual(['Prime', 'Paint', 'Sand']);
});

it.each([
  ['updating a missing task', () => updateTask(list, 'missing', () => createTask())],
  ['removing a missing task', () => removeTask(list, 'missing')],
  ['inserting a task that is already there', () => insertTask(list, firstTask, 2)],
  ['moving the first task up', () => reorderTask(list, firstTask.id, 'up')],
])('returns the same list after %s', (_name, applyEdit) => {
  expect(applyEdit()).toBe(list);
});
