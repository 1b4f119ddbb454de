import { parse as parseCsv } from 'papaparse';
import { ImportError } from './importError';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_COLUMNS = ['List Name', 'Title', 'Status'] as const;
const COLUMNS = [
  ...REQUIRED_COLUMNS,
  'Folder Name',
  'Kind',
  'Tags',
  'Content',
  'Is Check list',
  'Start Date',
  'Due Date',
  'Reminder',
  'Repeat',
  'Priority',
  'Completed Time',
  'Timezone',
  'Is All Day',
  'Column Name',
  'taskId',
  'parentId',
] as const;

export type TickTickColumn = (typeof COLUMNS)[number];

export interface TickTickRow {
  lineNumber: number;
  /** Returns the trimmed cell, or `''` when the backup has no such column. */
  getCell: (column: TickTickColumn) => string;
}

interface Header {
  lineIndex: number;
  delimiter: string;
}

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

function isHeaderRow(cells: string[]): boolean {
  const names = cells.map(normalizeColumnName);
  return names.includes('listname') && names.includes('title');
}

/** A backup starts with lines of metadata, which would mislead the parser's delimiter detection. */
export function findHeader(lines: string[]): Header | null {
  for (const [lineIndex, line] of lines.entries()) {
    if (!/title/i.test(line)) continue;
    const delimiter = DELIMITERS.find((candidate) => isHeaderRow(line.split(candidate)));
    if (delimiter) return { lineIndex, delimiter };
  }
  return null;
}

function indexColumns(headerCells: string[]): Map<TickTickColumn, number> {
  const names = headerCells.map(normalizeColumnName);
  const indexesByColumn = new Map<TickTickColumn, number>();
  for (const column of COLUMNS) {
    const index = names.indexOf(normalizeColumnName(column));
    if (index !== names.lastIndexOf(normalizeColumnName(column))) {
      throw new ImportError('duplicateColumn', { value: column });
    }
    if (index >= 0) indexesByColumn.set(column, index);
  }
  const missingColumn = REQUIRED_COLUMNS.find((column) => !indexesByColumn.has(column));
  if (missingColumn) throw new ImportError('missingColumn', { value: missingColumn });
  return indexesByColumn;
}

function isBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

export function readRows(lines: string[]): TickTickRow[] {
  const header = findHeader(lines);
  if (!header) throw new ImportError('unknownCsv');
  const text = lines.slice(header.lineIndex).join('\n').trimEnd();
  const { data, errors } = parseCsv<string[]>(text, { delimiter: header.delimiter, newline: '\n' });
  const [headerCells = []] = data;
  const indexesByColumn = indexColumns(headerCells);

  const rows: TickTickRow[] = [];
  let nextLineNumber = header.lineIndex + 1;
  for (const [rowIndex, cells] of data.entries()) {
    const lineNumber = nextLineNumber;
    nextLineNumber += cells.join('').split('\n').length;
    if (rowIndex === errors[0]?.row) throw new ImportError('invalidQuotes', { lineNumber });
    if (isBlank(cells) || cells.every((cell, index) => cell === headerCells[index])) continue;

    const findCell = (column: TickTickColumn): string | undefined =>
      cells[indexesByColumn.get(column) ?? -1];
    // Spreadsheets add and drop empty cells at the end of a row; anything else shifts the columns.
    const isTooShort = REQUIRED_COLUMNS.some((column) => findCell(column) === undefined);
    if (isTooShort || !isBlank(cells.slice(headerCells.length))) {
      throw new ImportError('invalidCellCount', { lineNumber });
    }
    rows.push({ lineNumber, getCell: (column) => findCell(column)?.trim() ?? '' });
  }
  return rows;
}

export function readBoolean({ getCell, lineNumber }: TickTickRow, column: TickTickColumn): boolean {
  const value = getCell(column);
  if (/^(true|y|yes|1)$/i.test(value)) return true;
  if (/^(false|n|no|0|)$/i.test(value)) return false;
  throw new ImportError('invalidBoolean', { lineNumber, value });
}
