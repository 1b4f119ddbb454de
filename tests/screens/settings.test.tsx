import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

function getRadio(name: string) {
  return screen.getByRole('radio', { name });
}

it('follows the system appearance on a fresh install', async () => {
  const { openTab } = await renderApp();

  await openTab('Settings');

  expect(getRadio('System')).toBeChecked();
});

it('keeps the chosen appearance after a relaunch', async () => {
  const { user, openTab, relaunchApp } = await renderApp();
  await openTab('Settings');

  await user.press(getRadio('Dark'));
  await relaunchApp();

  expect(screen.getByRole('switch', { name: 'Dark mode' })).toBeChecked();
});

it('sets the appearance with the moon and sun switch', async () => {
  const { user, openTab } = await renderApp();

  await user.press(screen.getByRole('switch', { name: 'Dark mode' }));
  await openTab('Settings');

  expect(getRadio('Dark')).toBeChecked();
});

it.each([
  { pro: false, themeName: 'Green' },
  { pro: true, themeName: 'Violet' },
])('applies the $themeName theme when pro is $pro', async ({ pro, themeName }) => {
  const { user, openTab } = await renderApp({ pro });
  await openTab('Settings');

  await user.press(getRadio(themeName));

  expect(getRadio(themeName)).toBeChecked();
});

it('applies a premium theme after a free user buys Pro for it', async () => {
  const { user, openTab, pressButton } = await renderApp();
  await openTab('Settings');

  await user.press(getRadio('Violet'));
  await pressButton('Unlock for $4.99');
  await pressButton('Continue');

  expect(getRadio('Violet')).toBeChecked();
});

it('keeps the current premium theme after a refund', async () => {
  const { fakes, openTab, setAppPhase } = await renderApp({
    pro: true,
    settings: { themeId: 'rose' },
  });

  fakes.billing.setOwned(false);
  await setAppPhase('active');
  await openTab('Settings');

  expect(screen.getByRole('button', { name: 'Get Sheaf Pro' })).toBeOnTheScreen();
  expect(getRadio('Rose')).toBeChecked();
});

it('opens the Paywall for a premium theme after a refund', async () => {
  const { fakes, user, openTab, setAppPhase } = await renderApp({ pro: true });
  fakes.billing.setOwned(false);
  await setAppPhase('active');
  await openTab('Settings');

  await user.press(getRadio('Violet'));

  expect(screen.getByRole('listitem', { selected: true })).toHaveTextContent('Premium themes');
});

it('opens the privacy page', async () => {
  const { openTab, pressButton } = await renderApp();
  await openTab('Settings');

  await pressButton('Privacy and about');

  expect(screen.getByText('Nothing is collected')).toBeOnTheScreen();
});
