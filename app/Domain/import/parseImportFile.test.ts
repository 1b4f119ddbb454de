import { SAMPLE_MARKDOWN, SAMPLE_TICKTICK, SAMPLE_TODO_TXT } from '../../../dev/sampleImports';
import { parseListFile, serializeListFile } from '../listFile';
import { planImport } from './importPlan';
import { parseImportFile } from './parseImportFile';

describe.each([SAMPLE_MARKDOWN, SAMPLE_TODO_TXT, SAMPLE_TICKTICK])('$name', ({ name, content }) => {
  const text = String(content);

  it.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['CR', text.replaceAll('\n', '\r')],
    ['surrounding blank lines', `\n \n${text}\n\n`],
    ['no final newline', text.trimEnd()],
  ])('gives the same result with %s', (_title, variant) => {
    expect(parseImportFile(name, variant)).toEqual(parseImportFile(name, text));
  });

  it('is recognized by its content when saved as .TXT', () => {
    expect(parseImportFile(name.replace(/\w+$/, 'TXT'), text)).toEqual(parseImportFile(name, text));
  });

  it('becomes valid list files', () => {
    const { items } = planImport(parseImportFile(name, text), '2027-01-09T09:00:00.000Z');
    const lists = items.map(({ list }) => list);

    expect(lists.map(serializeListFile).map(parseListFile)).toEqual(lists);
  });
});

it('ignores trailing spaces in Markdown', () => {
  const text = String(SAMPLE_MARKDOWN.content);

  expect(parseImportFile('A.md', text.replaceAll('\n', '  \n'))).toEqual(
    parseImportFile('A.md', text),
  );
});

it('names the list after the file', () => {
  expect(parseImportFile('Week 2.1.md', '- Pack')[0].name).toBe('Week 2.1');
});

it('shortens a long title and keeps it whole in the notes', () => {
  const title = '🎨'.repeat(501);

  expect(parseImportFile('todo.txt', title)[0]).toMatchObject({
    tasks: [{ title: `${'🎨'.repeat(499)}…`, notesHtml: `<p>${title}</p>` }],
    omissions: ['longTitle'],
  });
});

it.each([
  ['another file type', 'Trip.pdf', 'Pack', 'unsupportedType'],
  ['UTF-16', 'todo.txt', Buffer.from('Pack', 'utf16le').toString(), 'notUtf8'],
  ['Windows-1252', 'todo.txt', Buffer.from('Café', 'latin1').toString(), 'notUtf8'],
  ['a blank file', 'todo.txt', ' \n', 'noTasks'],
  ['Markdown with no list', 'Trip.md', '# Trip\nSome prose.', 'noTasks'],
  ['50,001 tasks', 'todo.txt', 'a\n'.repeat(50_001), 'tooManyTasks'],
  ['notes over 200 KB', 'Trip.md', `- Pack\n\n  ${'a'.repeat(205_000)}`, 'notesTooLong'],
])('rejects %s', (_title, fileName, text, code) => {
  expect(() => parseImportFile(fileName, text)).toThrow(expect.objectContaining({ code }));
});
