import { screen } from '@testing-library/react-native';
import type { FakeExternalFile } from '../../dev/fakeFileExchange';
import { SAMPLE_MARKDOWN, SAMPLE_TICKTICK } from '../../dev/sampleImports';
import { createList } from '../support/listFixtures';
import { advanceTime, renderApp, type RenderOptions } from '../support/renderApp';

const TICKTICK_PATHS = ['Errands.sheaf', 'Home/Garden.sheaf', 'Work/Hiring.sheaf'];

async function pickFile(file: FakeExternalFile | null, options?: RenderOptions) {
  const app = await renderApp(options);
  app.fakes.fileExchange.setPickedFile(file);
  await app.pressButton('Create');
  await app.pressButton('Import a file');
  return app;
}

it('previews the tasks without creating anything', async () => {
  const { files } = await pickFile(SAMPLE_MARKDOWN);

  expect(await screen.findByText('Redirect the mail')).toBeOnTheScreen();
  expect(files.listFilePaths()).toEqual([]);
});

it('says what cannot be carried over', async () => {
  await pickFile(SAMPLE_TICKTICK);

  expect(await screen.findByText(/The tags of 2 tasks/)).toBeOnTheScreen();
});

it('saves tasks with their subtasks', async () => {
  const app = await pickFile({ name: 'Trip.md', content: '- Pack\n  - [x] Socks' });

  await app.pressButton('Import 1 task');

  expect(await app.readSavedList('Trip.sheaf')).toMatchObject({
    tasks: [{ title: 'Pack', subtasks: [{ title: 'Socks', done: true }] }],
  });
});

it('returns to Lists, which shows the new list', async () => {
  const { pressButton } = await pickFile(SAMPLE_MARKDOWN);

  await pressButton('Import 5 tasks');

  expect(await screen.findByRole('button', { name: 'Moving day' })).toBeOnTheScreen();
});

it('creates each list of a backup in its directory', async () => {
  const { pressButton, files } = await pickFile(SAMPLE_TICKTICK);

  await pressButton('Import 5 tasks');

  expect(files.listFilePaths()).toEqual(TICKTICK_PATHS);
});

it('never replaces a list with the same name', async () => {
  const list = createList({ name: 'Moving day' });
  const { pressButton, readSavedList } = await pickFile(SAMPLE_MARKDOWN, { lists: [list] });

  await pressButton('Import 5 tasks');

  expect(await readSavedList('Moving day.sheaf')).toEqual(list);
});

describe('while each write takes 2 seconds', () => {
  async function importFirstList() {
    const app = await pickFile(SAMPLE_TICKTICK);
    app.files.behavior.writeDelayMs = 2000;
    await app.pressButton('Import 5 tasks');
    await advanceTime(2500);
    return app;
  }

  it('shows progress', async () => {
    await importFirstList();

    expect(screen.getByRole('progressbar', { name: '1 of 3 lists' })).toBeOnTheScreen();
  });

  it('creates no list twice when it is retried after a failure', async () => {
    const { pressButton, files } = await importFirstList();
    files.behavior.isDiskFull = true;
    await advanceTime(2000);
    await screen.findByText("Can't finish the import");

    files.behavior.isDiskFull = false;
    await pressButton('Import 5 tasks');
    await advanceTime(6500);

    expect(files.listFilePaths()).toEqual(TICKTICK_PATHS);
  });
});

it('names the line and value of an ambiguous date', async () => {
  await pickFile({ name: 'todo.txt', content: 'Shop\nPay due:01/02/2027' });

  expect(await screen.findByText(/“01\/02\/2027” on line 2/)).toBeOnTheScreen();
});

it('previews another file after one is rejected', async () => {
  const { pressButton, fakes } = await pickFile({ name: 'Trip.pdf', content: '%PDF' });
  fakes.fileExchange.setPickedFile(SAMPLE_MARKDOWN);

  await pressButton('Choose another file');

  expect(await screen.findByText('Book the van')).toBeOnTheScreen();
});

it('stays on Lists when the picker is canceled', async () => {
  await pickFile(null);

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});
