import { TaskCard } from '@Components/TaskCard';
import { screen } from '@testing-library/react-native';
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

describe('an edit in Task detail', () => {
  async function typeInTitle() {
    const app = await renderThreeTasks();
    await app.pressButton('Prime');
    await app.user.type(screen.getByLabelText('Title'), 'r', { skipBlur: true });
    return app;
  }

  it('renders no row of the covered list', async () => {
    await typeInTitle();

    expect(getRenderedTitles()).toEqual([]);
  });

  it('renders the edited row on return', async () => {
    const { pressButton } = await typeInTitle();

    await pressButton('Back');

    expect(getRenderedTitles()).toEqual(['Primer']);
  });
});

it('renders fewer than 50 rows of 10,000', async () => {
  const titles = Array.from({ length: 10_000 }, (_, index) => `Task ${index}`);
  taskCardSpy.mockClear();

  await renderListDetail({ tasks: createTasks(titles) });

  expect(getRenderedTitles()).toContain('Task 0');
  expect(getRenderedTitles().length).toBeLessThan(50);
});
