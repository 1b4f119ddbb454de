import { millisecondsInDay } from 'date-fns/constants';
import { createListHarness, type ListHarness } from '../../tests/support/createListHarness';
import { createList, createTasks } from '../../tests/support/listFixtures';

const PATH = 'Kitchen.sheaf';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function launchWithKitchen() {
  return createListHarness({ files: { [PATH]: createList({ tasks: createTasks(['A']) }) } });
}

async function saveTask(app: ListHarness, title: string) {
  await app.addTask(app.getKey(PATH), title);
  await app.documents.flushPendingWrites();
}

function advanceDays(dayCount: number) {
  jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
}

async function restoreNewestVersion(app: ListHarness) {
  const [version] = await app.library.listEarlierVersions(app.getKey(PATH));
  return app.library.restoreEarlierVersion(app.getKey(PATH), String(version?.id));
}

async function restoreDeletedLists({ library }: ListHarness) {
  for (const { id } of await library.listDeletedLists()) await library.restoreDeletedList(id);
}

describe('earlier versions', () => {
  it("hold the content before each day's first edit", async () => {
    const app = await launchWithKitchen();

    await saveTask(app, 'B');
    await saveTask(app, 'C');
    advanceDays(2);
    await saveTask(app, 'D');

    expect(await app.readVersionTitles(app.getKey(PATH))).toEqual([['A', 'B', 'C'], ['A']]);
  });

  it('hold content that was replaced while the app was closed', async () => {
    const firstApp = await launchWithKitchen();

    firstApp.putList(PATH, { ...firstApp.getSavedList(PATH), tasks: [] });
    const app = await firstApp.relaunch();

    expect(await app.library.listEarlierVersions(app.getKey(PATH))).toMatchObject([
      { reason: 'replacedOutside', taskCount: 1 },
    ]);
  });

  it('are the last 20, also when the clock runs backward', async () => {
    const app = await launchWithKitchen();

    for (let dayIndex = 0; dayIndex < 22; dayIndex += 1) {
      advanceDays(-2);
      await saveTask(app, 'More');
    }

    const versions = await app.library.listEarlierVersions(app.getKey(PATH));
    expect([versions.length, versions[0]?.taskCount, versions[19]?.taskCount]).toEqual([20, 22, 3]);
  });

  it('restore a version and keep the content that it replaces', async () => {
    const app = await launchWithKitchen();
    await saveTask(app, 'B');

    await restoreNewestVersion(app);

    expect(app.getSavedTitles(PATH)).toEqual(['A']);
    expect(await app.readVersionTitles(app.getKey(PATH))).toEqual([['A', 'B'], ['A']]);
  });

  it('keep the lock when a version from before it is restored', async () => {
    const app = await launchWithKitchen();
    await app.documents.editList(app.getKey(PATH), (list) => ({ ...list, locked: true }));
    await app.documents.flushPendingWrites();

    await restoreNewestVersion(app);

    expect(app.getSavedList(PATH).locked).toBe(true);
  });

  it('restore the last readable content beside an unreadable file', async () => {
    const app = await launchWithKitchen();
    app.putList(PATH, '{');
    await app.library.refreshLibrary();

    await restoreNewestVersion(app);

    expect(app.getSavedTitles('Kitchen (2).sheaf')).toEqual(['A']);
    expect(app.files.getFileText(PATH)).toBe('{');
  });
});

describe('Recently deleted', () => {
  it('restores a list to a directory that is gone', async () => {
    const list = createList();
    const app = await createListHarness({ files: { [`Home/${PATH}`]: list } });
    await app.library.deleteDirectory('Home');

    await restoreDeletedLists(app);

    expect(app.getSavedList(`Home/${PATH}`)).toEqual(list);
    expect(await app.library.listDeletedLists()).toEqual([]);
  });

  it('restores a list beside a newer one with its name', async () => {
    const app = await launchWithKitchen();
    await app.library.deleteList(app.getKey(PATH));
    await app.library.createList('', 'Kitchen');

    await restoreDeletedLists(app);

    expect(app.getEntryPaths().map(app.getSavedTitles)).toEqual([['A'], []]);
  });

  it('restores an unreadable file byte for byte', async () => {
    const app = await createListHarness();
    app.files.putFile(PATH, Uint8Array.of(0xff, 0xfe, 0x7b));
    await app.library.refreshLibrary();
    await app.library.deleteList(app.getKey(PATH));

    await restoreDeletedLists(app);

    expect([...app.files.getFileBytes(PATH)]).toEqual([0xff, 0xfe, 0x7b]);
  });

  it('holds the edit that a delete listener makes', async () => {
    const app = await launchWithKitchen();
    app.library.addDeleteListener((listKey) => app.addTask(listKey, 'B'));

    await app.library.deleteList(app.getKey(PATH));
    await restoreDeletedLists(app);

    expect(app.getEntryPaths().map(app.getSavedTitles)).toEqual([['A', 'B']]);
  });

  it('holds both sides of a list that is deleted during a conflict', async () => {
    const firstApp = await launchWithKitchen();
    await firstApp.addTask(firstApp.getKey(PATH), 'Local');
    firstApp.addRemoteTask(PATH, 'Remote');

    await firstApp.library.deleteList(firstApp.getKey(PATH));
    const app = await firstApp.relaunch();
    await restoreDeletedLists(app);

    expect(app.getEntryPaths().map(app.getSavedTitles).sort()).toEqual([
      ['A', 'Local'],
      ['A', 'Remote'],
    ]);
  });

  it('deletes nothing when it cannot hold the list', async () => {
    const app = await launchWithKitchen();
    app.storage.privateFiles.behavior.isDiskFull = true;

    await expect(app.library.deleteList(app.getKey(PATH))).rejects.toThrow('diskFull');

    expect(app.files.listFilePaths()).toEqual([PATH]);
  });

  it.each([
    [30, 2],
    [31, 0],
  ])('after %i days leaves %i files in app storage', async (dayCount, expectedCount) => {
    const app = await launchWithKitchen();
    await app.library.deleteList(app.getKey(PATH));

    advanceDays(dayCount);
    await app.relaunch();
    await jest.advanceTimersByTimeAsync(0);

    const paths = app.storage.privateFiles.listFilePaths();
    expect(paths.filter((path) => path.startsWith('deleted/'))).toHaveLength(expectedCount);
  });
});
