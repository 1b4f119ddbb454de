import type { ListFile } from '@Domain/list';
import { serializeListFile } from '@Domain/listFile';
import { screen } from '@testing-library/react-native';
import type { FakeExternalFile } from '../../dev/fakeFileExchange';
import { createList, createTasks } from '../support/listFixtures';
import { renderApp, type RenderOptions, triggerEvent } from '../support/renderApp';

const ownList = createList({ name: 'Trip', tasks: createTasks(['Pack']) });
const receivedList = { ...ownList, tasks: createTasks(['Book a room']) };

function createFile(list: ListFile, name = 'Trip.sheaf') {
  return { name, content: serializeListFile(list) };
}

function getTitles({ tasks }: ListFile) {
  return tasks.map((task) => task.title).sort();
}

async function receiveFile(file: FakeExternalFile, options?: RenderOptions) {
  const app = await renderApp(options);
  await triggerEvent(() => app.fakes.fileExchange.receiveFile(file));
  return app;
}

describe('a new list', () => {
  it('is previewed without being saved', async () => {
    const { files } = await receiveFile(createFile(receivedList));

    expect(await screen.findByText('Book a room')).toBeOnTheScreen();
    expect(files.listFilePaths()).toEqual([]);
  });

  it('is previewed when it launches the app', async () => {
    await renderApp({
      prepareFakes: ({ fileExchange }) => fileExchange.receiveFile(createFile(receivedList)),
    });

    expect(await screen.findByText('Book a room')).toBeOnTheScreen();
  });

  it('is recognized without its extension', async () => {
    await receiveFile(createFile(receivedList, 'attachment.bin'));

    expect(await screen.findByRole('button', { name: 'Add to my lists' })).toBeOnTheScreen();
  });

  it('is saved and opened when added', async () => {
    const { pressButton, readSavedList } = await receiveFile(createFile(receivedList));

    await pressButton('Add to my lists');

    expect(await screen.findByRole('checkbox', { name: 'Book a room' })).toBeOnTheScreen();
    expect(await readSavedList('Trip.sheaf')).toEqual(receivedList);
  });

  it('has its temporary copy deleted once it is added', async () => {
    const { pressButton, fakes } = await receiveFile(createFile(receivedList));

    await pressButton('Add to my lists');

    expect(fakes.fileExchange.deletedCopyNames).toEqual(['Trip.sheaf']);
  });

  it('keeps its temporary copy and shows the cause when it cannot be saved', async () => {
    const { pressButton, files, fakes } = await receiveFile(createFile(receivedList));
    files.behavior.isDiskFull = true;

    await pressButton('Add to my lists');

    expect(await screen.findByText('There is no storage space left.')).toBeOnTheScreen();
    expect(fakes.fileExchange.deletedCopyNames).toEqual([]);
  });
});

describe('a list that the user has', () => {
  it('opens in place when it is the file in the location', async () => {
    const { files } = await receiveFile(createFile(ownList), { lists: [ownList] });

    expect(await screen.findByRole('checkbox', { name: 'Pack' })).toBeOnTheScreen();
    expect(files.listFilePaths()).toEqual(['Trip.sheaf']);
  });

  it('merges the tasks of both', async () => {
    const app = await receiveFile(createFile(receivedList), { lists: [ownList] });

    await app.pressButton('Merge');

    expect(getTitles(await app.readSavedList('Trip.sheaf'))).toEqual(['Book a room', 'Pack']);
  });

  it('keeps both as independent lists', async () => {
    const app = await receiveFile(createFile(receivedList), { lists: [ownList] });

    await app.pressButton('Keep both');

    expect(await app.readSavedList('Trip.sheaf')).toEqual(ownList);
    expect((await app.readSavedList('Trip (received).sheaf')).id).not.toBe(ownList.id);
  });
});

describe('locked content', () => {
  const lockedList = { ...ownList, locked: true };

  it.each([
    ['the file is locked', lockedList, []],
    ['it is a locked file in the location', lockedList, [lockedList]],
    ["the user's list with its id is locked", ownList, [lockedList]],
  ])('shows no task after canceled authentication when %s', async (_title, list, lists) => {
    const { fakes } = await receiveFile(createFile(list), {
      lists,
      prepareFakes: ({ authenticator }) => authenticator.setOutcome('canceled'),
    });

    expect(fakes.authenticator.getPromptCount()).toBe(1);
    expect(screen.queryByText('Pack', { includeHiddenElements: true })).toBeNull();
  });

  it('is previewed after authentication', async () => {
    await receiveFile(createFile(lockedList));

    expect(await screen.findByText('Pack')).toBeOnTheScreen();
  });

  it('passes its lock to a copy that is kept', async () => {
    const app = await receiveFile(createFile(receivedList), { lists: [lockedList] });

    await app.pressButton('Keep both');

    expect(await app.readSavedList('Trip (received).sheaf')).toMatchObject({ locked: true });
  });
});

it('names the cause when the file is damaged', async () => {
  await receiveFile({ name: 'Trip.sheaf', content: '' });

  expect(await screen.findByText("Can't read this list")).toBeOnTheScreen();
  expect(screen.getByText('The file is empty.')).toBeOnTheScreen();
});

it('refuses a file over the byte limit and names the limit', async () => {
  await receiveFile({ ...createFile(receivedList), byteCount: 32 * 1024 * 1024 + 1 });

  expect(await screen.findByText(/32 MB/)).toBeOnTheScreen();
});
