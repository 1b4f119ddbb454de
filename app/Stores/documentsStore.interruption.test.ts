import { CLOUD_LOCATION } from '../../dev/fakeStorage';
import { createListHarness } from '../../tests/support/createListHarness';
import { createList, createTasks } from '../../tests/support/listFixtures';

const PATH = 'Kitchen.sheaf';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const IN_PLACE_LOCATION = {
  name: 'a picked directory written in place',
  settings: CLOUD_LOCATION,
  hasAtomicWrite: false,
};
const LOCATIONS = [
  { name: 'the app directory', settings: {}, hasAtomicWrite: true },
  { name: 'a picked directory written atomically', settings: CLOUD_LOCATION, hasAtomicWrite: true },
  IN_PLACE_LOCATION,
];

async function launchAndEdit({ settings, hasAtomicWrite }: (typeof LOCATIONS)[number]) {
  const files = { [PATH]: createList({ tasks: createTasks(['Old']) }) };
  const app = await createListHarness({ files, settings });
  app.files.behavior.hasAtomicWrite = hasAtomicWrite;
  await app.addTask(app.getKey(PATH), 'Néw');
  return app;
}

/** Returns one app per step of a save, each killed just before that step. */
async function interruptEachStep(location: (typeof LOCATIONS)[number]) {
  const interruptedApps = [];
  for (;;) {
    const app = await launchAndEdit(location);
    app.storage.interruptAtStep(interruptedApps.length);
    await jest.advanceTimersByTimeAsync(500);
    if (!app.storage.isInterrupted()) return interruptedApps;
    interruptedApps.push(app);
  }
}

describe.each(LOCATIONS)('a save interrupted at each step in $name', (location) => {
  it('leaves the whole list after a relaunch, old or new', async () => {
    const outcomes = new Set<string>();

    for (const interruptedApp of await interruptEachStep(location)) {
      const app = await interruptedApp.relaunch();
      expect(app.documents.getState().documents).toEqual({});
      outcomes.add(app.getSavedTitles(PATH).join());
    }

    expect([...outcomes]).toEqual(['Old', 'Old,Néw']);
  });
});

describe('a half-written file', () => {
  async function leaveHalfWrittenFile() {
    const app = await launchAndEdit(IN_PLACE_LOCATION);
    app.files.behavior.isDiskFull = true;
    await app.documents.flushPendingWrites();
    app.files.behavior.isDiskFull = false;
    return app;
  }

  it('is rewritten with the edits made offline since', async () => {
    const firstApp = await leaveHalfWrittenFile();
    firstApp.files.behavior.isUnreachable = true;
    const offlineApp = await firstApp.relaunch();
    await offlineApp.addTask(offlineApp.getKey(PATH), 'Offline');
    await offlineApp.documents.flushPendingWrites();

    offlineApp.files.behavior.isUnreachable = false;
    const app = await offlineApp.relaunch();

    expect(app.getSavedTitles(PATH)).toEqual(['Old', 'Néw', 'Offline']);
  });

  it.each<[string, (bytes: Buffer) => Buffer]>([
    ['ends inside a character', (bytes) => bytes.subarray(0, bytes.indexOf('é') + 1)],
    ['has the old tail', (bytes) => Buffer.concat([bytes, Buffer.from('  ]\n}\n')])],
  ])('is rewritten when it %s', async (_name, corruptBytes) => {
    const app = await leaveHalfWrittenFile();
    const bytes = Buffer.from(await app.documents.readListBytes(app.getKey(PATH)));

    app.files.putFile(PATH, corruptBytes(bytes));
    await app.relaunch();

    expect(app.getSavedTitles(PATH)).toEqual(['Old', 'Néw']);
  });

  it('is rewritten where it was moved to', async () => {
    const app = await leaveHalfWrittenFile();

    app.files.movePath(PATH, 'Renamed.sheaf');
    await app.relaunch();

    expect(app.files.listFilePaths()).toEqual(['Renamed.sheaf']);
    expect(app.getSavedTitles('Renamed.sheaf')).toEqual(['Old', 'Néw']);
  });

  it('is not confused with an outdated copy after a move', async () => {
    const firstApp = await leaveHalfWrittenFile();
    const list = await firstApp.documents.readList(firstApp.getKey(PATH));

    firstApp.files.movePath(PATH, 'Renamed.sheaf');
    firstApp.putList('Kitchen copy.sheaf', { ...list, tasks: [] });
    const app = await firstApp.relaunch();

    expect(app.getSavedTitles('Renamed.sheaf')).toEqual(['Old', 'Néw']);
  });

  it('is not confused with an unrelated empty file after a deletion', async () => {
    const app = await leaveHalfWrittenFile();

    app.files.removePath(PATH);
    app.putList('Garden.sheaf', '');
    await app.relaunch();

    expect(app.files.getFileText('Garden.sheaf')).toBe('');
  });

  it('is a conflict when another device has replaced it', async () => {
    const firstApp = await leaveHalfWrittenFile();
    const list = await firstApp.documents.readList(firstApp.getKey(PATH));

    firstApp.putList(PATH, { ...list, tasks: createTasks(['Remote']) });
    const app = await firstApp.relaunch();

    expect(app.getDocument(app.getKey(PATH))).toMatchObject({ conflict: { canMerge: true } });
    expect(app.getSavedTitles(PATH)).toEqual(['Remote']);
  });
});
