import { launchWidgetsStore, waitForPublish } from '../../tests/support/launchWidgetsStore';
import { createList, createTasks } from '../../tests/support/listFixtures';
import { getWidgetContent, getWidgetMessageTitle } from '../../tests/support/widgetStates';

const PATH = 'Kitchen.sheaf';
const kitchen = createList({ tasks: createTasks(['Buy paint']) });
const options = { files: { [PATH]: kitchen }, settings: { widgetListPath: PATH } };

it('asks for a list until one is chosen', async () => {
  const app = await launchWidgetsStore({ files: options.files });

  expect(getWidgetMessageTitle(app.getTasksTimeline())).toBe('Choose a list');
});

it('keeps the previous choice when the chosen list cannot be read', async () => {
  const app = await launchWidgetsStore({
    ...options,
    files: { ...options.files, 'Cut.sheaf': '{' },
  });

  await expect(app.widgets.chooseList(app.getEntry('Cut.sheaf'))).rejects.toThrow();

  expect(app.settings.getState().widgetListPath).toBe(PATH);
});

it('follows the list to a new path, not the list that takes its old one', async () => {
  const app = await launchWidgetsStore(options);

  app.files.movePath(PATH, 'Cooking.sheaf');
  app.putList(PATH, createList());
  await app.library.refreshLibrary();

  expect(app.settings.getState().widgetListPath).toBe('Cooking.sheaf');
});

it('shows the new name after a rename in the app', async () => {
  const app = await launchWidgetsStore(options);

  await app.library.renameList(app.getKey(PATH), 'Cooking');
  await waitForPublish();

  expect(getWidgetContent(app.getTasksTimeline()).listName).toBe('Cooking');
});

it('stays on the chosen file when a copy has the same id', async () => {
  const copy = { ...kitchen, tasks: createTasks(['Only in the copy']) };

  const app = await launchWidgetsStore({
    files: { [PATH]: kitchen, 'Kitchen copy.sheaf': copy },
    settings: { widgetListPath: 'Kitchen copy.sheaf', widgetListId: kitchen.id },
  });

  expect(app.getWidgetTitles()).toEqual(['Only in the copy']);
});

it('says so when the list is deleted', async () => {
  const app = await launchWidgetsStore(options);

  await app.library.deleteList(app.getKey(PATH));
  await waitForPublish();

  expect(getWidgetMessageTitle(app.getTasksTimeline())).toBe('List not found');
});
