import { parseImportFile } from './parseImportFile';

function importMarkdown(text: string) {
  return parseImportFile('Trip.md', text)[0];
}

function getOutline(text: string) {
  return importMarkdown(text).tasks.map((task) =>
    [task, ...task.subtasks].map(({ title }) => title),
  );
}

it.each([
  ['two spaces', '- Pack\n  - Socks\n    - Wool\n- Go'],
  ['four spaces', '* Pack\n    * Socks\n        * Wool\n* Go'],
  ['tabs', '-\tPack\n\t-\tSocks\n\t\t- Wool\n-\tGo'],
  ['numbers over two spaces', '1. Pack\n  - Socks\n  - Wool\n2) Go'],
  ['blank lines', '\n\n- Pack\n\n\n  - Socks\n\n    - Wool\n\n- Go\n\n'],
  ['an indented list under a label', 'Friday:\n\t- Pack\n\t\t- Socks\n\t\t- Wool\n\t- Go'],
  ['too much indentation', '- Pack\n          - Socks\n          - Wool\n- Go'],
  ['word processor bullets', '• Pack\n  ◦ Socks\n  ◦ Wool\n• Go'],
  ['a label between items', '- Pack\n  - Socks\n  - Wool\nLater:\n- Go'],
  ['empty items', '- [ ] Pack\n  - Socks\n  - [ ] \n  - Wool\n-\n- [x]\n- Go\n- [ ] '],
  ['a quote', '> - [ ] Pack\n>   - Socks\n>     - Wool\n> - Go'],
  ['front matter', '---\ntags:\n  - travel\n---\n- Pack\n  - Socks\n  - Wool\n- Go'],
  ['a rule', '- Pack\n  - Socks\n  - Wool\n\n* * *\n\n- Go'],
])('reads the same tasks and subtasks with %s', (_title, text) => {
  expect(getOutline(text)).toEqual([['Pack', 'Socks', 'Wool'], ['Go']]);
});

it.each([
  ['- Pack', false],
  ['- [ ] Pack', false],
  ['- [] Pack', false],
  ['- [x] Pack', true],
  ['1. [X] Pack', true],
  ['-[x]Pack', true],
  ['[x] Pack', true],
])('reads the checkbox of "%s"', (text, done) => {
  expect(importMarkdown(text).tasks).toMatchObject([{ title: 'Pack', done }]);
});

it.each([
  ['**Pack** the `tent`', 'Pack the tent'],
  ['Salt &amp; pepper & "oil"', 'Salt & pepper & "oil"'],
  ['Fix <b> in my_file_name', 'Fix <b> in my_file_name'],
  ['2 \\* 3 < 7', '2 * 3 < 7'],
  ['# of guests', '# of guests'],
  ['[Sam]: call', '[Sam]: call'],
  ['2027. A good year', '2027. A good year'],
  ['Pack\n  the tent', 'Pack the tent'],
])('converts %j to plain text', (markdown, expectedTitle) => {
  expect(getOutline(`- ${markdown}`)).toEqual([[expectedTitle]]);
});

it.each([
  ['a link target', '- [Hotel](https://example.com)', '<p>https://example.com</p>'],
  ['a further paragraph', '- Hotel\n\n  Sea view', '<p>Sea view</p>'],
  ['code that looks like a list', '- Hotel\n  ```\n  1. Ring\n  ```', '<p>1. Ring</p>'],
  ["a subtask's quote", '- Hotel\n  - Room\n    > Sea view', '<p>Room: Sea view</p>'],
])('keeps %s in the notes', (_title, text, notesHtml) => {
  expect(importMarkdown(text).tasks).toMatchObject([{ title: 'Hotel', notesHtml }]);
});

it.each([
  ['code fence', '```', '```'],
  ['comment', '<!--', '-->'],
])('creates no task from a long %s', (_title, opening, closing) => {
  const text = `- Pack\n\n${opening}\n${'- hidden\n'.repeat(2000)}${closing}\n\n- Go`;

  expect(getOutline(text)).toEqual([['Pack'], ['Go']]);
});

it('keeps subtasks with their task throughout a long file', () => {
  expect(getOutline('- Pack\n  - Socks\n'.repeat(2000))).toEqual(
    Array(2000).fill(['Pack', 'Socks']),
  );
});

it('keeps a long run of subtasks with its task', () => {
  const text = `- Book\n- Pack\n${'  - Socks\n'.repeat(2000)}- Go\n  - Drive`;

  expect(getOutline(text)).toEqual([
    ['Book'],
    ['Pack', ...Array(2000).fill('Socks')],
    ['Go', 'Drive'],
  ]);
});

it('creates no subtask from a long code fence in an item', () => {
  const text = `- Pack\n  ~~~\n${'  - hidden\n'.repeat(2000)}  ~~~\n  - Socks\n- Go`;

  expect(getOutline(text)).toEqual([['Pack', 'Socks'], ['Go']]);
});

it('reports headings and prose, but not a heading that is the name', () => {
  const text = '# Trip\n\nSome ideas.\n\n## Friday\n- Pack';

  expect(importMarkdown(text).omissions).toEqual(['otherText', 'heading']);
});
