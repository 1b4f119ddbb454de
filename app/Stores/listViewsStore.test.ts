import { createFakeKeyValueStore } from '../../dev/fakeKeyValueStore';
import { createListViewsStore, selectListView } from './listViewsStore';

function createStores() {
  const keyValueStore = createFakeKeyValueStore();
  const relaunchStore = () => createListViewsStore({ keyValueStore });
  return { listViews: relaunchStore(), relaunchStore };
}

it('keeps a separate view for each list', () => {
  const { listViews } = createStores();

  listViews.updateListView('kitchen', { sort: 'title' });

  expect(selectListView(listViews.getState(), 'garden').sort).toBe('manual');
});

it("keeps a locked list's draft while the app runs", () => {
  const { listViews } = createStores();

  listViews.saveDraft({ id: 'gifts', locked: true }, 'Telescope');

  expect(listViews.getDraft('gifts')).toBe('Telescope');
});

it('removes the stored draft once its list is locked', () => {
  const { listViews, relaunchStore } = createStores();
  listViews.saveDraft({ id: 'gifts', locked: false }, 'Telescope');

  listViews.saveDraft({ id: 'gifts', locked: true }, 'Telescope');

  expect(relaunchStore().getDraft('gifts')).toBe('');
});
