import { decodeHTML } from 'entities/decode';
import { escapeText } from 'entities/escape';
import { escapeAttrValue, FilterXSS, friendlyAttrValue } from 'xss';
import { isAllowedLinkUrl } from './notesLink';

const EDITOR_TAGS = {
  p: [],
  br: [],
  strong: [],
  b: [],
  em: [],
  i: [],
  a: ['href'],
  ul: ['data-type'],
  ol: ['start'],
  li: ['data-checked', 'data-type'],
  label: [],
  input: ['type', 'checked'],
  span: [],
  div: [],
};

/** Block elements that the editor lacks. Each becomes a paragraph, so its text keeps its own line. */
const FOREIGN_BLOCK_TAGS = `h1 h2 h3 h4 h5 h6 blockquote pre td th dt dd hr section article header
  footer figcaption summary`.split(/\s+/);

const HIDDEN_CONTENT_PATTERN =
  /<(script|style|title)\b[^]*?(?:<\/\1>|$)|<!--[^]*?(?:-->|$)|<[!?][^<>]*>/gi;
const PREFORMATTED_TEXT_PATTERN = /<pre\b[^]*?(?:<\/pre>|$)/gi;
/** The "<" of "1 < 2", "a<b" or "<ana@example.com>", which the sanitizer would take for a tag. */
const LITERAL_LESS_THAN_PATTERN = /<(?!\/?[a-z][a-z\d-]*(?::[a-z]+)?[\s/>])|<(?=[^<>]*$)/gi;
const BLOCK_TAG_PATTERN = new RegExp(
  `</?(?:p|br|li|div|${FOREIGN_BLOCK_TAGS.join('|')})\\b[^<>]*>`,
  'gi',
);
const TAG_PATTERN = /<\/?[a-z][^<>]*>/gi;

/** The sanitizer rescans a tag for each whitespace character in it, which is quadratic. */
const MAX_TAG_WORD_COUNT = 100;

function isOversizedTag(tagHtml: string): boolean {
  return tagHtml.split(/\s/, MAX_TAG_WORD_COUNT + 1).length > MAX_TAG_WORD_COUNT;
}

function isRejectedAttribute(name: string, value: string): boolean {
  if (name === 'href') return !isAllowedLinkUrl(friendlyAttrValue(value));
  return name === 'type' && value !== 'checkbox';
}

const sanitizer = new FilterXSS({
  allowList: EDITOR_TAGS,
  css: false,
  onTag: (tag, tagHtml, { isWhite, isClosing }) =>
    isWhite && !isClosing && isOversizedTag(tagHtml) ? `<${tag}>` : undefined,
  onTagAttr: (_tag, name, value) => (isRejectedAttribute(name, value) ? '' : undefined),
  safeAttrValue: (_tag, _name, value) => escapeAttrValue(friendlyAttrValue(value)),
  onIgnoreTag: (tag, _html, { isClosing }) => {
    if (!FOREIGN_BLOCK_TAGS.includes(tag)) return '';
    return isClosing ? '</p>' : '<p>';
  },
});

function getVisibleHtml(html: string): string {
  return html.replace(HIDDEN_CONTENT_PATTERN, '').replace(LITERAL_LESS_THAN_PATTERN, '&lt;');
}

/** Reduces `html` to the editor's formats. The result runs no script and loads no resource. */
export function sanitizeNotesHtml(html: string): string {
  return sanitizer.process(
    getVisibleHtml(html).replace(PREFORMATTED_TEXT_PATTERN, (text) =>
      text.replace(/\r?\n/g, '<br>'),
    ),
  );
}

/**
 * Returns the visible text of `html`, one line per block. It skips the sanitizer for speed, so the
 * result must only be used as plain text.
 */
export function getNotesText(html: string): string {
  if (html === '') return '';
  const escapedText = getVisibleHtml(html)
    .replace(BLOCK_TAG_PATTERN, '\n')
    .replace(TAG_PATTERN, '')
    .replace(/\n\s+/g, '\n');
  return decodeHTML(escapedText).trim();
}

export function hasNotes(html: string): boolean {
  return getNotesText(html) !== '';
}

/** Returns one paragraph per line of `text`. Markup in `text` stays text. */
export function convertTextToNotesHtml(text: string): string {
  const trimmedText = text.trim();
  if (trimmedText === '') return '';
  return trimmedText
    .split(/\r\n?|\n/)
    .map((line) => `<p>${escapeText(line)}</p>`)
    .join('');
}
