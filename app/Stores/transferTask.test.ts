import { createTasksHarness } from '../../tests/support/createTasksHarness';
import { createSubtask, createTask } from '../../tests/support/listFixtures';

const task = createTask({ notesHtml: '<p>Matt</p>', subtasks: [createSubtask()] });

beforeEach(() => jest.useFakeTimers());

it('moves the whole task to the target list', async () => {
  const { tasks, kitchenKey, gardenKey, readTasks } = await createTasksHarness([task]);

  await tasks.moveTaskToList(kitchenKey, task.id, gardenKey);

  expect([await readTasks(kitchenKey), await readTasks(gardenKey)]).toEqual([[], [task]]);
});

it('moves nothing when authentication for the target is canceled', async () => {
  const harness = await createTasksHarness([task], { locked: true });
  const { tasks, authenticator, kitchenKey, gardenKey, readTasks } = harness;
  authenticator.setOutcome('canceled');

  await tasks.moveTaskToList(kitchenKey, task.id, gardenKey);

  expect([await readTasks(kitchenKey), await readTasks(gardenKey)]).toEqual([[task], []]);
});

it('locks the target again after the move', async () => {
  const { tasks, lock, kitchenKey, gardenKey } = await createTasksHarness([task], { locked: true });

  await tasks.moveTaskToList(kitchenKey, task.id, gardenKey);

  expect(lock.getState().authorizedIds.size).toBe(0);
});

it('keeps the task when the target is its own list', async () => {
  const { tasks, kitchenKey, readTasks } = await createTasksHarness([task]);

  await tasks.moveTaskToList(kitchenKey, task.id, kitchenKey);

  expect(await readTasks(kitchenKey)).toEqual([task]);
});

it("keeps a target's task that has the same id", async () => {
  const harness = await createTasksHarness([task], { tasks: [{ ...task, title: 'Edited copy' }] });

  await harness.tasks.moveTaskToList(harness.kitchenKey, task.id, harness.gardenKey);

  expect(await harness.readTitles(harness.gardenKey)).toEqual(['Buy paint', 'Edited copy']);
});

it('keeps the task in the source when the copy cannot be stored', async () => {
  const { tasks, storage, kitchenKey, gardenKey, readTasks } = await createTasksHarness([task]);
  storage.appFiles.behavior.isDiskFull = true;
  storage.privateFiles.behavior.isDiskFull = true;

  await expect(tasks.moveTaskToList(kitchenKey, task.id, gardenKey)).rejects.toThrow();

  expect(await readTasks(kitchenKey)).toEqual([task]);
});

it('carries over an edit made while the target is being saved', async () => {
  const { tasks, files, kitchenKey, gardenKey, readTitles } = await createTasksHarness([task]);
  files.behavior.writeDelayMs = 2000;
  void tasks.moveTaskToList(kitchenKey, task.id, gardenKey);
  await jest.advanceTimersByTimeAsync(100);

  tasks.updateTask(kitchenKey, task.id, () => ({ ...task, title: 'Buy primer' }));
  await jest.advanceTimersByTimeAsync(20_000);

  expect([await readTitles(kitchenKey), await readTitles(gardenKey)]).toEqual([[], ['Buy primer']]);
});

it('never loses the task, whichever storage step is interrupted', async () => {
  let isInterrupted = true;
  for (let stepIndex = 1; isInterrupted; stepIndex += 1) {
    const harness = await createTasksHarness([task]);
    harness.storage.interruptAtStep(stepIndex);
    const move = harness.tasks.moveTaskToList(harness.kitchenKey, task.id, harness.gardenKey);
    void Promise.allSettled([move]);
    await jest.advanceTimersByTimeAsync(1000);
    isInterrupted = harness.storage.isInterrupted();

    const { getKey, readTitles } = await harness.relaunch();

    const listKeys = ['Kitchen.sheaf', 'Garden.sheaf'].map(getKey);
    expect((await Promise.all(listKeys.map(readTitles))).flat()).toContain('Buy paint');
  }
});
