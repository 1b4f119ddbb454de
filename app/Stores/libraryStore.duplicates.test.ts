import { createListHarness } from '../../tests/support/createListHarness';
import { createList, createTask } from '../../tests/support/listFixtures';

const PATH = 'Kitchen.sheaf';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const COPY_PATH = 'Kitchen.sync-conflict-20270109-101500-ABCDEFG.sheaf';

function launchWithCopy({ isOriginalLocked = false } = {}) {
  const sharedTask = createTask({ title: 'Shared', dueAt: '2027-03-01' });
  const list = createList();
  return createListHarness({
    files: {
      [PATH]: {
        ...list,
        locked: isOriginalLocked,
        tasks: [sharedTask, createTask({ title: 'Original' })],
      },
      [COPY_PATH]: { ...list, tasks: [sharedTask, createTask({ title: 'Copy' })] },
    },
  });
}

it('shows both files with one id, and links the copy to the original', async () => {
  const app = await launchWithCopy();

  expect(app.library.getState().entries).toMatchObject([
    { path: PATH, originalKey: null },
    { path: COPY_PATH, originalKey: app.getKey(PATH) },
  ]);
});

it('finds the original by id', async () => {
  const app = await launchWithCopy();

  expect(app.library.findKeyById(app.getSavedList(PATH).id)).toBe(app.getKey(PATH));
});

it('merges the copy into the original and sends it to Recently deleted', async () => {
  const app = await launchWithCopy();

  await app.library.mergeDuplicate(app.getKey(COPY_PATH));

  expect(app.getSavedTitles(PATH)).toEqual(['Shared', 'Original', 'Copy']);
  expect(app.getEntryPaths()).toEqual([PATH]);
  expect(await app.library.listDeletedLists()).toMatchObject([{ path: COPY_PATH }]);
});

it('keeps both inputs of a merge as earlier versions', async () => {
  const app = await launchWithCopy();

  await app.library.mergeIntoList(app.getKey(PATH), app.getSavedList(COPY_PATH));

  expect(await app.readVersionTitles(app.getKey(PATH))).toEqual([
    ['Shared', 'Original'],
    ['Shared', 'Copy'],
  ]);
});

it('keeps both as independent lists', async () => {
  const app = await launchWithCopy();

  await app.library.keepDuplicate(app.getKey(COPY_PATH));

  expect((await app.relaunch()).getEntry(COPY_PATH).originalKey).toBeNull();
  expect(await app.library.listDeletedLists()).toEqual([]);
});

describe('an unlocked copy of a locked list', () => {
  it('is locked and hides its task titles', async () => {
    const app = await launchWithCopy({ isOriginalLocked: true });

    expect(app.getEntry(COPY_PATH)).toMatchObject({
      isLocked: true,
      summary: { datedTasks: [{ title: null }] },
    });
  });

  it('stays locked when it is kept', async () => {
    const app = await launchWithCopy({ isOriginalLocked: true });

    await app.library.keepDuplicate(app.getKey(COPY_PATH));

    expect(app.getSavedList(COPY_PATH).locked).toBe(true);
  });

  it('passes the lock to its duplicate', async () => {
    const app = await launchWithCopy({ isOriginalLocked: true });

    await app.library.duplicateList(app.getKey(COPY_PATH), 'Third');

    expect(app.getSavedList('Third.sheaf').locked).toBe(true);
  });

  it('stays locked when it is restored after both were deleted', async () => {
    const app = await launchWithCopy({ isOriginalLocked: true });
    await app.library.deleteList(app.getKey(COPY_PATH));
    const deletedCopies = await app.library.listDeletedLists();
    await app.library.deleteList(app.getKey(PATH));

    for (const { id } of deletedCopies) await app.library.restoreDeletedList(id);

    expect(app.getSavedList(COPY_PATH).locked).toBe(true);
  });
});
