import { serializeListFile } from '@Domain/listFile';
import { screen } from '@testing-library/react-native';
import { createList, createTask, createTasks } from '../support/listFixtures';
import { getRowSubtitle, queryButton, renderLists } from '../support/listsDriver';
import { advanceTime } from '../support/renderApp';

const doneTask = createTask({ done: true });
const homeFiles = { 'Home/Kitchen.sheaf': createList() };

it.each([
  ['No tasks', {}],
  ['2 tasks', { tasks: [...createTasks(['Sand', 'Paint']), doneTask] }],
  ['All done', { tasks: [doneTask] }],
  ['Locked · 1 task', { tasks: [createTask()], locked: true }],
])('describes a list as "%s"', async (expectedSubtitle, fields) => {
  await renderLists({ lists: [createList(fields)] });

  expect(getRowSubtitle('Kitchen')).toBe(expectedSubtitle);
});

it('shows the number of lists in a directory', async () => {
  await renderLists({ files: homeFiles });

  expect(getRowSubtitle('Home')).toBe('1 list');
});

it('keeps a directory collapsed after a relaunch', async () => {
  const app = await renderLists({ files: homeFiles });

  await app.pressButtons('Home');
  await app.relaunchApp();

  expect(queryButton('Home')).toBeCollapsed();
  expect(queryButton('Kitchen')).not.toBeOnTheScreen();
});

it('shows a loading indicator, not the empty state, until the first scan ends', async () => {
  await renderLists({
    prepareFakes: ({ storage }) => {
      storage.appFiles.listDirectory = () => new Promise(() => {});
    },
  });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('No lists yet')).not.toBeOnTheScreen();
});

it('renders only the rows near the viewport', async () => {
  const lists = Array.from({ length: 200 }, (_, index) => createList({ name: `List ${index}` }));

  await renderLists({ lists });

  expect(screen.getAllByText(/^List \d+$/).length).toBeLessThan(40);
});

it('shows a list that was added outside the app after pull to refresh', async () => {
  const app = await renderLists({ files: homeFiles });
  app.files.putFile('Garden.sheaf', serializeListFile(createList({ name: 'Garden' })));

  await app.pullToRefresh();

  expect(queryButton('Garden')).toBeOnTheScreen();
});

it('shows the file name of a list that was renamed outside the app', async () => {
  const app = await renderLists({ lists: [createList()] });
  app.files.movePath('Kitchen.sheaf', 'Pantry.sheaf');

  await app.setAppPhase('active');

  expect(queryButton('Pantry')).toBeOnTheScreen();
});

it('removes a list that was deleted outside the app', async () => {
  const app = await renderLists({ files: homeFiles });
  app.files.removePath('Home/Kitchen.sheaf');

  await app.pullToRefresh();

  expect(queryButton('Kitchen')).not.toBeOnTheScreen();
});

it('shows the lists of the directory picked from the empty state', async () => {
  const app = await renderLists();
  app.fakes.storage.cloudFiles.putFile('Kitchen.sheaf', serializeListFile(createList()));

  await app.pressButtons('Use an existing folder');

  expect(queryButton('Kitchen')).toBeOnTheScreen();
});

it('names a picked directory that holds no lists', async () => {
  const app = await renderLists();

  await app.pressButtons('Use an existing folder');

  expect(queryButton('Storage location, Cloud Drive')).toBeOnTheScreen();
});

it('shows the new count after a task is completed in the list', async () => {
  const app = await renderLists({ lists: [createList({ tasks: createTasks(['Sand', 'Paint']) })] });
  await app.pressButtons('Kitchen');

  await app.user.press(screen.getByRole('checkbox', { name: 'Sand' }));
  await advanceTime(1000);
  await app.pressButtons('Back');

  expect(getRowSubtitle('Kitchen')).toBe('1 task');
});
