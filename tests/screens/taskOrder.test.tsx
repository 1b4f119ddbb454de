import {
  dragFirstRow,
  getQuickAdd,
  getRowTitles,
  renderListDetail,
  runAccessibilityAction,
} from '../support/listDetailDriver';
import { createTasks } from '../support/listFixtures';

const tasks = createTasks(['Sand', 'Fill', 'Prime', 'Paint', 'Clean']);

async function renderSortedByTitle() {
  const app = await renderListDetail({ tasks });
  await app.pressMenuRow(/^Sort by/);
  await app.selectOption('Title');
  return app;
}

it('remembers the sort after a relaunch', async () => {
  const { relaunchApp } = await renderSortedByTitle();

  await relaunchApp();

  expect(getRowTitles()).toEqual(['Clean', 'Fill', 'Paint', 'Prime', 'Sand']);
});

it('leaves the file unchanged when the sort changes', async () => {
  const { readList } = await renderSortedByTitle();

  expect(await readList()).toMatchObject({ updatedAt: '2027-01-01T09:00:00.000Z', tasks });
});

it('returns to the manual order for reordering', async () => {
  const { pressMenuRow } = await renderSortedByTitle();

  await pressMenuRow('Reorder tasks');

  expect(getRowTitles()).toEqual(['Sand', 'Fill', 'Prime', 'Paint', 'Clean']);
});

it('ends reordering when another sort is selected', async () => {
  const { pressMenuRow, selectOption } = await renderListDetail({ tasks });
  await pressMenuRow('Reorder tasks');

  await pressMenuRow(/^Sort by/);
  await selectOption('Title');

  expect(getQuickAdd()).toBeOnTheScreen();
});

it('moves a dragged row', async () => {
  await renderListDetail({ tasks });

  await dragFirstRow(2);

  expect(getRowTitles()).toEqual(['Fill', 'Prime', 'Sand', 'Paint', 'Clean']);
});

it('offers the unchanged manual order after a drag in a sorted list', async () => {
  const { pressButton } = await renderSortedByTitle();
  await dragFirstRow(2);

  await pressButton('Use my order');

  expect(getRowTitles()).toEqual(['Sand', 'Fill', 'Prime', 'Paint', 'Clean']);
});

it('saves a move made with buttons', async () => {
  const { pressMenuRow, pressButton, readTasks } = await renderListDetail({ tasks });
  await pressMenuRow('Reorder tasks');

  await pressButton('Move Prime');
  await pressButton('Move to top');

  const savedTitles = (await readTasks()).map((task) => task.title);
  expect(savedTitles).toEqual(['Prime', 'Sand', 'Fill', 'Paint', 'Clean']);
});

it.each([
  ['Prime', 'Move up', ['Sand', 'Prime', 'Fill', 'Paint', 'Clean']],
  ['Prime', 'Move down', ['Sand', 'Fill', 'Paint', 'Prime', 'Clean']],
  ['Prime', 'Move to bottom', ['Sand', 'Fill', 'Paint', 'Clean', 'Prime']],
  ['Sand', 'Move up', ['Sand', 'Fill', 'Prime', 'Paint', 'Clean']],
  ['Clean', 'Move down', ['Sand', 'Fill', 'Prime', 'Paint', 'Clean']],
])('applies to %s the accessibility action "%s"', async (title, actionLabel, expectedTitles) => {
  await renderListDetail({ tasks });

  await runAccessibilityAction(title, actionLabel);

  expect(getRowTitles()).toEqual(expectedTitles);
});
