import { MAX_TASK_COUNT } from '@Domain/limits';
import { createListHarness, type ListHarness } from '../../tests/support/createListHarness';
import { createList, createTask, createTasks } from '../../tests/support/listFixtures';

const PATH = 'Kitchen.sheaf';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function openKitchen(tasks = createTasks(['Measure'])) {
  const app = await createListHarness({ files: { [PATH]: createList({ tasks }) } });
  return { app, listKey: await app.openPath(PATH) };
}

function countWrites(app: ListHarness) {
  return app.files.operations.filter(({ method }) => method === 'writeText').length;
}

describe('editList', () => {
  it('updates a loaded list synchronously', async () => {
    const { app, listKey } = await openKitchen([]);

    void app.addTask(listKey, 'Paint');

    expect(app.getDocument(listKey)).toMatchObject({ list: { tasks: [{ title: 'Paint' }] } });
  });

  it('applies edits in order to a list that must load first', async () => {
    const app = await createListHarness({ files: { [PATH]: createList() } });

    void app.addTask(app.getKey(PATH), 'Sand');
    void app.addTask(app.getKey(PATH), 'Paint');
    await app.documents.flushPendingWrites();

    expect(app.getSavedTitles(PATH)).toEqual(['Sand', 'Paint']);
  });

  it('sets updatedAt', async () => {
    jest.setSystemTime(new Date('2027-03-01T08:00:00.000Z'));
    const { app, listKey } = await openKitchen();

    await app.addTask(listKey, 'Paint');
    await app.documents.saveList(listKey);

    expect(app.getSavedList(PATH).updatedAt).toBe('2027-03-01T08:00:00.000Z');
  });

  it('updates the summary after the edit, before the write', async () => {
    const { app, listKey } = await openKitchen();

    await app.addTask(listKey, 'Paint');
    await jest.advanceTimersByTimeAsync(100);

    expect(app.getEntry(PATH).summary?.taskCount).toBe(2);
  });

  it('refuses an edit that would make the file unreadable', async () => {
    const { app, listKey } = await openKitchen();

    await expect(app.addTask(listKey, '')).rejects.toThrow('Invalid value');

    expect(await app.readTitles(listKey)).toEqual(['Measure']);
  });

  it('refuses a task past the task limit', async () => {
    const tasks = Array.from({ length: MAX_TASK_COUNT }, (_, index) =>
      createTask({ id: `${index}` }),
    );
    const { app, listKey } = await openKitchen(tasks);

    await expect(app.addTask(listKey, 'Paint')).rejects.toThrow('at most 50000 tasks');
  });
});

describe('writing', () => {
  it('writes nothing when a list is opened or an update changes nothing', async () => {
    const { app, listKey } = await openKitchen();

    await app.documents.editList(listKey, (list) => list);
    await jest.advanceTimersByTimeAsync(1000);

    expect(countWrites(app)).toBe(0);
  });

  it('makes one write, 500 ms after the last edit of a burst', async () => {
    const { app, listKey } = await openKitchen();

    for (const title of ['Sand', 'Prime', 'Paint']) {
      await app.addTask(listKey, title);
      await jest.advanceTimersByTimeAsync(499);
    }
    expect(countWrites(app)).toBe(0);
    await jest.advanceTimersByTimeAsync(1);

    expect(countWrites(app)).toBe(1);
    expect(app.getSavedTitles(PATH)).toEqual(['Measure', 'Sand', 'Prime', 'Paint']);
  });

  it.each(['background', 'inactive'] as const)('writes at once in phase %s', async (phase) => {
    const { app, listKey } = await openKitchen();

    await app.addTask(listKey, 'Paint');
    await jest.advanceTimersByTimeAsync(100);
    app.lifecycle.setPhase(phase);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getSavedTitles(PATH)).toEqual(['Measure', 'Paint']);
  });

  it('saves 10 edits in order, with no conflict, when each write takes 2 s', async () => {
    const { app, listKey } = await openKitchen([]);
    app.files.behavior.writeDelayMs = 2000;
    const titles = Array.from({ length: 10 }, (_, index) => `Task ${index}`);

    for (const title of titles) {
      await app.addTask(listKey, title);
      await jest.advanceTimersByTimeAsync(600);
      expect(app.getDocument(listKey)).toMatchObject({ conflict: null, saveError: null });
    }
    await jest.advanceTimersByTimeAsync(4000);

    expect(app.getSavedTitles(PATH)).toEqual(titles);
  });

  it('keeps an edit when the app is backgrounded and killed during a slow write', async () => {
    const { app, listKey } = await openKitchen([]);
    app.files.behavior.writeDelayMs = 60_000;
    await app.addTask(listKey, 'Sand');
    await jest.advanceTimersByTimeAsync(600);
    await app.addTask(listKey, 'Paint');

    app.lifecycle.setPhase('background');
    await jest.advanceTimersByTimeAsync(0);
    app.files.behavior.writeDelayMs = 0;
    await app.relaunch();

    expect(app.getSavedTitles(PATH)).toEqual(['Sand', 'Paint']);
  });

  it('leaves one task after 9 of 10 are deleted in a location written in place', async () => {
    const { app, listKey } = await openKitchen(createTasks([...'ABCDEFGHIJ']));
    app.files.behavior.hasAtomicWrite = false;

    await app.documents.editList(listKey, (list) => ({ ...list, tasks: list.tasks.slice(9) }));
    await app.documents.saveList(listKey);

    expect(app.getSavedTitles(PATH)).toEqual(['J']);
  });
});

describe('a full disk', () => {
  async function failWrite() {
    const { app, listKey } = await openKitchen();
    app.files.behavior.isDiskFull = true;
    await app.addTask(listKey, 'Paint');
    await jest.advanceTimersByTimeAsync(500);
    app.files.behavior.isDiskFull = false;
    return { app, listKey };
  }

  it('leaves the old content and shows the list as not saved', async () => {
    const { app, listKey } = await failWrite();

    expect(app.getSavedTitles(PATH)).toEqual(['Measure']);
    expect(app.getDocument(listKey)).toMatchObject({ saveError: { code: 'diskFull' } });
  });

  it.each<[string, (app: ListHarness) => Promise<unknown>]>([
    ['on retrySave', (app) => app.documents.retrySave(app.getKey(PATH))],
    ['after 30 s', () => jest.advanceTimersByTimeAsync(30_000)],
    ['on refresh', (app) => app.library.refreshLibrary()],
    ['after a relaunch', (app) => app.relaunch()],
  ])('saves the edit %s', async (_name, retry) => {
    const { app } = await failWrite();

    await retry(app);

    expect(app.getSavedTitles(PATH)).toEqual(['Measure', 'Paint']);
  });

  it('rejects saveList when app storage is full too', async () => {
    const { app, listKey } = await openKitchen();
    app.files.behavior.isDiskFull = true;
    app.storage.privateFiles.behavior.isDiskFull = true;

    await app.addTask(listKey, 'Paint');

    await expect(app.documents.saveList(listKey)).rejects.toMatchObject({ code: 'diskFull' });
  });

  it('still writes the file when only app storage is full', async () => {
    const { app, listKey } = await openKitchen();
    app.storage.privateFiles.behavior.isDiskFull = true;

    await app.addTask(listKey, 'Paint');
    await app.documents.saveList(listKey);

    expect(app.getSavedTitles(PATH)).toEqual(['Measure', 'Paint']);
  });
});
