import { BYTES_PER_MEGABYTE } from '@Domain/limits';
import { getBaseName, getParentPath, joinPath, splitPath } from '@Domain/path';
import { millisecondsInSecond } from 'date-fns/constants';
import { Directory, File, Paths } from 'expo-file-system';
// The legacy API is asynchronous throughout; the current one blocks the JavaScript thread.
import {
  deleteAsync,
  getInfoAsync,
  makeDirectoryAsync,
  moveAsync,
  readDirectoryAsync,
  writeAsStringAsync,
} from 'expo-file-system/legacy';
import { strFromU8 } from 'fflate';
import { Platform } from 'react-native';
import { joinUri } from './deviceDirectories';
import type { FileDriver } from './fileDriver';
import { type FileEntry, FileStoreError } from './fileStore';

const TEMPORARY_SUFFIX = '.sheaf-tmp';

function getTemporaryPath(path: string): string {
  return joinPath(getParentPath(path), `.${getBaseName(path)}${TEMPORARY_SUFFIX}`);
}

function buildDirectoryEntry(path: string): FileEntry {
  return {
    name: getBaseName(path),
    kind: 'directory',
    size: null,
    modifiedAt: null,
    isDownloaded: true,
  };
}

function writeContent(uri: string, content: string | Uint8Array): Promise<void> {
  if (typeof content === 'string') return writeAsStringAsync(uri, content);
  const latin1Text = strFromU8(content, true);
  return writeAsStringAsync(uri, btoa(latin1Text), { encoding: 'base64' });
}

/**
 * A directory inside the app's sandbox. `reservedNames` are entries of the root that belong to the
 * system: they are not listed, and cannot be created.
 */
export function createLocalDriver(rootUri: string, reservedNames: string[] = []): FileDriver {
  const rootDirectory = new Directory(rootUri);
  if (!rootDirectory.exists) rootDirectory.create();

  function isReserved(path: string): boolean {
    return reservedNames.includes(splitPath(path)[0] ?? '');
  }

  function getUri(path: string): string {
    if (isReserved(path)) throw new FileStoreError('alreadyExists', path);
    return joinUri(rootUri, path);
  }

  async function readEntry(path: string): Promise<FileEntry | null> {
    const info = await getInfoAsync(getUri(path));
    if (!info.exists) return null;
    if (info.isDirectory) return buildDirectoryEntry(path);
    const modifiedAt = Math.round(info.modificationTime * millisecondsInSecond);
    return {
      name: getBaseName(path),
      kind: 'file',
      size: info.size,
      modifiedAt,
      isDownloaded: true,
    };
  }

  async function writeAtomically(path: string, content: string | Uint8Array): Promise<void> {
    // iOS writes a temporary file and renames it by itself, and its moveAsync deletes the target first.
    if (Platform.OS === 'ios') return writeContent(getUri(path), content);
    const temporaryUri = getUri(getTemporaryPath(path));
    await writeContent(temporaryUri, content);
    await moveAsync({ from: temporaryUri, to: getUri(path) });
  }

  function deleteEntry(path: string): Promise<void> {
    return deleteAsync(getUri(path), { idempotent: true });
  }

  return {
    hasAtomicWrite: true,
    deleteEntry,
    getEntry: async (path) => {
      if (isReserved(path)) return null;
      // For a directory, getInfoAsync walks the whole tree to add up its size.
      return new Directory(getUri(path)).exists ? buildDirectoryEntry(path) : readEntry(path);
    },
    listDirectory: async (path) => {
      const names = await readDirectoryAsync(getUri(path));
      const childPaths = names
        .map((name) => joinPath(path, name))
        .filter((childPath) => !isReserved(childPath) && !childPath.endsWith(TEMPORARY_SUFFIX));
      const entries = await Promise.all(childPaths.map(readEntry));
      return entries.filter((entry) => entry !== null);
    },
    readText: (path) => new File(getUri(path)).text(),
    readBytes: (path) => new File(getUri(path)).bytes(),
    writeFile: async (path, content) => {
      try {
        await writeAtomically(path, content);
      } catch (error) {
        // The error has no code for a full disk, and on iOS its message is localized.
        const isDiskFull = Paths.availableDiskSpace < content.length + BYTES_PER_MEGABYTE;
        await deleteEntry(getTemporaryPath(path));
        throw new FileStoreError(isDiskFull ? 'diskFull' : 'failed', path, { cause: error });
      }
    },
    createDirectory: (path) => makeDirectoryAsync(getUri(path), { intermediates: true }),
    moveEntry: (sourcePath, targetPath) =>
      moveAsync({ from: getUri(sourcePath), to: getUri(targetPath) }),
  };
}
