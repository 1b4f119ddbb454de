import { sortByOrder } from '@Domain/itemOrder';
import type { ListFile, Task } from '@Domain/list';
import { createLockStore } from '@Stores/lockStore';
import { createTasksStore } from '@Stores/tasksStore';
import { createFakeAuthenticator } from '../../dev/fakeAuthenticator';
import { createFakeScreenPrivacy } from '../../dev/fakeScreenPrivacy';
import { createListHarness } from './createListHarness';
import { createList } from './listFixtures';

/** Starts a tasks store with the list Kitchen open and the list Garden closed. */
export async function createTasksHarness(
  kitchenTasks: Task[],
  gardenFields: Partial<ListFile> = {},
) {
  const harness = await createListHarness({
    files: {
      'Kitchen.sheaf': createList({ tasks: kitchenTasks }),
      'Garden.sheaf': createList({ name: 'Garden', ...gardenFields }),
    },
  });
  const authenticator = createFakeAuthenticator();
  const screenPrivacy = createFakeScreenPrivacy();
  const lock = createLockStore({ ...harness, authenticator, screenPrivacy });
  const kitchenKey = await harness.openPath('Kitchen.sheaf');
  const readTasks = async (listKey = kitchenKey) =>
    sortByOrder((await harness.documents.readList(listKey)).tasks);

  return {
    ...harness,
    authenticator,
    lock,
    kitchenKey,
    gardenKey: harness.getKey('Garden.sheaf'),
    tasks: createTasksStore({ ...harness, lock }),
    readTasks,
    readSubtasks: async () => sortByOrder((await readTasks())[0].subtasks),
    pressUndo: () => harness.messages.getState().message.action.onPress(),
  };
}
