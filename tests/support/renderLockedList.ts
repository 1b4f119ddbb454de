import type { AuthenticationOutcome } from '@Services/Authentication/authenticator';
import { screen } from '@testing-library/react-native';
import { createList, createTask } from './listFixtures';
import { renderApp, type RenderOptions } from './renderApp';

export const SECRET_TITLE = 'Telescope';
export const LOCKED_LIST_PATH = 'Gifts.sheaf';
export const lockedList = createList({
  name: 'Gifts',
  locked: true,
  tasks: [createTask({ title: SECRET_TITLE })],
});

/** Includes elements that are mounted but hidden, and accessibility labels. */
export function querySecretElements() {
  const pattern = new RegExp(SECRET_TITLE);
  const options = { includeHiddenElements: true };
  return [
    ...screen.queryAllByText(pattern, options),
    ...screen.queryAllByLabelText(pattern, options),
    ...screen.queryAllByDisplayValue(pattern, options),
  ];
}

/** Launches the app as a Pro user with the locked list "Gifts". Every prompt ends in `outcome`. */
export function renderLockedList(
  outcome: AuthenticationOutcome,
  { prepareFakes, ...options }: RenderOptions = {},
) {
  return renderApp({
    pro: true,
    lists: [lockedList],
    ...options,
    prepareFakes: (fakes) => {
      fakes.authenticator.setOutcome(outcome);
      prepareFakes?.(fakes);
    },
  });
}
