import { findItemIndex, insertItem, removeItem, updateItem } from '@Domain/itemEdits';
import { ListFileError } from '@Domain/listFileError';
import type { TrackerFile, TrackerFormat } from '@Domain/trackerFile';
import { type TrackerRestoreCounts, uniteTrackers } from '@Domain/trackerRestore';
import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import type { Lifecycle } from '@Services/Lifecycle/lifecycle';
import type { Storage } from '@Services/Storage/storage';
import { createDebouncer, WRITE_DEBOUNCE_MS } from '../debouncer';
import { createSerialQueue } from '../serialQueue';
import { quarantineFile } from './quarantine';
import { createTrackerFileAccess } from './trackerFileAccess';

export interface TrackerFileState {
  status: 'loading' | 'ready' | 'unreadable';
  /** The cause when `status` is `unreadable`, otherwise null. */
  loadError: unknown;
  /** The cause when the last write failed, otherwise null. */
  saveError: unknown;
}

export const LOADING_FILE_STATE: TrackerFileState = {
  status: 'loading',
  loadError: null,
  saveError: null,
};

export interface TrackerFileActions {
  /** Loads the file. The returned function cancels the pending write. */
  startEffects: () => () => void;
  /** Resolves once `status` is `ready` or `unreadable`. */
  waitUntilLoaded: () => Promise<void>;
  retryLoad: () => void;
  retrySave: () => void;
  /** Resolves to the current items, the bytes of an unreadable file, or null with no items. */
  exportFile: () => Promise<Uint8Array | null>;
  /**
   * Adds the new items in `text`, unites the history of the others, and resolves once that is
   * saved. If the app's own file is unreadable and `text` has items, the file is quarantined first.
   */
  restoreFile: (text: string) => Promise<TrackerRestoreCounts>;
}

/** Each edit throws unless `status` is `ready`, so an unreadable file is never replaced. */
interface TrackerDocument<Item> extends TrackerFileActions {
  addItem: (item: Item) => void;
  editItem: (itemId: string, update: (item: Item) => Item) => void;
  /** Returns the function that puts the item back at its index. */
  deleteItem: (itemId: string) => () => void;
}

export interface TrackerDependencies {
  storage: Pick<Storage, 'privateFiles'>;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
}

/** Holds the items of one tracker file in memory, and writes them back after each edit. */
export function createTrackerDocument<Item extends { id: string }>(
  { fileName, parseFile, serializeFile, uniteHistory }: TrackerFormat<Item>,
  { storage, keyValueStore, lifecycle }: TrackerDependencies,
  onChange: (items: Item[], fileState: TrackerFileState) => void,
): TrackerDocument<Item> {
  const access = createTrackerFileAccess(fileName, storage.privateFiles, keyValueStore);
  const debouncer = createDebouncer();
  const enqueueOperation = createSerialQueue();
  let file: TrackerFile<Item> = { items: [] };
  let savedFile = file;
  let fileState = LOADING_FILE_STATE;

  function setFileState(changes: Partial<TrackerFileState>): void {
    fileState = { ...fileState, ...changes };
    onChange(file.items, fileState);
  }

  async function writeFile(): Promise<void> {
    const writtenFile = file;
    if (writtenFile === savedFile) return;
    await access.writeText(serializeFile(writtenFile));
    savedFile = writtenFile;
    if (fileState.saveError !== null) setFileState({ saveError: null });
  }

  function flushWrite(): void {
    enqueueOperation(writeFile).catch((saveError: unknown) => setFileState({ saveError }));
  }

  async function loadFile(): Promise<void> {
    if (fileState.status === 'ready') return;
    try {
      const savedText = await access.readText();
      const unsavedText = access.getUnsavedText();
      const loadedFile = savedText === null ? { items: [] } : parseFile(savedText);
      file = unsavedText === null ? loadedFile : parseFile(unsavedText);
      savedFile = loadedFile;
    } catch (loadError) {
      setFileState({ status: 'unreadable', loadError });
      return;
    }
    setFileState({ status: 'ready', loadError: null });
    flushWrite();
  }

  function assertReady(): void {
    const { status, loadError } = fileState;
    if (status === 'unreadable') throw loadError;
    if (status === 'loading') throw new Error(`Cannot edit "${fileName}": status=loading`);
  }

  function setItems(items: Item[]): void {
    assertReady();
    file = { ...file, items };
    debouncer.scheduleCallback(fileName, WRITE_DEBOUNCE_MS, flushWrite);
    onChange(items, fileState);
  }

  async function waitUntilLoaded(): Promise<void> {
    if (fileState.status === 'loading') await enqueueOperation(loadFile);
  }

  async function restoreFile(text: string): Promise<TrackerRestoreCounts> {
    const restoredItems = parseFile(text).items;
    await enqueueOperation(loadFile);
    if (fileState.loadError instanceof ListFileError && restoredItems.length > 0) {
      await quarantineFile(storage.privateFiles, fileName);
      await enqueueOperation(loadFile);
    }
    const { items, counts } = uniteTrackers(file.items, restoredItems, uniteHistory);
    setItems(items);
    await enqueueOperation(writeFile);
    return counts;
  }

  return {
    startEffects: () => {
      void enqueueOperation(loadFile);
      const stopDebouncer = debouncer.enableCallbacks();
      // Saves before the app is suspended, and retries a failed write on return.
      const unsubscribe = lifecycle.subscribeToPhase(flushWrite);
      return () => {
        unsubscribe();
        stopDebouncer();
      };
    },
    waitUntilLoaded,
    retryLoad: () => void enqueueOperation(loadFile),
    retrySave: flushWrite,
    exportFile: async () => {
      await waitUntilLoaded();
      if (fileState.status === 'unreadable') return storage.privateFiles.readBytes(fileName);
      return file.items.length === 0 ? null : new TextEncoder().encode(serializeFile(file));
    },
    restoreFile,
    addItem: (item) => setItems([...file.items, item]),
    editItem: (itemId, update) => setItems(updateItem(file.items, itemId, update)),
    deleteItem: (itemId) => {
      const index = findItemIndex(file.items, itemId);
      const item = file.items[index];
      setItems(removeItem(file.items, itemId));
      return () => {
        if (item) setItems(insertItem(file.items, item, index));
      };
    },
  };
}
