import { serializeListFile } from '@Domain/listFile';
import { screen } from '@testing-library/react-native';
import { createList, createTasks } from '../support/listFixtures';
import { getRowSubtitle, queryButton, renderLists } from '../support/listsDriver';

const home = createList({ name: 'Home', tasks: createTasks(['Buy paint']) });

describe.each([
  ['a zero-byte file', '', 'The file is empty.'],
  ['a truncated file', serializeListFile(home).slice(0, 200), /^The file is cut off/],
])('%s', (_, text, expectedCause) => {
  const seed = { lists: [createList()], files: { 'Home.sheaf': text } };

  it('is the only list marked as unreadable', async () => {
    await renderLists(seed);

    expect(['Home', 'Kitchen'].map(getRowSubtitle)).toEqual(["Can't read this list", 'No tasks']);
  });

  it('opens on its cause and stays unchanged', async () => {
    const app = await renderLists(seed);

    await app.pressButtons('Home');

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(app.files.getFileText('Home.sheaf')).toBe(text);
  });
});

describe('a list that is not downloaded', () => {
  const seed = {
    location: 'cloud' as const,
    lists: [home],
    prepareFakes: ({ storage }) => storage.cloudFiles.setDownloaded('Home.sheaf', false),
  };

  it('is marked, and has no menu', async () => {
    await renderLists(seed);

    expect(getRowSubtitle('Home')).toBe('Not downloaded');
    expect(queryButton('Options for Home')).not.toBeOnTheScreen();
  });

  it('is not overwritten by a new list with its name', async () => {
    const app = await renderLists(seed);

    await app.pressButtons('Create', 'List');
    await app.submitName('Home');

    expect(await app.readSavedList('Home.sheaf')).toEqual(home);
    expect(app.files.listFilePaths()).toEqual(['Home (2).sheaf', 'Home.sheaf']);
  });

  it('becomes available on Check again once it has arrived', async () => {
    const app = await renderLists(seed);
    app.files.setDownloaded('Home.sheaf', true);

    await app.pressButtons('Home', 'Check again');

    expect(getRowSubtitle('Home')).toBe('1 task');
  });
});

describe("a sync tool's conflict copy", () => {
  const copyPath = 'Home.sync-conflict-20270109-101500-ABCDEFG.sheaf';
  const seed = {
    lists: [home],
    files: { [copyPath]: { ...home, tasks: createTasks(['Order tiles']) } },
  };

  it('merges into the original', async () => {
    const app = await renderLists(seed);

    await app.pressButtons('Merge');

    expect(getRowSubtitle('Home')).toBe('2 tasks');
    expect(app.files.listFilePaths()).toEqual(['Home.sheaf']);
  });

  it('becomes an independent list on Keep both', async () => {
    const app = await renderLists(seed);

    await app.pressButtons('Keep both');

    expect((await app.readSavedList(copyPath)).id).not.toBe(home.id);
    expect(queryButton('Merge')).not.toBeOnTheScreen();
  });
});

describe('an unreachable location', () => {
  async function renderUnreachable(lists) {
    const app = await renderLists({ location: 'cloud', lists });
    app.files.behavior.isUnreachable = true;
    await app.relaunchApp();
    return app;
  }

  it('shows its local copies under "Location unavailable"', async () => {
    await renderUnreachable([home]);

    expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
    expect(getRowSubtitle('Home')).toBe('1 task');
  });

  it('is not presented as empty when it has no local copies', async () => {
    await renderUnreachable([]);

    expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('No lists yet')).not.toBeOnTheScreen();
  });

  it('recovers on Retry', async () => {
    const app = await renderUnreachable([home]);
    app.files.behavior.isUnreachable = false;

    await app.pressButtons('Retry');

    expect(screen.queryByText('Location unavailable')).not.toBeOnTheScreen();
  });
});
