import { screen } from '@testing-library/react-native';
import { createList, createTasks } from '../support/listFixtures';
import { queryButton, renderLists } from '../support/listsDriver';

const diary = createList({ name: 'Diary', locked: true, tasks: createTasks(['Write to Ana']) });

async function renderCanceling(files = {}) {
  const app = await renderLists({ files: { 'Home/Diary.sheaf': diary, ...files } });
  app.fakes.authenticator.setOutcome('canceled');
  return app;
}

describe('when authentication is canceled', () => {
  it.each([
    'Rename',
    'Move',
    'Duplicate',
    'Share file',
    'Share as Markdown',
    'Earlier versions',
    'Delete list',
  ])('%s does nothing', async (label) => {
    const app = await renderCanceling();

    await app.pressButtons('Options for Diary', label);

    expect(queryButton('Share as Markdown')).toBeOnTheScreen();
    expect(app.files.listFilePaths()).toEqual(['Home/Diary.sheaf']);
    expect(app.fakes.fileExchange.sharedFiles).toEqual([]);
  });

  it('a directory that holds a locked list is not deleted', async () => {
    const app = await renderCanceling();

    await app.pressButtons('Options for Home', 'Delete folder', 'Delete');

    expect(app.files.listFilePaths()).toEqual(['Home/Diary.sheaf']);
  });

  it.each(['Merge', 'Keep both'])(
    '%s leaves an unlocked copy of a locked list unchanged',
    async (label) => {
      const copy = { ...diary, locked: false };
      const app = await renderCanceling({ 'Home/Diary copy.sheaf': copy });

      await app.pressButtons(label);

      expect(await app.readSavedList('Home/Diary copy.sheaf')).toEqual(copy);
    },
  );

  it('Task in the create sheet stays on Lists', async () => {
    const app = await renderCanceling();

    await app.pressButtons('Create', 'Task');

    expect(queryButton('Options for Diary')).toBeOnTheScreen();
    expect(screen.queryByText('Write to Ana', { includeHiddenElements: true })).toBeNull();
  });
});

it('authenticates once to delete a list', async () => {
  const app = await renderLists({ lists: [diary] });

  await app.pressButtons('Options for Diary', 'Delete list', 'Delete');

  expect(app.files.listFilePaths()).toEqual([]);
  expect(app.fakes.authenticator.getPromptCount()).toBe(1);
});

it('authenticates again for a delete confirmation that was left open in the background', async () => {
  const app = await renderLists({ lists: [diary] });
  await app.pressButtons('Options for Diary', 'Delete list');
  await app.setAppPhase('background');
  await app.setAppPhase('active');
  app.fakes.authenticator.setOutcome('canceled');

  await app.pressButtons('Delete');

  expect(app.files.listFilePaths()).toEqual(['Diary.sheaf']);
});

it('locks the list again when its menu closes', async () => {
  const app = await renderLists({ lists: [diary] });

  await app.pressButtons('Options for Diary', 'Share file', 'Diary');

  expect(app.fakes.authenticator.getPromptCount()).toBe(2);
});
