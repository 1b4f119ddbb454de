import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createArchiveHarness, exportSeed } from '../../tests/support/createArchiveHarness';
import { createList } from '../../tests/support/listFixtures';
import { createCheckins, createCountdown, createHabit } from '../../tests/support/trackerFixtures';

jest.useFakeTimers({ now: new Date(2027, 0, 9) });

it('restores countdowns', async () => {
  const countdowns = [createCountdown()];
  const app = await createArchiveHarness();

  await app.restoreZip(await exportSeed({ countdowns }));

  expect(app.countdowns.getState().countdowns).toEqual(countdowns);
});

it('unites the check-ins of a habit that exists on both sides', async () => {
  const habit = createHabit({ checkins: createCheckins('2027-01-08', 1) });
  const app = await createArchiveHarness({
    habits: [{ ...habit, checkins: createCheckins('2027-01-09', 1) }],
  });

  await app.restoreZip(await exportSeed({ habits: [habit] }));

  expect(app.habits.getState().habits[0].checkins).toEqual([
    { date: '2027-01-08', count: 1 },
    { date: '2027-01-09', count: 1 },
  ]);
});

it('restores the lists and reports an unreadable habits file', async () => {
  const zipBytes = await exportSeed({ files: { 'Kitchen.sheaf': createList() } });
  const entries = { ...unzipSync(zipBytes), 'habits.json': strToU8('{') };
  const app = await createArchiveHarness();

  expect(await app.restoreZip(zipSync(entries))).toMatchObject({
    summary: {
      listCounts: { addedCount: 1 },
      trackerOutcomes: [{ collection: 'habits', error: { problem: { kind: 'invalidJson' } } }],
    },
  });
});

describe("when the app's own habits file is unreadable", () => {
  const habits = [createHabit()];

  async function restoreHabits() {
    const app = await createArchiveHarness();
    app.storage.privateFiles.putFile('habits.json', '{');
    await app.restoreZip(await exportSeed({ habits }));
    return app;
  }

  it('restores the exported habits', async () => {
    const app = await restoreHabits();

    expect(app.habits.getState()).toMatchObject({ status: 'ready', habits });
  });

  it('includes the unreadable file in later exports', async () => {
    const app = await restoreHabits();

    const entries = unzipSync(await app.exportZip());

    expect(strFromU8(entries[`unreadable/${Date.now()}_habits.json`])).toBe('{');
  });
});
