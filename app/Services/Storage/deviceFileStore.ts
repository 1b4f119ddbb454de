import { foldName } from '@Domain/fileName';
import { getBaseName, getParentPath, joinPath, splitPath } from '@Domain/path';
import { type FileDriver, hasErrorCode } from './fileDriver';
import { type FileEntry, type FileStore, FileStoreError } from './fileStore';

const INVALID_SEGMENTS = ['', '.', '..'];

function assertValidPath(path: string): void {
  if (splitPath(path).some((segment) => INVALID_SEGMENTS.includes(segment))) {
    throw new FileStoreError('failed', path);
  }
}

function defineOperation<Rest extends unknown[], Result>(
  operation: (path: string, ...rest: Rest) => Promise<Result>,
): (path: string, ...rest: Rest) => Promise<Result> {
  return async (path, ...rest) => {
    assertValidPath(path);
    try {
      return await operation(path, ...rest);
    } catch (error) {
      if (error instanceof FileStoreError) throw error;
      const code = hasErrorCode(error, 'ERR_DISK_FULL') ? 'diskFull' : 'failed';
      throw new FileStoreError(code, path, { cause: error });
    }
  };
}

/** Implements the `FileStore` contract on `driver`, whose calls would overwrite or delete freely. */
export function createDeviceFileStore(driver: FileDriver): FileStore {
  async function findDownloadedEntry(path: string): Promise<FileEntry | null> {
    const entry = await driver.getEntry(path);
    if (entry?.isDownloaded === false) throw new FileStoreError('notDownloaded', path);
    return entry;
  }

  async function assertKind(path: string, kind: FileEntry['kind']): Promise<void> {
    const entry = await findDownloadedEntry(path);
    if (entry?.kind !== kind) throw new FileStoreError('notFound', path);
  }

  async function listDirectory(path: string): Promise<FileEntry[]> {
    await assertKind(path, 'directory');
    return driver.listDirectory(path);
  }

  async function writeFile(path: string, content: string | Uint8Array): Promise<void> {
    const entry = await findDownloadedEntry(path);
    if (entry?.kind === 'directory') throw new FileStoreError('alreadyExists', path);
    if (!entry) await assertKind(getParentPath(path), 'directory');
    await driver.writeFile(path, content);
  }

  async function moveToUnusedPath(sourcePath: string, targetPath: string): Promise<void> {
    if (await driver.getEntry(targetPath)) throw new FileStoreError('alreadyExists', targetPath);
    await driver.moveEntry(sourcePath, targetPath);
  }

  /**
   * On a case-insensitive volume both paths are one entry, so a direct move could delete it. The
   * intermediate name keeps the extension, so that an interruption leaves a visible list.
   */
  async function changeCase(sourcePath: string, targetPath: string): Promise<void> {
    const parentPath = getParentPath(targetPath);
    const targetName = getBaseName(targetPath);
    const siblings = await driver.listDirectory(parentPath);
    if (siblings.some(({ name }) => name === targetName)) {
      throw new FileStoreError('alreadyExists', targetPath);
    }
    const intermediatePath = joinPath(parentPath, `_${targetName}`);
    await moveToUnusedPath(sourcePath, intermediatePath);
    await moveToUnusedPath(intermediatePath, targetPath);
  }

  return {
    hasAtomicWrite: driver.hasAtomicWrite,
    listDirectory: defineOperation(listDirectory),
    getEntry: defineOperation(driver.getEntry),
    readText: defineOperation(async (path) => {
      await assertKind(path, 'file');
      return driver.readText(path);
    }),
    readBytes: defineOperation(async (path) => {
      await assertKind(path, 'file');
      return driver.readBytes(path);
    }),
    writeText: defineOperation(writeFile),
    writeBytes: defineOperation(writeFile),
    createDirectory: defineOperation(async (path) => {
      const entry = await driver.getEntry(path);
      if (entry?.kind === 'file') throw new FileStoreError('alreadyExists', path);
      if (!entry) await driver.createDirectory(path);
    }),
    moveEntry: defineOperation(async (sourcePath, targetPath: string) => {
      assertValidPath(targetPath);
      if (!(await findDownloadedEntry(sourcePath)))
        throw new FileStoreError('notFound', sourcePath);
      if (sourcePath === targetPath) return;
      await assertKind(getParentPath(targetPath), 'directory');
      if (foldName(sourcePath) === foldName(targetPath)) await changeCase(sourcePath, targetPath);
      else await moveToUnusedPath(sourcePath, targetPath);
    }),
    deleteFile: defineOperation(async (path) => {
      const entry = await findDownloadedEntry(path);
      if (entry?.kind === 'file') await driver.deleteEntry(path);
    }),
    deleteEmptyDirectory: defineOperation(async (path) => {
      const entries = await listDirectory(path);
      if (entries.length > 0) throw new FileStoreError('notEmpty', path);
      await driver.deleteEntry(path);
    }),
  };
}
