import { LIST_FILE_EXTENSION } from '@Domain/fileName';
import { createId } from '@Domain/id';
import { formatVersionedJson, parseFields, parseVersionedJson } from '@Domain/jsonFile';
import { DELETED_LIST_RETENTION_DAYS, type DeletedList } from '@Domain/listRecovery';
import type { FileStore } from '@Services/Storage/fileStore';
import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';
import { openPrivateDirectory } from './privateDirectory';

export type DeletedListDetails = Omit<DeletedList, 'id' | 'deletedAt'>;

/** Each deleted list is two files: its content, and a record that describes it. */
export interface DeletedLists {
  /** Newest first. */
  listRecords: () => Promise<DeletedList[]>;
  readRecord: (id: string) => Promise<DeletedList>;
  readContent: (id: string) => Promise<Uint8Array>;
  addList: (details: DeletedListDetails, content: Uint8Array) => Promise<void>;
  removeList: (id: string) => Promise<void>;
  removeExpiredLists: () => Promise<void>;
}

const RECORD_EXTENSION = '.json';

const DeletedListSchema = v.object({
  id: v.string(),
  name: v.string(),
  path: v.string(),
  deletedAt: v.string(),
  isLocked: v.boolean(),
  listId: v.nullable(v.string()),
  taskCount: v.nullable(v.number()),
});

/** An id, and so each file name, starts with the time of deletion in epoch milliseconds. */
function getDeletionTime(fileName: string): number {
  return parseInt(fileName, 10);
}

function isExpired(fileName: string): boolean {
  return Date.now() - getDeletionTime(fileName) > DELETED_LIST_RETENTION_DAYS * millisecondsInDay;
}

export function openDeletedLists(privateFiles: FileStore): DeletedLists {
  const directory = openPrivateDirectory(privateFiles, 'deleted');

  async function readRecordFile(fileName: string): Promise<DeletedList> {
    return parseFields(DeletedListSchema, parseVersionedJson(await directory.readText(fileName)));
  }

  return {
    listRecords: async () => {
      const fileNames = (await directory.listNames())
        .filter((fileName) => fileName.endsWith(RECORD_EXTENSION) && !isExpired(fileName))
        .sort((first, second) => getDeletionTime(second) - getDeletionTime(first));
      return Promise.all(fileNames.map(readRecordFile));
    },
    readRecord: (id) => readRecordFile(`${id}${RECORD_EXTENSION}`),
    readContent: (id) => directory.readBytes(`${id}${LIST_FILE_EXTENSION}`),
    addList: async (details, content) => {
      const now = new Date();
      const id = `${now.getTime()}_${createId()}`;
      const record: DeletedList = { id, deletedAt: now.toISOString(), ...details };
      await directory.writeBytes(`${id}${LIST_FILE_EXTENSION}`, content);
      await directory.writeText(`${id}${RECORD_EXTENSION}`, formatVersionedJson(record));
    },
    removeList: async (id) => {
      await directory.deleteFile(`${id}${RECORD_EXTENSION}`);
      await directory.deleteFile(`${id}${LIST_FILE_EXTENSION}`);
    },
    removeExpiredLists: async () => {
      const expiredNames = (await directory.listNames()).filter(isExpired);
      await Promise.all(expiredNames.map(directory.deleteFile));
    },
  };
}
