import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { sanitizeNotesHtml } from './notes';

export interface NotesSpan {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  url: string | null;
}

export type NotesMarker =
  | { kind: 'bullet' }
  | { kind: 'number'; ordinal: number }
  /** `index` counts the checkboxes of the whole note. */
  | { kind: 'checkbox'; index: number; isChecked: boolean };

/** One paragraph. Only the first paragraph of a list item has a marker. */
export interface NotesBlock {
  listDepth: number;
  marker: NotesMarker | null;
  spans: NotesSpan[];
}

interface ParserState {
  blocks: NotesBlock[];
  spans: NotesSpan[];
  marker: NotesMarker | null;
  style: Omit<NotesSpan, 'text'>;
  /** One entry per open list. `nextOrdinal` is null in an unordered list. */
  openLists: { nextOrdinal: number | null }[];
  checkboxCount: number;
}

// These patterns rely on the sanitizer, whose output has lowercase names, double-quoted values and
// no angle bracket outside of a tag's own.
const TOKEN_PATTERN = /<(\/?)(\w+)([^>]*)>|[^<]+/g;
const CHECKBOX_PATTERN = /<li [^>]*data-type="taskItem"[^>]*>(?:<label><input[^>]*>)?/g;

const BLOCK_TAGS = ['p', 'div', 'ul', 'ol', 'li'];
const MAX_PREVIEW_HTML_LENGTH = 8000;
const MAX_PREVIEW_BLOCK_COUNT = 30;

function getAttribute(attributes: string, name: string): string | null {
  const value = new RegExp(` ${name}="([^"]*)"`).exec(attributes)?.[1];
  return value === undefined ? null : decodeHTMLAttribute(value);
}

function endBlock(state: ParserState): void {
  if (state.spans.length === 0) return;
  const { openLists, marker, spans } = state;
  state.blocks.push({ listDepth: openLists.length, marker, spans });
  state.spans = [];
  state.marker = null;
}

function takeNextMarker(state: ParserState, attributes: string): NotesMarker {
  if (getAttribute(attributes, 'data-type') === 'taskItem') {
    const isChecked = getAttribute(attributes, 'data-checked') === 'true';
    return { kind: 'checkbox', index: state.checkboxCount++, isChecked };
  }
  const list = state.openLists.at(-1);
  if (!list || list.nextOrdinal === null) return { kind: 'bullet' };
  return { kind: 'number', ordinal: list.nextOrdinal++ };
}

function readTag(state: ParserState, tag: string, attributes: string, isOpening: boolean): void {
  if (BLOCK_TAGS.includes(tag)) endBlock(state);

  if (tag === 'strong' || tag === 'b') state.style.isBold = isOpening;
  else if (tag === 'em' || tag === 'i') state.style.isItalic = isOpening;
  else if (tag === 'a') state.style.url = getAttribute(attributes, 'href');
  else if (tag === 'br') state.spans.push({ ...state.style, text: '\n' });
  else if (tag === 'li') state.marker = isOpening ? takeNextMarker(state, attributes) : null;
  else if (tag === 'ul' || tag === 'ol') {
    const firstOrdinal = Number(getAttribute(attributes, 'start')) || 1;
    if (isOpening) state.openLists.push({ nextOrdinal: tag === 'ol' ? firstOrdinal : null });
    else state.openLists.pop();
  }
}

function readText(state: ParserState, escapedText: string): void {
  const collapsedText = escapedText.replace(/[ \t\r\n]+/g, ' ');
  const text = state.spans.length === 0 ? collapsedText.trimStart() : collapsedText;
  if (text !== '') state.spans.push({ ...state.style, text: decodeHTML(text) });
}

function parseBlocks(html: string): NotesBlock[] {
  const state: ParserState = {
    blocks: [],
    spans: [],
    marker: null,
    style: { isBold: false, isItalic: false, url: null },
    openLists: [],
    checkboxCount: 0,
  };
  const tokens = sanitizeNotesHtml(html).matchAll(TOKEN_PATTERN);
  for (const [token, slash, tag, attributes = ''] of tokens) {
    if (tag === undefined) readText(state, token);
    else readTag(state, tag, attributes, slash === '');
  }
  endBlock(state);
  return state.blocks;
}

/** Parses only the start of `html`, so that the cost is bounded for any size of note. */
export function buildNotesPreview(html: string): { blocks: NotesBlock[]; isTruncated: boolean } {
  const isHtmlTruncated = html.length > MAX_PREVIEW_HTML_LENGTH;
  // The cut can fall inside a tag or an entity.
  const previewHtml = isHtmlTruncated
    ? html.slice(0, MAX_PREVIEW_HTML_LENGTH).replace(/<[^<>]*$|&#?\w*$/, '')
    : html;
  const blocks = parseBlocks(previewHtml);
  return {
    blocks: blocks.slice(0, MAX_PREVIEW_BLOCK_COUNT),
    isTruncated: isHtmlTruncated || blocks.length > MAX_PREVIEW_BLOCK_COUNT,
  };
}

/** Checks or unchecks the checkbox at `checkboxIndex`, in the markup that the editor writes. */
export function setNotesCheckbox(html: string, checkboxIndex: number, isChecked: boolean): string {
  let index = 0;
  return sanitizeNotesHtml(html).replace(CHECKBOX_PATTERN, (markup) => {
    if (index++ !== checkboxIndex) return markup;
    return markup
      .replace(/<li[^>]*>/, `<li data-checked="${isChecked}" data-type="taskItem">`)
      .replace(/<input[^>]*>/, `<input type="checkbox"${isChecked ? ' checked="checked"' : ''}>`);
  });
}
