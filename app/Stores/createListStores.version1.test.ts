import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { createFakeStorage } from '../../dev/fakeStorage';
import { createListHarness } from '../../tests/support/createListHarness';

// Installed apps hold files like these. When a format changes, add fixtures and keep these.
const FIXTURE_DIRECTORY = join(__dirname, '../../tests/fixtures/version1/appStorage');

jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00.000Z') });
afterEach(() => jest.clearAllTimers());

/** The location is unreachable, so that everything comes from app storage. */
function launchFromFixtures() {
  const storage = createFakeStorage();
  storage.appFiles.behavior.isUnreachable = true;
  for (const path of readdirSync(FIXTURE_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
    const fixturePath = join(FIXTURE_DIRECTORY, path);
    if (statSync(fixturePath).isDirectory()) continue;
    storage.privateFiles.putFile(path.replaceAll(sep, '/'), readFileSync(fixturePath, 'utf8'));
  }
  return createListHarness({ storage });
}

describe('version 1 app storage', () => {
  it('opens its index', async () => {
    const app = await launchFromFixtures();

    expect(app.getEntry('Trip.sheaf').summary?.datedTasks).toMatchObject([{ dueAt: '2027-02-01' }]);
  });

  it('opens a local copy', async () => {
    const app = await launchFromFixtures();

    expect(await app.readTitles(app.getKey('Trip.sheaf'))).toEqual(['Pack']);
  });

  it('opens an unsaved edit', async () => {
    const app = await launchFromFixtures();

    expect(await app.readTitles(app.getKey('Home/Kitchen.sheaf'))).toEqual(['Measure', 'Paint']);
  });

  it('opens an earlier version', async () => {
    const app = await launchFromFixtures();

    expect(await app.readVersionTitles(app.getKey('Home/Kitchen.sheaf'))).toEqual([['Measure']]);
  });

  it('restores a deleted list', async () => {
    const app = await launchFromFixtures();
    const [deletedList] = await app.library.listDeletedLists();

    app.files.behavior.isUnreachable = false;
    await app.library.restoreDeletedList(String(deletedList?.id));

    expect(app.getSavedTitles('Old.sheaf')).toEqual(['Recycle']);
  });
});
