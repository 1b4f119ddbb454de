import { FileStoreError } from '@Services/Storage/fileStore';
import { screen } from '@testing-library/react-native';
import { createList } from '../support/listFixtures';
import { advanceTime, renderApp, type RenderOptions } from '../support/renderApp';

async function openSheet(options: RenderOptions = {}) {
  const lists = [createList({ name: 'Garden' }), createList({ name: 'Kitchen' })];
  const app = await renderApp({ lists, ...options });
  await app.openTab('Settings');
  await app.pressButton(/^Storage location/);
  return { ...app, storage: app.fakes.storage };
}

function findLocationRow(locationName: string) {
  return screen.findByRole('button', { name: `Storage location, ${locationName}` });
}

it('switches at once when there is no list to move', async () => {
  const { pressButton } = await openSheet({ lists: [] });

  await pressButton('Pick a folder');

  expect(await findLocationRow('Cloud Drive')).toBeOnTheScreen();
});

it('moves the lists to a picked directory', async () => {
  const { pressButton, storage } = await openSheet();

  await pressButton('Pick a folder');
  await pressButton('Move 2 lists');
  await findLocationRow('Cloud Drive');

  expect(storage.cloudFiles.listFilePaths()).toEqual(['Garden.sheaf', 'Kitchen.sheaf']);
  expect(storage.appFiles.listFilePaths()).toEqual([]);
});

it("switches back to the app's directory and leaves the lists", async () => {
  const { user, pressButton, storage } = await openSheet({ location: 'cloud' });

  await user.press(screen.getByRole('radio', { name: 'On this phone' }));
  await pressButton('Switch without moving');
  await findLocationRow('On this phone');

  expect(storage.cloudFiles.listFilePaths()).toEqual(['Garden.sheaf', 'Kitchen.sheaf']);
});

it('shows the progress of a move', async () => {
  const { pressButton, storage } = await openSheet();
  storage.cloudFiles.behavior.writeDelayMs = 2000;

  await pressButton('Pick a folder');
  await pressButton('Move 2 lists');
  await advanceTime(2500);

  expect(screen.getByRole('progressbar', { name: '1 of 2 lists' })).toBeOnTheScreen();
});

it('names the cause of a failed move and keeps the lists', async () => {
  const { pressButton, storage } = await openSheet();
  storage.cloudFiles.behavior.isDiskFull = true;

  await pressButton('Pick a folder');
  await pressButton('Move 2 lists');

  expect(await screen.findByText('There is no storage space left.')).toBeOnTheScreen();
  expect(storage.appFiles.listFilePaths()).toEqual(['Garden.sheaf', 'Kitchen.sheaf']);
});

it('names a list that stayed behind because it is not downloaded', async () => {
  const { user, pressButton, files } = await openSheet({ location: 'cloud' });
  files.setDownloaded('Garden.sheaf', false);

  await user.press(screen.getByRole('radio', { name: 'On this phone' }));
  await pressButton('Move 2 lists');

  expect(await screen.findByText('1 list stayed behind')).toBeOnTheScreen();
  expect(screen.getByText('Garden')).toBeOnTheScreen();
});

it('moves no locked list when authentication is canceled', async () => {
  const { pressButton, storage, fakes } = await openSheet({
    lists: [createList({ locked: true })],
  });
  fakes.authenticator.setOutcome('canceled');

  await pressButton('Pick a folder');
  await pressButton('Move 1 list');

  expect(storage.cloudFiles.listFilePaths()).toEqual([]);
});

it('keeps the location when the picker is canceled', async () => {
  const { pressButton, storage } = await openSheet();
  storage.setPickResult(null);

  await pressButton('Pick a folder');

  expect(screen.getByRole('radio', { name: 'On this phone' })).toBeChecked();
});

it('shows a failure of the picker', async () => {
  const { pressButton, storage } = await openSheet();
  storage.setPickResult(new FileStoreError('unavailable', ''));

  await pressButton('Pick a folder');

  expect(await screen.findByText("The location can't be reached right now.")).toBeOnTheScreen();
});
