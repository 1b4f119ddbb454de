import { isListFileName } from './fileName';
import { type ImportPlan, planImport } from './import/importPlan';
import { parseImportFile } from './import/parseImportFile';
import type { ListFile } from './list';
import { parseListFile } from './listFile';

type ReceivedContent = { kind: 'list'; list: ListFile } | { kind: 'import'; plan: ImportPlan };

/** Mail and chat apps can change a file's extension, so the content decides too. */
function isListFile(fileName: string, text: string): boolean {
  return isListFileName(fileName) || (/^\s*\{/.test(text) && text.includes('"formatVersion"'));
}

/** Throws a `ListFileError` or an `ImportError`. */
export function parseReceivedContent(fileName: string, text: string, now: Date): ReceivedContent {
  if (isListFile(fileName, text)) return { kind: 'list', list: parseListFile(text) };
  return { kind: 'import', plan: planImport(parseImportFile(fileName, text), now.toISOString()) };
}
