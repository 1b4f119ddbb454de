import type { ListFile } from '@Domain/list';
import { createListHarness } from '../../tests/support/createListHarness';
import { createList, createTasks } from '../../tests/support/listFixtures';

const PATH = 'Kitchen.sheaf';
const NEW_PATH = 'Kitchen (2).sheaf';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function editThenCorruptFile(overrides: Partial<ListFile> = {}) {
  const list = createList({ tasks: createTasks(['Measure']), ...overrides });
  const app = await createListHarness({ files: { [PATH]: list } });
  const listKey = await app.openPath(PATH);
  await app.addTask(listKey, 'Paint');
  app.putList(PATH, '{');
  await app.documents.flushPendingWrites();
  return { app, listKey, list };
}

describe('saveAsNewFile', () => {
  it('writes the edits beside the unreadable file', async () => {
    const { app, listKey } = await editThenCorruptFile();

    await app.documents.saveAsNewFile(listKey);

    expect(app.getSavedTitles(NEW_PATH)).toEqual(['Measure', 'Paint']);
  });

  it('keeps the list open on the new file', async () => {
    const { app, listKey } = await editThenCorruptFile();

    await app.documents.saveAsNewFile(listKey);

    expect(app.getKey(NEW_PATH)).toBe(listKey);
    expect(app.getDocument(listKey)).toMatchObject({ status: 'ready', saveError: null });
  });

  it('leaves the unreadable file untouched', async () => {
    const { app, listKey } = await editThenCorruptFile();

    await app.documents.saveAsNewFile(listKey);

    expect(app.files.getFileText(PATH)).toBe('{');
  });

  it('keeps the unreadable file of a locked list locked', async () => {
    const { app, listKey } = await editThenCorruptFile({ locked: true });

    await app.documents.saveAsNewFile(listKey);
    const relaunchedApp = await app.relaunch();

    expect(relaunchedApp.getEntry(PATH)).toMatchObject({ status: 'unreadable', isLocked: true });
  });

  it('writes one file for two requests at once', async () => {
    const { app, listKey } = await editThenCorruptFile();

    await Promise.all([app.documents.saveAsNewFile(listKey), app.documents.saveAsNewFile(listKey)]);

    expect(app.getEntryPaths()).toEqual([NEW_PATH, PATH]);
  });

  it('writes to the original file if that was repaired', async () => {
    const { app, listKey, list } = await editThenCorruptFile();

    app.putList(PATH, list);
    await app.documents.saveAsNewFile(listKey);

    expect(app.getSavedTitles(PATH)).toEqual(['Measure', 'Paint']);
  });
});
