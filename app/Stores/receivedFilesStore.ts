import { foldName, toSafeName } from '@Domain/fileName';
import { ImportError } from '@Domain/import/importError';
import type { ImportPlan } from '@Domain/import/importPlan';
import { MAX_LIST_BYTES } from '@Domain/limits';
import type { ListFile, ListKey } from '@Domain/list';
import { assignNewIds, inheritLock } from '@Domain/listCopy';
import type { ListEntry } from '@Domain/listEntry';
import { ROOT_PATH } from '@Domain/path';
import { parseReceivedContent } from '@Domain/receivedContent';
import { getText } from '@Locales/getText';
import type { ExternalFile, FileExchange } from '@Services/FileExchange/fileExchange';
import type { Storage } from '@Services/Storage/storage';
import { createStore } from 'zustand/vanilla';
import type { LibraryStore } from './libraryStore';
import type { MessageStore } from './messageStore';
import type { SettingsStore } from './settingsStore';
import type { ReadableStore, Startable } from './store';

const SLOW_READ_DELAY_MS = 400;

export interface ReceivedList {
  file: ExternalFile;
  list: ListFile;
  /** The user's own list with the same id. */
  matchingEntry?: ListEntry;
}

export interface ReceivedImport {
  file: ExternalFile;
  plan: ImportPlan;
}

interface ReceivedFilesState {
  receivedList: ReceivedList | { error: unknown } | null;
  receivedImport: ReceivedImport | { error: unknown } | null;
  /** The screen for the latest file, until navigation takes it. */
  destination: { route: 'ReceivedFile' | 'Import' } | { listKey: ListKey } | null;
}

/** Files that the user picks or opens from another app. Callers authenticate for locked lists. */
export interface ReceivedFilesStore extends ReadableStore<ReceivedFilesState>, Startable {
  /** Shows the document picker. The outcome, including a failure, is in the state. */
  pickFile: () => void;
  clearField: (field: keyof ReceivedFilesState) => void;
  /** The three resolve to the key of the list that now holds the received tasks. */
  addReceivedList: (received: ReceivedList) => Promise<ListKey>;
  mergeReceivedList: (received: ReceivedList, matchingEntry: ListEntry) => Promise<ListKey>;
  keepBothLists: (received: ReceivedList, matchingEntry: ListEntry) => Promise<ListKey>;
  /** After a failure, calling it again creates only the lists that are still missing. */
  importLists: (
    received: ReceivedImport,
    onProgress: (completedCount: number) => void,
  ) => Promise<void>;
}

interface Dependencies {
  fileExchange: FileExchange;
  storage: Storage;
  messages: MessageStore;
  settings: SettingsStore;
  library: LibraryStore;
}

export function createReceivedFilesStore(dependencies: Dependencies): ReceivedFilesStore {
  const { fileExchange, storage, messages, settings, library } = dependencies;
  const store = createStore<ReceivedFilesState>(() => ({
    receivedList: null,
    receivedImport: null,
    destination: null,
  }));

  /** Compares content, because a provider's URL does not reveal the file's path. */
  async function findIdenticalFile(entries: ListEntry[], text: string): Promise<ListKey | null> {
    if (library.getState().status !== 'ready') return null;
    const files = storage.openLocation(settings.getState().storageRoot);
    for (const { key, path, status } of entries) {
      if (status === 'ready' && (await files.readText(path)) === text) return key;
    }
    return null;
  }

  async function readFile(file: ExternalFile): Promise<Partial<ReceivedFilesState>> {
    const text = await file.readText();
    const content = parseReceivedContent(file.name, text, new Date());
    if (content.kind === 'import') {
      return { receivedImport: { file, plan: content.plan }, destination: { route: 'Import' } };
    }

    const { list } = content;
    await library.waitUntilLoaded();
    await library.refreshLibrary();
    const entries = library.getState().entries.filter(({ summary }) => summary?.id === list.id);
    const listKey = await findIdenticalFile(entries, text);
    if (listKey !== null) {
      await file.deleteTemporaryCopy();
      return { destination: { listKey } };
    }
    const matchingEntry = entries.find(({ originalKey }) => originalKey === null);
    return { receivedList: { file, list, matchingEntry }, destination: { route: 'ReceivedFile' } };
  }

  /** Returns the function that cancels or dismisses the message. */
  function scheduleOpeningMessage(): () => void {
    const text = getText('files.received.opening');
    const timeout = setTimeout(() => messages.showMessage(text), SLOW_READ_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      const { message } = messages.getState();
      if (message?.text === text) messages.dismissMessage(message.id);
    };
  }

  async function receiveFile(pendingFile: Promise<ExternalFile | null>): Promise<void> {
    try {
      const file = await pendingFile;
      if (!file) return;
      const cancelOpeningMessage = scheduleOpeningMessage();
      store.setState(await readFile(file).finally(cancelOpeningMessage));
    } catch (error) {
      if (error instanceof ImportError) {
        store.setState({ receivedImport: { error }, destination: { route: 'Import' } });
      } else {
        store.setState({ receivedList: { error }, destination: { route: 'ReceivedFile' } });
      }
    }
  }

  async function addReceivedList({ file, list }: ReceivedList): Promise<ListKey> {
    const listKey = await library.addList(ROOT_PATH, list);
    await file.deleteTemporaryCopy();
    return listKey;
  }

  function getDirectoryPath(directoryName: string | null): string {
    if (directoryName === null) return ROOT_PATH;
    const safeName = toSafeName(directoryName);
    const { directoryPaths } = library.getState();
    return directoryPaths.find((path) => foldName(path) === foldName(safeName)) ?? safeName;
  }

  return {
    ...store,
    startEffects: () =>
      fileExchange.subscribeToFileUrls((url) => {
        void receiveFile(fileExchange.openFileUrl(url, MAX_LIST_BYTES));
      }),
    pickFile: () => void receiveFile(fileExchange.pickFile(MAX_LIST_BYTES)),
    clearField: (field) => store.setState({ [field]: null }),
    addReceivedList,
    mergeReceivedList: async ({ file, list }, { key }) => {
      await library.mergeIntoList(key, list);
      await file.deleteTemporaryCopy();
      return key;
    },
    keepBothLists: ({ file, list }, { isLocked }) => {
      const name = getText('files.received.copyName', { name: list.name });
      return addReceivedList({
        file,
        list: inheritLock(assignNewIds({ ...list, name }), isLocked),
      });
    },
    importLists: async ({ file, plan }, onProgress) => {
      for (const [index, { directoryName, list }] of plan.items.entries()) {
        const isMissing = library.findKeyById(list.id) === null;
        if (isMissing) await library.addList(getDirectoryPath(directoryName), list);
        onProgress(index + 1);
      }
      await file.deleteTemporaryCopy();
    },
  };
}
