import { screen } from '@testing-library/react-native';
import { createList, createTask } from '../support/listFixtures';
import { advanceTime, renderApp } from '../support/renderApp';

/** Opens the list and presses its lock row, which opens the sheet or the Paywall. */
async function renderLockSheet({ pro = true, locked = false } = {}) {
  const list = createList({ locked, tasks: [createTask()] });
  const settings = { widgetListPath: 'Kitchen.sheaf', widgetListId: list.id };
  const app = await renderApp({ pro, lists: [list], settings });
  await app.pressButton('Kitchen');
  await app.pressButton('List options');
  await app.pressButton(locked ? 'Unlock list' : 'Lock list');
  return { ...app, readSavedLock: async () => (await app.readSavedList('Kitchen.sheaf')).locked };
}

it('says that the file is not encrypted', async () => {
  await renderLockSheet();

  expect(screen.getByText(/The file is not encrypted/)).toBeOnTheScreen();
});

it.each([
  ['Lock list', 'authenticated', true, false],
  ['Lock list', 'canceled', false, false],
  ['Lock list', 'noPasscode', false, false],
  ['Remove lock', 'authenticated', false, true],
  ['Remove lock', 'canceled', true, true],
] as const)(
  '"%s" with the outcome %s leaves locked=%s',
  async (buttonName, outcome, expectedLock, locked) => {
    const { fakes, pressButton, readSavedLock } = await renderLockSheet({ locked });
    fakes.authenticator.setOutcome(outcome);

    await pressButton(buttonName);

    expect(await readSavedLock()).toBe(expectedLock);
  },
);

it("removes the list's tasks from the widget when it is locked", async () => {
  const { fakes, pressButton } = await renderLockSheet();
  await advanceTime(2000);
  expect(JSON.stringify(fakes.widgetPublisher.readSnapshot())).toContain('Buy paint');

  await pressButton('Lock list');
  await advanceTime(2000);

  expect(JSON.stringify(fakes.widgetPublisher.readSnapshot())).not.toContain('Buy paint');
});

it('keeps the list open after locking it, with no second prompt', async () => {
  const { fakes, pressButton } = await renderLockSheet();

  await pressButton('Lock list');

  expect(screen.getByRole('button', { name: 'Buy paint' })).toBeOnTheScreen();
  expect(fakes.authenticator.getPromptCount()).toBe(1);
});

it.each([
  ['a free user locks a list', false],
  ['a refunded user removes a lock', true],
])('opens the Paywall when %s', async (_description, locked) => {
  await renderLockSheet({ pro: false, locked });

  expect(screen.getByRole('listitem', { selected: true })).toHaveTextContent('List lock');
});
