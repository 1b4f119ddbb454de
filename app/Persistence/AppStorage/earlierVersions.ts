import { toCalendarDate } from '@Domain/calendarDate';
import { LIST_FILE_EXTENSION } from '@Domain/fileName';
import type { ListFile } from '@Domain/list';
import { parseListFile } from '@Domain/listFile';
import { formatListText } from '@Domain/listFileText';
import {
  type EarlierVersion,
  MAX_VERSION_COUNT,
  VERSION_REASONS,
  type VersionReason,
} from '@Domain/listRecovery';
import type { FileStore } from '@Services/Storage/fileStore';
import { createSerialQueue } from '../serialQueue';
import { openPrivateDirectory, type PrivateDirectory, toHashedName } from './privateDirectory';

export interface EarlierVersions {
  /** Newest first. */
  listVersions: (listId: string) => Promise<EarlierVersion[]>;
  readVersion: (listId: string, versionId: string) => Promise<ListFile>;
  /** Does nothing when the newest version has the same content. */
  addVersion: (list: ListFile, reason: VersionReason) => Promise<void>;
  /** Adds `list` as `beforeFirstEdit` unless today already has such a version. */
  addDailyVersion: (list: ListFile) => Promise<void>;
}

/** `<sequence number>_<epoch milliseconds>_<reason>_<task count>.sheaf` */
const VERSION_FILE_NAME = /^\d+_(\d+)_([a-z]+)_(\d+)\.sheaf$/i;

function parseVersionName(fileName: string): EarlierVersion | null {
  const [, time, reasonText, taskCount] = VERSION_FILE_NAME.exec(fileName) ?? [];
  const reason = VERSION_REASONS.find((knownReason) => knownReason === reasonText);
  if (reason === undefined) return null;
  const savedAt = new Date(Number(time)).toISOString();
  return { id: fileName, savedAt, reason, taskCount: Number(taskCount) };
}

// Versions are ordered by sequence number, not by time: the device clock can be set back.
function getSequenceNumber(version: EarlierVersion | undefined): number {
  return version === undefined ? 0 : parseInt(version.id, 10);
}

export function openEarlierVersions(privateFiles: FileStore): EarlierVersions {
  const enqueue = createSerialQueue();

  function openDirectory(listId: string): PrivateDirectory {
    return openPrivateDirectory(privateFiles, `versions/${toHashedName(listId)}`);
  }

  async function listVersions(listId: string): Promise<EarlierVersion[]> {
    return (await openDirectory(listId).listNames())
      .map(parseVersionName)
      .filter((version) => version !== null)
      .sort((first, second) => getSequenceNumber(second) - getSequenceNumber(first));
  }

  function addVersion(list: ListFile, reason: VersionReason): Promise<void> {
    return enqueue(async () => {
      const directory = openDirectory(list.id);
      const versions = await listVersions(list.id);
      const [newestVersion] = versions;
      const text = formatListText(list);
      if (newestVersion && (await directory.readText(newestVersion.id)) === text) return;

      const fields = [getSequenceNumber(newestVersion) + 1, Date.now(), reason, list.tasks.length];
      await directory.writeText(`${fields.join('_')}${LIST_FILE_EXTENSION}`, text);
      for (const { id } of versions.slice(MAX_VERSION_COUNT - 1)) await directory.deleteFile(id);
    });
  }

  return {
    listVersions,
    addVersion,
    readVersion: async (listId, versionId) =>
      parseListFile(await openDirectory(listId).readText(versionId)),
    addDailyVersion: async (list) => {
      const today = toCalendarDate(new Date());
      const hasDailyVersion = (await listVersions(list.id)).some(
        ({ reason, savedAt }) =>
          reason === 'beforeFirstEdit' && toCalendarDate(new Date(savedAt)) === today,
      );
      if (!hasDailyVersion) await addVersion(list, 'beforeFirstEdit');
    },
  };
}
