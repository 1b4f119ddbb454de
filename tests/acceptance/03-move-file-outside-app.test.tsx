import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createList } from '../support/listFixtures';
import { renderApp, triggerEvent } from '../support/renderApp';

it('shows a list that was moved in the file browser in its new directory after a refresh', async () => {
  const { files } = await renderApp({
    location: 'cloud',
    files: { 'Home/Kitchen.sheaf': createList({ name: 'Kitchen' }) },
  });

  files.movePath('Home/Kitchen.sheaf', 'Projects/Kitchen.sheaf');
  await triggerEvent(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

  expect(await screen.findByRole('button', { name: 'Projects' })).toHaveAccessibilityValue({
    text: '1 list',
  });
  expect(screen.getByRole('button', { name: 'Home' })).toHaveAccessibilityValue({
    text: 'No lists',
  });
  expect(screen.getByRole('button', { name: 'Kitchen' })).toBeOnTheScreen();
});
