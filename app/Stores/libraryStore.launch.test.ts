import { createFakeFileStore } from '../../dev/fakeFileStore';
import { createListHarness, launchListStores } from '../../tests/support/createListHarness';
import { createList, createTask } from '../../tests/support/listFixtures';

const PATH = 'Kitchen.sheaf';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('the list index', () => {
  it('lets a launch and a refresh of 1,000 unchanged lists read no file content', async () => {
    const paths = Array.from({ length: 1000 }, (_, index) => `List ${index}.sheaf`);
    const firstApp = await createListHarness({
      files: Object.fromEntries(paths.map((path) => [path, createList()])),
    });
    firstApp.files.clearOperations();

    const app = await firstApp.relaunch();
    await app.library.refreshLibrary();

    expect(app.getEntryPaths()).toHaveLength(1000);
    expect(app.files.operations.map(({ method }) => method)).toEqual([
      'listDirectory',
      'listDirectory',
    ]);
  });

  it('notifies no subscriber when a refresh finds no change', async () => {
    const app = await createListHarness({ files: { [PATH]: createList(), 'Broken.sheaf': '' } });
    await app.openPath(PATH);
    const listener = jest.fn();
    app.library.subscribe(listener);
    app.documents.subscribe(listener);

    await app.library.refreshLibrary();
    await jest.advanceTimersByTimeAsync(1000);

    expect(listener).not.toHaveBeenCalled();
  });

  it('holds no task title of a list that was locked, or of its copy', async () => {
    const list = createList({ tasks: [createTask({ title: 'Secret', dueAt: '2027-03-01' })] });
    const app = await createListHarness({ files: { [PATH]: list, 'Kitchen copy.sheaf': list } });

    await app.documents.editList(app.getKey(PATH), () => ({ ...list, locked: true }));
    await app.documents.flushPendingWrites();

    const { privateFiles } = app.storage;
    const indexText = privateFiles
      .listFilePaths()
      .filter((path) => path.endsWith('index.json'))
      .map(privateFiles.getFileText)
      .join();
    expect(indexText).toContain('2027-03-01');
    expect(indexText).not.toContain('Secret');
  });

  it('is rebuilt when it is unreadable', async () => {
    const app = await createListHarness({ files: { [PATH]: createList() } });
    const { privateFiles } = app.storage;

    for (const path of privateFiles.listFilePaths()) {
      if (path.endsWith('index.json')) privateFiles.putFile(path, '{');
    }

    expect((await app.relaunch()).getEntry(PATH).status).toBe('ready');
  });
});

describe('the last list', () => {
  async function launchWithLastList() {
    const app = await createListHarness({
      files: { [`Home/${PATH}`]: createList(), 'Trip.sheaf': createList() },
    });
    app.library.setLastList(app.getKey(`Home/${PATH}`));
    return app;
  }

  it('loads before the index is read', async () => {
    const { storage, keyValueStore } = await launchWithLastList();

    const { library } = launchListStores({ storage, keyValueStore });
    const key = await library.loadLastList();

    expect(library.getState()).toMatchObject({
      status: 'loading',
      entries: [{ key, name: 'Kitchen' }],
    });
  });

  it('is read once when a screen opens it after the first scan', async () => {
    const firstApp = await launchWithLastList();
    firstApp.files.clearOperations();

    const app = await firstApp.relaunch();
    await app.openPath(`Home/${PATH}`);

    expect(app.files.operations.filter(({ method }) => method === 'readText')).toHaveLength(1);
  });

  it('is locked from the start when another file with its id is locked', async () => {
    const list = createList();
    const { storage, keyValueStore } = await createListHarness({
      files: { [PATH]: list, 'Kitchen copy.sheaf': { ...list, locked: true } },
      settings: { lastListPath: PATH },
    });

    const { library } = launchListStores({ storage, keyValueStore });
    await library.loadLastList();

    expect(library.getState().entries).toMatchObject([{ path: PATH, isLocked: true }]);
  });

  it("resolves after the app directory's absolute path has changed", async () => {
    const firstApp = await launchWithLastList();
    const movedFiles = createFakeFileStore({ rootName: 'new-container' });
    movedFiles.putFile(`Home/${PATH}`, firstApp.files.getFileText(`Home/${PATH}`));

    firstApp.storage.openLocation = () => movedFiles;
    const app = await firstApp.relaunch();

    expect(await app.library.loadLastList()).toBe(app.getKey(`Home/${PATH}`));
  });

  it('follows a move made in the app', async () => {
    const app = await launchWithLastList();

    await app.library.renameDirectory('Home', 'House');

    expect(app.settings.getState().lastListPath).toBe(`House/${PATH}`);
  });

  it('is cleared when it is deleted', async () => {
    const app = await launchWithLastList();

    await app.library.deleteList(app.getKey(`Home/${PATH}`));

    expect(app.settings.getState().lastListPath).toBeNull();
  });

  it('is cleared at launch when its path is gone', async () => {
    const firstApp = await launchWithLastList();

    firstApp.files.movePath(`Home/${PATH}`, PATH);
    const app = await firstApp.relaunch();

    expect(await app.library.loadLastList()).toBeNull();
    expect(app.settings.getState().lastListPath).toBeNull();
    expect(app.getEntryPaths()).toEqual([PATH, 'Trip.sheaf']);
  });

  it('loads from its local copy when the location is unreachable', async () => {
    const firstApp = await launchWithLastList();

    firstApp.files.behavior.isUnreachable = true;
    const app = await firstApp.relaunch();

    expect(await app.library.loadLastList()).toBe(app.getKey(`Home/${PATH}`));
  });
});
