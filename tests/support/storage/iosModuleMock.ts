import fs from 'node:fs';
import path from 'node:path';
import type { IosModule } from '../../../modules/document-storage/src/iosModule';
import { createCodedError, getDiskPath, writeAtomically } from './deviceDisk';

export const PICKED_DIRECTORY_NAME = 'My Drive';

function buildItem(itemPath: string) {
  const stats = fs.statSync(itemPath);
  const { size, mtimeMs: modifiedAt } = stats;
  const name = path.basename(itemPath);
  return { name, isDirectory: stats.isDirectory(), size, modifiedAt, isDownloaded: true };
}

// A bookmark is the inode number, so that it follows a renamed directory as a real one does.
function getBookmark(directoryPath: string) {
  return String(fs.statSync(directoryPath).ino);
}

/** One process: a directory is accessible only after it is picked or its bookmark is resolved. */
export function createIosModuleMock(pickedPath = getDiskPath(PICKED_DIRECTORY_NAME)): IosModule {
  const accessiblePaths: string[] = [];

  function startAccess(directoryPath: string) {
    accessiblePaths.push(directoryPath);
    const name = path.basename(directoryPath);
    return { bookmark: getBookmark(directoryPath), path: directoryPath, name };
  }

  return {
    pickDirectory: async () => {
      fs.mkdirSync(pickedPath, { recursive: true });
      return startAccess(pickedPath);
    },
    resolveBookmark: async (bookmark) => {
      const directoryPath = fs
        .readdirSync(getDiskPath())
        .map((name) => getDiskPath(name))
        .find((candidatePath) => getBookmark(candidatePath) === bookmark);
      if (!directoryPath) throw new Error('The file does not exist');
      return startAccess(directoryPath);
    },
    getItem: async (itemPath) => {
      const isAccessible = accessiblePaths.some((rootPath) => itemPath.startsWith(rootPath));
      return isAccessible && fs.existsSync(itemPath) ? buildItem(itemPath) : null;
    },
    listItems: async (directoryPath) =>
      fs.readdirSync(directoryPath).map((name) => buildItem(path.join(directoryPath, name))),
    readText: async (filePath) => fs.readFileSync(filePath, 'utf8'),
    readBytes: async (filePath) => new Uint8Array(fs.readFileSync(filePath)),
    writeBytes: (filePath, bytes) =>
      writeAtomically(filePath, bytes, createCodedError('ERR_DISK_FULL')),
    createDirectory: async (directoryPath) => {
      fs.mkdirSync(directoryPath, { recursive: true });
    },
    deleteItem: async (itemPath) => fs.rmSync(itemPath, { recursive: true }),
    moveItem: async (sourcePath, targetPath) => fs.renameSync(sourcePath, targetPath),
    startDownload: jest.fn(async () => undefined),
  };
}
