import type { FileStore } from './fileStore';

/** The `storageRoot` of the app's own list directory. */
export const APP_STORAGE_ROOT = 'app';

export interface StorageLocation {
  /** `APP_STORAGE_ROOT`, or an identifier that is the same each time one directory is picked. */
  storageRoot: string;
  /** The picked directory's display name; null for the app's own directory. */
  storageName: string | null;
}

export interface Storage {
  /** App storage that the system file browser does not show. */
  readonly privateFiles: FileStore;
  openLocation: (storageRoot: string) => FileStore;
  /** Shows the system directory picker. Resolves to null when the user cancels. */
  pickLocation: () => Promise<StorageLocation | null>;
}
