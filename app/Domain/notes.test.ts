import fc from 'fast-check';
import { createChecklistHtml } from '../../tests/support/notesFixtures';
import { convertTextToNotesHtml, getNotesText, hasNotes, sanitizeNotesHtml } from './notes';

describe('sanitizeNotesHtml', () => {
  it.each([
    '<p>Ask for <strong>matt</strong>,<br>not <em>silk</em> &amp; gloss</p>',
    '<ul><li><p>Walls</p><ol start="3"><li><p>Prime</p></li></ol></li></ul>',
    '<p><a href="https://example.com/?a=1&amp;b=2">chart</a></p>',
    '<p><a href="mailto:a@example.com">mail</a> <a href="tel:+15550100">call</a></p>',
    createChecklistHtml({ Tape: true, Rollers: false }),
  ])('keeps editor markup: %s', (html) => {
    expect(sanitizeNotesHtml(html)).toBe(html);
  });

  it.each([
    ['a script', '<p>a</p><script>alert(1)</script>', '<p>a</p>'],
    ['an unclosed script', '<p>a</p><script>alert(1)', '<p>a</p>'],
    ['a style sheet', '<style>p { color: red }</style><p>a</p>', '<p>a</p>'],
    ['a page title', '<!DOCTYPE html><head><title>Page</title></head><p>a</p>', '<p>a</p>'],
    ['an XML declaration', '<?xml version="1.0"?><en-note><p>a</p></en-note>', '<p>a</p>'],
    [
      'Word markup',
      '<p class=MsoNormal><![if !supportLists]>a<![endif]><o:p></o:p></p>',
      '<p>a</p>',
    ],
    ['an image', '<p>a<img src="https://example.com/a.png"></p>', '<p>a</p>'],
    ['a frame', '<iframe src="https://example.com"></iframe>', ''],
    ['an image input', '<input type="image" src="https://example.com/a.png">', '<input>'],
    ['thousands of attributes', `<p ${'b '.repeat(90_000)}>a</p>`, '<p>a</p>'],
    ['an event handler', '<p onclick="alert(1)">a</p>', '<p>a</p>'],
    ['an inline style', '<p style="background: url(https://example.com)">a</p>', '<p>a</p>'],
  ])('removes %s', (_name, html, expectedHtml) => {
    expect(sanitizeNotesHtml(html)).toBe(expectedHtml);
  });

  it.each([
    'javascript:alert(1)',
    '&#106;avascript:alert(1)',
    'data:text/html,a',
    'file:///a.txt',
    'sheaf://timer',
    '//example.com',
  ])('keeps the text and removes the target of a link to %s', (url) => {
    expect(sanitizeNotesHtml(`<a href="${url}">text</a>`)).toBe('<a>text</a>');
  });

  it('turns headings into paragraphs', () => {
    expect(sanitizeNotesHtml('<h1>Plan</h1><h2>Monday</h2>')).toBe('<p>Plan</p><p>Monday</p>');
  });

  it('keeps the line breaks of preformatted text', () => {
    expect(sanitizeNotesHtml('<pre>a\nb</pre>')).toBe('<p>a<br>b</p>');
  });

  it.each([
    ['width < 3 m and > 2 m', 'width &lt; 3 m and &gt; 2 m'],
    ['if a<b then stop', 'if a&lt;b then stop'],
    ['Ana <ana@example.com>', 'Ana &lt;ana@example.com&gt;'],
    ['<https://example.com>', '&lt;https://example.com&gt;'],
  ])('keeps the less-than sign that starts no tag in %j', (html, expectedHtml) => {
    expect(sanitizeNotesHtml(html)).toBe(expectedHtml);
  });

  it('leaves only editor tags in any mix of markup fragments', () => {
    const fragments = [
      '<',
      '>',
      '"',
      '=',
      '/',
      ' ',
      '<!--',
      '-->',
      'script',
      '<img',
      '<p',
      '<a href',
    ];
    const markup = fc.array(fc.constantFrom(...fragments), { maxLength: 30, size: 'max' });
    fc.assert(
      fc.property(markup, (parts) => {
        expect(sanitizeNotesHtml(parts.join(''))).not.toMatch(/<(?!\/?[pa]( \/)?>)/);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('getNotesText', () => {
  it.each([
    ['separates blocks', '<p>one</p><ul><li><p>two<br>three</p></li></ul>', 'one\ntwo\nthree'],
    ['separates sections', '<section>one</section>two<hr>three', 'one\ntwo\nthree'],
    ['joins a partly formatted word', '<p>wash<strong>able</strong></p>', 'washable'],
    ['decodes entities once', '<p>caf&eacute; &amp;lt; &#x1F3A8;</p>', 'café &lt; 🎨'],
    ['omits link targets', '<p><a href="https://example.com">chart</a></p>', 'chart'],
    ['omits scripts and comments', '<script>alert(1)</script><!-- b --><p>a</p>', 'a'],
  ])('%s', (_name, html, expectedText) => {
    expect(getNotesText(html)).toBe(expectedText);
  });
});

it.each([
  ['', false],
  ['<p></p>', false],
  ['<ul><li><p>&nbsp;</p></li></ul>', false],
  ['<p>a</p>', true],
])('hasNotes(%j) is %s', (html, expected) => {
  expect(hasNotes(html)).toBe(expected);
});

describe('convertTextToNotesHtml', () => {
  it.each([
    ['makes a paragraph of each line', 'one\r\n\r\ntwo\n', '<p>one</p><p></p><p>two</p>'],
    ['keeps markup as text', '<b>a</b> &amp;', '<p>&lt;b&gt;a&lt;/b&gt; &amp;amp;</p>'],
    ['returns empty notes for whitespace', ' \n', ''],
  ])('%s', (_name, text, expectedHtml) => {
    expect(convertTextToNotesHtml(text)).toBe(expectedHtml);
  });
});
