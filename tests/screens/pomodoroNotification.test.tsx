import { toTimeOfDay } from '@Domain/calendarDate';
import { advanceTime } from '../support/renderApp';
import { renderTaskDetail } from '../support/renderTaskDetail';
import { skipSeconds } from '../support/skipSeconds';

/** Starts a timer at 09:41 on a device that has never been asked for notification permission. */
async function renderFirstTimer(modeName = 'Pomodoro') {
  const app = await renderTaskDetail({
    pro: true,
    prepareFakes: ({ notifier }) => notifier.setPermission('undetermined'),
  });
  await app.pressButton('Focus');
  await app.pressRadio(modeName);
  await app.pressButton('Start');
  return {
    ...app,
    readScheduledTimes: async () => {
      await advanceTime(2000);
      return app.fakes.notifier.getScheduled().map(({ fireAt }) => toTimeOfDay(new Date(fireAt)));
    },
  };
}

it('is scheduled for the end of the Pomodoro', async () => {
  const { readScheduledTimes } = await renderFirstTimer();

  expect(await readScheduledTimes()).toEqual(['10:06']);
});

it.each(['Pause', 'Stop'])('is canceled on %s', async (buttonName) => {
  const { pressButton, readScheduledTimes } = await renderFirstTimer();
  await skipSeconds(60);

  await pressButton(buttonName);

  expect(await readScheduledTimes()).toEqual([]);
});

it('moves by the length of the pause on Resume', async () => {
  const { pressButton, readScheduledTimes } = await renderFirstTimer();
  await pressButton('Pause');
  await skipSeconds(600);

  await pressButton('Resume');

  expect(await readScheduledTimes()).toEqual(['10:16']);
});

it('requests no permission for a stopwatch', async () => {
  const { fakes } = await renderFirstTimer('Stopwatch');

  expect(fakes.notifier.getPermissionRequestCount()).toBe(0);
});
