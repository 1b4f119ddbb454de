import { TaskCard } from '@Components/TaskCard';
import { renderListDetail } from '../support/listDetailDriver';
import { createTasks } from '../support/listFixtures';
import { advanceTime } from '../support/renderApp';

jest.mock('@Components/TaskCard', () => ({
  TaskCard: jest.fn(jest.requireActual('@Components/TaskCard').TaskCard),
}));

const taskCardSpy = jest.mocked(TaskCard);

function getRenderedTitles() {
  return [...new Set(taskCardSpy.mock.calls.map(([{ task }]) => task.title))];
}

async function renderThreeTasks() {
  const tasks = createTasks(['Sand', 'Prime', 'Paint']);
  const app = await renderListDetail({ tasks }, { pro: true });
  taskCardSpy.mockClear();
  return app;
}

it('renders no row while the user types in quick add', async () => {
  const { typeTitle } = await renderThreeTasks();

  await typeTitle('Tape tomorrow');

  expect(getRenderedTitles()).toEqual([]);
});

it('renders only the checked row, up to and including the save', async () => {
  const { toggleTask } = await renderThreeTasks();

  await toggleTask('Prime');
  await advanceTime(1000);

  expect(getRenderedTitles()).toEqual(['Prime']);
});

it('renders only the new row when a task is added', async () => {
  const { submitTitle } = await renderThreeTasks();

  await submitTitle('Tape');
  await advanceTime(1000);

  expect(getRenderedTitles()).toEqual(['Tape']);
});

it('renders fewer than 50 rows of 10,000', async () => {
  const titles = Array.from({ length: 10_000 }, (_, index) => `Task ${index}`);
  taskCardSpy.mockClear();

  await renderListDetail({ tasks: createTasks(titles) });

  expect(getRenderedTitles()).toContain('Task 0');
  expect(getRenderedTitles().length).toBeLessThan(50);
});
