import { isListFileName } from '@Domain/fileName';
import { assertDirectoryDepth, MAX_LIST_BYTES } from '@Domain/limits';
import { ListFileError, parseListFile } from '@Domain/listFile';
import { getParentPath, getPathDepth, ROOT_PATH } from '@Domain/path';
import { strFromU8 } from 'fflate';
import { listArchiveEntries } from './archiveEntries';
import {
  type ArchivedFile,
  type ArchivedList,
  getTrackerFileName,
  LISTS_PREFIX,
  TRACKER_COLLECTIONS,
  type TrackerCollection,
} from './archiveFormat';
import { unpackZipEntries, type ZipEntry } from './zipEntries';

export interface ArchiveContent {
  /** Every directory, each after its parent. */
  directoryPaths: string[];
  lists: ArchivedList[];
  /** The lists over the size limit, which are not unpacked. */
  oversizedPaths: string[];
  trackerFiles: { collection: TrackerCollection; bytes: Uint8Array }[];
}

function getLocationPath(entry: ZipEntry): string {
  return entry.name.slice(LISTS_PREFIX.length);
}

// Some zip tools write no entry for a directory that holds a file.
function listDirectoryPaths(locationEntries: ZipEntry[]): string[] {
  const paths = new Set<string>();
  for (const entry of locationEntries) {
    const directoryPath = getParentPath(getLocationPath(entry));
    assertDirectoryDepth(getPathDepth(directoryPath));
    for (let path = directoryPath; path !== ROOT_PATH; path = getParentPath(path)) paths.add(path);
  }
  return [...paths].sort();
}

function parseArchivedFile(file: ArchivedFile): ArchivedList {
  try {
    return { ...file, list: parseListFile(strFromU8(file.bytes)) };
  } catch (error) {
    if (error instanceof ListFileError) return { ...file, list: null };
    throw error;
  }
}

/** Throws an `ArchiveError` or a `LimitError`. Limits are checked before any list is unpacked. */
export function readArchive(zipBytes: Uint8Array): ArchiveContent {
  const entries = listArchiveEntries(zipBytes);
  const locationEntries = entries.filter(({ name }) => name.startsWith(LISTS_PREFIX));
  const directoryPaths = listDirectoryPaths(locationEntries);
  const listEntries = locationEntries.filter(({ name }) => isListFileName(name));
  const acceptedEntries = listEntries.filter(({ byteCount }) => byteCount <= MAX_LIST_BYTES);
  const oversizedEntries = listEntries.filter(({ byteCount }) => byteCount > MAX_LIST_BYTES);
  const trackerEntries = TRACKER_COLLECTIONS.flatMap((collection) => {
    const entry = entries.find(({ name }) => name === getTrackerFileName(collection));
    return entry ? [{ ...entry, collection }] : [];
  });

  const getBytes = unpackZipEntries(zipBytes, [...acceptedEntries, ...trackerEntries]);
  return {
    directoryPaths,
    lists: acceptedEntries.map((entry) =>
      parseArchivedFile({ path: getLocationPath(entry), bytes: getBytes(entry) }),
    ),
    oversizedPaths: oversizedEntries.map(getLocationPath),
    trackerFiles: trackerEntries.map((entry) => ({
      collection: entry.collection,
      bytes: getBytes(entry),
    })),
  };
}
