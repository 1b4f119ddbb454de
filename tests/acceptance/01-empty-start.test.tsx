import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

it('opens a fresh install on the empty Lists screen, with no account prompt', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: 'No lists yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New list' })).toBeOnTheScreen();
  expect(screen.queryByText(/account|sign (in|up)|log in|e-?mail/i)).not.toBeOnTheScreen();
});
