import { dragFirstCard, renderListDetail } from '../support/listDetailDriver';
import { createTask } from '../support/listFixtures';

it('sets both flags in the file when a task is dragged to "Urgent and important"', async () => {
  const tasks = [createTask({ urgent: false, important: false })];
  const { selectOption, readTasks } = await renderListDetail({ tasks }, { pro: true });
  await selectOption('Quadrant view');

  await dragFirstCard('Neither', 'Urgent and important');

  expect(await readTasks()).toMatchObject([{ urgent: true, important: true }]);
});
