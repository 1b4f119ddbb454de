import { screen } from '@testing-library/react-native';
import { createList } from '../support/listFixtures';
import { queryButton, renderLists } from '../support/listsDriver';

function renderDirectories(otherFiles = {}) {
  return renderLists({
    files: { 'Home/Kitchen.sheaf': createList(), ...otherFiles },
    prepareFakes: ({ storage }) => storage.appFiles.putDirectory('Work'),
  });
}

it.each([
  ['the menu', ['Options for Work', 'New list here']],
  ['the placeholder', ['Add a list to Work']],
])('creates a list in a directory from %s', async (_, buttonNames) => {
  const app = await renderDirectories();

  await app.pressButtons(...buttonNames);
  await app.submitName('Launch');

  expect(app.files.hasPath('Work/Launch.sheaf')).toBe(true);
});

it('expands a collapsed directory to show its new subdirectory', async () => {
  const app = await renderDirectories();

  await app.pressButtons('Home', 'Options for Home', 'New folder here');
  await app.submitName('Garden');

  expect(queryButton('Garden')).toBeOnTheScreen();
  expect(app.files.hasPath('Home/Garden')).toBe(true);
});

it('renames a directory with its contents', async () => {
  const app = await renderDirectories();

  await app.pressButtons('Options for Home', 'Rename');
  await app.submitName('House');

  expect(app.files.listFilePaths()).toEqual(['House/Kitchen.sheaf']);
});

it('keeps a renamed directory collapsed', async () => {
  const app = await renderDirectories();

  await app.pressButtons('Home', 'Options for Home', 'Rename');
  await app.submitName('House');

  expect(queryButton('House')).toBeCollapsed();
});

it('refuses the name of another directory', async () => {
  const app = await renderDirectories();

  await app.pressButtons('Options for Home', 'Rename');
  await app.submitName('work');

  expect(screen.getByRole('alert')).toHaveTextContent('That name is already in use here.');
});

it('moves a directory into another one', async () => {
  const app = await renderDirectories();

  await app.pressButtons('Options for Home', 'Move', 'Work');

  expect(app.files.listFilePaths()).toEqual(['Work/Home/Kitchen.sheaf']);
});

it('does not offer to move a directory into itself or its descendants', async () => {
  const app = await renderDirectories({ 'Home/Garden/Seeds.sheaf': createList() });

  await app.pressButtons('Options for Home', 'Move');

  expect(queryButton('Work')).toBeOnTheScreen();
  expect(queryButton(/^(Home|Garden)$/)).not.toBeOnTheScreen();
});

it('deletes a directory and its lists after confirmation', async () => {
  const app = await renderDirectories();

  await app.pressButtons('Options for Home', 'Delete folder', 'Delete');

  expect(app.files.listPaths()).toEqual(['Work']);
});

it('keeps a directory that holds other files, and says so', async () => {
  const app = await renderDirectories({ 'Home/plan.pdf': 'not a list' });

  await app.pressButtons('Options for Home', 'Delete folder', 'Delete');

  expect(app.files.listFilePaths()).toEqual(['Home/plan.pdf']);
  expect(screen.getByText(/“Home” stays, because it still holds other files/)).toBeOnTheScreen();
});
