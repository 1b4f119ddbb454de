import { isWithinDirectory } from '@Domain/path';
import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import { createPersistedStore } from './persistedStore';
import type { ReadableStore } from './store';

interface ListTreeState {
  collapsedPaths: string[];
}

/** Which directories are collapsed on the Lists screen. */
export interface ListTreeStore extends ReadableStore<ListTreeState> {
  toggleDirectory: (path: string) => void;
  /** Expands the directory and its ancestors, so that its contents are visible. */
  revealDirectory: (path: string) => void;
  /** Keeps the state of a directory and its descendants after a rename or move. */
  replacePath: (previousPath: string, nextPath: string) => void;
}

interface Dependencies {
  keyValueStore: KeyValueStore;
}

export function createListTreeStore({ keyValueStore }: Dependencies): ListTreeStore {
  const store = createPersistedStore<ListTreeState>(keyValueStore, 'listTree', {
    collapsedPaths: [],
  });

  function updatePaths(update: (collapsedPaths: string[]) => string[]): void {
    store.setState(({ collapsedPaths }) => ({ collapsedPaths: update(collapsedPaths) }));
  }

  return {
    ...store,
    toggleDirectory: (path) =>
      updatePaths((paths) =>
        paths.includes(path) ? paths.filter((otherPath) => otherPath !== path) : [...paths, path],
      ),
    revealDirectory: (path) =>
      updatePaths((paths) => paths.filter((otherPath) => !isWithinDirectory(path, otherPath))),
    replacePath: (previousPath, nextPath) =>
      updatePaths((paths) =>
        paths.map((path) =>
          isWithinDirectory(path, previousPath) ? nextPath + path.slice(previousPath.length) : path,
        ),
      ),
  };
}
