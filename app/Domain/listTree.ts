import type { ListKey } from './list';
import type { ListEntry } from './listEntry';
import { getBaseName, getParentPath, ROOT_PATH } from './path';
import { compareText } from './textOrder';

export interface DirectoryTreeRow {
  kind: 'directory';
  path: string;
  depth: number;
  /** The number of lists in the directory, at any depth. */
  listCount: number;
  isExpanded: boolean;
}

export type TreeRow =
  | DirectoryTreeRow
  | { kind: 'list'; listKey: ListKey; depth: number }
  | { kind: 'emptyDirectory'; path: string; depth: number };

interface DirectoryNode {
  path: string;
  name: string;
  parent: DirectoryNode | null;
  children: DirectoryNode[];
  entries: ListEntry[];
  listCount: number;
}

export function compareByName(first: { name: string }, second: { name: string }): number {
  return compareText(first.name, second.name);
}

/** A further copy of a list sorts after its original when both have the same name. */
function compareEntries(first: ListEntry, second: ListEntry): number {
  return (
    compareByName(first, second) ||
    Number(first.originalKey !== null) - Number(second.originalKey !== null)
  );
}

function buildTree(directoryPaths: string[], entries: ListEntry[]): DirectoryNode {
  const nodesByPath = new Map<string, DirectoryNode>();

  function getOrCreateNode(path: string): DirectoryNode {
    const existingNode = nodesByPath.get(path);
    if (existingNode) return existingNode;
    const parent = path === ROOT_PATH ? null : getOrCreateNode(getParentPath(path));
    const node = { path, name: getBaseName(path), parent, children: [], entries: [], listCount: 0 };
    parent?.children.push(node);
    nodesByPath.set(path, node);
    return node;
  }

  directoryPaths.forEach(getOrCreateNode);
  for (const entry of entries) {
    const parent = getOrCreateNode(getParentPath(entry.path));
    parent.entries.push(entry);
    for (let node: DirectoryNode | null = parent; node; node = node.parent) node.listCount += 1;
  }
  return getOrCreateNode(ROOT_PATH);
}

const TREE_FIELDS = ['key', 'path', 'name', 'originalKey'] as const;

/** Returns true when both arrays give the same rows, for example after a change of task counts. */
export function isSameTree(firstEntries: ListEntry[], secondEntries: ListEntry[]): boolean {
  return (
    firstEntries.length === secondEntries.length &&
    firstEntries.every((entry, index) =>
      TREE_FIELDS.every((field) => entry[field] === secondEntries[index]?.[field]),
    )
  );
}

/** Flattens the visible part of the tree. Each directory holds its subdirectories, then its lists. */
export function buildTreeRows(
  directoryPaths: string[],
  entries: ListEntry[],
  collapsedPaths: string[],
): TreeRow[] {
  const collapsedPathSet = new Set(collapsedPaths);
  const rows: TreeRow[] = [];

  function appendDirectory(node: DirectoryNode, depth: number): void {
    const { path, listCount } = node;
    const isExpanded = !collapsedPathSet.has(path);
    rows.push({ kind: 'directory', path, depth, listCount, isExpanded });
    if (!isExpanded) return;
    const isEmpty = node.children.length === 0 && listCount === 0;
    if (isEmpty) rows.push({ kind: 'emptyDirectory', path, depth: depth + 1 });
    else appendContents(node, depth + 1);
  }

  function appendContents(node: DirectoryNode, depth: number): void {
    for (const child of node.children.sort(compareByName)) appendDirectory(child, depth);
    for (const entry of node.entries.sort(compareEntries))
      rows.push({ kind: 'list', listKey: entry.key, depth });
  }

  appendContents(buildTree(directoryPaths, entries), 0);
  return rows;
}
