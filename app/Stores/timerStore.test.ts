import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { createTimerHarness } from '../../tests/support/createTimerHarness';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T10:00:00.000Z') }));
afterEach(() => jest.useRealTimers());

async function runTimer(mode, minuteCount) {
  const app = await createTimerHarness();
  app.timer.startTimer(app.target, mode);
  await jest.advanceTimersByTimeAsync(minutesToMilliseconds(minuteCount));
  return app;
}

it('keeps the first timer when a second one is started', async () => {
  const { timer, target } = await runTimer('stopwatch', 1);

  timer.startTimer({ ...target, taskId: 'tiles' }, 'stopwatch');

  expect(timer.getState().activeTimer.taskId).toBe('paint');
});

it('records nothing for a timer stopped within its first second', async () => {
  const app = await runTimer('stopwatch', 0);

  await app.timer.stopTimer();

  expect(app.getSavedSeconds()).toEqual([]);
});

it('keeps counting while the app is closed', async () => {
  const app = await (await runTimer('stopwatch', 2)).relaunch(59_000);

  await app.timer.stopTimer();

  expect(app.getSavedSeconds()).toEqual([180]);
});

describe('a Pomodoro', () => {
  it('is recorded when it reaches 25 minutes', async () => {
    const app = await runTimer('pomodoro', 25);

    expect(app.getSavedSeconds()).toEqual([1500]);
  });

  it('records only the elapsed time when stopped early', async () => {
    const app = await runTimer('pomodoro', 10);

    await app.timer.stopTimer();

    expect(app.getSavedSeconds()).toEqual([600]);
  });

  it('does not finish while paused', async () => {
    const app = await runTimer('pomodoro', 10);

    app.timer.pauseTimer();
    await jest.advanceTimersByTimeAsync(minutesToMilliseconds(60));

    expect(app.getSavedSeconds()).toEqual([]);
  });

  it('is recorded on foreground when it ended while the app was suspended', async () => {
    const app = await runTimer('pomodoro', 1);

    jest.setSystemTime(new Date('2027-01-09T10:40:00.000Z'));
    app.lifecycle.setPhase('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getSavedSeconds()).toEqual([1500]);
  });

  it.each([
    [60, true],
    [1440, false],
  ])('at a launch %i minutes after its end, is shown: %s', async (minuteCount, expectedIsShown) => {
    const app = await runTimer('pomodoro', 25);

    const { timer } = await app.relaunch(minutesToMilliseconds(minuteCount));

    expect(timer.getState().finishedTimer !== null).toBe(expectedIsShown);
  });

  it('started at 10:00 gives one entry after launches at 11:00 and 11:01', async () => {
    const firstLaunch = await runTimer('pomodoro', 0);

    const secondLaunch = await firstLaunch.relaunch(minutesToMilliseconds(60));
    const thirdLaunch = await secondLaunch.relaunch(minutesToMilliseconds(1));

    expect(thirdLaunch.getSavedSeconds()).toEqual([1500]);
  });
});

describe('the screen', () => {
  it('stays awake while the timer runs', async () => {
    const { keepAwake } = await runTimer('stopwatch', 1);

    expect(keepAwake.isScreenAwake()).toBe(true);
  });

  it.each(['pauseTimer', 'stopTimer'])('may sleep after %s', async (actionName) => {
    const { keepAwake, timer } = await runTimer('stopwatch', 1);

    await timer[actionName]();

    expect(keepAwake.isScreenAwake()).toBe(false);
  });
});
