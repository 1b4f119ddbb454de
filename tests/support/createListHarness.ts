import type { ListFile, ListKey } from '@Domain/list';
import { parseListFile, serializeListFile } from '@Domain/listFile';
import { createListStores } from '@Stores/createListStores';
import { selectDocument } from '@Stores/documentsStore';
import { createMessageStore } from '@Stores/messageStore';
import { createSettingsStore, type Settings } from '@Stores/settingsStore';
import { createFakeKeyValueStore } from '../../dev/fakeKeyValueStore';
import { createFakeLifecycle } from '../../dev/fakeLifecycle';
import { createFakeStorage, type FakeStorage } from '../../dev/fakeStorage';
import { createTask } from './listFixtures';

interface HarnessOptions {
  /** Files to put in the location before launch, by path. A string is written as it is. */
  files?: Record<string, ListFile | string>;
  settings?: Partial<Settings>;
  storage?: FakeStorage;
  keyValueStore?: ReturnType<typeof createFakeKeyValueStore>;
}

function getTitles(list: ListFile) {
  return list.tasks.map((task) => task.title);
}

/** Starts the list stores on fakes, without waiting for the first scan. */
export function launchListStores(options: HarnessOptions = {}) {
  const { storage = createFakeStorage(), keyValueStore = createFakeKeyValueStore() } = options;
  const lifecycle = createFakeLifecycle();
  const messages = createMessageStore();
  const settings = createSettingsStore({ keyValueStore });
  settings.updateSettings(options.settings ?? {});
  const files = storage.openLocation(settings.getState().storageRoot);

  function putList(path: string, list: ListFile | string) {
    files.putFile(path, typeof list === 'string' ? list : serializeListFile(list));
  }

  function getSavedList(path: string) {
    return parseListFile(files.getFileText(path));
  }

  function getEntry(path: string) {
    const entry = library.getState().entries.find((candidate) => candidate.path === path);
    if (entry === undefined) throw new Error(`No entry at path "${path}"`);
    return entry;
  }

  Object.entries(options.files ?? {}).forEach(([path, list]) => putList(path, list));
  const dependencies = { storage, keyValueStore, lifecycle, messages, settings };
  const { library, documents } = createListStores(dependencies);

  return {
    ...dependencies,
    library,
    documents,
    /** The location at launch. */
    files,
    /** Cancels timers and subscriptions without flushing, as process death does. */
    stop: library.startEffects(),
    putList,
    getSavedList,
    getEntry,
    getKey: (path: string) => getEntry(path).key,
    getEntryPaths: () => library.getState().entries.map((entry) => entry.path),
    getDocument: (listKey: ListKey) => selectDocument(documents.getState(), listKey),
    getSavedTitles: (path: string) => getTitles(getSavedList(path)),
    readTitles: async (listKey: ListKey) => getTitles(await documents.readList(listKey)),
    /** Resolves to the task titles of each earlier version, newest first. */
    readVersionTitles: async (listKey: ListKey) => {
      const versions = await library.listEarlierVersions(listKey);
      const lists = await Promise.all(
        versions.map(({ id }) => library.readEarlierVersion(listKey, id)),
      );
      return lists.map(getTitles);
    },
    /** Opens the list as a screen does, and resolves to its key once it has loaded. */
    openPath: async (path: string) => {
      const listKey = getEntry(path).key;
      documents.openList(listKey);
      await Promise.allSettled([documents.readList(listKey)]);
      return listKey;
    },
    addTask: (listKey: ListKey, title: string) =>
      documents.editList(listKey, (list) => ({
        ...list,
        tasks: [...list.tasks, createTask({ title })],
      })),
    /** Adds a task to the file, as another device does. */
    addRemoteTask: (path: string, title: string) => {
      const list = getSavedList(path);
      putList(path, { ...list, tasks: [...list.tasks, createTask({ title })] });
    },
  };
}

export interface ListHarness extends ReturnType<typeof launchListStores> {
  /** Stops these stores and launches new ones on the same storage. */
  relaunch: () => Promise<ListHarness>;
}

/** Starts the list stores on fakes and waits for the first scan. Use it with Jest's fake timers. */
export async function createListHarness(options: HarnessOptions = {}): Promise<ListHarness> {
  const harness = launchListStores(options);
  await harness.library.waitUntilLoaded();
  return {
    ...harness,
    relaunch: () => {
      harness.stop();
      harness.storage.clearInterruption();
      return createListHarness({ storage: harness.storage, keyValueStore: harness.keyValueStore });
    },
  };
}
