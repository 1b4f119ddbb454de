import { parse, unparse } from 'papaparse';
import { SAMPLE_TICKTICK } from '../../../dev/sampleImports';
import { ImportError } from './importError';
import { parseImportFile } from './parseImportFile';

const cleanText = String(SAMPLE_TICKTICK.content);
const rows = parse<string[]>(cleanText, { delimiter: ',' }).data;

it.each([
  ['semicolons', unparse(rows, { delimiter: ';' })],
  ['tabs', unparse(rows, { delimiter: '\t' })],
  ['no metadata', unparse(rows.slice(3))],
  ['more lines above the header', `sep=,\nMy "title\n\n${cleanText}`],
  ['empty rows', unparse(rows.flatMap((row) => [row, ['', '', '']]))],
  ['empty trailing cells', unparse(rows.map((row) => [...row, '', '']))],
  ['reordered columns', unparse(rows.map((row) => [...row].reverse()))],
  ['upper-case column names', cleanText.replace('"List Name","Title"', '"LIST NAME"," TITLE "')],
])('reads a backup saved with %s like the original', (_title, text) => {
  expect(parseImportFile('backup.csv', text)).toEqual(parseImportFile('backup.csv', cleanText));
});

it.each([
  ['Name,Phone\nSam,123', new ImportError('unknownCsv')],
  ['List Name,Title\nHome,Paint', new ImportError('missingColumn', { value: 'Status' })],
  ['List Name,Title,Title,Status', new ImportError('duplicateColumn', { value: 'Title' })],
  ['List Name,Title,Status\nHome,"Pai', new ImportError('invalidQuotes', { lineNumber: 2 })],
  ['List Name,Title,Status\nHome,Paint', new ImportError('invalidCellCount', { lineNumber: 2 })],
  ['List Name,Title,Status\nHome,A,B,0', new ImportError('invalidCellCount', { lineNumber: 2 })],
])('rejects %j', (text, expectedError) => {
  expect(() => parseImportFile('backup.csv', text)).toThrow(expectedError);
});
