import type { ListKey } from '@Domain/list';
import { getText } from '@Locales/getText';
import { createDebouncer } from '@Persistence/debouncer';
import { preloadList } from '@Persistence/Lists/listAccess';
import { flushBeforeSuspension, flushPendingWrites } from '@Persistence/Lists/listEditing';
import { copyLists, deleteCopiedLists } from '@Persistence/Lists/locationMove';
import { scanLocation } from '@Persistence/Lists/locationScan';
import { createLocationSession, type SessionListener } from '@Persistence/Lists/locationSession';
import { getSaveError } from '@Persistence/Lists/sessionState';
import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import type { AppPhase, Lifecycle } from '@Services/Lifecycle/lifecycle';
import type { Storage, StorageLocation } from '@Services/Storage/storage';
import { createDocumentsStore, type DocumentsStore } from './documentsStore';
import { createLibraryActions } from './libraryActions';
import type { LibraryStore, SwitchOptions } from './libraryStore';
import { createListPublisher } from './listPublisher';
import type { MessageStore } from './messageStore';
import type { SettingsStore } from './settingsStore';

const RETRY_DELAY_MS = 30_000;
/** Lets the restored list paint before the index of the other lists is read. */
const FIRST_SCAN_DELAY_MS = 400;

interface Dependencies {
  storage: Storage;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  messages: MessageStore;
  settings: SettingsStore;
}

interface ListStores {
  library: LibraryStore;
  documents: DocumentsStore;
}

/** Builds both stores over the session of the current location. `library.startEffects` starts both. */
export function createListStores(dependencies: Dependencies): ListStores {
  const { storage, keyValueStore, lifecycle, messages, settings } = dependencies;
  const debouncer = createDebouncer();
  const publisher = createListPublisher(keyValueStore);

  // A previous location's session can still be finishing operations, which must not be published.
  const listener: SessionListener = {
    onListChange: (sourceSession, tracked) => {
      if (sourceSession !== session) return;
      publisher.publishList(session, tracked);
      if (getSaveError(tracked) !== null)
        debouncer.scheduleCallback('retry', RETRY_DELAY_MS, startRefresh);
    },
    onLibraryChange: (sourceSession) => {
      if (sourceSession === session) publisher.publishLibrary(session);
    },
    onPathChange: (sourceSession, previousPath, lastListPath) => {
      if (sourceSession !== session || settings.getState().lastListPath !== previousPath) return;
      settings.updateSettings({ lastListPath });
    },
    onSaveError: (error) => messages.showError(getText('errors.saveFailed'), error),
    onBackupError: (error) => messages.showError(getText('errors.appStorageFailed'), error),
  };
  let session = createLocationSession(
    storage,
    settings.getState().storageRoot,
    debouncer,
    listener,
  );
  let lastListLoad: Promise<ListKey | null> | null = null;
  let firstScan: Promise<void> | null = null;
  let isActive = true;

  // Runs once, before any scan: during a scan it would track one file twice.
  function preloadLastList(): Promise<ListKey | null> {
    const { lastListPath } = settings.getState();
    lastListLoad ??=
      lastListPath === null ? Promise.resolve(null) : preloadList(session, lastListPath);
    return lastListLoad;
  }

  function waitUntilLoaded(): Promise<void> {
    firstScan ??= preloadLastList().then(() => scanLocation(session));
    return firstScan;
  }

  async function refreshLibrary(): Promise<void> {
    await preloadLastList();
    await scanLocation(session);
  }

  function startRefresh(): void {
    const scan = firstScan === null ? waitUntilLoaded() : refreshLibrary();
    scan.then(session.deletedLists.removeExpiredLists).catch(listener.onBackupError);
  }

  async function startFirstRefresh(): Promise<void> {
    if ((await preloadLastList()) === null) startRefresh();
    else debouncer.scheduleCallback('firstScan', FIRST_SCAN_DELAY_MS, startRefresh);
  }

  function handlePhaseChange(phase: AppPhase): void {
    isActive = phase === 'active';
    // On iOS, an app that is closed from the app switcher has only become inactive.
    if (!isActive) flushBeforeSuspension(session).catch(listener.onSaveError);
    // The timer of a delayed first scan does not fire in the background.
    if (isActive || firstScan === null) startRefresh();
  }

  async function replaceSession(
    location: StorageLocation,
    { shouldMoveLists, onProgress }: SwitchOptions,
  ): Promise<string[]> {
    const source = session;
    const target = createLocationSession(storage, location.storageRoot, debouncer, listener);
    const copies = shouldMoveLists ? await copyLists(source, target.files, onProgress) : null;
    await flushPendingWrites(source);

    session = target;
    const lastListCopy = copies?.get(settings.getState().lastListPath ?? '');
    settings.updateSettings({ ...location, lastListPath: lastListCopy?.targetPath ?? null });
    publisher.closeSession(source);
    firstScan = scanLocation(target);
    return copies === null ? [] : deleteCopiedLists(source, target.files, copies);
  }

  async function switchLocation(
    location: StorageLocation,
    options: SwitchOptions,
  ): Promise<{ skippedNames: string[] }> {
    await waitUntilLoaded();
    const isSameLocation = location.storageRoot === settings.getState().storageRoot;
    const skippedNames = isSameLocation ? [] : await replaceSession(location, options);
    // Picking a location again renews access to it, and a new one can contain the previous one.
    await refreshLibrary();
    return { skippedNames };
  }

  const library: LibraryStore = {
    ...publisher.libraryState,
    ...createLibraryActions(publisher.libraryState, () => session),
    loadLastList: async () =>
      settings.getState().lastListPath === null ? null : preloadLastList(),
    waitUntilLoaded,
    refreshLibrary,
    setLastList: (listKey) =>
      settings.updateSettings({ lastListPath: session.lists.get(listKey)?.path ?? null }),
    switchLocation,
    startEffects: () => {
      const stopDebouncer = debouncer.enableCallbacks();
      const unsubscribe = lifecycle.subscribeToPhase(handlePhaseChange);
      void startFirstRefresh();
      return () => {
        unsubscribe();
        stopDebouncer();
      };
    },
  };

  const sessionDocuments = createDocumentsStore(publisher.documentsState, () => session);
  const documents: DocumentsStore = {
    ...sessionDocuments,
    editList: async (listKey, update) => {
      await sessionDocuments.editList(listKey, update);
      // An edit can arrive after the phase change, when the debounce timer may never fire.
      if (!isActive) flushBeforeSuspension(session).catch(listener.onSaveError);
    },
  };

  return { library, documents };
}
