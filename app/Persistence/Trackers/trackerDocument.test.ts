import { type Habit, setCheckinCount } from '@Domain/habit';
import { HABIT_FORMAT } from '@Domain/trackerFile';
import { createFakeKeyValueStore } from '../../../dev/fakeKeyValueStore';
import { createFakeLifecycle } from '../../../dev/fakeLifecycle';
import { createFakeStorage } from '../../../dev/fakeStorage';
import { createHabit } from '../../../tests/support/trackerFixtures';
import { createTrackerDocument } from './trackerDocument';

const habit = createHabit();

function serializeHabits(...items: Habit[]) {
  return HABIT_FORMAT.serializeFile({ items });
}

async function createHarness(text = serializeHabits(habit)) {
  jest.useFakeTimers();
  const services = {
    storage: createFakeStorage(),
    keyValueStore: createFakeKeyValueStore(),
    lifecycle: createFakeLifecycle(),
  };
  const files = services.storage.privateFiles;
  files.putFile('habits.json', text);

  async function launchDocument() {
    const document = createTrackerDocument(HABIT_FORMAT, services, () => undefined);
    const stopDocument = document.startEffects();
    await jest.advanceTimersByTimeAsync(0);
    return { document, stopDocument };
  }

  const { document, stopDocument } = await launchDocument();
  return {
    ...services,
    files,
    document,
    renameHabit: async (name: string, elapsedMs = 500) => {
      document.editItem(habit.id, (item) => ({ ...item, name }));
      await jest.advanceTimersByTimeAsync(elapsedMs);
    },
    relaunchDocument: () => {
      stopDocument();
      return launchDocument();
    },
    getSavedHabits: () => HABIT_FORMAT.parseFile(files.getFileText('habits.json')).items,
    countWrites: () => files.operations.filter(({ method }) => method === 'writeText').length,
  };
}

describe('saving', () => {
  it('writes nothing without an edit', async () => {
    const { lifecycle, countWrites } = await createHarness();

    lifecycle.setPhase('background');
    await jest.advanceTimersByTimeAsync(1000);

    expect(countWrites()).toBe(0);
  });

  it('writes once for a burst of edits', async () => {
    const { renameHabit, countWrites } = await createHarness();

    await renameHabit('Run', 400);
    await renameHabit('Swim', 400);
    await renameHabit('Row');

    expect(countWrites()).toBe(1);
  });

  it('ends with the last edit when an earlier write is slower', async () => {
    const { files, renameHabit, getSavedHabits } = await createHarness();

    files.behavior.writeDelayMs = 2000;
    await renameHabit('Run');
    files.behavior.writeDelayMs = 0;
    await renameHabit('Swim', 3000);

    expect(getSavedHabits()).toMatchObject([{ name: 'Swim' }]);
  });
});

describe('after a failed write', () => {
  async function createFailedWrite() {
    const harness = await createHarness();
    harness.files.behavior.isDiskFull = true;
    await harness.renameHabit('Run');
    harness.files.behavior.isDiskFull = false;
    return harness;
  }

  it('leaves the old content intact', async () => {
    const { getSavedHabits } = await createFailedWrite();

    expect(getSavedHabits()).toEqual([habit]);
  });

  it('retries on foreground', async () => {
    const { lifecycle, getSavedHabits } = await createFailedWrite();

    lifecycle.setPhase('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(getSavedHabits()).toMatchObject([{ name: 'Run' }]);
  });

  it('retries after a relaunch', async () => {
    const { relaunchDocument, getSavedHabits } = await createFailedWrite();

    await relaunchDocument();

    expect(getSavedHabits()).toMatchObject([{ name: 'Run' }]);
  });

  it('never repeats the failed write over a later one', async () => {
    const { renameHabit, relaunchDocument, getSavedHabits } = await createFailedWrite();

    await renameHabit('Swim');
    await relaunchDocument();

    expect(getSavedHabits()).toMatchObject([{ name: 'Swim' }]);
  });
});

describe('an unreadable file', () => {
  const text = '{ "formatVersion": 7 }';

  it('refuses an edit and stays untouched', async () => {
    const { document, files } = await createHarness(text);

    expect(() => document.addItem(habit)).toThrow('Unsupported formatVersion');
    await jest.advanceTimersByTimeAsync(1000);
    expect(files.getFileText('habits.json')).toBe(text);
  });

  it.each([
    ['holds no items', serializeHabits(), 'Unsupported formatVersion'],
    ['is unreadable too', '{', 'Invalid JSON'],
  ])('stays in place when the restored file %s', async (_title, restoredText, expectedMessage) => {
    const { document, files } = await createHarness(text);

    await expect(document.restoreFile(restoredText)).rejects.toThrow(expectedMessage);
    expect(files.getFileText('habits.json')).toBe(text);
  });

  it('is exported byte for byte', async () => {
    const { document } = await createHarness(text);

    expect(new TextDecoder().decode(await document.exportFile())).toBe(text);
  });
});

describe('export and restore', () => {
  it('exports an edit that is not written yet', async () => {
    const { document, renameHabit } = await createHarness();

    await renameHabit('Run', 0);

    expect(new TextDecoder().decode(await document.exportFile())).toContain('"name": "Run"');
  });

  it('adds new items, unites check-ins and overwrites nothing', async () => {
    const { document, getSavedHabits } = await createHarness();
    const checkedHabit = setCheckinCount(habit, '2027-01-05', 1);
    const newHabit = createHabit({ name: 'Read' });

    const counts = await document.restoreFile(
      serializeHabits({ ...checkedHabit, name: 'Old' }, newHabit),
    );

    expect(counts).toEqual({ addedCount: 1, mergedCount: 1, skippedCount: 0 });
    expect(getSavedHabits()).toEqual([checkedHabit, newHabit]);
  });

  it('skips an identical item', async () => {
    const { document } = await createHarness();

    const counts = await document.restoreFile(serializeHabits(habit));

    expect(counts).toEqual({ addedCount: 0, mergedCount: 0, skippedCount: 1 });
  });

  it('rejects a restore that cannot be saved', async () => {
    const { document, files } = await createHarness();
    files.behavior.isDiskFull = true;

    await expect(document.restoreFile(serializeHabits(createHabit()))).rejects.toMatchObject({
      code: 'diskFull',
    });
  });
});
