import { screen } from '@testing-library/react-native';
import { createSubtask } from '../support/listFixtures';
import { renderTaskDetail } from '../support/renderTaskDetail';
import { createTimeEntry } from '../support/timerFixtures';

const taskEntry = createTimeEntry({ startedAt: '2027-01-07T10:00:00.000Z', seconds: 300 });
const subtaskEntry = createTimeEntry({ startedAt: '2027-01-08T10:00:00.000Z', seconds: 600 });

async function renderTimeEntries({ pro }: { pro: boolean }) {
  const subtasks = [createSubtask({ timeEntries: [subtaskEntry] })];
  const app = await renderTaskDetail({ pro, task: { timeEntries: [taskEntry], subtasks } });
  await app.pressButton(/^Time spent/);
  return app;
}

it('totals the entries of the task and its subtasks', async () => {
  await renderTimeEntries({ pro: true });

  expect(screen.getByText('15 min in 2 sessions')).toBeOnTheScreen();
});

it('lets a free user remove a stopwatch entry from the task', async () => {
  const { pressButton, readSavedTask } = await renderTimeEntries({ pro: false });

  await pressButton(/^Remove 5 min/);

  expect((await readSavedTask()).timeEntries).toEqual([]);
});

it('returns a removed entry to its subtask on Undo', async () => {
  const { pressButton, readSavedTask } = await renderTimeEntries({ pro: true });
  await pressButton(/^Remove 10 min/);

  await pressButton('Undo');

  expect((await readSavedTask()).subtasks[0].timeEntries).toEqual([subtaskEntry]);
});

it("keeps a subtask's entry read-only after a refund", async () => {
  const { pressButton, readSavedTask } = await renderTimeEntries({ pro: false });

  await pressButton(/^Remove 10 min/);

  expect(screen.getByRole('heading', { name: 'Sheaf Pro' })).toBeOnTheScreen();
  expect((await readSavedTask()).subtasks[0].timeEntries).toEqual([subtaskEntry]);
});
