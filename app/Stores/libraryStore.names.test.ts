import { createListHarness } from '../../tests/support/createListHarness';
import { createList, createSubtask, createTask } from '../../tests/support/listFixtures';

const PATH = 'Kitchen.sheaf';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('lists', () => {
  it('keeps one file and the typed name for a name with reserved characters', async () => {
    const app = await createListHarness();
    const listKey = await app.library.createList('', 'a/b: [c]?');

    for (const title of ['One', 'Two', 'Three']) {
      await app.addTask(listKey, title);
      await app.documents.saveList(listKey);
    }

    expect(app.files.listFilePaths()).toEqual(['a_b_ [c]_.sheaf']);
    expect((await app.relaunch()).library.getState().entries).toMatchObject([
      { name: 'a/b: [c]?' },
    ]);
  });

  it('renames only the case on a case-insensitive volume', async () => {
    const list = createList({ name: 'Notes', tasks: [createTask()] });
    const app = await createListHarness({ files: { 'Notes.sheaf': list } });
    app.files.behavior.isCaseInsensitive = true;

    await app.library.renameList(app.getKey('Notes.sheaf'), 'notes');

    expect(app.files.listFilePaths()).toEqual(['notes.sheaf']);
    expect(app.getSavedList('notes.sheaf')).toMatchObject({ name: 'notes', tasks: list.tasks });
  });

  it('renames an unreadable file without changing its bytes', async () => {
    const app = await createListHarness({ files: { [PATH]: '{' } });

    await app.library.renameList(app.getKey(PATH), 'Broken');

    expect(app.files.getFileText('Broken.sheaf')).toBe('{');
  });

  it('moves a list beside a file with the same name', async () => {
    const app = await createListHarness({
      files: { [PATH]: createList(), 'Home/KITCHEN.sheaf': createList() },
    });

    await app.library.moveList(app.getKey(PATH), 'Home');

    expect(app.getEntryPaths()).toEqual(['Home/KITCHEN.sheaf', 'Home/Kitchen (2).sheaf']);
  });

  it('writes a pending edit before a move', async () => {
    const app = await createListHarness({ files: { [PATH]: createList() } });
    await app.addTask(app.getKey(PATH), 'Paint');

    await app.library.moveList(app.getKey(PATH), 'Home');

    expect(app.getSavedTitles('Home/Kitchen.sheaf')).toEqual(['Paint']);
  });

  it('gives a duplicate new ids at every level', async () => {
    const task = createTask({ id: 'old-task', subtasks: [createSubtask({ id: 'old-subtask' })] });
    const app = await createListHarness({
      files: { [PATH]: createList({ id: 'old-list', tasks: [task] }) },
    });

    await app.library.duplicateList(app.getKey(PATH), 'Kitchen copy');

    expect(app.getSavedTitles('Kitchen copy.sheaf')).toEqual([task.title]);
    expect(app.files.getFileText('Kitchen copy.sheaf')).not.toContain('old-');
  });

  it('leaves no partial file when creating a list fails', async () => {
    const app = await createListHarness();
    Object.assign(app.files.behavior, { hasAtomicWrite: false, isDiskFull: true });

    await expect(app.library.createList('', 'Kitchen')).rejects.toThrow('diskFull');

    expect(app.files.listFilePaths()).toEqual([]);
  });

  it('keeps an added file inside the location', async () => {
    const app = await createListHarness();

    await app.library.addFiles([{ path: '../Kitchen.sheaf', bytes: new Uint8Array() }]);

    expect(app.getEntryPaths()).toEqual(['Untitled/Kitchen.sheaf']);
  });
});

describe('directories', () => {
  const deepestPath = Array(16).fill('Level').join('/');

  it('refuses a name that differs from another only by case', async () => {
    const { library } = await createListHarness();
    await library.createDirectory('', 'Home');

    await expect(library.createDirectory('', 'home')).rejects.toThrow('alreadyExists');
  });

  it('refuses to create a 17th level', async () => {
    const { library } = await createListHarness({
      files: { [`${deepestPath}/${PATH}`]: createList() },
    });

    await expect(library.createDirectory(deepestPath, 'More')).rejects.toThrow('directoryDepth');
  });

  it('refuses a move that would put a descendant on a 17th level', async () => {
    const { library } = await createListHarness({
      files: { [`${deepestPath}/${PATH}`]: createList() },
    });
    await library.createDirectory('', 'Home');

    await expect(library.moveDirectory('Level', 'Home')).rejects.toThrow('directoryDepth');
  });

  it('refuses a move into its own descendant', async () => {
    const { library } = await createListHarness({
      files: { [`Home/Rooms/${PATH}`]: createList() },
    });

    await expect(library.moveDirectory('Home', 'Home/Rooms')).rejects.toThrow('is inside');
  });

  it('saves an open list to its new path after a rename', async () => {
    const app = await createListHarness({ files: { [`Home/Rooms/${PATH}`]: createList() } });
    const listKey = await app.openPath(`Home/Rooms/${PATH}`);

    await app.library.renameDirectory('Home', 'House');
    await app.addTask(listKey, 'Paint');
    await app.documents.saveList(listKey);

    expect(app.library.getState().directoryPaths).toEqual(['House', 'House/Rooms']);
    expect(app.getSavedTitles(`House/Rooms/${PATH}`)).toEqual(['Paint']);
  });

  it('deletes a directory and sends its lists to Recently deleted', async () => {
    const app = await createListHarness({ files: { [`Home/Rooms/${PATH}`]: createList() } });

    expect(await app.library.deleteDirectory('Home')).toEqual({ isKept: false });

    expect(app.files.listPaths()).toEqual([]);
    expect(await app.library.listDeletedLists()).toMatchObject([{ name: 'Kitchen' }]);
  });

  it('keeps a directory that holds other files', async () => {
    const app = await createListHarness({
      files: { [`Home/${PATH}`]: createList(), 'Home/plan.pdf': 'PDF' },
    });

    expect(await app.library.deleteDirectory('Home')).toEqual({ isKept: true });

    expect(app.files.listFilePaths()).toEqual(['Home/plan.pdf']);
  });
});
