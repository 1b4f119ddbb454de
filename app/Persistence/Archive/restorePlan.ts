import { foldName, getDisplayName, LIST_FILE_EXTENSION, toSafeName } from '@Domain/fileName';
import { isJsonEqual } from '@Domain/jsonEquality';
import type { ListFile, ListKey } from '@Domain/list';
import { assignNewIds, inheritLock } from '@Domain/listCopy';
import type { ListEntry } from '@Domain/listEntry';
import { serializeListFile } from '@Domain/listFile';
import { getParentPath, joinPath } from '@Domain/path';
import { getText } from '@Locales/getText';
import { strToU8 } from 'fflate';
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

/** A readable list is matched by its id wherever it is, and an unreadable file by its path. */
function getMatchKey(listId: string | undefined, path: string): string {
  return listId === undefined ? `path:${foldName(path)}` : `id:${listId}`;
}

function groupByMatchKey(entries: ListEntry[]): Map<string, ListEntry[]> {
  const entriesByMatchKey = new Map<string, ListEntry[]>();
  for (const entry of entries) {
    const matchKey = getMatchKey(entry.summary?.id, entry.path);
    entriesByMatchKey.set(matchKey, [...(entriesByMatchKey.get(matchKey) ?? []), entry]);
  }
  return entriesByMatchKey;
}

async function hasSameContent(
  { list, bytes }: ArchivedList,
  entry: ListEntry,
  reader: ListReader,
): Promise<boolean> {
  if (entry.status === 'notDownloaded') return false;
  if (list === null) {
    const existingBytes = await reader.readListBytes(entry.key);
    return (
      bytes.length === existingBytes.length &&
      bytes.every((byte, index) => byte === existingBytes[index])
    );
  }
  const existingList = await reader.readList(entry.key);
  return isJsonEqual(list, { ...existingList, updatedAt: list.updatedAt });
}

function buildCopyFile(path: string, list: ListFile, matchingEntries: ListEntry[]): ArchivedFile {
  const name = getText('archive.copyName', { name: getDisplayName(path, list.name) });
  // The lock follows the list id, so a copy with a new id has to carry it.
  const isLocked = matchingEntries.some((entry) => entry.isLocked);
  const copy = inheritLock(assignNewIds({ ...list, name }), isLocked);
  return {
    path: joinPath(getParentPath(path), `${toSafeName(name)}${LIST_FILE_EXTENSION}`),
    bytes: strToU8(serializeListFile(copy)),
  };
}

/** Decides which files to add to a location that holds `entries`. It replaces none. */
export async function planRestore(
  archivedLists: ArchivedList[],
  entries: ListEntry[],
  reader: ListReader,
): Promise<RestorePlan> {
  const entriesByMatchKey = groupByMatchKey(entries);
  const plan: RestorePlan = { missingFiles: [], copyFiles: [], identicalCount: 0 };

  for (const archivedList of archivedLists) {
    const { path, bytes, list } = archivedList;
    const matchingEntries = entriesByMatchKey.get(getMatchKey(list?.id, path)) ?? [];
    const comparisons = await Promise.all(
      matchingEntries.map((entry) => hasSameContent(archivedList, entry, reader)),
    );
    if (comparisons.includes(true)) plan.identicalCount += 1;
    else if (list === null || matchingEntries.length === 0) plan.missingFiles.push({ path, bytes });
    else plan.copyFiles.push(buildCopyFile(path, list, matchingEntries));
  }
  return plan;
}
