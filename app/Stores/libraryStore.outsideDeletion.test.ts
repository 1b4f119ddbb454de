import { createListHarness } from '../../tests/support/createListHarness';
import { createList, createTasks } from '../../tests/support/listFixtures';

const PATH = 'Kitchen.sheaf';
const kitchen = createList({ tasks: createTasks(['Measure']) });

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('Recently deleted gets the local copy', () => {
  it('of a list that was deleted outside the app while the disk was full', async () => {
    const app = await createListHarness({ files: { [PATH]: kitchen } });
    app.storage.privateFiles.behavior.isDiskFull = true;
    app.files.removePath(PATH);
    await app.library.refreshLibrary();

    app.storage.privateFiles.behavior.isDiskFull = false;
    await app.library.refreshLibrary();

    expect(await app.library.listDeletedLists()).toMatchObject([{ listId: kitchen.id }]);
  });

  it('of the last list when another list has replaced its file between launches', async () => {
    const firstApp = await createListHarness({ files: { [PATH]: kitchen } });
    firstApp.library.setLastList(firstApp.getKey(PATH));

    firstApp.putList(PATH, createList());
    const app = await firstApp.relaunch();

    expect(await app.library.listDeletedLists()).toMatchObject([{ listId: kitchen.id }]);
  });
});
