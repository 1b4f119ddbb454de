import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createList } from '../support/listFixtures';
import { renderApp, triggerEvent } from '../support/renderApp';

const backListeners = new Set<() => boolean>();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

/** Calls the listeners as Android does: newest first, until one handles the press. */
function pressBack() {
  return triggerEvent(() => [...backListeners].reverse().some((listener) => listener()));
}

function launchOnList() {
  return renderApp({ lists: [createList()], settings: { lastListPath: 'Kitchen.sheaf' } });
}

it('returns from a list to Lists', async () => {
  await launchOnList();

  await pressBack();

  expect(screen.getByRole('tab', { name: 'Lists' })).toBeSelected();
});

it('closes a sheet and stays on its screen', async () => {
  const { pressButton } = await launchOnList();
  await pressButton('List options');

  await pressBack();

  expect(screen.getByLabelText('Add a task')).toBeOnTheScreen();
});

it('asks before it discards text typed in a sheet', async () => {
  const { user, pressButton } = await renderApp();
  await pressButton('New list');
  await user.type(screen.getByLabelText('List name'), 'Garden');

  await pressBack();

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});
