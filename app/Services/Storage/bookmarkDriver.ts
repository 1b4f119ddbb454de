import { isListFileName } from '@Domain/fileName';
import { getBaseName, getParentPath, joinPath, splitPath } from '@Domain/path';
import type { DirectoryItem, IosModule } from '../../../modules/document-storage/src/iosModule';
import { encodeContent, type FileDriver } from './fileDriver';
import { type FileEntry, FileStoreError } from './fileStore';

const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

function getPlaceholderPath(absolutePath: string): string {
  return joinPath(getParentPath(absolutePath), `.${getBaseName(absolutePath)}.icloud`);
}

function buildEntry({
  name,
  isDirectory,
  size,
  modifiedAt,
  isDownloaded,
}: DirectoryItem): FileEntry {
  const realName = PLACEHOLDER_PATTERN.exec(name)?.[1];
  if (realName) {
    return { name: realName, kind: 'file', size: null, modifiedAt: null, isDownloaded: false };
  }
  // Listing a directory downloads it, so only a file counts as not downloaded.
  if (isDirectory) return { name, kind: 'directory', size: null, modifiedAt, isDownloaded: true };
  return { name, kind: 'file', size, modifiedAt, isDownloaded };
}

/** A directory picked on iOS. `resolveRootPath` resolves its bookmark, which starts access. */
export function createBookmarkDriver(
  native: IosModule,
  resolveRootPath: () => Promise<string>,
): FileDriver {
  let rootPath: string | null = null;

  async function getRootPath(): Promise<string> {
    if (rootPath !== null && (await native.getItem(rootPath))) return rootPath;
    // A bookmark follows its directory when that is moved or renamed, even into the trash.
    const resolvedPath = await resolveRootPath();
    if (splitPath(resolvedPath).includes('.Trash') || !(await native.getItem(resolvedPath))) {
      throw new Error(`The bookmarked directory was deleted: path="${resolvedPath}"`);
    }
    rootPath = resolvedPath;
    return resolvedPath;
  }

  async function getAbsolutePath(path: string): Promise<string> {
    try {
      return [await getRootPath(), ...splitPath(path)].join('/');
    } catch (cause) {
      throw new FileStoreError('unavailable', path, { cause });
    }
  }

  async function startDownloads(directoryPath: string, entries: FileEntry[]): Promise<void> {
    const requests = entries
      .filter(({ name, isDownloaded }) => !isDownloaded && isListFileName(name))
      .map(({ name }) => native.startDownload(joinPath(directoryPath, name)));
    // After a refused request the list still shows as not downloaded, and the next listing retries.
    await Promise.allSettled(requests);
  }

  return {
    hasAtomicWrite: true,
    listDirectory: async (path) => {
      const absolutePath = await getAbsolutePath(path);
      const entries = (await native.listItems(absolutePath)).map(buildEntry);
      await startDownloads(absolutePath, entries);
      return entries;
    },
    getEntry: async (path) => {
      const absolutePath = await getAbsolutePath(path);
      const item =
        (await native.getItem(absolutePath)) ??
        (await native.getItem(getPlaceholderPath(absolutePath)));
      return item ? buildEntry(item) : null;
    },
    readText: async (path) => native.readText(await getAbsolutePath(path)),
    readBytes: async (path) => native.readBytes(await getAbsolutePath(path)),
    writeFile: async (path, content) =>
      native.writeBytes(await getAbsolutePath(path), encodeContent(content)),
    createDirectory: async (path) => native.createDirectory(await getAbsolutePath(path)),
    moveEntry: async (sourcePath, targetPath) =>
      native.moveItem(await getAbsolutePath(sourcePath), await getAbsolutePath(targetPath)),
    deleteEntry: async (path) => native.deleteItem(await getAbsolutePath(path)),
  };
}
