import { createTimerHarness } from '../../tests/support/createTimerHarness';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T10:00:00.000Z') }));
afterEach(() => jest.useRealTimers());

async function runStopwatchForTwoMinutes(subtaskId = null) {
  const app = await createTimerHarness();
  app.timer.startTimer({ ...app.target, subtaskId }, 'stopwatch');
  await jest.advanceTimersByTimeAsync(120_000);
  return app;
}

async function undoLastAction({ messages }) {
  await jest.advanceTimersByTimeAsync(0);
  messages.getState().message.action.onPress();
  await jest.advanceTimersByTimeAsync(1000);
}

describe('recording exactly once', () => {
  it('holds when the timer is stopped twice', async () => {
    const app = await runStopwatchForTwoMinutes();

    await Promise.all([app.timer.stopTimer(), app.timer.stopTimer()]);

    expect(app.getSavedSeconds()).toEqual([120]);
  });

  it('holds when the app is killed before the entry is written', async () => {
    const app = await runStopwatchForTwoMinutes();
    app.documents.saveList = () => new Promise(() => {});
    void app.timer.stopTimer();
    await jest.advanceTimersByTimeAsync(0);

    const relaunchedApp = await app.relaunch(60_000);

    expect(relaunchedApp.getSavedSeconds()).toEqual([120]);
  });

  it('holds when the app is killed between the write and clearing the timer', async () => {
    const app = await runStopwatchForTwoMinutes();
    const pendingStop = app.timer.stopTimer();
    const stateBeforeClearing = app.keyValueStore.getItem('timer');
    await pendingStop;
    app.keyValueStore.setItem('timer', stateBeforeClearing);

    const relaunchedApp = await app.relaunch(60_000);

    expect(relaunchedApp.getSavedSeconds()).toEqual([120]);
    expect(relaunchedApp.timer.getState().activeTimer).toBeNull();
  });
});

it('finds the list by id after it is moved outside the app', async () => {
  const app = await runStopwatchForTwoMinutes();
  app.files.movePath('Kitchen.sheaf', 'Home/Kitchen.sheaf');

  void app.timer.stopTimer();
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.getSavedSeconds('Home/Kitchen.sheaf')).toEqual([120]);
});

it('keeps the time while the list is unreadable, and records it on retry', async () => {
  const app = await runStopwatchForTwoMinutes();
  const list = app.getSavedList('Kitchen.sheaf');
  app.putList('Kitchen.sheaf', '{"cut off');
  void app.timer.stopTimer();
  await jest.advanceTimersByTimeAsync(60_000);

  app.putList('Kitchen.sheaf', list);
  void app.timer.stopTimer();
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.getSavedSeconds()).toEqual([120]);
});

describe('the time is recorded first', () => {
  it('when the timed task is deleted', async () => {
    const app = await runStopwatchForTwoMinutes();

    app.tasks.deleteTask(app.listKey, 'paint');
    await undoLastAction(app);

    expect(app.getSavedSeconds()).toEqual([120]);
  });

  it('when the timed subtask is deleted', async () => {
    const app = await runStopwatchForTwoMinutes('color');

    app.tasks.deleteSubtask(app.listKey, 'paint', 'color');
    await undoLastAction(app);

    const [subtask] = app.getSavedList('Kitchen.sheaf').tasks[0].subtasks;
    expect(subtask.timeEntries).toMatchObject([{ seconds: 120 }]);
  });

  it('when the timed task is moved to another list', async () => {
    const app = await runStopwatchForTwoMinutes();

    await app.tasks.moveTaskToList(app.listKey, 'paint', app.getKey('Garden.sheaf'));

    expect(app.getSavedSeconds('Garden.sheaf')).toEqual([120]);
  });

  it('when the list is deleted', async () => {
    const app = await runStopwatchForTwoMinutes();

    await app.library.deleteList(app.listKey);
    const [deletedList] = await app.library.listDeletedLists();
    await app.library.restoreDeletedList(deletedList.id);

    expect(app.getSavedSeconds()).toEqual([120]);
  });
});

it.each([
  ['another task', ({ tasks, listKey }) => tasks.deleteTask(listKey, 'tiles')],
  ['an untimed subtask', ({ tasks, listKey }) => tasks.deleteSubtask(listKey, 'paint', 'color')],
])('keeps running when %s is deleted', async (_description, deleteItem) => {
  const app = await runStopwatchForTwoMinutes();

  deleteItem(app);
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.timer.getState().activeTimer.state).toBe('running');
});
