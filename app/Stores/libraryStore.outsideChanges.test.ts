import { createListHarness } from '../../tests/support/createListHarness';
import { createList, createTasks } from '../../tests/support/listFixtures';

const PATH = 'Kitchen.sheaf';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function openKitchen() {
  const app = await createListHarness({
    files: { [PATH]: createList({ tasks: createTasks(['Measure']) }) },
  });
  return { app, listKey: await app.openPath(PATH) };
}

it('ignores hidden entries and files of other types', async () => {
  const app = await createListHarness({
    files: {
      '.stversions/Old.sheaf': createList(),
      '._Kitchen.sheaf': '',
      'notes.txt': '',
      'TRIP.SHEAF': createList(),
    },
  });

  expect(app.library.getState()).toMatchObject({
    directoryPaths: [],
    entries: [{ path: 'TRIP.SHEAF' }],
  });
});

describe('a list moved outside the app', () => {
  it('keeps its key and shows its new path and name', async () => {
    const { app, listKey } = await openKitchen();

    app.files.movePath(PATH, 'Home/Cooking.sheaf');
    await app.library.refreshLibrary();

    expect(app.library.getState().entries).toMatchObject([
      { key: listKey, path: 'Home/Cooking.sheaf', name: 'Cooking' },
    ]);
  });

  it('shows once after a case-only rename on a case-insensitive volume', async () => {
    const { app } = await openKitchen();
    app.files.behavior.isCaseInsensitive = true;

    app.files.movePath(PATH, 'kitchen.sheaf');
    await app.library.refreshLibrary();

    expect(app.getEntryPaths()).toEqual(['kitchen.sheaf']);
  });

  it('receives a pending edit at its new path', async () => {
    const { app, listKey } = await openKitchen();
    await app.addTask(listKey, 'Paint');

    app.files.movePath(PATH, `Home/${PATH}`);
    await jest.advanceTimersByTimeAsync(500);

    expect(app.files.listFilePaths()).toEqual([`Home/${PATH}`]);
    expect(app.getSavedTitles(`Home/${PATH}`)).toEqual(['Measure', 'Paint']);
  });

  it('receives a pending edit when another list has taken its path', async () => {
    const { app, listKey } = await openKitchen();
    await app.addTask(listKey, 'Paint');

    app.files.movePath(PATH, 'Old.sheaf');
    app.putList(PATH, createList({ tasks: createTasks(['Other']) }));
    await app.documents.saveList(listKey);

    expect(app.getSavedTitles('Old.sheaf')).toEqual(['Measure', 'Paint']);
    expect(app.getSavedTitles(PATH)).toEqual(['Other']);
  });

  it('opens from an entry that is out of date', async () => {
    const app = await createListHarness({ files: { [PATH]: createList() } });

    app.files.movePath(PATH, `Home/${PATH}`);

    expect(app.getDocument(await app.openPath(PATH)).status).toBe('ready');
  });
});

describe('a list deleted outside the app', () => {
  it('is missing for the screen that shows it', async () => {
    const { app, listKey } = await openKitchen();

    app.files.removePath(PATH);
    await app.library.refreshLibrary();

    expect(app.getDocument(listKey)).toEqual({ status: 'missing' });
    expect(app.getEntryPaths()).toEqual([]);
  });

  it('has its local copy in Recently deleted', async () => {
    const { app } = await openKitchen();

    app.files.removePath(PATH);
    await app.library.refreshLibrary();

    expect(await app.library.listDeletedLists()).toMatchObject([{ name: 'Kitchen', taskCount: 1 }]);
  });

  it('is written again when it has an unsaved edit', async () => {
    const { app, listKey } = await openKitchen();
    await app.addTask(listKey, 'Paint');

    app.files.removePath(PATH);
    await jest.advanceTimersByTimeAsync(500);

    expect(app.getSavedTitles(PATH)).toEqual(['Measure', 'Paint']);
  });

  it('cannot be used to delete the list that took its path', async () => {
    const { app, listKey } = await openKitchen();

    app.putList(PATH, createList({ tasks: createTasks(['Other']) }));

    await expect(app.library.deleteList(listKey)).rejects.toThrow('notFound');
    expect(app.getSavedTitles(PATH)).toEqual(['Other']);
  });
});

it('adds new lists and removes none when one directory cannot be listed', async () => {
  const app = await createListHarness({ files: { [`Home/${PATH}`]: createList() } });
  const { listDirectory } = app.files;
  app.files.listDirectory = (path) => listDirectory(path === 'Home' ? 'Absent' : path);

  app.putList('Trip.sheaf', createList());
  await app.library.refreshLibrary();

  expect(app.library.getState().status).toBe('unavailable');
  expect(app.getEntryPaths()).toEqual([`Home/${PATH}`, 'Trip.sheaf']);
});

describe('an unreachable location', () => {
  async function editOffline() {
    const onlineApp = (await openKitchen()).app;
    onlineApp.files.behavior.isUnreachable = true;
    const app = await onlineApp.relaunch();
    await app.addTask(app.getKey(PATH), 'Paint');
    await app.documents.flushPendingWrites();
    app.files.behavior.isUnreachable = false;
    return app;
  }

  it('shows its local copies, with their edits', async () => {
    const { library } = await editOffline();

    expect(library.getState()).toMatchObject({
      status: 'unavailable',
      entries: [{ status: 'ready', summary: { taskCount: 2 } }],
    });
  });

  it('receives the edit on the next refresh', async () => {
    const app = await editOffline();

    await app.library.refreshLibrary();

    expect(app.library.getState().status).toBe('ready');
    expect(app.getSavedTitles(PATH)).toEqual(['Measure', 'Paint']);
  });

  it('receives the edit after a relaunch when the file has moved meanwhile', async () => {
    const app = await editOffline();

    app.files.movePath(PATH, `Home/${PATH}`);
    await app.relaunch();

    expect(app.files.listFilePaths()).toEqual([`Home/${PATH}`]);
    expect(app.getSavedTitles(`Home/${PATH}`)).toEqual(['Measure', 'Paint']);
  });

  it('raises a conflict when the file has changed meanwhile', async () => {
    const app = await editOffline();

    app.addRemoteTask(PATH, 'Remote');
    await app.library.refreshLibrary();

    expect(app.getDocument(app.getKey(PATH))).toMatchObject({ conflict: { canMerge: true } });
  });
});
