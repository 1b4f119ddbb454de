import { screen } from '@testing-library/react-native';
import { createList, createTasks } from '../support/listFixtures';
import { getRowSubtitle, queryButton, renderLists } from '../support/listsDriver';

const notes = createList({ name: 'Notes', tasks: createTasks(['Buy paint']) });

async function pressMenuRow(label: string, files = {}) {
  const app = await renderLists({ lists: [notes], files });
  await app.pressButtons('Options for Notes', label);
  return app;
}

it('renames a list and its file', async () => {
  const app = await pressMenuRow('Rename');

  await app.submitName('Ideas');

  expect(queryButton('Ideas')).toBeOnTheScreen();
  expect(app.files.listFilePaths()).toEqual(['Ideas.sheaf']);
});

it('keeps one intact file when only the case changes on a case-insensitive volume', async () => {
  const app = await pressMenuRow('Rename');
  app.files.behavior.isCaseInsensitive = true;

  await app.submitName('notes');

  expect((await app.readSavedList('notes.sheaf')).tasks).toEqual(notes.tasks);
  expect(app.files.listFilePaths()).toEqual(['notes.sheaf']);
});

it('moves a list into a directory', async () => {
  const app = await pressMenuRow('Move', { 'Home/Kitchen.sheaf': createList() });

  await app.pressButtons('Home');

  expect(app.files.listFilePaths()).toEqual(['Home/Kitchen.sheaf', 'Home/Notes.sheaf']);
});

it('moves a list into a directory created from the move sheet', async () => {
  const app = await pressMenuRow('Move');

  await app.pressButtons('New folder');
  await app.submitName('Work');

  expect(app.files.listFilePaths()).toEqual(['Work/Notes.sheaf']);
});

it('names the cause when a move fails', async () => {
  const app = await pressMenuRow('Move', { 'Home/Kitchen.sheaf': createList() });
  app.files.behavior.isUnreachable = true;

  await app.pressButtons('Home');

  expect(screen.getByText(/Can't move “Notes”\sThe location can't be reached/)).toBeOnTheScreen();
});

it('duplicates a list as an independent one', async () => {
  await pressMenuRow('Duplicate');

  expect(getRowSubtitle('Notes copy')).toBe('1 task');
  expect(queryButton('Merge')).not.toBeOnTheScreen();
});

it.each([
  ['Share file', 'Notes.sheaf'],
  ['Share as Markdown', 'Notes.md'],
])('%s shares %s', async (label, expectedName) => {
  const app = await pressMenuRow(label);

  expect(app.fakes.fileExchange.sharedFiles).toMatchObject([{ name: expectedName }]);
});

it.each([
  ['Delete', []],
  ['Cancel', ['Notes.sheaf']],
])('%s in the delete confirmation leaves the files %j', async (label, expectedPaths) => {
  const app = await pressMenuRow('Delete list');

  await app.pressButtons(label);

  expect(app.files.listFilePaths()).toEqual(expectedPaths);
});

it('returns to Lists when the open list is deleted from its own menu', async () => {
  const app = await renderLists({ lists: [notes] });

  await app.pressButtons('Notes', 'List options', 'Delete list', 'Delete');

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});

it('omits the actions that need the content of an unreadable list', async () => {
  const app = await renderLists({ files: { 'Notes.sheaf': '{' } });

  await app.pressButtons('Options for Notes');

  expect(queryButton('Share file')).toBeOnTheScreen();
  expect(queryButton(/Duplicate|Markdown/)).not.toBeOnTheScreen();
});

it("shows another list's actions after the list in a delete confirmation disappears", async () => {
  const app = await pressMenuRow('Delete list', { 'Kitchen.sheaf': createList() });
  app.files.removePath('Notes.sheaf');
  await app.setAppPhase('active');

  await app.pressButtons('Options for Kitchen');

  expect(queryButton('Rename')).toBeOnTheScreen();
});
