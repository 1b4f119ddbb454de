import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import type { FileStore } from '@Services/Storage/fileStore';

interface TrackerFileAccess {
  /** Resolves to null when the file does not exist. */
  readText: () => Promise<string | null>;
  /** Returns the text of the last write if it failed, also after a relaunch. */
  getUnsavedText: () => string | null;
  writeText: (text: string) => Promise<void>;
}

export function createTrackerFileAccess(
  fileName: string,
  files: FileStore,
  keyValueStore: KeyValueStore,
): TrackerFileAccess {
  const unsavedKey = `unsaved:${fileName}`;

  function getUnsavedText(): string | null {
    return keyValueStore.getItem(unsavedKey);
  }

  return {
    getUnsavedText,
    readText: async () => ((await files.getEntry(fileName)) ? files.readText(fileName) : null),
    writeText: async (text) => {
      // After process death, an outdated unsaved text would replace the newer file.
      if (getUnsavedText() !== null) keyValueStore.setItem(unsavedKey, text);
      try {
        await files.writeText(fileName, text);
      } catch (error) {
        keyValueStore.setItem(unsavedKey, text);
        throw error;
      }
      keyValueStore.removeItem(unsavedKey);
    },
  };
}
