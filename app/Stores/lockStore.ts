import type { ListKey } from '@Domain/list';
import { findHiddenIds, type LockableContent, toLockableContent } from '@Domain/listLock';
import { getText } from '@Locales/getText';
import type { Authenticator } from '@Services/Authentication/authenticator';
import type { AppPhase, Lifecycle } from '@Services/Lifecycle/lifecycle';
import type { ScreenPrivacy } from '@Services/ScreenPrivacy/screenPrivacy';
import { createStore } from 'zustand/vanilla';
import { createAuthenticationPrompt } from './authenticationPrompt';
import type { DocumentsStore } from './documentsStore';
import { type LibraryStore, selectEntry } from './libraryStore';
import type { MessageStore } from './messageStore';
import type { ReadableStore, Startable } from './store';

interface LockState {
  /** The ids of the locked lists that the user has authenticated for. */
  authorizedIds: ReadonlySet<string>;
  isInBackground: boolean;
}

export interface LockStore extends ReadableStore<LockState>, Startable {
  /**
   * Prompts once if any of `contents` needs authentication, and resolves to whether all of them
   * may be used. Shows its own failure message and never rejects.
   */
  authorizeContent: (contents: readonly LockableContent[]) => Promise<boolean>;
  /** `authorizeContent` for a list in the library. */
  authorizeList: (listKey: ListKey) => Promise<boolean>;
  /** Marks the list as being on a screen. It relocks when its last screen calls the result. */
  retainAuthorization: (listId: string) => () => void;
  /** Always prompts, which also proves that a passcode is set. False if authentication fails. */
  setListLocked: (listKey: ListKey, locked: boolean) => Promise<boolean>;
}

interface Dependencies {
  authenticator: Authenticator;
  screenPrivacy: ScreenPrivacy;
  lifecycle: Lifecycle;
  messages: MessageStore;
  library: LibraryStore;
  documents: DocumentsStore;
}

const NO_IDS: ReadonlySet<string> = new Set();

export function createLockStore(dependencies: Dependencies): LockStore {
  const { screenPrivacy, lifecycle, messages, library, documents } = dependencies;
  const store = createStore<LockState>(() => ({ authorizedIds: NO_IDS, isInBackground: false }));
  const prompt = createAuthenticationPrompt(dependencies);
  const screenCountByListId = new Map<string, number>();
  let isHiddenInAppSwitcher = false;

  function grantAuthorization(listIds: string[]): void {
    store.setState(({ authorizedIds }) => ({
      authorizedIds: new Set([...authorizedIds, ...listIds]),
    }));
  }

  function relockUnlessOnScreen(listId: string): void {
    if (screenCountByListId.get(listId)) return;
    const authorizedIds = new Set(store.getState().authorizedIds);
    if (authorizedIds.delete(listId)) store.setState({ authorizedIds });
  }

  function relockIfInBackground(): void {
    if (store.getState().isInBackground) store.setState({ authorizedIds: NO_IDS });
  }

  async function authenticateUser(promptMessage: string): Promise<boolean> {
    const isAuthenticated = await prompt.showPrompt(promptMessage);
    // Leaving the app cancels the prompt, and handlePhase has skipped that relock.
    if (!isAuthenticated) relockIfInBackground();
    return isAuthenticated;
  }

  function handlePhase(phase: AppPhase): void {
    if (phase === 'inactive') return;
    store.setState({ isInBackground: phase === 'background' });
    // Android's passcode screen itself sends the app to the background.
    if (!prompt.isPromptOpen()) relockIfInBackground();
  }

  function updateScreenPrivacy({ authorizedIds, isInBackground }: LockState): void {
    // The system captures the app after it leaves the foreground, so the cover outlasts the relock.
    const shouldHide = authorizedIds.size > 0 || (isHiddenInAppSwitcher && isInBackground);
    if (shouldHide === isHiddenInAppSwitcher) return;
    isHiddenInAppSwitcher = shouldHide;
    messages.reportFailure(
      getText('lock.privacyFailed'),
      screenPrivacy.setContentHidden(shouldHide),
    );
  }

  async function authorizeContent(contents: readonly LockableContent[]): Promise<boolean> {
    const { entries } = library.getState();
    const hiddenIds = findHiddenIds(contents, entries, store.getState().authorizedIds);
    if (hiddenIds.length === 0) return true;
    const isAuthenticated = await authenticateUser(getText('lock.prompt.access'));
    if (isAuthenticated) grantAuthorization(hiddenIds);
    return isAuthenticated;
  }

  function authorizeList(listKey: ListKey): Promise<boolean> {
    const entry = selectEntry(library.getState(), listKey);
    return authorizeContent(entry ? [toLockableContent(entry)] : []);
  }

  function addToScreenCount(listId: string, increment: number): void {
    screenCountByListId.set(listId, (screenCountByListId.get(listId) ?? 0) + increment);
  }

  function retainAuthorization(listId: string): () => void {
    addToScreenCount(listId, 1);
    return () => {
      addToScreenCount(listId, -1);
      // When one screen replaces another, React runs this before the new screen's effect.
      void Promise.resolve().then(() => relockUnlessOnScreen(listId));
    };
  }

  async function setListLocked(listKey: ListKey, locked: boolean): Promise<boolean> {
    const promptMessage = getText(locked ? 'lock.prompt.lock' : 'lock.prompt.removeLock');
    if (!(await authenticateUser(promptMessage))) return false;
    const { id: listId } = await documents.readList(listKey);
    if (screenCountByListId.get(listId)) grantAuthorization([listId]);
    // One locked file locks every file with its id, so removing the lock edits all of them.
    const listKeys = locked ? [listKey] : findKeysById(listId);
    for (const key of listKeys) {
      await documents.editList(key, (list) => ({ ...list, locked }));
      await documents.saveList(key);
    }
    return true;
  }

  function findKeysById(listId: string): ListKey[] {
    const { entries } = library.getState();
    return entries.filter(({ summary }) => summary?.id === listId).map(({ key }) => key);
  }

  return {
    ...store,
    authorizeContent,
    authorizeList,
    retainAuthorization,
    setListLocked,
    startEffects: () => {
      const unsubscribeFromPhase = lifecycle.subscribeToPhase(handlePhase);
      const unsubscribeFromState = store.subscribe(updateScreenPrivacy);
      return () => {
        unsubscribeFromPhase();
        unsubscribeFromState();
      };
    },
  };
}
