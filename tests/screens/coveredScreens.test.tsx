import { buildAgendaOverview } from '@Domain/agenda';
import { buildDateRows } from '@Domain/agendaRows';
import { searchLists } from '@Domain/search';
import { screen } from '@testing-library/react-native';
import { createList, createTask } from '../support/listFixtures';
import { queryButton, renderLists } from '../support/listsDriver';
import { advanceTime } from '../support/renderApp';

function mockExport(moduleName: string, exportName: string) {
  const actualModule = jest.requireActual(moduleName);
  return { ...actualModule, [exportName]: jest.fn(actualModule[exportName]) };
}

jest.mock('@Domain/agenda', () => mockExport('@Domain/agenda', 'buildAgendaOverview'));
jest.mock('@Domain/agendaRows', () => mockExport('@Domain/agendaRows', 'buildDateRows'));
jest.mock('@Domain/search', () => mockExport('@Domain/search', 'searchLists'));

const tasks = ['Buy paint', 'Buy tape'].map((title) => createTask({ title, dueAt: '2027-01-09' }));

async function renderKitchen() {
  const app = await renderLists({ pro: true, lists: [createList({ tasks })] });
  return {
    ...app,
    /** Afterwards, the mocks hold only the calls that the completion caused. */
    completeTask: async (checkboxName: string) => {
      await advanceTime(1000);
      jest.clearAllMocks();
      await app.user.press(screen.getByRole('checkbox', { name: checkboxName }));
      await advanceTime(1000);
    },
  };
}

it('does not recompute the Today card during an edit in a list', async () => {
  const app = await renderKitchen();
  await app.pressButtons('Kitchen');

  await app.completeTask('Buy paint');

  expect(buildAgendaOverview).not.toHaveBeenCalled();
});

it('updates the Today card on return from an edited list', async () => {
  const app = await renderKitchen();
  await app.pressButtons('Kitchen');
  await app.completeTask('Buy paint');

  await app.pressButtons('Back');

  expect(queryButton('Today, 1 task today')).toBeOnTheScreen();
});

it('removes task text from the covered Today card as soon as its list is locked', async () => {
  const app = await renderKitchen();

  await app.pressButtons('Kitchen', 'List options', 'Lock list', 'Lock list');

  expect(screen.queryByText(/^Next: /, { includeHiddenElements: true })).toBeNull();
});

it('does not rebuild Today during an edit of a task opened from it', async () => {
  const app = await renderKitchen();
  await app.pressButtons(/^Today, /, 'Buy paint');

  await app.completeTask('Task done');

  expect(buildDateRows).not.toHaveBeenCalled();
});

it('does not search again during an edit of a result', async () => {
  const app = await renderKitchen();
  await app.pressButtons('Search');
  await app.user.paste(screen.getByRole('searchbox'), 'paint');
  await app.pressButtons('Buy paint, Kitchen');

  await app.completeTask('Task done');

  expect(searchLists).not.toHaveBeenCalled();
});
