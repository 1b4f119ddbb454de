import { serializeListFile } from '@Domain/listFile';
import { screen } from '@testing-library/react-native';
import { renderListDetail } from '../support/listDetailDriver';
import { createTask } from '../support/listFixtures';
import { getRowSubtitle, queryButton } from '../support/listsDriver';
import { advanceTime } from '../support/renderApp';

const CONFLICT_TITLE = 'File changed elsewhere – reload or keep mine';

async function addRemoteTask(app, title: string) {
  const list = await app.readList();
  const tasks = [...list.tasks, createTask({ title })];
  const updatedAt = new Date(2027, 0, 9, 9, 38).toISOString();
  app.files.putFile('Kitchen.sheaf', serializeListFile({ ...list, tasks, updatedAt }));
}

async function renderConflict(fields = {}) {
  const app = await renderListDetail(fields);
  await addRemoteTask(app, 'Remote');
  await app.submitTitle('Local');
  await advanceTime(1000);
  return app;
}

it('detects a conflict although the loaded updatedAt is later than the remote one', async () => {
  await renderConflict({ updatedAt: '2030-01-01T00:00:00.000Z' });

  expect(screen.getByRole('heading', { name: CONFLICT_TITLE })).toBeOnTheScreen();
});

it('summarizes each side', async () => {
  await renderConflict();

  expect(screen.getByText('In the file · 09:38')).toBeOnTheScreen();
  expect(screen.getByText('This phone · 09:41')).toBeOnTheScreen();
  expect(screen.getAllByText('1 added')).toHaveLength(2);
});

it.each([
  ['Reload', ['Remote']],
  ['Keep mine', ['Local']],
  ['Merge both', ['Local', 'Remote']],
])('%s resolves the conflict to %j', async (label, expectedTitles) => {
  const app = await renderConflict();

  await app.pressButton(label);

  expect((await app.readTasks()).map(({ title }) => title).sort()).toEqual(expectedTitles);
  expect(screen.queryByText(/^File changed elsewhere/)).not.toBeOnTheScreen();
});

it('offers no merge when only the file changed', async () => {
  const app = await renderListDetail();
  await addRemoteTask(app, 'Remote');

  await app.setAppPhase('active');

  expect(screen.getByText('No changes')).toBeOnTheScreen();
  expect(queryButton('Merge both')).not.toBeOnTheScreen();
});

it('reopens a dismissed conflict from the banner', async () => {
  const app = await renderConflict();

  await app.pressButton('Close sheet');
  await app.pressButton('Review');

  expect(screen.getByText(CONFLICT_TITLE)).toBeOnTheScreen();
});

it('marks a list with a dismissed conflict on Lists', async () => {
  const app = await renderConflict();

  await app.pressButton('Close sheet');
  await app.pressButton('Back');

  expect(getRowSubtitle('Kitchen')).toBe('Changed elsewhere · 1 task');
});

it('shows the next conflict of a list whose previous one was dismissed', async () => {
  const app = await renderConflict();
  for (const name of ['Close sheet', 'Review', 'Merge both']) await app.pressButton(name);

  await addRemoteTask(app, 'Second remote');
  await app.setAppPhase('active');

  expect(screen.getByText(CONFLICT_TITLE)).toBeOnTheScreen();
});

describe('in a locked list that is not open', () => {
  async function renderLockedConflict() {
    const app = await renderConflict({ locked: true });
    app.fakes.authenticator.setOutcome('canceled');
    await app.relaunchApp();
    return app;
  }

  it('offers no resolution when authentication is canceled', async () => {
    const app = await renderLockedConflict();

    await app.pressButton('Unlock to review');

    expect(queryButton(/Reload|Keep mine|Merge both/)).not.toBeOnTheScreen();
  });

  it('offers the resolutions after authentication', async () => {
    const app = await renderLockedConflict();
    app.fakes.authenticator.setOutcome('authenticated');

    await app.pressButton('Unlock to review');

    expect(queryButton('Merge both')).toBeOnTheScreen();
  });
});
