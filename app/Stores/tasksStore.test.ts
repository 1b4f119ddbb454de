import { createTasksHarness } from '../../tests/support/createTasksHarness';
import { createSubtask, createTask } from '../../tests/support/listFixtures';

const subtasks = ['Color', 'Liters'].map((title, order) =>
  createSubtask({ id: title, title, order }),
);
const task = createTask({ subtasks });

beforeEach(() => jest.useFakeTimers());

it('completes a task in a list that is not open', async () => {
  const { tasks, gardenKey, getSavedList } = await createTasksHarness([], { tasks: [task] });

  tasks.setTaskDone(gardenKey, task.id, true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getSavedList('Garden.sheaf').tasks).toMatchObject([{ done: true }]);
});

it.each([
  [undefined, 'Task completed'],
  ['daily', 'Done. Next: Tomorrow'],
] as const)(
  'completes a task with repeat=%s with the message "%s"',
  async (repeat, expectedText) => {
    jest.setSystemTime(new Date(2027, 0, 9, 12));
    const dueTask = createTask({ dueAt: '2027-01-09', repeat });
    const { tasks, kitchenKey, messages } = await createTasksHarness([dueTask]);

    tasks.setTaskDone(kitchenKey, dueTask.id, true);

    expect(messages.getState().message.text).toBe(expectedText);
  },
);

it('shows a message when an edit is rejected', async () => {
  const { tasks, kitchenKey, messages } = await createTasksHarness([]);

  tasks.addTask(kitchenKey, { title: '' });
  await jest.advanceTimersByTimeAsync(0);

  expect(messages.getState().message.text).toMatch(/^Can't change this list/);
});

it('restores on undo what a remove listener added to the task', async () => {
  const { tasks, kitchenKey, pressUndo, readTasks } = await createTasksHarness([task]);
  tasks.addRemoveListener((listKey, taskId) =>
    tasks.updateTask(listKey, taskId, () => ({ ...task, notesHtml: '<p>Last edit</p>' })),
  );
  tasks.deleteTask(kitchenKey, task.id);

  pressUndo();

  expect(await readTasks()).toMatchObject([{ notesHtml: '<p>Last edit</p>' }]);
});

it('keeps a task added between a deletion and its undo', async () => {
  const { tasks, kitchenKey, pressUndo, readTitles } = await createTasksHarness([task]);
  tasks.deleteTask(kitchenKey, task.id);
  tasks.addTask(kitchenKey, { title: 'Tape' });

  pressUndo();

  expect(await readTitles(kitchenKey)).toEqual(['Buy paint', 'Tape']);
});

describe('subtasks', () => {
  it('adds one at the end', async () => {
    const { tasks, kitchenKey, readSubtasks } = await createTasksHarness([task]);

    tasks.addSubtask(kitchenKey, task.id, 'Rollers');

    expect(await readSubtasks()).toMatchObject([...subtasks, { title: 'Rollers' }]);
  });

  it('renames one', async () => {
    const { tasks, kitchenKey, readSubtasks } = await createTasksHarness([task]);

    tasks.renameSubtask(kitchenKey, task.id, 'Color', 'Shade');

    expect(await readSubtasks()).toMatchObject([{ title: 'Shade' }, { title: 'Liters' }]);
  });

  it('completes one', async () => {
    const { tasks, kitchenKey, readSubtasks } = await createTasksHarness([task]);

    tasks.setSubtaskDone(kitchenKey, task.id, 'Liters', true);

    expect(await readSubtasks()).toMatchObject([{ done: false }, { done: true }]);
  });

  it('reorders one', async () => {
    const { tasks, kitchenKey, readSubtasks } = await createTasksHarness([task]);

    tasks.reorderSubtask(kitchenKey, task.id, 'Liters', 0);

    expect(await readSubtasks()).toMatchObject([{ id: 'Liters' }, { id: 'Color' }]);
  });

  it('deletes one', async () => {
    const { tasks, kitchenKey, readSubtasks } = await createTasksHarness([task]);

    tasks.deleteSubtask(kitchenKey, task.id, 'Color');

    expect(await readSubtasks()).toMatchObject([{ id: 'Liters' }]);
  });

  it('restores a deleted one on undo', async () => {
    const { tasks, kitchenKey, pressUndo, readTasks } = await createTasksHarness([task]);
    tasks.deleteSubtask(kitchenKey, task.id, 'Color');

    pressUndo();

    expect(await readTasks()).toEqual([task]);
  });

  it('passes a deleted one to the remove listeners', async () => {
    const { tasks, kitchenKey } = await createTasksHarness([task]);
    const listener = jest.fn();
    tasks.addRemoveListener(listener);

    tasks.deleteSubtask(kitchenKey, task.id, 'Color');

    expect(listener.mock.calls).toEqual([[kitchenKey, task.id, 'Color']]);
  });
});
