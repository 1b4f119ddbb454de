import * as listDetailModule from '@Screens/ListDetail/ListDetailScreen';
import { screen } from '@testing-library/react-native';
import { waitForever } from '../../dev/stepRunner';
import { createList, createTasks } from '../support/listFixtures';
import { advanceTime, renderApp } from '../support/renderApp';

const lists = [createList({ tasks: createTasks(['Buy paint']) })];

it('hides the splash once the first screen is ready', async () => {
  const { fakes } = await renderApp();

  expect(fakes.splashScreen.isSplashVisible()).toBe(false);
});

it('restores the last opened list', async () => {
  const { pressButton, relaunchApp } = await renderApp({ lists });
  await pressButton('Kitchen');

  await relaunchApp();

  expect(screen.getByRole('checkbox', { name: 'Buy paint' })).toBeOnTheScreen();
});

it('goes back from the restored list to Lists', async () => {
  const { pressButton } = await renderApp({ lists, settings: { lastListPath: 'Kitchen.sheaf' } });

  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Lists' })).toBeSelected();
});

it('opens Lists when the last list is gone', async () => {
  await renderApp({ lists, settings: { lastListPath: 'Garden.sheaf' } });

  expect(screen.getByRole('tab', { name: 'Lists' })).toBeSelected();
});

it('opens Lists when the read of the last list does not finish', async () => {
  await renderApp({
    lists,
    location: 'cloud',
    settings: { lastListPath: 'Kitchen.sheaf' },
    prepareFakes: (fakes) => {
      fakes.storage.cloudFiles.readText = waitForever;
    },
  });

  await advanceTime(3000);

  expect(screen.getByRole('tab', { name: 'Lists' })).toBeSelected();
});

it('hides the splash after a rendering error in the first screen', async () => {
  const failingScreen = jest.spyOn(listDetailModule, 'ListDetailScreen').mockImplementation(() => {
    throw new Error('Forced rendering failure');
  });
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  const { fakes } = await renderApp({ lists, settings: { lastListPath: 'Kitchen.sheaf' } });
  consoleError.mockRestore();
  failingScreen.mockRestore();

  expect(fakes.splashScreen.isSplashVisible()).toBe(false);
});

it('offers a way back to Lists after a rendering error', async () => {
  const { pressButton } = await renderApp({
    lists,
    settings: { lastListPath: 'Kitchen.sheaf' },
    prepareFakes: (fakes) => {
      fakes.NotesEditorView = () => {
        throw new Error('Forced rendering failure');
      };
    },
  });
  await pressButton('Buy paint');
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await pressButton(/notes/i);
  consoleError.mockRestore();

  await pressButton('Back to Lists');

  expect(await screen.findByRole('button', { name: 'Kitchen' })).toBeOnTheScreen();
});
