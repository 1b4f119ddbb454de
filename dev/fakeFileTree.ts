import { getParentPath, ROOT_PATH } from '@Domain/path';
import type { FileEntry } from '@Services/Storage/fileStore';
import { strToU8 } from 'fflate';

export type FileContent = string | Uint8Array;

/** A file or directory. Immutable and structured-cloneable, so that IndexedDB can hold it. */
export type FakeNode = Readonly<Omit<FileEntry, 'name'> & { content: Uint8Array }>;

/** The nodes of every fake store, keyed by `<rootName>/<path>`. */
export interface FakeNodes extends Map<string, FakeNode> {
  /** Present when the nodes are loaded on demand, as from a disk. */
  loadEntries?: (keyPrefix: string) => Promise<void>;
}

/** Synchronous access to a fake store, as another program has it. Ignores faults and logs nothing. */
export interface FakeFileTree {
  /** Creates or replaces the file, and creates its missing ancestors. */
  putFile: (path: string, content: FileContent) => void;
  putDirectory: (path: string) => void;
  getNode: (path: string) => FakeNode | undefined;
  hasPath: (path: string) => boolean;
  /** Throws when nothing exists at `path`. */
  getFileText: (path: string) => string;
  getFileBytes: (path: string) => Uint8Array;
  /** Returns the path of every file and directory, at any depth, in no particular order. */
  listPaths: () => string[];
  /** Returns the path of every file, at any depth, sorted. */
  listFilePaths: () => string[];
  /** Moves a file, or a directory with its descendants, and creates missing ancestors. */
  movePath: (sourcePath: string, targetPath: string) => void;
  removePath: (path: string) => void;
  /** With `false`, turns the file into a cloud placeholder. */
  setDownloaded: (path: string, isDownloaded: boolean) => void;
}

const DIRECTORY_NODE: FakeNode = {
  kind: 'directory',
  content: new Uint8Array(),
  size: null,
  modifiedAt: null,
  isDownloaded: true,
};

export function convertToText(content: FileContent): string {
  return typeof content === 'string'
    ? content
    : new TextDecoder('utf-8', { ignoreBOM: true }).decode(content);
}

export function convertToBytes(content: FileContent): Uint8Array {
  return typeof content === 'string' ? strToU8(content) : content;
}

export function createFakeFileTree(nodes: FakeNodes, rootName: string): FakeFileTree {
  const keyPrefix = `${rootName}/`;
  let lastModifiedAt = 0;

  function getNode(path: string): FakeNode | undefined {
    return path === ROOT_PATH ? DIRECTORY_NODE : nodes.get(keyPrefix + path);
  }

  function requireNode(path: string): FakeNode {
    const node = getNode(path);
    if (!node) throw new Error(`No fake node: rootName="${rootName}", path="${path}"`);
    return node;
  }

  function putNode(path: string, node: FakeNode): void {
    putDirectory(getParentPath(path));
    nodes.set(keyPrefix + path, node);
  }

  function putDirectory(path: string): void {
    if (!getNode(path)) putNode(path, DIRECTORY_NODE);
  }

  function listPaths(): string[] {
    return [...nodes.keys()]
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  function listSubtreePaths(path: string): string[] {
    if (getNode(path)?.kind !== 'directory') return [path];
    return [path, ...listPaths().filter((otherPath) => otherPath.startsWith(`${path}/`))];
  }

  return {
    getNode,
    putDirectory,
    listPaths,
    putFile: (path, content) => {
      // Strictly increasing, so that a change is detectable under a frozen test clock.
      lastModifiedAt = Math.max(Date.now(), lastModifiedAt + 1);
      const bytes = convertToBytes(content);
      putNode(path, {
        kind: 'file',
        content: bytes,
        size: bytes.length,
        modifiedAt: lastModifiedAt,
        isDownloaded: true,
      });
    },
    hasPath: (path) => getNode(path) !== undefined,
    getFileText: (path) => convertToText(requireNode(path).content),
    getFileBytes: (path) => requireNode(path).content,
    listFilePaths: () =>
      listPaths()
        .filter((path) => requireNode(path).kind === 'file')
        .sort(),
    movePath: (sourcePath, targetPath) => {
      for (const path of listSubtreePaths(sourcePath)) {
        const node = requireNode(path);
        nodes.delete(keyPrefix + path);
        putNode(targetPath + path.slice(sourcePath.length), node);
      }
    },
    removePath: (path) => {
      for (const subtreePath of listSubtreePaths(path)) nodes.delete(keyPrefix + subtreePath);
    },
    setDownloaded: (path, isDownloaded) => putNode(path, { ...requireNode(path), isDownloaded }),
  };
}
