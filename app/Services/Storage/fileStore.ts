export interface FileEntry {
  name: string;
  kind: 'file' | 'directory';
  /** Size in bytes, or null when the provider does not report it. */
  size: number | null;
  /** Milliseconds since the epoch, or null when the provider does not report it. */
  modifiedAt: number | null;
  /** False for a cloud placeholder, which is listed under the name of the real file. */
  isDownloaded: boolean;
}

export type FileStoreErrorCode =
  | 'notFound'
  | 'alreadyExists'
  | 'notEmpty'
  | 'notDownloaded'
  | 'unavailable'
  | 'diskFull'
  | 'failed';

export class FileStoreError extends Error {
  constructor(
    readonly code: FileStoreErrorCode,
    readonly path: string,
    options?: ErrorOptions,
  ) {
    super(`File operation rejected: code=${code}, path="${path}"`, options);
    this.name = 'FileStoreError';
  }
}

/**
 * One directory tree. Paths are relative to its root (`''`) and separated by `/`.
 * Every method rejects with a `FileStoreError`.
 */
export interface FileStore {
  /** False when an interrupted write can leave the file empty or a prefix of the new content. */
  readonly hasAtomicWrite: boolean;
  /** Rejects when the directory cannot be read; a failure never resolves to an empty array. */
  listDirectory: (path: string) => Promise<FileEntry[]>;
  /** Resolves to null when the store is reachable and nothing exists at `path`. */
  getEntry: (path: string) => Promise<FileEntry | null>;
  readText: (path: string) => Promise<string>;
  readBytes: (path: string) => Promise<Uint8Array>;
  /** Creates or replaces the file. The parent directory must exist. */
  writeText: (path: string, text: string) => Promise<void>;
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Creates missing ancestors too, and resolves when the directory already exists. */
  createDirectory: (path: string) => Promise<void>;
  /** Moves a file or directory and never replaces the target. A case-only rename is allowed. */
  moveEntry: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Resolves when the file is already absent. */
  deleteFile: (path: string) => Promise<void>;
  deleteEmptyDirectory: (path: string) => Promise<void>;
}
