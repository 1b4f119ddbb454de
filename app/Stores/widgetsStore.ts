import type { ListEntry } from '@Domain/listEntry';
import { createStore } from 'zustand/vanilla';
import type { Settings } from './settingsStore';
import type { ReadableStore, Startable } from './store';
import { type PublishingDependencies, startPublishing } from './WidgetSnapshot/startPublishing';

interface WidgetsState {
  /** The list of the tasks widget. Null if none is chosen, or it is not in the library. */
  listEntry: ListEntry | null;
}

export interface WidgetsStore extends ReadableStore<WidgetsState>, Startable {
  /** Rejects, keeping the previous choice, if the list cannot be read. */
  chooseList: (entry: ListEntry) => Promise<void>;
}

/** Prefers the id, which survives a move. The path tells copies apart and finds an unreadable file. */
function findChosenEntry(entries: ListEntry[], settings: Settings): ListEntry | null {
  const { widgetListId, widgetListPath } = settings;
  const hasChosenId = (entry: ListEntry): boolean => entry.summary?.id === widgetListId;
  const entryAtPath = entries.find((entry) => entry.path === widgetListPath);
  if (entryAtPath && hasChosenId(entryAtPath)) return entryAtPath;
  return entries.find((entry) => hasChosenId(entry) && !entry.originalKey) ?? entryAtPath ?? null;
}

export function createWidgetsStore(dependencies: PublishingDependencies): WidgetsStore {
  const { settings, library, documents } = dependencies;
  const store = createStore<WidgetsState>(() => ({ listEntry: null }));

  function updateListEntry(): void {
    const { entries, status } = library.getState();
    const listEntry = findChosenEntry(entries, settings.getState());
    if (listEntry !== store.getState().listEntry) store.setState({ listEntry });
    if (status === 'ready' && listEntry?.summary) saveChoice(listEntry.path, listEntry.summary.id);
  }

  function saveChoice(path: string, listId: string): void {
    const { widgetListPath, widgetListId } = settings.getState();
    if (path === widgetListPath && listId === widgetListId) return;
    settings.updateSettings({ widgetListPath: path, widgetListId: listId });
  }

  return {
    ...store,
    chooseList: async (entry) => saveChoice(entry.path, (await documents.readList(entry.key)).id),
    startEffects: () => {
      updateListEntry();
      const stopFunctions = [
        library.subscribe(updateListEntry),
        settings.subscribe(updateListEntry),
        startPublishing(dependencies, store),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
