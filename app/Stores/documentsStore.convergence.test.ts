import type { ListFile } from '@Domain/list';
import fc from 'fast-check';
import { createFakeFileStore } from '../../dev/fakeFileStore';
import type { FakeNodes } from '../../dev/fakeFileTree';
import { createFakeStorage } from '../../dev/fakeStorage';
import { createListHarness, type ListHarness } from '../../tests/support/createListHarness';
import { createList, createTask } from '../../tests/support/listFixtures';

const PATH = 'Kitchen.sheaf';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const ACTIONS = [
  'add',
  'rename',
  'toggle',
  'delete',
  'wait',
  'refresh',
  'toggleOffline',
  'relaunch',
  'merge',
] as const;

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(...ACTIONS),
  taskIndex: fc.nat(),
});

/** Launches an app with its own app storage, on a directory whose files are `sharedNodes`. */
function launchDevice(sharedNodes: FakeNodes, hasAtomicWrite: boolean, list: ListFile) {
  const files = createFakeFileStore({ nodes: sharedNodes, hasAtomicWrite });
  const storage = { ...createFakeStorage(), openLocation: () => files };
  return createListHarness({ storage, files: { [PATH]: list } });
}

function editTasks(app: ListHarness, update: (tasks: ListFile['tasks']) => ListFile['tasks']) {
  return app.documents.editList(app.getKey(PATH), (list) => ({
    ...list,
    tasks: update(list.tasks),
  }));
}

async function reconnectAndMerge(app: ListHarness) {
  app.files.behavior.isUnreachable = false;
  await app.library.refreshLibrary();
  await app.documents.resolveConflict(app.getKey(PATH), 'merge');
}

/** Runs one action and returns the app that runs afterward. `taskId` is new for `add`. */
async function runAction(app: ListHarness, action: (typeof ACTIONS)[number], taskId: string) {
  switch (action) {
    case 'add':
      await editTasks(app, (tasks) => [...tasks, createTask({ id: taskId })]);
      return app;
    case 'rename':
      await editTasks(app, (tasks) =>
        tasks.map((task) => (task.id === taskId ? { ...task, title: `${task.title}!` } : task)),
      );
      return app;
    case 'toggle':
      await editTasks(app, (tasks) =>
        tasks.map((task) => (task.id === taskId ? { ...task, done: !task.done } : task)),
      );
      return app;
    case 'delete':
      await editTasks(app, (tasks) => tasks.filter((task) => task.id !== taskId));
      return app;
    case 'wait':
      await jest.advanceTimersByTimeAsync(500);
      return app;
    case 'refresh':
      await app.library.refreshLibrary();
      return app;
    case 'toggleOffline':
      app.files.behavior.isUnreachable = !app.files.behavior.isUnreachable;
      return app;
    case 'merge':
      await app.documents.resolveConflict(app.getKey(PATH), 'merge');
      return app;
    case 'relaunch':
      app.lifecycle.setPhase('background');
      await jest.advanceTimersByTimeAsync(0);
      return app.relaunch();
  }
}

it('ends with the same list on two devices and loses no task that neither deleted', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40 });
  const property = fc.asyncProperty(stepsArbitrary, fc.boolean(), async (steps, hasAtomicWrite) => {
    const nodes: FakeNodes = new Map();
    const list = createList({ tasks: [createTask({ id: 'first' })] });
    const expectedIds = new Set(['first']);
    const apps: [ListHarness, ListHarness] = [
      await launchDevice(nodes, hasAtomicWrite, list),
      await launchDevice(nodes, hasAtomicWrite, list),
    ];
    await apps[0].openPath(PATH);

    for (const [stepIndex, { deviceIndex, action, taskIndex }] of steps.entries()) {
      const app = apps[deviceIndex];
      const { tasks } = await app.documents.readList(app.getKey(PATH));
      const taskId =
        action === 'add' ? `${stepIndex}` : (tasks[taskIndex % tasks.length]?.id ?? '');
      if (action === 'add') expectedIds.add(taskId);
      if (action === 'delete') expectedIds.delete(taskId);
      apps[deviceIndex] = await runAction(app, action, taskId);
    }
    for (const app of [...apps, apps[0]]) await reconnectAndMerge(app);

    const savedList = apps[0].getSavedList(PATH);
    expect(savedList.tasks.map(({ id }) => id)).toEqual(expect.arrayContaining([...expectedIds]));
    for (const app of apps) {
      expect(await app.documents.readList(app.getKey(PATH))).toEqual(savedList);
      app.stop();
    }
  });

  await fc.assert(property, { seed: 20270109, numRuns: 150 });
});
