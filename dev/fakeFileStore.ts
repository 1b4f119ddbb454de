import { getBaseName, getParentPath, ROOT_PATH } from '@Domain/path';
import { type FileEntry, type FileStore, FileStoreError } from '@Services/Storage/fileStore';
import {
  createFakeFileTree,
  type FakeFileTree,
  type FakeNode,
  type FakeNodes,
  type FileContent,
} from './fakeFileTree';
import { createStepRunner, type StepRunner, waitForever } from './stepRunner';

export interface FakeFileBehavior {
  isUnreachable: boolean;
  /** Writes reject with `diskFull`. A non-atomic write leaves half of the new content first. */
  isDiskFull: boolean;
  writeDelayMs: number;
  /** When false, a write takes three steps: truncate, first half, whole content. */
  hasAtomicWrite: boolean;
  isCaseInsensitive: boolean;
}

export interface FileOperation {
  method: Exclude<keyof FileStore, 'hasAtomicWrite'>;
  path: string;
}

export interface FakeFileStore extends FileStore, FakeFileTree {
  /** Mutable: assign a field to change how later operations behave. */
  readonly behavior: FakeFileBehavior;
  /** Every `FileStore` call, in order. */
  readonly operations: FileOperation[];
  clearOperations: () => void;
}

interface Options extends Partial<FakeFileBehavior> {
  nodes?: FakeNodes;
  rootName?: string;
  stepRunner?: StepRunner;
}

export const DEFAULT_BEHAVIOR: FakeFileBehavior = {
  isUnreachable: false,
  isDiskFull: false,
  writeDelayMs: 0,
  hasAtomicWrite: true,
  isCaseInsensitive: false,
};

const READ_METHODS = ['getEntry', 'listDirectory', 'readBytes', 'readText'];

function buildEntry(path: string, { kind, size, modifiedAt, isDownloaded }: FakeNode): FileEntry {
  return { name: getBaseName(path), kind, size, modifiedAt, isDownloaded };
}

export function createFakeFileStore({
  nodes = new Map(),
  rootName = 'root',
  stepRunner = createStepRunner(),
  ...behaviorOverrides
}: Options = {}): FakeFileStore {
  const tree = createFakeFileTree(nodes, rootName);
  const behavior = { ...DEFAULT_BEHAVIOR, ...behaviorOverrides };
  const operations: FileOperation[] = [];
  const { runStep } = stepRunner;

  /** On a case-insensitive volume, returns the stored spelling of `path`. */
  function resolvePath(path: string): string {
    if (!behavior.isCaseInsensitive || tree.hasPath(path)) return path;
    const lowerCasePath = path.toLowerCase();
    return (
      tree.listPaths().find((storedPath) => storedPath.toLowerCase() === lowerCasePath) ?? path
    );
  }

  function defineOperation<Rest extends unknown[], Result>(
    method: FileOperation['method'],
    operation: (path: string, ...rest: Rest) => Result | Promise<Result>,
  ): (path: string, ...rest: Rest) => Promise<Result> {
    return async (path, ...rest) => {
      if (stepRunner.isInterrupted()) return waitForever();
      operations.push({ method, path });
      if (nodes.loadEntries) {
        const isPartialRead = READ_METHODS.includes(method) && path !== ROOT_PATH;
        await nodes.loadEntries(isPartialRead ? `${rootName}/${path}` : '');
      }
      if (behavior.isUnreachable) throw new FileStoreError('unavailable', path);
      return operation(resolvePath(path), ...rest);
    };
  }

  function requireNode(path: string, kind?: FakeNode['kind']): FakeNode {
    const node = tree.getNode(path);
    if (!node || (kind && node.kind !== kind)) throw new FileStoreError('notFound', path);
    return node;
  }

  function assertDownloaded(path: string): void {
    if (tree.getNode(path)?.isDownloaded === false) throw new FileStoreError('notDownloaded', path);
  }

  function readFile<Content>(path: string, getContent: (path: string) => Content): Content {
    requireNode(path, 'file');
    assertDownloaded(path);
    return getContent(path);
  }

  function listChildPaths(path: string): string[] {
    requireNode(path, 'directory');
    return tree.listPaths().filter((childPath) => getParentPath(childPath) === path);
  }

  async function writeFile(path: string, content: FileContent): Promise<void> {
    if (behavior.writeDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, behavior.writeDelayMs));
    }
    requireNode(getParentPath(path), 'directory');
    assertDownloaded(path);
    if (tree.getNode(path)?.kind === 'directory') throw new FileStoreError('alreadyExists', path);
    if (!behavior.hasAtomicWrite) {
      await runStep(() => tree.putFile(path, ''));
      await runStep(() => tree.putFile(path, content.slice(0, content.length / 2)));
    }
    if (behavior.isDiskFull) throw new FileStoreError('diskFull', path);
    await runStep(() => tree.putFile(path, content));
  }

  const store: FakeFileStore = {
    ...tree,
    behavior,
    operations,
    clearOperations: () => {
      operations.length = 0;
    },
    hasAtomicWrite: behavior.hasAtomicWrite,
    listDirectory: defineOperation('listDirectory', (path) =>
      listChildPaths(path).map((childPath) => buildEntry(childPath, requireNode(childPath))),
    ),
    getEntry: defineOperation('getEntry', (path) =>
      tree.hasPath(path) ? buildEntry(path, requireNode(path)) : null,
    ),
    readText: defineOperation('readText', (path) => readFile(path, tree.getFileText)),
    readBytes: defineOperation('readBytes', (path) => readFile(path, tree.getFileBytes)),
    writeText: defineOperation('writeText', writeFile),
    writeBytes: defineOperation('writeBytes', writeFile),
    createDirectory: defineOperation('createDirectory', async (path) => {
      if (tree.getNode(path)?.kind === 'file') throw new FileStoreError('alreadyExists', path);
      if (!tree.hasPath(path)) await runStep(() => tree.putDirectory(path));
    }),
    moveEntry: defineOperation('moveEntry', async (sourcePath, targetPath: string) => {
      requireNode(sourcePath);
      assertDownloaded(sourcePath);
      requireNode(getParentPath(targetPath), 'directory');
      const storedTargetPath = resolvePath(targetPath);
      if (storedTargetPath !== sourcePath && tree.hasPath(storedTargetPath)) {
        throw new FileStoreError('alreadyExists', targetPath);
      }
      await runStep(() => tree.movePath(sourcePath, targetPath));
    }),
    deleteFile: defineOperation('deleteFile', async (path) => {
      assertDownloaded(path);
      if (tree.getNode(path)?.kind === 'file') await runStep(() => tree.removePath(path));
    }),
    deleteEmptyDirectory: defineOperation('deleteEmptyDirectory', async (path) => {
      if (listChildPaths(path).length > 0) throw new FileStoreError('notEmpty', path);
      await runStep(() => tree.removePath(path));
    }),
  };
  // Babel evaluates a getter only once when it is in an object literal with a spread.
  return Object.defineProperty(store, 'hasAtomicWrite', { get: () => behavior.hasAtomicWrite });
}
