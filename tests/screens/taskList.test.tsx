import { screen } from '@testing-library/react-native';
import {
  getRowTitles,
  renderListDetail,
  runAccessibilityAction,
  swipeTask,
} from '../support/listDetailDriver';
import { createSubtask, createTask, createTasks } from '../support/listFixtures';
import { advanceTime } from '../support/renderApp';

const tasks = createTasks(['Sand', 'Prime', 'Paint']);
const doneTask = createTask({ title: 'Plan', done: true });
const timeEntries = [{ startedAt: '2027-01-08T09:00:00.000Z', seconds: 3000, mode: 'stopwatch' }];

it('tells the user what to do in an empty list', async () => {
  await renderListDetail();

  expect(screen.getByText(/Type your first task/)).toBeOnTheScreen();
});

it('says so when every task is done', async () => {
  await renderListDetail({ tasks: [doneTask] });

  expect(screen.getByText(/Nothing left on this list/)).toBeOnTheScreen();
});

it('updates the summary when a task is checked', async () => {
  const { toggleTask } = await renderListDetail({
    tasks: [...tasks, { ...doneTask, timeEntries }],
  });

  await toggleTask('Sand');

  expect(screen.getByText('2 to do')).toBeOnTheScreen();
  expect(screen.getByText('2 done ·')).toBeOnTheScreen();
  expect(screen.getByText('50 min focused')).toBeOnTheScreen();
});

it("reads a task's details to screen readers", async () => {
  const subtasks = [createSubtask({ done: true }), createSubtask()];
  const task = createTask({ dueAt: '2027-01-08', notesHtml: '<p>Matt</p>', subtasks, timeEntries });

  await renderListDetail({ tasks: [task] });

  expect(screen.getByRole('button', { name: 'Buy paint' })).toHaveAccessibilityValue({
    text: 'Due Yesterday, 1 of 2 subtasks done, Has notes, 50 min focused',
  });
});

it('opens Task detail when a row is pressed', async () => {
  const { pressButton } = await renderListDetail({ tasks });

  await pressButton('Prime');

  expect(await screen.findByDisplayValue('Prime')).toBeOnTheScreen();
});

describe('checking a task', () => {
  it('fills the checkbox before the row moves', async () => {
    const { toggleTask } = await renderListDetail({ tasks });

    await toggleTask('Prime');

    expect(screen.getByRole('checkbox', { name: 'Prime' })).toBeChecked();
    expect(getRowTitles()).toEqual(['Sand', 'Prime', 'Paint']);
  });

  it('then moves the row into the collapsed Done section', async () => {
    const { toggleTask } = await renderListDetail({ tasks });

    await toggleTask('Prime');
    await advanceTime(500);

    expect(getRowTitles()).toEqual(['Sand', 'Paint']);
    expect(screen.getByRole('button', { name: 'Done · 1' })).toBeCollapsed();
  });

  it('is saved when the app is killed in the background before the row moves', async () => {
    const { toggleTask, setAppPhase, relaunchApp, readTasks } = await renderListDetail({ tasks });

    await toggleTask('Prime');
    await setAppPhase('background');
    await relaunchApp();

    expect(await readTasks()).toMatchObject([{ done: false }, { done: true }, { done: false }]);
  });
});

describe('a repeating task', () => {
  const repeatingTask = createTask({ dueAt: '2027-01-09', repeat: 'daily' });

  it('shows its next occurrence when checked', async () => {
    const { toggleTask } = await renderListDetail({ tasks: [repeatingTask] }, { pro: true });

    await toggleTask('Buy paint');
    await advanceTime(500);

    expect(screen.getByRole('button', { name: 'Buy paint' })).toHaveTextContent(/Tomorrow/);
  });

  it('is the only occurrence again after undo', async () => {
    const app = await renderListDetail({ tasks: [repeatingTask] }, { pro: true });
    await app.toggleTask('Buy paint');

    await app.pressButton('Undo');

    expect(await app.readTasks()).toEqual([repeatingTask]);
  });
});

describe('the Done section', () => {
  it('lists done tasks below the open ones when expanded', async () => {
    const { pressButton } = await renderListDetail({ tasks: [doneTask, ...tasks] });

    await pressButton('Done · 1');

    expect(getRowTitles()).toEqual(['Sand', 'Prime', 'Paint', 'Plan']);
  });

  it('reopens a task that is unchecked', async () => {
    const { pressButton, toggleTask, readTasks } = await renderListDetail({ tasks: [doneTask] });
    await pressButton('Done · 1');

    await toggleTask('Plan');

    expect(await readTasks()).toMatchObject([{ done: false, doneAt: null }]);
  });
});

describe('swiping a row', () => {
  it('completes the task to the right', async () => {
    const { readTasks } = await renderListDetail({ tasks });

    await swipeTask('Prime', 150);

    expect(await readTasks()).toMatchObject([{ done: false }, { done: true }, { done: false }]);
  });

  it('deletes the task to the left', async () => {
    const { readTasks } = await renderListDetail({ tasks });

    await swipeTask('Prime', -150);

    expect(await readTasks()).toMatchObject([{ title: 'Sand' }, { title: 'Paint' }]);
  });

  it('changes nothing when released before the threshold', async () => {
    const { readTasks } = await renderListDetail({ tasks });

    await swipeTask('Prime', -60);

    expect(await readTasks()).toEqual(tasks);
  });

  it('plays one haptic impact at the threshold', async () => {
    const playLightImpact = jest.fn();
    const prepareFakes = (fakes) => Object.assign(fakes.haptics, { playLightImpact });
    await renderListDetail({ tasks }, { prepareFakes });

    await swipeTask('Prime', 150);

    expect(playLightImpact).toHaveBeenCalledTimes(1);
  });
});

describe('deleting a task', () => {
  it('can be undone within five seconds', async () => {
    const { pressButton, readTasks } = await renderListDetail({ tasks });
    await runAccessibilityAction('Prime', 'Delete');
    await advanceTime(4500);

    await pressButton('Undo');

    expect(await readTasks()).toEqual(tasks);
  });

  it('offers no undo after five seconds', async () => {
    await renderListDetail({ tasks });
    await runAccessibilityAction('Prime', 'Delete');

    await advanceTime(5500);
    await advanceTime(500);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
