import { applyListLimits, type ImportedList, type ListDraft } from './importedList';
import { ImportError } from './importError';
import { parseMarkdown } from './markdown';
import { isListItem } from './markdownOutline';
import { parseTickTick } from './tickTick';
import { findHeader } from './tickTickRows';
import { parseTodoTxt } from './todoTxt';

const EXTENSION_PATTERN = /\.([a-z][a-z0-9]*)$/i;

// Decoding as UTF-8 turns UTF-16 and binary data into NUL, and other encodings into U+FFFD.
function hasDecodingError(line: string): boolean {
  return line.includes('\0') || line.includes('\uFFFD');
}

function isMostlyListItems(lines: string[]): boolean {
  const contentLines = lines.filter((line) => line.trim() !== '' && !line.startsWith('#'));
  const itemCount = contentLines.filter(isListItem).length;
  return itemCount > 0 && itemCount * 2 >= contentLines.length;
}

function parseText(lines: string[], name: string): ListDraft[] {
  if (findHeader(lines)) return parseTickTick(lines, name);
  return isMostlyListItems(lines) ? parseMarkdown(lines, name) : parseTodoTxt(lines, name);
}

const PARSERS_BY_EXTENSION = new Map([
  ['', parseText],
  ['txt', parseText],
  ['text', parseText],
  ['todo', parseText],
  ['md', parseMarkdown],
  ['markdown', parseMarkdown],
  ['csv', parseTickTick],
  ['tsv', parseTickTick],
]);

/** Parses Markdown, todo.txt, plain lines or a TickTick backup. Throws `ImportError`. */
export function parseImportFile(fileName: string, text: string): ImportedList[] {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? '';
  const parseLines = PARSERS_BY_EXTENSION.get(extension);
  if (!parseLines) throw new ImportError('unsupportedType', { value: extension });
  if (text.trim() === '') throw new ImportError('noTasks');

  const lines = text.replace(/^\uFEFF/, '').split(/\r\n?|\n/);
  const errorIndex = lines.findIndex(hasDecodingError);
  if (errorIndex >= 0) throw new ImportError('notUtf8', { lineNumber: errorIndex + 1 });

  const name = fileName.replace(EXTENSION_PATTERN, '').trim() || fileName;
  const lists = parseLines(lines, name)
    .map(applyListLimits)
    .filter((list) => list.tasks.length > 0);
  if (lists.length === 0) throw new ImportError('noTasks');
  return lists;
}
