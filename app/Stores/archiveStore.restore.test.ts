import { strToU8, unzipSync, zipSync } from 'fflate';
import { createArchiveHarness } from '../../tests/support/createArchiveHarness';
import { createList, createTasks } from '../../tests/support/listFixtures';
import { createCheckins, createCountdown, createHabit } from '../../tests/support/trackerFixtures';

jest.useFakeTimers({ now: new Date(2027, 0, 9) });

const kitchen = createList({ tasks: createTasks(['Buy paint']) });
const editedKitchen = { ...kitchen, tasks: createTasks(['Order tiles']) };

async function exportSeed(seed: Parameters<typeof createArchiveHarness>[0]) {
  return (await createArchiveHarness(seed)).exportZip();
}

function exportKitchen() {
  return exportSeed({ files: { 'Kitchen.sheaf': kitchen } });
}

it('restores a list to its directory on a new device', async () => {
  const app = await createArchiveHarness();

  await app.restoreZip(await exportSeed({ files: { 'Home/Kitchen.sheaf': kitchen } }));

  expect(app.getSavedList('Home/Kitchen.sheaf')).toEqual(kitchen);
});

it('restores empty directories', async () => {
  const [source, target] = [await createArchiveHarness(), await createArchiveHarness()];
  source.files.putDirectory('Work/2027');

  await target.restoreZip(await source.exportZip());

  expect(target.library.getState().directoryPaths).toEqual(['Work', 'Work/2027']);
});

it('skips an identical list, also after it was moved', async () => {
  const app = await createArchiveHarness({ files: { 'Home/Kitchen.sheaf': kitchen } });

  await app.restoreZip(await exportKitchen());

  expect(app.files.listFilePaths()).toEqual(['Home/Kitchen.sheaf']);
});

it('adds a differing list beside the existing one', async () => {
  const app = await createArchiveHarness({ files: { 'Kitchen.sheaf': editedKitchen } });

  await app.restoreZip(await exportKitchen());

  expect(app.getSavedTitles('Kitchen.sheaf')).toEqual(['Order tiles']);
  expect(app.getSavedTitles('Kitchen (restored).sheaf')).toEqual(['Buy paint']);
});

it('gives a differing list new ids', async () => {
  const app = await createArchiveHarness({ files: { 'Kitchen.sheaf': editedKitchen } });

  await app.restoreZip(await exportKitchen());

  const copy = app.getSavedList('Kitchen (restored).sheaf');
  expect(copy.id).not.toBe(kitchen.id);
  expect(copy.tasks[0].id).not.toBe(kitchen.tasks[0].id);
});

it('locks the copy of a list that was locked after the export', async () => {
  const app = await createArchiveHarness({
    files: { 'Kitchen.sheaf': { ...kitchen, locked: true } },
  });

  await app.restoreZip(await exportKitchen());

  expect(app.getSavedList('Kitchen (restored).sheaf').locked).toBe(true);
});

it('keeps another list that has the same path', async () => {
  const app = await createArchiveHarness({ files: { 'Kitchen.sheaf': createList() } });

  await app.restoreZip(await exportKitchen());

  expect(app.getSavedTitles('Kitchen.sheaf')).toEqual([]);
  expect(app.getSavedTitles('Kitchen (2).sheaf')).toEqual(['Buy paint']);
});

it('does not overwrite a list that is not downloaded', async () => {
  const app = await createArchiveHarness({ files: { 'Kitchen.sheaf': editedKitchen } });
  app.files.setDownloaded('Kitchen.sheaf', false);

  const job = await app.restoreZip(await exportKitchen());

  expect(job.status).toBe('restored');
  expect(app.getSavedTitles('Kitchen.sheaf')).toEqual(['Order tiles']);
});

it.each(['', '{"formatVersion": 1, "na'])(
  'restores the unreadable content %j once',
  async (text) => {
    const zipBytes = await exportSeed({ files: { 'Broken.sheaf': text } });
    const app = await createArchiveHarness();

    await app.restoreZip(zipBytes);
    await app.restoreZip(zipBytes);

    expect(app.files.listFilePaths().map(app.files.getFileText)).toEqual([text]);
  },
);

it('skips an unreadable list that this device could read earlier', async () => {
  const app = await createArchiveHarness({ files: { 'Kitchen.sheaf': kitchen } });
  app.putList('Kitchen.sheaf', '{');

  await app.restoreZip(await app.exportZip());

  expect(app.files.listFilePaths()).toEqual(['Kitchen.sheaf']);
});

it('restores a list beside its file that has become unreadable', async () => {
  const app = await createArchiveHarness({ files: { 'Kitchen.sheaf': kitchen } });
  const zipBytes = await app.exportZip();
  app.putList('Kitchen.sheaf', '{');

  await app.restoreZip(zipBytes);

  expect(app.getSavedTitles('Kitchen (2).sheaf')).toEqual(['Buy paint']);
});

it('restores countdowns', async () => {
  const countdowns = [createCountdown()];
  const app = await createArchiveHarness();

  await app.restoreZip(await exportSeed({ countdowns }));

  expect(app.countdowns.getState().countdowns).toEqual(countdowns);
});

it('unites the check-ins of a habit that exists on both sides', async () => {
  const habit = createHabit({ checkins: createCheckins('2027-01-08', 1) });
  const app = await createArchiveHarness({
    habits: [{ ...habit, checkins: createCheckins('2027-01-09', 1) }],
  });

  await app.restoreZip(await exportSeed({ habits: [habit] }));

  expect(app.habits.getState().habits[0].checkins).toEqual([
    { date: '2027-01-08', count: 1 },
    { date: '2027-01-09', count: 1 },
  ]);
});

it('restores the lists and reports an unreadable habits file', async () => {
  const entries = { ...unzipSync(await exportKitchen()), 'habits.json': strToU8('{') };
  const app = await createArchiveHarness();

  expect(await app.restoreZip(zipSync(entries))).toMatchObject({
    summary: {
      listCounts: { addedCount: 1 },
      trackerOutcomes: [{ collection: 'habits', error: { problem: { kind: 'invalidJson' } } }],
    },
  });
});

it('fails while the location is unreachable', async () => {
  const app = await createArchiveHarness();
  app.files.behavior.isUnreachable = true;

  expect(await app.restoreZip(await exportKitchen())).toMatchObject({
    status: 'failed',
    error: { code: 'unavailable' },
  });
});

it("deletes the picker's copy of a file that it rejects", async () => {
  const app = await createArchiveHarness();

  await app.restoreZip(strToU8('not a zip'));

  expect(app.fileExchange.deletedCopyNames).toEqual(['Export.zip']);
});
