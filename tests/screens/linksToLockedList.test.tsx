import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/createFakeServices';
import { createList, createTask } from '../support/listFixtures';
import { renderApp, type RenderOptions, triggerEvent } from '../support/renderApp';

const seed: RenderOptions = {
  pro: true,
  lists: [
    createList({
      id: 'gifts',
      name: 'Gifts',
      locked: true,
      tasks: [createTask({ id: 'ring', title: 'Silver ring' })],
    }),
  ],
};

describe.each<[string, (fakes: FakeServices) => void]>([
  ['a list link', (fakes) => fakes.incomingLinks.openLink('sheaf://list/gifts')],
  ['a task link', (fakes) => fakes.incomingLinks.openLink('sheaf://task/gifts/ring')],
  ['a quick add link', (fakes) => fakes.incomingLinks.openLink('sheaf://quick-add/gifts')],
  ['the New task action', (fakes) => fakes.incomingLinks.openLink('sheaf://quick-add')],
])('%s to a locked list', (_description, openTarget) => {
  it('shows the task after one authentication', async () => {
    const { fakes } = await renderApp(seed);

    await triggerEvent(() => openTarget(fakes));

    expect(queryTaskTitle()).toBeOnTheScreen();
    expect(fakes.authenticator.getPromptCount()).toBe(1);
  });

  it('renders no task while the prompt is open', async () => {
    const { fakes } = await renderApp(seed);
    fakes.authenticator.setOutcome(new Promise(() => {}));

    await triggerEvent(() => openTarget(fakes));

    expect(queryTaskTitle()).toBeNull();
  });

  it('lands on Lists when authentication is canceled at launch', async () => {
    await renderApp({
      ...seed,
      prepareFakes: (fakes) => {
        fakes.authenticator.setOutcome('canceled');
        openTarget(fakes);
      },
    });

    expect(screen.getByRole('tab', { name: 'Lists' })).toBeSelected();
    expect(queryTaskTitle()).toBeNull();
  });
});

it('does not prompt for a locked last list when a link launches another screen', async () => {
  const { fakes } = await renderApp({
    ...seed,
    settings: { lastListPath: 'Gifts.sheaf' },
    prepareFakes: ({ incomingLinks }) => incomingLinks.openLink('sheaf://habits'),
  });

  expect(fakes.authenticator.getPromptCount()).toBe(0);
});

function queryTaskTitle() {
  const options = { includeHiddenElements: true };
  return (
    screen.queryByDisplayValue('Silver ring', options) ?? screen.queryByText('Silver ring', options)
  );
}
