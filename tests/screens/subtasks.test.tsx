import { sortByOrder } from '@Domain/itemOrder';
import { fireEvent, screen } from '@testing-library/react-native';
import { createSubtask } from '../support/listFixtures';
import { renderTaskDetail } from '../support/renderTaskDetail';

const TITLES = ['Sand', 'Prime', 'Paint'];

const getAddField = () => screen.getByLabelText('Add a subtask');

async function renderSubtasks(titles = TITLES) {
  const subtasks = titles.map((title, order) => createSubtask({ title, order }));
  const app = await renderTaskDetail({ pro: true, task: { subtasks } });
  async function readSavedTitles() {
    const task = await app.readSavedTask();
    return sortByOrder(task.subtasks).map(({ title }) => title);
  }
  return { ...app, readSavedTitles };
}

describe('adding', () => {
  it('appends a subtask on each Enter', async () => {
    const { user, readSavedTitles } = await renderSubtasks(['Sand']);

    await user.type(getAddField(), 'Mask', { submitEditing: true, skipBlur: true });
    await user.type(getAddField(), 'Dry', { submitEditing: true, skipBlur: true });

    expect(await readSavedTitles()).toEqual(['Sand', 'Mask', 'Dry']);
  });

  it('ignores whitespace', async () => {
    const { user, readSavedTitles } = await renderSubtasks([]);

    await user.type(getAddField(), '  ', { submitEditing: true });

    expect(await readSavedTitles()).toEqual([]);
  });

  it('keeps text that was not submitted when the user leaves', async () => {
    const { user, pressButton, readSavedTitles } = await renderSubtasks([]);
    await user.type(getAddField(), 'Mask', { skipBlur: true });

    await pressButton('Back');

    expect(await readSavedTitles()).toEqual(['Mask']);
  });

  it('keeps text that was not submitted when the list relocks before a kill', async () => {
    const app = await renderTaskDetail({ list: { locked: true } });
    await app.user.type(getAddField(), 'Mask', { skipBlur: true });

    await app.setAppPhase('background');
    await app.relaunchApp();

    expect(await app.readSavedTask()).toMatchObject({ subtasks: [{ title: 'Mask' }] });
  });

  it('refuses 501 characters with a message', async () => {
    const { user, readSavedTitles } = await renderSubtasks([]);

    await user.paste(getAddField(), 'a'.repeat(501));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 500 characters or fewer');
    expect(await readSavedTitles()).toEqual([]);
  });
});

it('counts a completed subtask', async () => {
  const { pressCheckbox, readSavedTask } = await renderSubtasks();

  await pressCheckbox('Prime');

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  expect((await readSavedTask()).subtasks.map(({ done }) => done)).toEqual([false, true, false]);
});

describe('with more than one page of subtasks', () => {
  const titles = Array.from({ length: 27 }, (_, index) => `Step ${index + 1}`);

  it('shows the rest on request', async () => {
    const { pressButton } = await renderSubtasks(titles);

    await pressButton('Show 2 more');

    expect(screen.getByText('Step 27')).toBeOnTheScreen();
  });

  it('shows a subtask that was just added', async () => {
    const { user } = await renderSubtasks(titles);

    await user.type(getAddField(), 'Dry', { submitEditing: true });

    expect(screen.getByText('Dry')).toBeOnTheScreen();
  });

  it('keeps the later pages collapsed when a subtask is added', async () => {
    const { user } = await renderSubtasks(titles);

    await user.type(getAddField(), 'Dry', { submitEditing: true });

    expect(screen.getByText('Show 2 more')).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  it('saves the title as it is typed', async () => {
    const { pressButton, readSavedTitles } = await renderSubtasks();
    await pressButton('Edit Prime');

    fireEvent.changeText(screen.getByLabelText('Subtask'), 'Prime twice');

    expect(await readSavedTitles()).toEqual(['Sand', 'Prime twice', 'Paint']);
  });

  it('refuses an empty title with a message', async () => {
    const { pressButton, readSavedTitles } = await renderSubtasks();
    await pressButton('Edit Prime');

    fireEvent.changeText(screen.getByLabelText('Subtask'), '');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a title');
    expect(await readSavedTitles()).toEqual(TITLES);
  });
});

describe.each([
  ['Move up', 'moveUp', ['Prime', 'Sand', 'Paint']],
  ['Move down', 'moveDown', ['Sand', 'Paint', 'Prime']],
  ['Delete subtask', 'delete', ['Sand', 'Paint']],
])('%s', (buttonName, actionName, expectedTitles) => {
  it('works from the sheet', async () => {
    const { pressButton, readSavedTitles } = await renderSubtasks();

    await pressButton('Edit Prime');
    await pressButton(buttonName);

    expect(await readSavedTitles()).toEqual(expectedTitles);
  });

  it('works as an accessibility action', async () => {
    const { readSavedTitles } = await renderSubtasks();
    const row = screen.getByRole('button', { name: 'Edit Prime' });

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(await readSavedTitles()).toEqual(expectedTitles);
  });
});

it('puts a deleted subtask back in its position on undo', async () => {
  const { pressButton, readSavedTitles } = await renderSubtasks();
  await pressButton('Edit Prime');
  await pressButton('Delete subtask');

  await pressButton('Undo');

  expect(await readSavedTitles()).toEqual(TITLES);
});

it('opens the timer for the subtask from its sheet', async () => {
  const { pressButton } = await renderSubtasks();

  await pressButton('Edit Prime');
  await pressButton('Start timer');

  expect(await screen.findByRole('heading', { name: 'Prime' })).toBeOnTheScreen();
});
