import { createId } from '@Domain/id';
import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import { Paths } from 'expo-file-system';
import type { IosModule } from '../../../modules/document-storage/src/iosModule';
import { createBookmarkDriver } from './bookmarkDriver';
import { getUriPath } from './deviceDirectories';
import type { PickedLocations } from './fileDriver';
import { APP_STORAGE_ROOT } from './storage';

const STORAGE_KEY = 'bookmarks';

/** A `storageRoot` is a generated id, because both the path and the bookmark can change. */
export function createBookmarkLocations(
  native: IosModule,
  keyValueStore: KeyValueStore,
): PickedLocations {
  function readBookmarks(): Record<string, string> {
    return JSON.parse(keyValueStore.getItem(STORAGE_KEY) ?? '{}') as Record<string, string>;
  }

  function saveBookmark(storageRoot: string, bookmark: string): void {
    keyValueStore.setItem(
      STORAGE_KEY,
      JSON.stringify({ ...readBookmarks(), [storageRoot]: bookmark }),
    );
  }

  async function resolveRootPath(storageRoot: string): Promise<string> {
    const savedBookmark = readBookmarks()[storageRoot];
    if (!savedBookmark) throw new Error(`No bookmark: storageRoot=${storageRoot}`);
    const { path, bookmark } = await native.resolveBookmark(savedBookmark);
    saveBookmark(storageRoot, bookmark);
    return path;
  }

  async function findStorageRoot(path: string): Promise<string | undefined> {
    const storageRoots = Object.keys(readBookmarks());
    const results = await Promise.allSettled(storageRoots.map(resolveRootPath));
    const index = results.findIndex(
      (result) => result.status === 'fulfilled' && result.value === path,
    );
    return storageRoots[index];
  }

  return {
    createDriver: (storageRoot) => createBookmarkDriver(native, () => resolveRootPath(storageRoot)),
    pickLocation: async () => {
      const directory = await native.pickDirectory();
      if (!directory) return null;
      // The picker offers the app's own directory too.
      if (directory.path === getUriPath(Paths.document.uri)) {
        return { storageRoot: APP_STORAGE_ROOT, storageName: null };
      }
      const storageRoot = (await findStorageRoot(directory.path)) ?? createId();
      saveBookmark(storageRoot, directory.bookmark);
      return { storageRoot, storageName: directory.name };
    },
  };
}
