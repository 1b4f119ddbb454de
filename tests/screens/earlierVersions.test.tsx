import { openEarlierVersions } from '@Persistence/AppStorage/earlierVersions';
import { screen } from '@testing-library/react-native';
import { createList, createTasks } from '../support/listFixtures';
import { getRowSubtitle, renderLists } from '../support/listsDriver';
import { advanceTime } from '../support/renderApp';

const VERSION_NAME = 'Today 09:41';
const OPEN_VERSIONS = ['Options for Kitchen', 'Earlier versions'];

async function renderWithVersion(listFields = {}, versionFields = {}) {
  const list = createList(listFields);
  const app = await renderLists({ lists: [list] });
  const version = { ...list, tasks: createTasks(['Sand the door']), ...versionFields };
  await openEarlierVersions(app.fakes.storage.privateFiles).addVersion(version, 'notChosen');
  return app;
}

it('explains when versions are kept while there are none', async () => {
  const app = await renderLists({ lists: [createList()] });

  await app.pressButtons(...OPEN_VERSIONS);

  expect(screen.getByText('No earlier versions')).toBeOnTheScreen();
});

it('lists a version with its reason and task count', async () => {
  const app = await renderWithVersion();

  await app.pressButtons(...OPEN_VERSIONS);

  expect(getRowSubtitle(VERSION_NAME)).toBe('1 task · Not chosen in a conflict');
});

it('previews the tasks of a version', async () => {
  const app = await renderWithVersion();

  await app.pressButtons(...OPEN_VERSIONS, VERSION_NAME);

  expect(screen.getByText('Sand the door')).toBeOnTheScreen();
});

it('restores a version to the file', async () => {
  const app = await renderWithVersion();

  await app.pressButtons(...OPEN_VERSIONS, VERSION_NAME, 'Restore this version');

  expect((await app.readSavedList('Kitchen.sheaf')).tasks).toMatchObject([
    { title: 'Sand the door' },
  ]);
});

it('stays on the list when a slow restore ends after the user went back', async () => {
  const app = await renderWithVersion();
  await app.pressButtons('Kitchen', 'List options', 'Earlier versions', VERSION_NAME);
  app.files.behavior.writeDelayMs = 5000;

  await app.pressButtons('Restore this version', 'Close sheet', 'Back');
  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'List options' })).toBeOnTheScreen();
});

it('restores the last readable content beside a file that has become unreadable', async () => {
  const app = await renderLists({ lists: [createList({ tasks: createTasks(['Buy paint']) })] });
  app.files.putFile('Kitchen.sheaf', '{');
  await app.pullToRefresh();

  await app.pressButtons(...OPEN_VERSIONS, VERSION_NAME, 'Restore this version');

  expect((await app.readSavedList('Kitchen (2).sheaf')).tasks).toHaveLength(1);
  expect(app.files.getFileText('Kitchen.sheaf')).toBe('{');
});

it('authenticates once from the menu to the preview of a locked list', async () => {
  const app = await renderWithVersion({ locked: true });

  await app.pressButtons(...OPEN_VERSIONS, VERSION_NAME);

  expect(app.fakes.authenticator.getPromptCount()).toBe(1);
});

it('hides the preview of a locked list in the background', async () => {
  const app = await renderWithVersion({ locked: true }, { locked: false });
  await app.pressButtons(...OPEN_VERSIONS, VERSION_NAME);

  await app.setAppPhase('background');

  expect(screen.queryByText('Sand the door', { includeHiddenElements: true })).toBeNull();
});

it('does not preview a locked version of an unlocked list when authentication is canceled', async () => {
  const app = await renderWithVersion({}, { locked: true });
  app.fakes.authenticator.setOutcome('canceled');

  await app.pressButtons(...OPEN_VERSIONS, VERSION_NAME);

  expect(screen.queryByText('Sand the door', { includeHiddenElements: true })).toBeNull();
});
