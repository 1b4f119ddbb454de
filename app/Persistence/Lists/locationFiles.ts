import {
  findUniqueName,
  foldName,
  getListFileStem,
  LIST_FILE_EXTENSION,
  toSafeName,
} from '@Domain/fileName';
import { assertDirectoryDepth, MAX_LIST_BYTES } from '@Domain/limits';
import { ListFileError } from '@Domain/listFileError';
import { getParentPath, getPathDepth, joinPath, splitPath } from '@Domain/path';
import { type FileEntry, type FileStore, FileStoreError } from '@Services/Storage/fileStore';

/** Returns a value that changes with the file, or null when only reading the file can tell. */
export function getFileStamp({ size, modifiedAt, isDownloaded }: FileEntry): string | null {
  return isDownloaded && modifiedAt !== null ? `${size}:${modifiedAt}` : null;
}

/** Rejects when the file is absent, or too large to be read into memory. */
export async function getReadableEntry(files: FileStore, path: string): Promise<FileEntry> {
  const entry = await files.getEntry(path);
  if (entry?.kind !== 'file') throw new FileStoreError('notFound', path);
  if ((entry.size ?? 0) > MAX_LIST_BYTES) throw new ListFileError({ kind: 'tooLarge' });
  return entry;
}

export async function readFileBytes(files: FileStore, path: string): Promise<Uint8Array> {
  await getReadableEntry(files, path);
  return files.readBytes(path);
}

/** Returns the folded name of each entry in `directoryPath`, except the one at `ignoredPath`. */
export async function readFoldedNames(
  files: FileStore,
  directoryPath: string,
  ignoredPath?: string,
): Promise<Set<string>> {
  const names = (await files.listDirectory(directoryPath)).map((entry) => entry.name);
  return new Set(
    names.filter((name) => joinPath(directoryPath, name) !== ignoredPath).map(foldName),
  );
}

export function buildListPath(directoryPath: string, listName: string): string {
  return joinPath(directoryPath, `${toSafeName(listName)}${LIST_FILE_EXTENSION}`);
}

/** Makes each segment safe, so that the path cannot leave the location. */
export function toSafeDirectoryPath(path: string): string {
  return splitPath(path).map(toSafeName).join('/');
}

export function toSafeListPath(path: string): string {
  return buildListPath(toSafeDirectoryPath(getParentPath(path)), getListFileStem(path));
}

/**
 * Returns a function that creates the parent directory of a list path and adds a counter to the
 * name if it is taken. It lists each directory once. The file at `ignoredPath` takes no name.
 */
export function createPathAllocator(
  files: FileStore,
  ignoredPath?: string,
): (preferredPath: string) => Promise<string> {
  const namesByDirectory = new Map<string, Set<string>>();
  return async (preferredPath) => {
    const directoryPath = getParentPath(preferredPath);
    let foldedNames = namesByDirectory.get(directoryPath);
    if (foldedNames === undefined) {
      assertDirectoryDepth(getPathDepth(directoryPath));
      await files.createDirectory(directoryPath);
      foldedNames = await readFoldedNames(files, directoryPath, ignoredPath);
      namesByDirectory.set(directoryPath, foldedNames);
    }
    const name = findUniqueName(getListFileStem(preferredPath), LIST_FILE_EXTENSION, foldedNames);
    foldedNames.add(foldName(name));
    return joinPath(directoryPath, name);
  };
}

/** Writes to an unused `path`, and leaves no partial file there when the write fails. */
export async function writeNewFile(
  files: FileStore,
  path: string,
  content: string | Uint8Array,
): Promise<void> {
  try {
    if (typeof content === 'string') await files.writeText(path, content);
    else await files.writeBytes(path, content);
  } catch (error) {
    if (!files.hasAtomicWrite) await files.deleteFile(path);
    throw error;
  }
}
