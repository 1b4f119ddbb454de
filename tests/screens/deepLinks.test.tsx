import { screen } from '@testing-library/react-native';
import { createList, createTask } from '../support/listFixtures';
import { renderApp, type RenderOptions, triggerEvent } from '../support/renderApp';
import { createCountdown, createHabit } from '../support/trackerFixtures';

const seed: RenderOptions = {
  lists: [
    createList({ id: 'kitchen', name: 'Kitchen', tasks: [createTask({ id: 'paint' })] }),
    createList({ id: 'garden', name: 'Garden' }),
  ],
  countdowns: [createCountdown({ id: 'lisbon' }), createCountdown({ id: 'exam', archived: true })],
  habits: [createHabit({ id: 'walk' })],
  settings: { lastListPath: 'Garden.sheaf' },
};

function launchFromLink(url: string) {
  return renderApp({ ...seed, prepareFakes: (fakes) => fakes.incomingLinks.openLink(url) });
}

async function openLinkWhileRunning(url: string) {
  const app = await renderApp(seed);
  await triggerEvent(() => app.fakes.incomingLinks.openLink(url));
  return app;
}

describe.each([
  ['cold', launchFromLink],
  ['warm', openLinkWhileRunning],
])('from a %s start', (_startKind, openLink) => {
  it.each([
    ['sheaf://list/kitchen', 'Kitchen'],
    ['sheaf://countdowns/lisbon', 'Lisbon'],
    ['sheaf://habits/walk', 'Morning walk'],
    ['sheaf://timer', 'No timer is running'],
  ])('opens %s', async (url, expectedHeading) => {
    await openLink(url);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it.each([
    ['sheaf://countdowns', 'Countdowns'],
    ['sheaf://habits', 'Habits'],
  ])('selects the tab of %s', async (url, name) => {
    await openLink(url);

    expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
  });

  it('opens a task', async () => {
    await openLink('sheaf://task/kitchen/paint');

    expect(await screen.findByDisplayValue('Buy paint')).toBeOnTheScreen();
  });

  it('goes back from a task to its list, and then to Lists', async () => {
    const { pressButton } = await openLink('sheaf://task/kitchen/paint');

    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();

    await pressButton('Back');
    expect(screen.getByRole('tab', { name: 'Lists' })).toBeSelected();
  });

  it.each([
    ['sheaf://list/attic', 'That list is no longer here'],
    ['sheaf://task/kitchen/sand', 'That task is no longer here'],
    ['sheaf://countdowns/rent', 'That countdown is no longer here'],
    ['sheaf://countdowns/exam', 'That countdown is no longer here'],
    ['sheaf://habits/read', 'That habit is no longer here'],
    ['sheaf://calendar', "Can't open this link"],
  ])('lands on Lists with a message for %s', async (url, expectedMessage) => {
    await openLink(url);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Lists' })).toBeSelected();
  });
});

it('opens the same link again after the user has left its screen', async () => {
  const { fakes, openTab } = await launchFromLink('sheaf://habits');
  await openTab('Settings');

  await triggerEvent(() => fakes.incomingLinks.openLink('sheaf://habits'));

  expect(screen.getByRole('tab', { name: 'Habits' })).toBeSelected();
});

it('keeps typed text when a link names the open list', async () => {
  const { fakes, user } = await renderApp(seed);
  await user.type(screen.getByLabelText('Add a task'), 'Rake', { skipBlur: true });

  await triggerEvent(() => fakes.incomingLinks.openLink('sheaf://quick-add/garden'));

  expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('Rake');
});

it('opens the link of the notification that launched the app', async () => {
  await renderApp({
    ...seed,
    prepareFakes: ({ notifier }) =>
      notifier.pressNotification({ link: 'sheaf://task/kitchen/paint' }),
  });

  expect(await screen.findByDisplayValue('Buy paint')).toBeOnTheScreen();
});
