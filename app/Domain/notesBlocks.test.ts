import { createChecklistHtml } from '../../tests/support/notesFixtures';
import { buildNotesPreview, setNotesCheckbox } from './notesBlocks';

function getLines(html: string) {
  return buildNotesPreview(html).blocks.map(({ spans }) => spans.map(({ text }) => text).join(''));
}

function getMarkers(html: string) {
  return buildNotesPreview(html).blocks.map(({ marker }) => marker);
}

describe('buildNotesPreview', () => {
  it('splits a paragraph where its format changes', () => {
    const html = '<p>a <b>b <em>c</em></b><a href="https://example.com/?a&amp;b">d</a></p>';

    expect(buildNotesPreview(html).blocks[0]?.spans).toEqual([
      { text: 'a ', isBold: false, isItalic: false, url: null },
      { text: 'b ', isBold: true, isItalic: false, url: null },
      { text: 'c', isBold: true, isItalic: true, url: null },
      { text: 'd', isBold: false, isItalic: false, url: 'https://example.com/?a&b' },
    ]);
  });

  it('continues the numbering after a nested list', () => {
    expect(getMarkers('<ol start="3"><li>a<ul><li>b</li></ul></li><li>c</li></ol>')).toEqual([
      { kind: 'number', ordinal: 3 },
      { kind: 'bullet' },
      { kind: 'number', ordinal: 4 },
    ]);
  });

  it('reports the list depth of each block', () => {
    const { blocks } = buildNotesPreview('<ul><li>a<ul><li>b</li></ul></li></ul><p>c</p>');

    expect(blocks.map(({ listDepth }) => listDepth)).toEqual([1, 2, 0]);
  });

  it('marks only the first paragraph of a list item', () => {
    expect(getMarkers('<ul><li><p>a</p><p>b</p></li></ul>')).toEqual([{ kind: 'bullet' }, null]);
  });

  it('counts an empty checklist item in the checkbox index', () => {
    expect(getMarkers(createChecklistHtml({ Tape: true, '': false, Rollers: false }))).toEqual([
      { kind: 'checkbox', index: 0, isChecked: true },
      { kind: 'checkbox', index: 2, isChecked: false },
    ]);
  });

  it('ignores the indentation of formatted HTML', () => {
    expect(getLines('<ul>\r\n  <li>\r\n    <p>a\r\n    b</p>\r\n  </li>\r\n</ul>')).toEqual([
      'a b',
    ]);
  });

  it('truncates after 30 blocks', () => {
    const { blocks, isTruncated } = buildNotesPreview('<p>a</p>'.repeat(31));

    expect([blocks.length, isTruncated]).toEqual([30, true]);
  });

  it('shows no partial entity where a long paragraph is cut', () => {
    expect(getLines(`<p>${'&amp;'.repeat(5000)}</p>`)).toEqual(['&'.repeat(1599)]);
  });
});

it.each([true, false])('sets only the addressed checkbox to %s', (isChecked) => {
  const html = createChecklistHtml({ Tape: !isChecked, Rollers: !isChecked });

  expect(setNotesCheckbox(html, 1, isChecked)).toBe(
    createChecklistHtml({ Tape: !isChecked, Rollers: isChecked }),
  );
});
