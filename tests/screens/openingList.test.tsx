import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createList, createTask } from '../support/listFixtures';
import { advanceTime, renderApp, triggerEvent } from '../support/renderApp';

const list = createList({ tasks: [createTask()] });
const focusSpy = jest.spyOn(TextInput.prototype, 'focus');

beforeEach(() => focusSpy.mockClear());

async function openQuickAddLink(fakes) {
  await triggerEvent(() => fakes.incomingLinks.openLink(`sheaf://quick-add/${list.id}`));
  await advanceTime(500);
}

it('opens the most recently viewed list at launch', async () => {
  const lists = [createList({ name: 'Garden' }), list];
  const { pressButton, relaunchApp } = await renderApp({ lists });
  await pressButton('Garden');
  await pressButton('Back');
  await pressButton('Kitchen');

  await relaunchApp();

  expect(screen.getByRole('checkbox', { name: 'Buy paint' })).toBeOnTheScreen();
});

it('leaves the keyboard closed when a list is opened from Lists', async () => {
  const { pressButton } = await renderApp({ lists: [list] });

  await pressButton('Kitchen');
  await advanceTime(500);

  expect(focusSpy).not.toHaveBeenCalled();
});

it('focuses quick add for each quick-add link, also when the list is already open', async () => {
  const { fakes } = await renderApp({ lists: [list] });

  await openQuickAddLink(fakes);
  await openQuickAddLink(fakes);

  expect(focusSpy).toHaveBeenCalledTimes(2);
});
