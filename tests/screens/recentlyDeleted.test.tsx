import { screen } from '@testing-library/react-native';
import { createList, createTasks } from '../support/listFixtures';
import { renderLists } from '../support/listsDriver';

const kitchen = createList({ tasks: createTasks(['Buy paint']) });

async function renderAfterDeleting(list = kitchen) {
  const app = await renderLists({ files: { 'Home/Kitchen.sheaf': list } });
  await app.pressButtons('Options for Kitchen', 'Delete list', 'Delete');
  await app.openTab('Settings');
  return app;
}

it('shows a deleted list with its task count and remaining days', async () => {
  const app = await renderAfterDeleting();
  jest.setSystemTime(new Date(2027, 0, 19, 12));
  await app.setAppPhase('active');

  await app.pressButtons('Recently deleted');

  expect(screen.getByText('1 task · 20 days left')).toBeOnTheScreen();
});

it('restores a list to its directory', async () => {
  const app = await renderAfterDeleting();

  await app.pressButtons('Recently deleted', 'Restore Kitchen');

  expect(await app.readSavedList('Home/Kitchen.sheaf')).toEqual(kitchen);
});

it('shows the empty state after the last list is restored', async () => {
  const app = await renderAfterDeleting();

  await app.pressButtons('Recently deleted', 'Restore Kitchen');

  expect(screen.getByText('Nothing deleted')).toBeOnTheScreen();
});

it('keeps the list and shows the cause when it cannot be restored', async () => {
  const app = await renderAfterDeleting();
  app.files.behavior.isDiskFull = true;

  await app.pressButtons('Recently deleted', 'Restore Kitchen');

  expect(screen.getByText('There is no storage space left.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore Kitchen' })).toBeEnabled();
});

it('does not restore a locked list when authentication is canceled', async () => {
  const app = await renderAfterDeleting({ ...kitchen, locked: true });
  app.fakes.authenticator.setOutcome('canceled');

  await app.pressButtons('Recently deleted', 'Restore Kitchen');

  expect(app.files.listFilePaths()).toEqual([]);
});

it('loads the deleted lists on Retry after app storage failed', async () => {
  const app = await renderAfterDeleting();
  const { behavior } = app.fakes.storage.privateFiles;
  behavior.isUnreachable = true;
  await app.pressButtons('Recently deleted');
  behavior.isUnreachable = false;

  await app.pressButtons('Retry');

  expect(screen.getByRole('button', { name: 'Restore Kitchen' })).toBeOnTheScreen();
});
