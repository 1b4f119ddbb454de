import type { ListFile } from '@Domain/list';
import type { TaskSort } from '@Domain/taskSort';
import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import { createPersistedStore } from './persistedStore';
import type { ReadableStore } from './store';

export type ListLayout = 'list' | 'quadrants';

/** How one list is shown on this device. It is not part of the list file. */
export interface ListView {
  layout: ListLayout;
  sort: TaskSort;
  isDoneExpanded: boolean;
}

interface ListViewsState {
  viewsByListId: Record<string, ListView>;
}

export interface ListViewsStore extends ReadableStore<ListViewsState> {
  updateListView: (listId: string, changes: Partial<ListView>) => void;
  /** Returns the quick-add text that was typed and not submitted. */
  getDraft: (listId: string) => string;
  /** A locked list's draft stays in memory, so that its task text is stored nowhere else. */
  saveDraft: (list: Pick<ListFile, 'id' | 'locked'>, text: string) => void;
}

const DEFAULT_LIST_VIEW: ListView = { layout: 'list', sort: 'manual', isDoneExpanded: false };

export function selectListView(state: ListViewsState, listId: string): ListView {
  return state.viewsByListId[listId] ?? DEFAULT_LIST_VIEW;
}

function getDraftKey(listId: string): string {
  return `quickAddDraft:${listId}`;
}

interface Dependencies {
  keyValueStore: KeyValueStore;
}

export function createListViewsStore({ keyValueStore }: Dependencies): ListViewsStore {
  const store = createPersistedStore<ListViewsState>(keyValueStore, 'listViews', {
    viewsByListId: {},
  });
  const draftsByListId = new Map<string, string>();

  return {
    ...store,
    updateListView: (listId, changes) =>
      store.setState((state) => ({
        viewsByListId: {
          ...state.viewsByListId,
          [listId]: { ...selectListView(state, listId), ...changes },
        },
      })),
    getDraft: (listId) =>
      draftsByListId.get(listId) ?? keyValueStore.getItem(getDraftKey(listId)) ?? '',
    saveDraft: ({ id, locked }, text) => {
      draftsByListId.set(id, text);
      if (locked || text === '') keyValueStore.removeItem(getDraftKey(id));
      else keyValueStore.setItem(getDraftKey(id), text);
    },
  };
}
