import { APP_STORAGE_ROOT } from '@Services/Storage/storage';
import { CLOUD_LOCATION, createFakeStorage } from '../../dev/fakeStorage';
import { createListHarness } from '../../tests/support/createListHarness';
import { createList, createTasks } from '../../tests/support/listFixtures';

const PATH = 'Kitchen.sheaf';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const APP_LOCATION = { storageRoot: APP_STORAGE_ROOT, storageName: null };
const MOVE = { shouldMoveLists: true };
const NO_MOVE = { shouldMoveLists: false };

function launchWithKitchen() {
  return createListHarness({ files: { [PATH]: createList({ tasks: createTasks(['Measure']) }) } });
}

describe('switching without moving', () => {
  it('shows the lists of the new location and saves pending edits to the previous one', async () => {
    const app = await launchWithKitchen();
    app.storage.cloudFiles.putFile('Trip.sheaf', '');
    await app.addTask(app.getKey(PATH), 'Paint');

    await app.library.switchLocation(CLOUD_LOCATION, NO_MOVE);

    expect(app.getEntryPaths()).toEqual(['Trip.sheaf']);
    expect(app.getSavedTitles(PATH)).toEqual(['Measure', 'Paint']);
  });

  it('keeps an unsaved edit for its own location', async () => {
    const app = await launchWithKitchen();
    app.files.behavior.isUnreachable = true;
    await app.addTask(app.getKey(PATH), 'Paint');

    await app.library.switchLocation(CLOUD_LOCATION, NO_MOVE);
    app.files.behavior.isUnreachable = false;
    await (await app.relaunch()).library.switchLocation(APP_LOCATION, NO_MOVE);

    expect(app.storage.cloudFiles.listFilePaths()).toEqual([]);
    expect(app.getSavedTitles(PATH)).toEqual(['Measure', 'Paint']);
  });
});

describe('switching and moving', () => {
  it('moves readable and unreadable lists with their directories, and nothing else', async () => {
    const app = await createListHarness({
      files: { [`Home/${PATH}`]: createList(), 'Broken.sheaf': '{', 'plan.pdf': 'PDF' },
    });

    await app.library.switchLocation(CLOUD_LOCATION, MOVE);

    expect(app.getEntryPaths()).toEqual(['Broken.sheaf', `Home/${PATH}`]);
    expect(app.storage.appFiles.listPaths()).toEqual(['plan.pdf']);
  });

  it('reports progress', async () => {
    const app = await launchWithKitchen();
    const onProgress = jest.fn();

    await app.library.switchLocation(CLOUD_LOCATION, { ...MOVE, onProgress });

    expect(onProgress.mock.calls).toEqual([
      [0, 1],
      [1, 1],
    ]);
  });

  it('overwrites no file in the target, and the last list follows', async () => {
    const app = await launchWithKitchen();
    app.library.setLastList(app.getKey(PATH));
    app.storage.cloudFiles.putFile(PATH, 'other');

    await app.library.switchLocation(CLOUD_LOCATION, MOVE);

    expect(app.storage.cloudFiles.getFileText(PATH)).toBe('other');
    expect(app.settings.getState().lastListPath).toBe('Kitchen (2).sheaf');
  });

  it('names a list that is not downloaded and leaves it', async () => {
    const app = await launchWithKitchen();
    app.files.setDownloaded(PATH, false);

    const result = await app.library.switchLocation(CLOUD_LOCATION, MOVE);

    expect(result).toEqual({ skippedNames: ['Kitchen'] });
    expect(app.files.listFilePaths()).toEqual([PATH]);
  });

  it('keeps a source that was edited after it was copied', async () => {
    const app = await launchWithKitchen();
    const listKey = await app.openPath(PATH);
    const onProgress = (copiedCount: number) => copiedCount === 1 && app.addTask(listKey, 'Paint');

    const result = await app.library.switchLocation(CLOUD_LOCATION, { ...MOVE, onProgress });

    expect(result).toEqual({ skippedNames: ['Kitchen'] });
    expect(app.getSavedTitles(PATH)).toEqual(['Measure', 'Paint']);
  });

  it('stays in the previous location when a copy differs from its source', async () => {
    const app = await launchWithKitchen();
    jest.spyOn(app.storage.cloudFiles, 'readBytes').mockResolvedValue(new Uint8Array());

    await expect(app.library.switchLocation(CLOUD_LOCATION, MOVE)).rejects.toThrow('failed');

    expect(app.settings.getState().storageRoot).toBe(APP_STORAGE_ROOT);
    expect(app.getSavedTitles(PATH)).toEqual(['Measure']);
  });

  it('deletes nothing when both locations are the same directory', async () => {
    const storage = createFakeStorage();
    storage.openLocation = () => storage.appFiles;
    const app = await createListHarness({ storage, files: { [PATH]: createList() } });

    await app.library.switchLocation(CLOUD_LOCATION, MOVE);

    expect(app.files.listFilePaths()).toEqual([PATH]);
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
    'shows the list after a kill at step %i',
    async (stepIndex) => {
      const firstApp = await launchWithKitchen();
      firstApp.storage.cloudFiles.behavior.hasAtomicWrite = false;
      firstApp.storage.interruptAtStep(stepIndex);

      void firstApp.library.switchLocation(CLOUD_LOCATION, MOVE);
      await jest.advanceTimersByTimeAsync(0);
      const app = await firstApp.relaunch();

      expect(await app.readTitles(app.getKey(PATH))).toEqual(['Measure']);
    },
  );
});
