import { createSubtask } from '../support/listFixtures';
import { renderTaskDetail } from '../support/renderTaskDetail';
import { skipSeconds } from '../support/skipSeconds';

it('adds a 120-second entry to a subtask whose stopwatch is stopped at 2 minutes', async () => {
  const { pressButton, pressRadio, readSavedTask } = await renderTaskDetail({
    pro: true,
    task: { subtasks: [createSubtask({ title: 'Pick a color' })] },
  });
  await pressButton('Start timer for Pick a color');
  await pressRadio('Stopwatch');
  await pressButton('Start');
  await skipSeconds(120);

  await pressButton('Stop');

  const [subtask] = (await readSavedTask()).subtasks;
  expect(subtask.timeEntries).toMatchObject([{ seconds: 120, mode: 'stopwatch' }]);
});
