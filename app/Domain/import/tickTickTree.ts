import { ImportError } from './importError';
import type { TickTickRow } from './tickTickRows';

export interface RowTree {
  root: TickTickRow;
  /** At any depth, each after its parent. */
  descendants: TickTickRow[];
}

function createParentError({ getCell, lineNumber }: TickTickRow): ImportError {
  return new ImportError('ambiguousParent', { lineNumber, value: getCell('parentId') });
}

/** The key `undefined` holds the rows with no parent in the backup. */
function groupByParent(rows: TickTickRow[]): Map<TickTickRow | undefined, TickTickRow[]> {
  const rowsById = new Map<string, TickTickRow>();
  const duplicateIds = new Set<string>();
  for (const row of rows) {
    const taskId = row.getCell('taskId');
    if (rowsById.has(taskId)) duplicateIds.add(taskId);
    if (taskId !== '') rowsById.set(taskId, row);
  }

  const rowsByParent = new Map<TickTickRow | undefined, TickTickRow[]>();
  for (const row of rows) {
    if (duplicateIds.has(row.getCell('parentId'))) throw createParentError(row);
    const parent = rowsById.get(row.getCell('parentId'));
    const siblings = rowsByParent.get(parent) ?? [];
    siblings.push(row);
    rowsByParent.set(parent, siblings);
  }
  return rowsByParent;
}

export function buildRowTrees(rows: TickTickRow[]): RowTree[] {
  const rowsByParent = groupByParent(rows);
  const unvisitedRows = new Set(rows);

  // Iterative, so that a long chain of parents cannot overflow the call stack.
  function buildTree(root: TickTickRow): RowTree {
    const descendants: TickTickRow[] = [];
    const stack = [root];
    for (let row = stack.pop(); row; row = stack.pop()) {
      unvisitedRows.delete(row);
      if (row !== root) descendants.push(row);
      for (const child of [...(rowsByParent.get(row) ?? [])].reverse()) stack.push(child);
    }
    return { root, descendants };
  }

  const trees = (rowsByParent.get(undefined) ?? []).map(buildTree);
  // Only a cycle of parents leaves a row unreachable from every root.
  const [cyclicRow] = unvisitedRows;
  if (cyclicRow) throw createParentError(cyclicRow);
  return trees;
}
