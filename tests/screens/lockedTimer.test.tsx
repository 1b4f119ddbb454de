import { screen } from '@testing-library/react-native';
import { seedTimer } from '../../dev/seedTimer';
import { createList, createTask } from '../support/listFixtures';
import { advanceTime, triggerEvent } from '../support/renderApp';
import { lockedList, querySecretElements, renderLockedList } from '../support/renderLockedList';

/** Launches with a Pomodoro running on the task of the locked list. Every prompt is canceled. */
function renderLockedPomodoro() {
  return renderLockedList('canceled', {
    lists: [lockedList, createList({ tasks: [createTask()] })],
    prepareFakes: ({ keyValueStore }) =>
      seedTimer(keyValueStore, {
        list: lockedList,
        taskId: lockedList.tasks[0].id,
        mode: 'pomodoro',
        elapsedSeconds: 60,
      }),
  });
}

it("stays on Lists after a press on the Pomodoro's notification", async () => {
  const { fakes } = await renderLockedPomodoro();
  await advanceTime(2000);

  await triggerEvent(() => fakes.notifier.pressNotification(fakes.notifier.getScheduled()[0]));

  expect(fakes.authenticator.getPromptCount()).toBe(1);
  expect(screen.getByRole('heading', { name: 'Lists' })).toBeOnTheScreen();
  expect(querySecretElements()).toHaveLength(0);
});

describe('the timer screen of a task in another list', () => {
  async function renderOtherTimer() {
    const app = await renderLockedPomodoro();
    for (const name of ['Kitchen', 'Buy paint', 'Focus']) await app.pressButton(name);
    return app;
  }

  it('does not name the locked task', async () => {
    await renderOtherTimer();

    expect(screen.getByText('Another timer is running')).toBeOnTheScreen();
    expect(querySecretElements()).toHaveLength(0);
  });

  it('does not switch to the locked task', async () => {
    const { fakes, user } = await renderOtherTimer();

    await user.press(screen.getByHintText('Shows that timer'));

    expect(fakes.authenticator.getPromptCount()).toBe(1);
    expect(querySecretElements()).toHaveLength(0);
  });
});
