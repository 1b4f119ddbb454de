import { areBytesEqual } from '@Domain/byteEquality';
import { getDisplayName } from '@Domain/fileName';
import { isJsonEqual } from '@Domain/jsonEquality';
import type { ListFile, ListKey } from '@Domain/list';
import { assignNewIds, inheritLock } from '@Domain/listCopy';
import type { ListEntry } from '@Domain/listEntry';
import { serializeListFile } from '@Domain/listFile';
import { isTooLargeError, ListFileError } from '@Domain/listFileError';
import { getParentPath } from '@Domain/path';
import { getText } from '@Locales/getText';
import { strToU8 } from 'fflate';
import { buildListPath } from '../Lists/locationFiles';
import type { ArchivedFile, ArchivedList } from './archiveFormat';

interface ListReader {
  readList: (listKey: ListKey) => Promise<ListFile>;
  readListBytes: (listKey: ListKey) => Promise<Uint8Array>;
}

interface RestorePlan {
  /** Lists that the location lacks, byte for byte. */
  missingFiles: ArchivedFile[];
  /** Lists that differ from the location's list with the same id, under new ids. */
  copyFiles: ArchivedFile[];
  identicalCount: number;
}

/** Returns `list` without `updatedAt` and its ids, which differ between copies of one content. */
function getComparableContent(list: ListFile): ListFile {
  return assignNewIds({ ...list, updatedAt: '' }, () => '');
}

async function containsList(
  entries: ListEntry[],
  list: ListFile,
  reader: ListReader,
): Promise<boolean> {
  for (const { key, status } of entries) {
    if (status !== 'ready') continue;
    const existingList = await reader.readList(key);
    if (isJsonEqual(getComparableContent(existingList), getComparableContent(list))) return true;
  }
  return false;
}

async function containsUnreadableFile(
  entries: ListEntry[],
  bytes: Uint8Array,
  reader: ListReader,
): Promise<boolean> {
  for (const { key, error } of entries) {
    if (!(error instanceof ListFileError) || isTooLargeError(error)) continue;
    if (areBytesEqual(await reader.readListBytes(key), bytes)) return true;
  }
  return false;
}

function buildCopy(path: string, list: ListFile, matchingEntries: ListEntry[]): ListFile {
  const name = getText('archive.copyName', { name: getDisplayName(path, list.name) });
  // The lock follows the list id, so a copy with a new id has to carry it.
  const isLocked = matchingEntries.some((entry) => entry.isLocked);
  return inheritLock(assignNewIds({ ...list, name }), isLocked);
}

function groupEntries(
  entries: ListEntry[],
  field: 'id' | 'name',
): Map<string | undefined, ListEntry[]> {
  const groups = new Map<string | undefined, ListEntry[]>();
  for (const entry of entries) {
    const group = groups.get(entry.summary?.[field]) ?? [];
    group.push(entry);
    groups.set(entry.summary?.[field], group);
  }
  return groups;
}

/** Decides which files to add to a location that holds `entries`. It replaces none. */
export async function planRestore(
  archivedLists: ArchivedList[],
  entries: ListEntry[],
  reader: ListReader,
): Promise<RestorePlan> {
  const entriesById = groupEntries(entries, 'id');
  const entriesByName = groupEntries(entries, 'name');
  const missingFiles: ArchivedFile[] = [];
  const copyFiles: ArchivedFile[] = [];

  for (const { path, bytes, list } of archivedLists) {
    if (list === null) {
      if (!(await containsUnreadableFile(entries, bytes, reader)))
        missingFiles.push({ path, bytes });
      continue;
    }
    const matchingEntries = entriesById.get(list.id);
    if (matchingEntries === undefined) {
      missingFiles.push({ path, bytes });
      continue;
    }
    if (await containsList(matchingEntries, list, reader)) continue;
    const copy = buildCopy(path, list, matchingEntries);
    // An earlier restore of the same export can have added this copy.
    if (await containsList(entriesByName.get(copy.name) ?? [], copy, reader)) continue;
    copyFiles.push({
      path: buildListPath(getParentPath(path), copy.name),
      bytes: strToU8(serializeListFile(copy)),
    });
  }

  const identicalCount = archivedLists.length - missingFiles.length - copyFiles.length;
  return { missingFiles, copyFiles, identicalCount };
}
