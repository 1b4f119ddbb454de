import { screen, within } from '@testing-library/react-native';
import {
  dragFirstCard,
  renderListDetail,
  runAccessibilityAction,
} from '../support/listDetailDriver';
import { createTask } from '../support/listFixtures';
import { advanceTime } from '../support/renderApp';

async function renderQuadrants(tasks = [createTask()]) {
  const app = await renderListDetail({ tasks }, { pro: true });
  await app.selectOption('Quadrant view');
  return app;
}

function getPane(name: string) {
  return within(screen.getByLabelText(name));
}

it.each([
  ['Urgent and important', true, true],
  ['Important', false, true],
  ['Urgent', true, false],
  ['Neither', false, false],
])('shows a task in the pane "%s"', async (paneName, urgent, important) => {
  await renderQuadrants([createTask({ urgent, important })]);

  expect(getPane(paneName).getByText('Buy paint')).toBeOnTheScreen();
});

it('tells the user how to fill an empty pane', async () => {
  await renderQuadrants();

  expect(getPane('Urgent').getByText('Hold a task and drag it here')).toBeOnTheScreen();
});

it('shows a dropped card in its new pane', async () => {
  await renderQuadrants();

  await dragFirstCard('Neither', 'Important');

  expect(getPane('Important').getByText('Buy paint')).toBeOnTheScreen();
});

it('changes nothing when a card is released above the grid', async () => {
  const { readTasks } = await renderQuadrants();

  await dragFirstCard('Neither', 'Above the grid');

  expect(await readTasks()).toMatchObject([{ urgent: false, important: false }]);
});

it('moves a task from the menu that a long press opens', async () => {
  const { user, readTasks } = await renderQuadrants();
  await dragFirstCard('Neither', 'Neither');

  await user.press(screen.getByRole('radio', { name: 'Fit in' }));

  expect(await readTasks()).toMatchObject([{ urgent: true, important: false }]);
});

it('moves a task with an accessibility action', async () => {
  const { readTasks } = await renderQuadrants();

  await runAccessibilityAction('Buy paint', 'Move to Plan');

  expect(await readTasks()).toMatchObject([{ urgent: false, important: true }]);
});

it('removes a checked card from its pane', async () => {
  const { toggleTask } = await renderQuadrants();

  await toggleTask('Buy paint');
  await advanceTime(500);

  expect(getPane('Neither').queryByText('Buy paint')).toBeNull();
});

it('adds a new task to the pane with no flags', async () => {
  const { submitTitle } = await renderQuadrants([]);

  await submitTitle('Tape');

  expect(getPane('Neither').getByText('Tape')).toBeOnTheScreen();
});

it('is still selected after a relaunch', async () => {
  const { relaunchApp } = await renderQuadrants();

  await relaunchApp();

  expect(screen.getByRole('radio', { name: 'Quadrant view' })).toBeChecked();
});
