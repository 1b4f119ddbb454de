import { screen } from '@testing-library/react-native';
import { createList, createSubtask, createTask, createTasks } from '../support/listFixtures';
import { advanceTime, renderApp } from '../support/renderApp';

const lists = [
  createList({
    tasks: [
      createTask({
        title: 'Buy paint',
        subtasks: [createSubtask({ title: 'Get rollers' })],
        notesHtml: '<p>Ask for <strong>washable</strong> matt</p>',
      }),
      createTask({ title: 'Crème fraîche' }),
    ],
  }),
  createList({ name: 'Gift ideas', locked: true, tasks: createTasks(['Telescope']) }),
];

async function searchFor(query: string) {
  const app = await renderApp({ lists });
  await app.pressButton('Search');
  await app.user.type(screen.getByRole('searchbox'), query, { skipBlur: true });
  return app;
}

it.each([
  ['a list name', 'kitch', 'Kitchen, List'],
  ['a title, ignoring case and accents', 'CREME', 'Crème fraîche, Kitchen'],
  ['a subtask', 'rollers', 'Buy paint, Kitchen'],
  ['notes text', 'washable matt', 'Buy paint, Kitchen'],
  ['the name of a locked list', 'gift', 'Gift ideas, Locked list'],
])('finds %s', async (_subject, query, expectedName) => {
  await searchFor(query);

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it.each([
  ['a task of a locked list', 'telescope'],
  ['notes markup', 'strong'],
])('does not find %s', async (_subject, query) => {
  await searchFor(query);

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

it('highlights the match', async () => {
  await searchFor('creme');

  expect(await screen.findByText('Crème')).toHaveStyle({ color: '#2F49D1' });
});

it('stays in Search when authentication for a locked result is canceled', async () => {
  const { fakes, pressButton } = await searchFor('gift');
  fakes.authenticator.setOutcome('canceled');

  await pressButton('Gift ideas, Locked list');

  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

it('shows an edit after returning from a result', async () => {
  const { user, pressButton } = await searchFor('paint');
  await pressButton('Buy paint, Kitchen');

  await user.type(await screen.findByDisplayValue('Buy paint'), 's');
  await pressButton('Back');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Buy paints, Kitchen' })).toBeOnTheScreen();
});

it('shows a title that was edited outside while the app was in the background', async () => {
  const { files, setAppPhase } = await searchFor('paint');
  await setAppPhase('background');

  files.putFile('Kitchen.sheaf', files.getFileText('Kitchen.sheaf').replace('Buy', 'Return'));
  await setAppPhase('active');

  expect(await screen.findByRole('button', { name: 'Return paint, Kitchen' })).toBeOnTheScreen();
});

it('completes a result in its file', async () => {
  const { user, readSavedList } = await searchFor('paint');

  await user.press(await screen.findByRole('checkbox', { name: 'Buy paint' }));

  expect((await readSavedList('Kitchen.sheaf')).tasks[0].done).toBe(true);
});
