import { fireEvent, screen } from '@testing-library/react-native';
import { createList, createSubtask } from '../support/listFixtures';
import { LIST_PATH, renderTaskDetail } from '../support/renderTaskDetail';

const TOO_LONG_TITLE = 'a'.repeat(501);

function changeTitle(...texts: string[]) {
  texts.forEach((text) => fireEvent.changeText(screen.getByLabelText('Title'), text));
}

describe('title', () => {
  it('is saved as it is typed', async () => {
    const { user, readSavedTask } = await renderTaskDetail();

    await user.type(screen.getByLabelText('Title'), ' and tape ', { skipBlur: true });

    expect(await readSavedTask()).toMatchObject({ title: 'Buy paint and tape' });
  });

  it('joins pasted lines', async () => {
    const { readSavedTask } = await renderTaskDetail();

    changeTitle('Buy paint\r\nand tape');

    expect(await readSavedTask()).toMatchObject({ title: 'Buy paint and tape' });
  });

  it.each([
    ['Enter a title', '  '],
    ['Use 500 characters or fewer', TOO_LONG_TITLE],
  ])('shows "%s" and keeps the last valid title', async (expectedMessage, text) => {
    const { readSavedTask } = await renderTaskDetail();

    changeTitle('Buy primer', text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await readSavedTask()).toMatchObject({ title: 'Buy primer' });
  });

  it('stays whole when it is deleted letter by letter', async () => {
    const { readSavedTask } = await renderTaskDetail({ task: { title: 'Mop' } });

    changeTitle('Mo', 'M', '');

    expect(await readSavedTask()).toMatchObject({ title: 'Mop' });
  });

  it('returns when the field is left empty', async () => {
    const { user } = await renderTaskDetail();

    await user.clear(screen.getByLabelText('Title'));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy paint');
  });

  it('is not discarded without a question when it is too long', async () => {
    const { pressButton } = await renderTaskDetail();
    changeTitle(TOO_LONG_TITLE);

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(TOO_LONG_TITLE);
  });

  it('follows a reload while the field is being edited', async () => {
    const { readSavedTask, reloadWithTasks } = await renderTaskDetail();
    changeTitle('Buy primer');
    await readSavedTask();

    await reloadWithTasks((task) => [{ ...task, title: 'Buy varnish' }]);

    expect(await screen.findByDisplayValue('Buy varnish')).toBeOnTheScreen();
  });
});

it('completes the task', async () => {
  const { pressCheckbox, readSavedTask } = await renderTaskDetail();

  await pressCheckbox('Task done');

  expect(await readSavedTask()).toMatchObject({ done: true });
});

it('opens the time entries from the total of the task and its subtasks', async () => {
  const entry = { startedAt: '2027-01-08T08:00:00.000Z', seconds: 1500, mode: 'pomodoro' } as const;
  const subtaskEntry = { ...entry, startedAt: '2027-01-08T09:00:00.000Z' };
  const { pressButton } = await renderTaskDetail({
    task: { timeEntries: [entry], subtasks: [createSubtask({ timeEntries: [subtaskEntry] })] },
  });

  await pressButton('Time spent, 50 min');

  expect(screen.getByText('50 min in 2 sessions')).toBeOnTheScreen();
});

it('opens the timer from Focus', async () => {
  const { pressButton } = await renderTaskDetail();

  await pressButton('Focus');

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

describe('menu', () => {
  it('deletes the task and returns to its list', async () => {
    const { pressButton, readSavedTask } = await renderTaskDetail();

    await pressButton('Task options');
    await pressButton('Delete task');

    expect(await readSavedTask()).toBeUndefined();
    expect(screen.getByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
  });

  it('offers to undo the deletion', async () => {
    const { pressButton, readSavedTask } = await renderTaskDetail();
    await pressButton('Task options');
    await pressButton('Delete task');

    await pressButton('Undo');

    expect(await readSavedTask()).toMatchObject({ title: 'Buy paint' });
  });

  it('moves the task to another list', async () => {
    const lists = [createList({ name: 'Garden' })];
    const { pressButton, readSavedList } = await renderTaskDetail({ lists });

    await pressButton('Task options');
    await pressButton('Move to another list');
    await pressButton('Garden');

    expect(await screen.findByText('Moved to Garden')).toBeOnTheScreen();
    expect(await readSavedList('Garden.sheaf')).toMatchObject({ tasks: [{ title: 'Buy paint' }] });
    expect(await readSavedList(LIST_PATH)).toMatchObject({ tasks: [] });
  });

  it('stays on the task when authentication for the target list is canceled', async () => {
    const lists = [createList({ name: 'Gifts', locked: true })];
    const { fakes, pressButton, readSavedList } = await renderTaskDetail({ lists });
    fakes.authenticator.setOutcome('canceled');

    await pressButton('Task options');
    await pressButton('Move to another list');
    await pressButton('Gifts');

    expect(await readSavedList('Gifts.sheaf')).toMatchObject({ tasks: [] });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy paint');
  });
});

it('offers a way back when the task is deleted elsewhere', async () => {
  const { pressButton, reloadWithTasks } = await renderTaskDetail();
  await reloadWithTasks(() => []);

  await pressButton('Back to the list');

  expect(screen.getByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
});
