import { isListFileName } from '@Domain/fileName';
import { MAX_DIRECTORY_DEPTH } from '@Domain/limits';
import { getPathDepth, joinPath, ROOT_PATH } from '@Domain/path';
import type { FileEntry, FileStore } from '@Services/Storage/fileStore';
import { toError } from '../toError';

interface DirectoryTree {
  directoryPaths: string[];
  listFilesByPath: Map<string, FileEntry>;
  /** The first listing that failed. The tree is then incomplete. */
  error: Error | null;
}

/** Lists every directory and list file, except hidden ones. */
export async function readDirectoryTree(files: FileStore): Promise<DirectoryTree> {
  const tree: DirectoryTree = { directoryPaths: [], listFilesByPath: new Map(), error: null };

  async function visitEntry(path: string, entry: FileEntry): Promise<void> {
    if (entry.name.startsWith('.')) return;
    if (entry.kind === 'file') {
      if (isListFileName(entry.name)) tree.listFilesByPath.set(path, entry);
    } else if (getPathDepth(path) <= MAX_DIRECTORY_DEPTH) {
      tree.directoryPaths.push(path);
      await visitDirectory(path);
    }
  }

  async function visitDirectory(path: string): Promise<void> {
    try {
      const entries = await files.listDirectory(path);
      await Promise.all(entries.map((entry) => visitEntry(joinPath(path, entry.name), entry)));
    } catch (error) {
      tree.error ??= toError(error);
    }
  }

  await visitDirectory(ROOT_PATH);
  return tree;
}
