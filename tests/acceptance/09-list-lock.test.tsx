import { screen } from '@testing-library/react-native';
import { advanceTime } from '../support/renderApp';
import {
  LOCKED_LIST_PATH,
  lockedList,
  querySecretElements,
  renderLockedList,
} from '../support/renderLockedList';

it('keeps a locked list closed and out of the widget when authentication is canceled', async () => {
  const { pressButton, fakes } = await renderLockedList('canceled', {
    settings: { widgetListPath: LOCKED_LIST_PATH, widgetListId: lockedList.id },
  });

  await pressButton('Gifts');
  await advanceTime(2000);

  expect(screen.getByRole('heading', { name: 'Lists' })).toBeOnTheScreen();
  expect(querySecretElements()).toHaveLength(0);
  const { publishedSnapshots } = fakes.widgetPublisher;
  expect(publishedSnapshots).not.toHaveLength(0);
  expect(JSON.stringify(publishedSnapshots)).not.toMatch(/Gifts|Telescope/);
});
