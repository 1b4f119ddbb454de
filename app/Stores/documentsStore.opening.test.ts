import { MAX_LIST_BYTES } from '@Domain/limits';
import { serializeListFile } from '@Domain/listFile';
import { createListHarness } from '../../tests/support/createListHarness';
import { createList, createTasks } from '../../tests/support/listFixtures';

const PATH = 'Kitchen.sheaf';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const validText = serializeListFile(createList({ tasks: createTasks(['Measure']) }));

describe.each([
  ['a zero-byte file', '', 'empty'],
  ['a file cut off halfway', validText.slice(0, validText.length / 2), 'invalidJson'],
  ['a newer format', '{ "formatVersion": 2 }', 'unsupportedVersion'],
])('%s', (_name, text, kind) => {
  const files = { 'Broken.sheaf': text, [PATH]: validText };

  it('opens as unreadable, with the cause', async () => {
    const app = await createListHarness({ files });

    const listKey = await app.openPath('Broken.sheaf');

    expect(app.getDocument(listKey)).toMatchObject({
      status: 'unreadable',
      error: { problem: { kind } },
    });
  });

  it('refuses an edit and keeps its bytes', async () => {
    const app = await createListHarness({ files });

    await expect(app.addTask(app.getKey('Broken.sheaf'), 'Paint')).rejects.toThrow();
    await app.documents.flushPendingWrites();

    expect(app.files.getFileText('Broken.sheaf')).toBe(text);
  });

  it('is exported byte for byte', async () => {
    const app = await createListHarness({ files });

    const bytes = await app.documents.readListBytes(app.getKey('Broken.sheaf'));

    expect(Buffer.from(bytes).toString()).toBe(text);
  });

  it('does not affect other lists', async () => {
    const { library } = await createListHarness({ files });

    expect(library.getState().entries.map(({ status }) => status)).toEqual(['unreadable', 'ready']);
  });
});

it('refuses a file past the byte limit without reading it', async () => {
  const app = await createListHarness({ files: { [PATH]: ' '.repeat(MAX_LIST_BYTES + 1) } });

  expect(app.getEntry(PATH).error).toMatchObject({ problem: { kind: 'tooLarge' } });
  expect(app.files.operations).not.toContainEqual({ method: 'readText', path: PATH });
});

it('opens an unreadable file once it is repaired', async () => {
  const app = await createListHarness({ files: { [PATH]: '' } });
  const listKey = await app.openPath(PATH);

  app.putList(PATH, validText);
  await app.library.refreshLibrary();

  expect(app.getDocument(listKey).status).toBe('ready');
});

it('keeps an edit, and the file, when the file becomes unreadable before the write', async () => {
  const app = await createListHarness({ files: { [PATH]: validText } });
  await app.addTask(app.getKey(PATH), 'Paint');

  app.putList(PATH, '{');
  await app.documents.flushPendingWrites();
  const relaunchedApp = await app.relaunch();

  expect(app.files.getFileText(PATH)).toBe('{');
  expect(await relaunchedApp.readTitles(relaunchedApp.getKey(PATH))).toEqual(['Measure', 'Paint']);
});

it('keeps unknown keys in an edit that is written after a relaunch', async () => {
  const app = await createListHarness({
    files: { [PATH]: validText.replace('"title"', '"label": "red", "title"') },
  });
  await app.addTask(app.getKey(PATH), 'Paint');
  app.files.behavior.isUnreachable = true;
  await app.documents.flushPendingWrites();

  app.files.behavior.isUnreachable = false;
  await app.relaunch();

  expect(app.getSavedList(PATH).tasks).toMatchObject([{ label: 'red' }, { title: 'Paint' }]);
});

it('drops the content from state when the last screen closes the list', async () => {
  const app = await createListHarness({ files: { [PATH]: validText } });
  const closeList = app.documents.openList(app.getKey(PATH));
  await jest.advanceTimersByTimeAsync(0);

  closeList();

  expect(app.documents.getState().documents).toEqual({});
});

it('opens an unknown key as missing', async () => {
  const app = await createListHarness();

  app.documents.openList('unknown');

  expect(app.getDocument('unknown')).toEqual({ status: 'missing' });
});

describe('a file that is not downloaded', () => {
  async function launchWithPlaceholder() {
    const app = await createListHarness();
    app.putList(`Home/${PATH}`, validText);
    app.files.setDownloaded(`Home/${PATH}`, false);
    await app.library.refreshLibrary();
    return { app, listKey: app.getKey(`Home/${PATH}`) };
  }

  it('shows under its name', async () => {
    const { app } = await launchWithPlaceholder();

    expect(app.library.getState().entries).toMatchObject([
      { name: 'Kitchen', status: 'notDownloaded' },
    ]);
  });

  it('is not overwritten by a new list with its name', async () => {
    const { app } = await launchWithPlaceholder();

    await app.library.createList('Home', 'Kitchen');

    expect(app.files.listFilePaths()).toEqual(['Home/Kitchen (2).sheaf', 'Home/Kitchen.sheaf']);
  });

  it('is neither deleted nor moved', async () => {
    const { app, listKey } = await launchWithPlaceholder();

    await Promise.allSettled([
      app.library.deleteList(listKey),
      app.library.moveList(listKey, ''),
      app.library.renameDirectory('Home', 'House'),
      app.library.deleteDirectory('Home'),
    ]);

    expect(app.files.listFilePaths()).toEqual(['Home/Kitchen.sheaf']);
  });

  it('is ready after it has downloaded', async () => {
    const { app } = await launchWithPlaceholder();

    app.files.setDownloaded(`Home/${PATH}`, true);
    await app.library.refreshLibrary();

    expect(app.getEntry(`Home/${PATH}`).status).toBe('ready');
  });
});
