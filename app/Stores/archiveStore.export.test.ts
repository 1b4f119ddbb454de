import { MAX_LIST_BYTES } from '@Domain/limits';
import { strFromU8, unzipSync } from 'fflate';
import { CLOUD_LOCATION } from '../../dev/fakeStorage';
import { createArchiveHarness } from '../../tests/support/createArchiveHarness';
import { createList } from '../../tests/support/listFixtures';
import { createCountdown, createHabit } from '../../tests/support/trackerFixtures';

jest.useFakeTimers({ now: new Date(2027, 0, 9) });

it('shares one zip that is named after the date', async () => {
  const app = await createArchiveHarness();

  await app.exportZip();

  expect(app.fileExchange.sharedFiles).toMatchObject([
    { name: 'Sheaf export 2027-01-09.zip', mimeType: 'application/zip' },
  ]);
});

it('holds lists, directories, countdowns and habits, and no settings', async () => {
  const app = await createArchiveHarness({
    files: { 'Home/Kitchen.sheaf': createList(), 'Home/photo.jpg': 'not a list' },
    countdowns: [createCountdown()],
    habits: [createHabit()],
  });
  app.settings.updateSettings({ pro: true });

  expect(Object.keys(unzipSync(await app.exportZip()))).toEqual([
    'lists/Home/',
    'lists/Home/Kitchen.sheaf',
    'countdowns.json',
    'habits.json',
    'sheaf-export.json',
  ]);
});

it('includes an edit that could not be written to its file', async () => {
  const app = await createArchiveHarness({ files: { 'Kitchen.sheaf': createList() } });
  app.files.behavior.isDiskFull = true;
  await app.addTask(app.getKey('Kitchen.sheaf'), 'Order tiles');

  const entries = unzipSync(await app.exportZip());

  expect(strFromU8(entries['lists/Kitchen.sheaf'])).toContain('Order tiles');
});

it('copies an unreadable list byte for byte', async () => {
  const bytes = new Uint8Array([0x7b, 0xff, 0xfe, 0x00]);
  const app = await createArchiveHarness();
  app.files.putFile('Broken.sheaf', bytes);

  expect(unzipSync(await app.exportZip())['lists/Broken.sheaf']).toEqual(bytes);
});

it('exports the other lists, and names a file over the size limit as skipped', async () => {
  const app = await createArchiveHarness({ files: { 'Kitchen.sheaf': createList() } });
  app.files.putFile('Huge.sheaf', new Uint8Array(MAX_LIST_BYTES + 1));

  await app.archive.exportData();

  expect(app.archive.getState().job).toMatchObject({
    summary: { listCount: 1, oversizedNames: ['Huge'] },
  });
});

it('exports the local copies while the location is unreachable', async () => {
  const app = await createArchiveHarness({
    files: { 'Kitchen.sheaf': createList() },
    settings: CLOUD_LOCATION,
  });
  app.files.behavior.isUnreachable = true;

  expect(Object.keys(unzipSync(await app.exportZip()))).toContain('lists/Kitchen.sheaf');
});

it('authenticates once for any number of locked lists', async () => {
  const app = await createArchiveHarness({
    files: { 'A.sheaf': createList({ locked: true }), 'B.sheaf': createList({ locked: true }) },
  });

  await app.exportZip();

  expect(app.authenticator.getPromptCount()).toBe(1);
});

it('locks the lists again after the export', async () => {
  const app = await createArchiveHarness({ files: { 'A.sheaf': createList({ locked: true }) } });

  await app.exportZip();

  expect(app.lock.getState().authorizedIds.size).toBe(0);
});

it('runs one export for two requests at once', async () => {
  const app = await createArchiveHarness();

  await Promise.all([app.archive.exportData(), app.archive.exportData()]);

  expect(app.fileExchange.sharedFiles).toHaveLength(1);
});
