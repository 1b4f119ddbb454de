import { strToU8 } from 'fflate';
import { createArchiveHarness, exportSeed } from '../../tests/support/createArchiveHarness';
import { createList, createTasks } from '../../tests/support/listFixtures';

jest.useFakeTimers({ now: new Date(2027, 0, 9) });

const kitchen = createList({ tasks: createTasks(['Buy paint']) });
const editedKitchen = { ...kitchen, tasks: createTasks(['Order tiles']) };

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

it('adds one copy of a differing list when an export is restored twice', async () => {
  const app = await createArchiveHarness({ files: { 'Kitchen.sheaf': editedKitchen } });

  await app.restoreZip(await exportKitchen());
  await app.restoreZip(await exportKitchen());

  expect(app.getEntryPaths()).toEqual(['Kitchen (restored).sheaf', 'Kitchen.sheaf']);
});

it('adds another copy once the first was edited', async () => {
  const app = await createArchiveHarness({ files: { 'Kitchen.sheaf': editedKitchen } });
  await app.restoreZip(await exportKitchen());
  await app.addTask(app.getKey('Kitchen (restored).sheaf'), 'Sand');

  await app.restoreZip(await exportKitchen());

  expect(app.getSavedTitles('Kitchen (restored) (2).sheaf')).toEqual(['Buy paint']);
});

it('adds an unreadable file once when another list has its path', async () => {
  const zipBytes = await exportSeed({ files: { 'Kitchen.sheaf': '{' } });
  const app = await createArchiveHarness({ files: { 'Kitchen.sheaf': kitchen } });

  await app.restoreZip(zipBytes);
  await app.restoreZip(zipBytes);

  expect(app.getEntryPaths()).toEqual(['Kitchen (2).sheaf', 'Kitchen.sheaf']);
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
