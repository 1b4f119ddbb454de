import type { ListFile } from '@Domain/list';
import { createListHarness } from '../../tests/support/createListHarness';
import { createList, createTasks } from '../../tests/support/listFixtures';

const PATH = 'Kitchen.sheaf';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function openKitchen(overrides: Partial<ListFile> = {}) {
  const list = createList({ tasks: createTasks(['Base']), ...overrides });
  const app = await createListHarness({ files: { [PATH]: list } });
  return { app, listKey: await app.openPath(PATH) };
}

async function createConflict() {
  const { app, listKey } = await openKitchen();
  await app.addTask(listKey, 'Local');
  app.addRemoteTask(PATH, 'Remote');
  await app.documents.saveList(listKey);
  return { app, listKey };
}

describe('detection', () => {
  it('summarizes both sides and leaves the file as it is', async () => {
    const { app, listKey } = await createConflict();

    expect(app.getDocument(listKey)).toMatchObject({
      conflict: {
        canMerge: true,
        localChanges: { addedCount: 1 },
        remoteChanges: { addedCount: 1 },
      },
    });
    expect(app.getSavedTitles(PATH)).toEqual(['Base', 'Remote']);
  });

  it('detects an edit whose updatedAt is older than the loaded one', async () => {
    const { app, listKey } = await openKitchen({ updatedAt: '2030-01-01T00:00:00.000Z' });

    app.putList(PATH, {
      ...app.getSavedList(PATH),
      tasks: [],
      updatedAt: '2027-01-09T10:00:00.000Z',
    });
    await app.addTask(listKey, 'Local');
    await app.documents.saveList(listKey);

    expect(app.getDocument(listKey)).toMatchObject({
      conflict: { remoteChanges: { deletedCount: 1 } },
    });
  });

  it('offers no merge on foreground when only the file of the open list changed', async () => {
    const { app, listKey } = await openKitchen();

    app.addRemoteTask(PATH, 'Remote');
    app.lifecycle.setPhase('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getDocument(listKey)).toMatchObject({ conflict: { canMerge: false } });
  });

  it('loads the new content of a list that is not open', async () => {
    const app = await createListHarness({ files: { [PATH]: createList() } });

    app.addRemoteTask(PATH, 'Remote');
    const listKey = await app.openPath(PATH);

    expect(app.getDocument(listKey)).toMatchObject({
      conflict: null,
      list: { tasks: [{ title: 'Remote' }] },
    });
  });

  it('ignores a text editor that only changed the formatting', async () => {
    const { app, listKey } = await openKitchen();

    app.putList(PATH, `\uFEFF${app.files.getFileText(PATH).replaceAll('\n', '\r\n')}`);
    await app.addTask(listKey, 'Local');
    await app.documents.saveList(listKey);

    expect(app.getSavedTitles(PATH)).toEqual(['Base', 'Local']);
  });

  it('shows an unresolved conflict again after a relaunch', async () => {
    const app = await (await createConflict()).app.relaunch();

    expect(app.getDocument(app.getKey(PATH))).toMatchObject({ conflict: { canMerge: true } });
  });
});

describe.each([
  ['reload', ['Base', 'Remote'], [['Base', 'Local']]],
  ['keepMine', ['Base', 'Local'], [['Base', 'Remote']]],
  [
    'merge',
    ['Base', 'Local', 'Remote'],
    [
      ['Base', 'Remote'],
      ['Base', 'Local'],
    ],
  ],
] as const)('%s', (resolution, expectedTitles, expectedVersions) => {
  it(`leaves ${expectedTitles.join(', ')} in the file and on screen`, async () => {
    const { app, listKey } = await createConflict();

    await app.documents.resolveConflict(listKey, resolution);

    expect(app.getSavedTitles(PATH)).toEqual(expectedTitles);
    expect(app.getDocument(listKey)).toMatchObject({
      list: app.getSavedList(PATH),
      conflict: null,
    });
  });

  it('keeps the replaced content as earlier versions', async () => {
    const { app, listKey } = await createConflict();

    await app.documents.resolveConflict(listKey, resolution);

    expect(await app.readVersionTitles(listKey)).toEqual([...expectedVersions, ['Base']]);
  });

  it('stays resolved after a relaunch', async () => {
    const { app, listKey } = await createConflict();

    await app.documents.resolveConflict(listKey, resolution);

    expect((await app.relaunch()).documents.getState().documents).toEqual({});
  });

  it('keeps an edit made while it runs', async () => {
    const { app, listKey } = await createConflict();
    app.storage.privateFiles.behavior.writeDelayMs = 10;

    void app.documents.resolveConflict(listKey, resolution);
    await jest.advanceTimersByTimeAsync(5);
    await app.addTask(listKey, 'Late');
    await jest.advanceTimersByTimeAsync(1000);

    expect(app.getSavedTitles(PATH).sort()).toEqual([...expectedTitles, 'Late'].sort());
  });

  it('changes nothing when the replaced content cannot be kept', async () => {
    const { app, listKey } = await createConflict();
    const previousState = app.getDocument(listKey);
    app.storage.privateFiles.behavior.isDiskFull = true;

    await expect(app.documents.resolveConflict(listKey, resolution)).rejects.toThrow('diskFull');

    expect(app.getDocument(listKey)).toBe(previousState);
  });

  it.each(['local', 'remote'])('keeps the lock of the %s side', async (lockedSide) => {
    const { app, listKey } = await openKitchen({ locked: lockedSide === 'local' });
    app.putList(PATH, { ...app.getSavedList(PATH), locked: lockedSide === 'remote' });
    await app.library.refreshLibrary();

    await app.documents.resolveConflict(listKey, resolution);

    expect(app.getSavedList(PATH).locked).toBe(true);
  });
});

it('asks again when the file changed once more before the choice', async () => {
  const { app, listKey } = await createConflict();

  app.addRemoteTask(PATH, 'Second remote');
  await app.documents.resolveConflict(listKey, 'keepMine');

  expect(app.getSavedTitles(PATH)).toEqual(['Base', 'Remote', 'Second remote']);
  expect(app.getDocument(listKey)).toMatchObject({ conflict: { canMerge: true } });
});
