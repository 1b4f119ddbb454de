import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { expo } from '../../app.json';
import { createList } from '../support/listFixtures';
import { advanceTime, renderApp, type RenderOptions } from '../support/renderApp';

const [, { actions }] = expo.plugins.find(([name]) => name === './plugins/withQuickActions');
const lists = ['Attic', 'Garden', 'Kitchen'].map((name) => createList({ name }));

function launchFromAction(actionTitle: string, options: RenderOptions = {}) {
  const { url } = actions.find(({ title }) => title === actionTitle);
  return renderApp({ ...options, prepareFakes: (fakes) => fakes.incomingLinks.openLink(url) });
}

describe('New task', () => {
  it.each([
    ['the last list', { lastListPath: 'Kitchen.sheaf', widgetListPath: 'Garden.sheaf' }, 'Kitchen'],
    ['the widget list without a last list', { widgetListPath: 'Garden.sheaf' }, 'Garden'],
    ['the first list without either', {}, 'Attic'],
  ])('opens %s', async (_description, settings, expectedName) => {
    await launchFromAction('New task', { lists, settings });

    expect(await screen.findByRole('heading', { name: expectedName })).toBeOnTheScreen();
  });

  it('focuses the quick add field', async () => {
    const focusInput = jest.spyOn(TextInput.prototype, 'focus').mockClear();

    await launchFromAction('New task', { lists });
    await advanceTime(1000);

    expect(focusInput).toHaveBeenCalledTimes(1);
  });

  it('asks for a list when there is none', async () => {
    await launchFromAction('New task');

    expect(await screen.findByText('Create a list first, then add your task')).toBeOnTheScreen();
  });
});

it('opens Habits for "Check in a habit"', async () => {
  await launchFromAction('Check in a habit');

  expect(await screen.findByRole('tab', { name: 'Habits', selected: true })).toBeOnTheScreen();
});
