import { screen } from '@testing-library/react-native';
import { seedTimer } from '../../dev/seedTimer';
import { createList, createSubtask } from '../support/listFixtures';
import { renderApp, triggerEvent } from '../support/renderApp';
import { renderTaskDetail } from '../support/renderTaskDetail';
import { skipSeconds } from '../support/skipSeconds';

async function renderRunningTimer(modeName: string) {
  const app = await renderTaskDetail({
    pro: true,
    task: { subtasks: [createSubtask({ title: 'Pick a color' })] },
  });
  await app.pressButton('Focus');
  await app.pressRadio(modeName);
  await app.pressButton('Start');
  return app;
}

it.each([
  ['Pomodoro', '23:55', 'Ends at 10:06'],
  ['Stopwatch', '01:05', 'Started at 09:41'],
])('after 65 seconds, a %s shows %s', async (modeName, expectedDigits, expectedCaption) => {
  await renderRunningTimer(modeName);

  await skipSeconds(65);

  expect(screen.getByRole('timer', { name: expectedDigits })).toBeOnTheScreen();
  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

it('names the date of a stopwatch that started on an earlier day', async () => {
  const { setAppPhase } = await renderRunningTimer('Stopwatch');

  await skipSeconds(86_400);
  await setAppPhase('active');

  expect(screen.getByText('Since Sat 9 Jan')).toBeOnTheScreen();
});

it('returns to the task on Stop and shows the added time', async () => {
  const { pressButton } = await renderRunningTimer('Stopwatch');
  await skipSeconds(300);

  await pressButton('Stop');

  expect(screen.getByRole('button', { name: 'Time spent, 5 min' })).toBeOnTheScreen();
});

it('pauses from the minimized bar', async () => {
  const { pressButton } = await renderRunningTimer('Stopwatch');
  await pressButton('Minimize');

  await pressButton('Pause timer');
  await pressButton('Open timer, Buy paint');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

describe('a Pomodoro that finishes while the app is closed', () => {
  async function renderFinishedPomodoro() {
    const app = await renderRunningTimer('Pomodoro');
    await app.relaunchApp(() => jest.setSystemTime(Date.now() + 3_600_000));
    await app.pressButton('Open timer, Pomodoro finished');
    return app;
  }

  it('shows the recorded time', async () => {
    await renderFinishedPomodoro();

    expect(screen.getByText('25 min on this task so far')).toBeOnTheScreen();
  });

  it('offers another', async () => {
    const { pressButton } = await renderFinishedPomodoro();

    await pressButton('Start another');

    expect(screen.getByText('Ends at 11:06')).toBeOnTheScreen();
  });

  it('leaves no bar after Done', async () => {
    const { pressButton } = await renderFinishedPomodoro();

    await pressButton('Done');

    expect(screen.queryByRole('button', { name: /^Open timer/ })).toBeNull();
  });
});

it('still shows a finished Pomodoro when its notification is pressed over the timer', async () => {
  const { fakes, setAppPhase } = await renderRunningTimer('Pomodoro');
  jest.setSystemTime(Date.now() + 3_600_000);
  await setAppPhase('active');
  await skipSeconds(1);

  await triggerEvent(() => fakes.notifier.pressNotification({ link: 'sheaf://timer' }));

  expect(screen.getByText('Finished')).toBeOnTheScreen();
});

describe('with another timer running', () => {
  async function renderSecondTimer() {
    const app = await renderRunningTimer('Stopwatch');
    await app.pressButton('Minimize');
    await app.pressButton('Start timer for Pick a color');
    await skipSeconds(60);
    return app;
  }

  it('records that timer before starting the new one', async () => {
    const { pressButton, readSavedTask } = await renderSecondTimer();

    await pressButton('Stop it and start this one');

    expect((await readSavedTask()).timeEntries).toMatchObject([{ seconds: 60 }]);
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('can show that timer', async () => {
    const { pressButton } = await renderSecondTimer();

    await pressButton(/Another timer is running/);

    expect(screen.getByRole('timer', { name: '01:00' })).toBeOnTheScreen();
  });
});

describe('a timer whose task was deleted on another device', () => {
  async function renderUnsavedTime() {
    const list = createList();
    const app = await renderApp({
      lists: [list],
      prepareFakes: ({ keyValueStore }) =>
        seedTimer(keyValueStore, { list, taskId: 'deleted', elapsedSeconds: 600 }),
    });
    await app.pressButton('Open timer, Stopwatch');
    await app.pressButton('Stop the timer');
    return app;
  }

  it('says that its time is not saved', async () => {
    await renderUnsavedTime();

    expect(screen.getByText(/couldn't add 10 min/)).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    const { pressButton } = await renderUnsavedTime();

    await pressButton('Discard the time');

    expect(screen.queryByText('Time not saved')).toBeNull();
  });
});

it('explains a link to the timer when none is running', async () => {
  const { fakes } = await renderApp();

  await triggerEvent(() => fakes.incomingLinks.openLink('sheaf://timer'));

  expect(screen.getByRole('heading', { name: 'No timer is running' })).toBeOnTheScreen();
});
