import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { getQuickAdd } from '../support/listDetailDriver';
import { createList } from '../support/listFixtures';
import { queryButton, renderLists } from '../support/listsDriver';
import { advanceTime } from '../support/renderApp';

const twoLists = [createList({ name: 'Garden' }), createList({ name: 'Kitchen' })];
const focusInput = jest.spyOn(TextInput.prototype, 'focus');

beforeEach(() => {
  focusInput.mockClear();
});

async function getFocusedLabel() {
  await advanceTime(1000);
  return focusInput.mock.contexts.at(-1)?.props['aria-label'];
}

describe('List', () => {
  async function openNewListSheet() {
    const app = await renderLists();
    await app.pressButtons('Create', 'List');
    return app;
  }

  it('opens the new list with quick add focused', async () => {
    const app = await openNewListSheet();

    await app.submitName(' Kitchen ');

    expect(screen.getByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
    expect(await getFocusedLabel()).toBe('Add a task');
  });

  it('keeps a name with reserved characters as typed, in one file, over three saves', async () => {
    const app = await openNewListSheet();
    await app.submitName('a/b: [c]?');

    for (const title of ['A', 'B', 'C']) {
      await app.user.type(getQuickAdd(), title, { submitEditing: true, skipBlur: true });
      await advanceTime(1000);
    }
    await app.relaunchApp();

    expect(screen.getByRole('heading', { name: 'a/b: [c]?' })).toBeOnTheScreen();
    expect(app.files.listFilePaths()).toEqual(['a_b_ [c]_.sheaf']);
  });

  it.each([
    ['a blank name', '  ', 'Enter a name'],
    ['101 characters', 'x'.repeat(101), 'Use 100 characters or fewer'],
  ])('refuses %s', async (_, name, expectedMessage) => {
    const app = await openNewListSheet();

    await app.submitName(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps the typed name and shows the cause when the disk is full', async () => {
    const app = await openNewListSheet();
    app.files.behavior.isDiskFull = true;

    await app.submitName('Kitchen');

    expect(screen.getByRole('alert')).toHaveTextContent('There is no storage space left.');
    expect(screen.getByLabelText('List name')).toHaveDisplayValue('Kitchen');
  });

  it('creates one file when the name is submitted twice during a slow write', async () => {
    const app = await openNewListSheet();
    app.files.behavior.writeDelayMs = 2000;

    await app.submitName('Kitchen');
    await app.submitName('Kitchen');
    await advanceTime(5000);

    expect(app.files.listFilePaths()).toEqual(['Kitchen.sheaf']);
  });

  it('asks before it discards a typed name', async () => {
    const app = await openNewListSheet();

    await app.user.paste(screen.getByLabelText('List name'), 'Kitchen');
    await app.pressButtons('Close sheet');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Task', () => {
  it("goes to the last list's quick add", async () => {
    const app = await renderLists({ lists: twoLists });

    await app.pressButtons('Kitchen', 'Back', 'Create', 'Task');

    expect(screen.getByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
    expect(await getFocusedLabel()).toBe('Add a task');
  });

  it('asks for a list when none was opened yet', async () => {
    const app = await renderLists({ lists: twoLists });

    await app.pressButtons('Create', 'Task', 'Garden');

    expect(screen.getByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
  });

  it('asks for a new list when there is none', async () => {
    const app = await renderLists();

    await app.pressButtons('Create', 'Task');

    expect(screen.getByLabelText('List name')).toBeOnTheScreen();
  });
});

it.each([
  ['Countdown', 'New countdown'],
  ['Habit', 'New habit'],
])('opens the form for a %s', async (label, expectedTitle) => {
  const app = await renderLists();

  await app.pressButtons('Create', label);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('shows a directory that was created from another tab on Lists', async () => {
  const app = await renderLists();
  await app.openTab('Settings');

  await app.pressButtons('Create', 'New folder');
  await app.submitName('Home');

  expect(queryButton('Add a list to Home')).toBeOnTheScreen();
});
