import { BYTES_PER_MEGABYTE } from '@Domain/limits';
import { serializeListFile } from '@Domain/listFile';
import { createArchiveWriter } from '@Persistence/Archive/archiveWriter';
import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { createList } from '../support/listFixtures';
import { queryButton, renderLists } from '../support/listsDriver';

const kitchen = createList();
const garden = createList({ name: 'Garden' });

function createExportFile(lists) {
  const writer = createArchiveWriter();
  for (const list of lists) {
    writer.addListFile({ path: `${list.name}.sheaf`, bytes: strToU8(serializeListFile(list)) });
  }
  return { name: 'Export.zip', content: writer.finishArchive() };
}

async function renderSettings(lists = [], pickedFile = null) {
  const app = await renderLists({ lists });
  app.fakes.fileExchange.setPickedFile(pickedFile);
  await app.openTab('Settings');
  return app;
}

describe('Export all data', () => {
  it('shares the zip and shows a summary', async () => {
    const app = await renderSettings([kitchen]);

    await app.pressButtons('Export all data');

    expect(app.fakes.fileExchange.sharedFiles).toHaveLength(1);
    expect(screen.getByText('Export created')).toBeOnTheScreen();
  });

  it('names a list that is not downloaded as skipped', async () => {
    const app = await renderSettings([kitchen, garden]);
    app.files.setDownloaded('Garden.sheaf', false);

    await app.pressButtons('Export all data');

    expect(screen.getByText('Not downloaded to this phone: Garden')).toBeOnTheScreen();
  });

  it('shares nothing when authentication for a locked list is canceled', async () => {
    const app = await renderSettings([{ ...kitchen, locked: true }]);
    app.fakes.authenticator.setOutcome('canceled');

    await app.pressButtons('Export all data');

    expect(app.fakes.fileExchange.sharedFiles).toEqual([]);
    expect(queryButton('Export all data')).toBeOnTheScreen();
  });

  it('can be tried again after a failure', async () => {
    const app = await renderSettings([kitchen]);
    jest
      .spyOn(app.fakes.fileExchange, 'shareFile')
      .mockRejectedValueOnce(new Error('Share failed'));

    await app.pressButtons('Export all data', 'Try again');

    expect(app.fakes.fileExchange.sharedFiles).toHaveLength(1);
  });
});

describe('Restore from an export', () => {
  it('summarizes what was added and skipped', async () => {
    const app = await renderSettings([kitchen], createExportFile([kitchen, garden]));

    await app.pressButtons('Restore from an export');

    expect(screen.getByText('1 added, 1 already here')).toBeOnTheScreen();
  });

  it('shows the restored list on Lists', async () => {
    const app = await renderSettings([], createExportFile([garden]));

    await app.pressButtons('Restore from an export', 'Done');
    await app.openTab('Lists');

    expect(queryButton('Garden')).toBeOnTheScreen();
  });

  it('shows its progress', async () => {
    const app = await renderSettings([], createExportFile([kitchen, garden]));
    app.files.behavior.writeDelayMs = 500;

    await app.pressButtons('Restore from an export');

    expect(await screen.findByRole('progressbar', { name: '1 of 2 lists' })).toBeOnTheScreen();
  });

  it('returns to Settings when the picker is canceled', async () => {
    const app = await renderSettings();

    await app.pressButtons('Restore from an export');

    expect(queryButton('Close sheet')).not.toBeOnTheScreen();
  });

  it.each([
    ['that is not a zip', { content: 'text' }, /isn't a zip file/],
    ['over the size limit', { content: '', byteCount: 300 * BYTES_PER_MEGABYTE }, /256 MB/],
  ])('names the cause for a file %s', async (_, file, expectedCause) => {
    const app = await renderSettings([], { name: 'Export.zip', ...file });

    await app.pressButtons('Restore from an export');

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  it('restores nothing when authentication for a locked list in it is canceled', async () => {
    const app = await renderSettings([], createExportFile([garden, { ...kitchen, locked: true }]));
    app.fakes.authenticator.setOutcome('canceled');

    await app.pressButtons('Restore from an export');

    expect(app.files.listFilePaths()).toEqual([]);
  });
});
