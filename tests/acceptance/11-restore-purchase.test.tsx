import { screen } from '@testing-library/react-native';
import { createList, createTask } from '../support/listFixtures';
import { renderApp } from '../support/renderApp';

it('unlocks the Pro features when the user restores a prior purchase after a reinstall', async () => {
  const { fakes, openTab, pressButton } = await renderApp({
    lists: [createList({ tasks: [createTask()] })],
  });
  // Set after launch, or the verification at launch would unlock Pro before the user's tap.
  fakes.billing.setOwned(true);

  await openTab('Settings');
  await pressButton('Restore purchase');

  await openTab('Lists');
  await pressButton('Kitchen');
  await pressButton('Buy paint');
  await pressButton('Focus');
  expect(screen.getByRole('radio', { name: 'Pomodoro' })).toBeChecked();
});
