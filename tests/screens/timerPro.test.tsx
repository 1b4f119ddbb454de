import { screen } from '@testing-library/react-native';
import { createSubtask } from '../support/listFixtures';
import { renderTaskDetail } from '../support/renderTaskDetail';
import { skipSeconds } from '../support/skipSeconds';

const task = { subtasks: [createSubtask({ title: 'Pick a color' })] };

function getRequestedFeature() {
  return screen.getByRole('listitem', { selected: true });
}

async function refundPro({ fakes, setAppPhase }) {
  fakes.billing.setOwned(false);
  await setAppPhase('active');
}

describe('a free user', () => {
  it('records a stopwatch on a task', async () => {
    const { pressButton, readSavedTask } = await renderTaskDetail();
    await pressButton('Focus');
    await pressButton('Start');
    await skipSeconds(45);

    await pressButton('Stop');

    expect((await readSavedTask()).timeEntries).toMatchObject([{ seconds: 45, mode: 'stopwatch' }]);
  });

  it('sees that the Pomodoro needs Pro', async () => {
    const { pressButton } = await renderTaskDetail();

    await pressButton('Focus');

    expect(screen.getByHintText('Needs Sheaf Pro')).toHaveAccessibleName('Pomodoro');
  });

  it('continues with the Pomodoro after buying Pro for it', async () => {
    const { pressButton, pressRadio } = await renderTaskDetail();
    await pressButton('Focus');

    await pressRadio('Pomodoro');
    await pressButton('Unlock for $4.99');
    await pressButton('Continue');

    expect(screen.getByRole('timer', { name: '25:00' })).toBeOnTheScreen();
  });

  it('gets the Paywall for a subtask timer', async () => {
    const { pressButton } = await renderTaskDetail({ task });

    await pressButton('Start timer for Pick a color');

    expect(getRequestedFeature()).toHaveTextContent('Subtask timers');
  });
});

describe('a refunded user', () => {
  it.each([
    ['Focus', 'Pomodoro timer'],
    ['Start timer for Pick a color', 'Subtask timers'],
  ])('cannot start the timer opened with "%s"', async (buttonName, expectedFeature) => {
    const app = await renderTaskDetail({ pro: true, task });
    await app.pressButton(buttonName);
    await refundPro(app);

    await app.pressButton('Start');

    expect(getRequestedFeature()).toHaveTextContent(expectedFeature);
  });

  it('keeps the time of a subtask Pomodoro that was already running', async () => {
    const app = await renderTaskDetail({ pro: true, task });
    await app.pressButton('Start timer for Pick a color');
    await app.pressButton('Start');
    await skipSeconds(300);
    await refundPro(app);

    await app.pressButton('Stop');

    const [subtask] = (await app.readSavedTask()).subtasks;
    expect(subtask.timeEntries).toMatchObject([{ seconds: 300, mode: 'pomodoro' }]);
  });
});
