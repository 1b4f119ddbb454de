import { createLockStore } from '@Stores/lockStore';
import { createTasksStore } from '@Stores/tasksStore';
import { createTimerStore } from '@Stores/timerStore';
import { createFakeAuthenticator } from '../../dev/fakeAuthenticator';
import { createFakeKeepAwake } from '../../dev/fakeKeepAwake';
import { createFakeScreenPrivacy } from '../../dev/fakeScreenPrivacy';
import { createListHarness, launchListStores } from './createListHarness';
import { createList, createSubtask, createTask } from './listFixtures';

const LIST_PATH = 'Kitchen.sheaf';

export function addTimerStore(listStores: ReturnType<typeof launchListStores>) {
  const { storage, keyValueStore } = listStores;
  const keepAwake = createFakeKeepAwake();
  const lock = createLockStore({
    ...listStores,
    authenticator: createFakeAuthenticator(),
    screenPrivacy: createFakeScreenPrivacy(),
  });
  const tasks = createTasksStore({ ...listStores, lock });
  const timer = createTimerStore({ ...listStores, keepAwake, tasks });
  const stopTimerStore = timer.startEffects();

  return {
    ...listStores,
    keepAwake,
    tasks,
    timer,
    /** Returns the saved `seconds` of each entry on the task `paint`. */
    getSavedSeconds: (path = LIST_PATH) => {
      const task = listStores.getSavedList(path).tasks.find(({ id }) => id === 'paint');
      return task.timeEntries.map((entry) => entry.seconds);
    },
    /** Kills the stores, moves the clock by `closedMs`, and launches new ones. */
    relaunch: async (closedMs = 0) => {
      stopTimerStore();
      listStores.stop();
      jest.useFakeTimers({ now: Date.now() + closedMs });
      const harness = addTimerStore(launchListStores({ storage, keyValueStore }));
      await jest.advanceTimersByTimeAsync(1000);
      return harness;
    },
  };
}

/** Starts the timer store with the lists Garden and Kitchen, whose task `paint` has the subtask `color`. */
export async function createTimerHarness() {
  const tasks = [
    createTask({ id: 'paint', subtasks: [createSubtask({ id: 'color' })] }),
    createTask({ id: 'tiles' }),
  ];
  const listStores = await createListHarness({
    files: { [LIST_PATH]: createList({ tasks }), 'Garden.sheaf': createList({ name: 'Garden' }) },
  });
  const listKey = listStores.getKey(LIST_PATH);
  return {
    ...addTimerStore(listStores),
    listKey,
    target: { listKey, taskId: 'paint', subtaskId: null },
  };
}
