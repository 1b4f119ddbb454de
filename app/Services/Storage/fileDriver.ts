import type { FileStore } from './fileStore';
import type { Storage } from './storage';

type SharedMethod = 'listDirectory' | 'getEntry' | 'readText' | 'readBytes' | 'createDirectory';

/** The platform calls of one kind of directory. `createDeviceFileStore` checks each precondition. */
export interface FileDriver extends Pick<FileStore, SharedMethod | 'hasAtomicWrite'> {
  writeFile: (path: string, content: string | Uint8Array) => Promise<void>;
  /** Nothing exists at `targetPath`, and it differs from `sourcePath` by more than case. */
  moveEntry: (sourcePath: string, targetPath: string) => Promise<void>;
  deleteEntry: (path: string) => Promise<void>;
}

/** The directories that the user picks on one platform. */
export interface PickedLocations extends Pick<Storage, 'pickLocation'> {
  createDriver: (storageRoot: string) => FileDriver;
}

/** Tests the `code` that Expo puts on an error from a native module. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

export function encodeContent(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}
