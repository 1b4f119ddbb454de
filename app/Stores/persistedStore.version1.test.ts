import { createFakeKeyValueStore } from '../../dev/fakeKeyValueStore';
import entries from '../../tests/fixtures/version1/keyValueEntries.json';
import { launchListStores } from '../../tests/support/createListHarness';
import { addTimerStore } from '../../tests/support/createTimerHarness';
import { createList, createTask } from '../../tests/support/listFixtures';
import { createHabitsStore } from './habitsStore';
import { createListTreeStore } from './listTreeStore';
import { createListViewsStore } from './listViewsStore';

const PATH = 'Home/Kitchen.sheaf';

jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00.000Z') });
afterEach(() => jest.clearAllTimers());

/** The fixture holds each JSON value parsed, so that it can be read. */
function launchFromFixture() {
  const keyValueStore = createFakeKeyValueStore();
  for (const [key, value] of Object.entries(entries)) {
    keyValueStore.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  const list = createList({ id: 'kitchen', tasks: [createTask({ id: 'paint' })] });
  return launchListStores({ keyValueStore, files: { [PATH]: list } });
}

describe('version 1 key-value entries', () => {
  it('open the settings', () => {
    expect(launchFromFixture().settings.getState()).toEqual(entries.settings.state);
  });

  it('open the timer', () => {
    expect(addTimerStore(launchFromFixture()).timer.getState()).toEqual(entries.timer.state);
  });

  it('open the collapsed directories', () => {
    expect(createListTreeStore(launchFromFixture()).getState()).toEqual(entries.listTree.state);
  });

  it('open the list views', () => {
    expect(createListViewsStore(launchFromFixture()).getState()).toEqual(entries.listViews.state);
  });

  it('open a quick-add draft', () => {
    expect(createListViewsStore(launchFromFixture()).getDraft('kitchen')).toBe('Order til');
  });

  it('open the locks that apply before the first scan', async () => {
    const app = launchFromFixture();

    await app.library.loadLastList();

    expect(app.getEntry(PATH).isLocked).toBe(true);
  });

  it('open unsaved habits', async () => {
    const habits = createHabitsStore(launchFromFixture());

    await habits.waitUntilLoaded();

    expect(habits.getState().habits).toEqual(entries['unsaved:habits.json'].habits);
  });
});
