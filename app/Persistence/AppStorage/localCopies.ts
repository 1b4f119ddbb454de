import { LIST_FILE_EXTENSION } from '@Domain/fileName';
import { type PrivateDirectory, toHashedName } from './privateDirectory';

/** The text that each file of one location held when the app last read or wrote it. */
export interface LocalCopies {
  readCopy: (listId: string, path: string) => Promise<string | null>;
  writeCopy: (listId: string, path: string, text: string) => Promise<void>;
  moveCopy: (listId: string, sourcePath: string, targetPath: string) => Promise<void>;
  deleteCopy: (listId: string, path: string) => Promise<void>;
}

// Neither part is enough: two files can share an id, and another list can take over a path.
function getCopyName(listId: string, path: string): string {
  return `${toHashedName(`${listId}/${path}`)}${LIST_FILE_EXTENSION}`;
}

export function openLocalCopies(directory: PrivateDirectory): LocalCopies {
  return {
    readCopy: async (listId, path) => {
      const name = getCopyName(listId, path);
      return (await directory.hasFile(name)) ? directory.readText(name) : null;
    },
    writeCopy: (listId, path, text) => directory.writeText(getCopyName(listId, path), text),
    moveCopy: async (listId, sourcePath, targetPath) => {
      const sourceName = getCopyName(listId, sourcePath);
      const targetName = getCopyName(listId, targetPath);
      if (sourceName === targetName || !(await directory.hasFile(sourceName))) return;
      await directory.deleteFile(targetName);
      await directory.renameFile(sourceName, targetName);
    },
    deleteCopy: (listId, path) => directory.deleteFile(getCopyName(listId, path)),
  };
}
