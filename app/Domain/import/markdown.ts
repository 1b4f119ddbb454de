import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import type { ListDraft, Omission, TaskDraft } from './importedList';
import { removeInlineMarkup } from './markdownInline';
import { isTopLevelLine, normalizeOutline } from './markdownOutline';
import { addDescendant } from './taskNesting';

const MIN_CHUNK_LENGTH = 4000;

function removeFrontMatter(lines: string[]): string[] {
  const hasFrontMatter = lines[0]?.trim() === '---' && /^\w[\w -]*:/.test(lines[1] ?? '');
  if (!hasFrontMatter) return lines;
  return lines.slice(lines.findIndex((line, index) => index > 0 && line.trim() === '---') + 1);
}

function lexChunk(chunk: string): Token[] {
  return new Lexer().blockTokens(chunk);
}

/**
 * Lexes in chunks that start at a top-level line. The lexer takes a substring of its whole input
 * for each line, and Hermes copies substrings, so one call would take quadratic time.
 */
function lexBlocks(lines: string[]): Token[] {
  const tokensByChunk: Token[][] = [];
  let chunk = '';
  let maxChunkLength = MIN_CHUNK_LENGTH;
  for (const line of lines) {
    if (chunk.length > maxChunkLength && isTopLevelLine(line)) {
      const tokens = lexChunk(chunk);
      // A code fence or an HTML comment can continue past the end of the chunk.
      const isOpen = ['code', 'html'].includes(tokens.at(-1)?.type ?? '');
      chunk = isOpen ? (tokens.pop()?.raw ?? '') : '';
      maxChunkLength = Math.max(MIN_CHUNK_LENGTH, chunk.length * 2);
      tokensByChunk.push(tokens);
    }
    chunk += `${line}\n`;
  }
  return [...tokensByChunk, lexChunk(chunk)].flat();
}

function unwrapBlockquotes(tokens: Token[]): MarkedToken[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type === 'space') return [];
    return token.type === 'blockquote' ? unwrapBlockquotes(token.tokens) : [token];
  });
}

/** Returns the block's text, followed by its link targets. */
function readBlock(token: MarkedToken): string[] {
  if (token.type === 'code') return [token.text];
  const { text, urls } = removeInlineMarkup('text' in token ? token.text : token.raw);
  return [text.replace(/\n\s+/g, '\n'), ...urls];
}

function readItem(item: Tokens.ListItem): TaskDraft {
  const blocks = unwrapBlockquotes(item.tokens);
  const [firstText = '', ...notes] = blocks
    .filter(({ type }) => type !== 'list')
    .flatMap(readBlock);
  // The lexer does not recognize a checkbox that no text follows.
  const title = item.task ? firstText : firstText.replace(/^\[[ x]\]\s*$/, '');
  const task: TaskDraft = { title, done: item.checked === true, notes, subtasks: [] };
  for (const nestedTask of blocks.flatMap(readList)) addDescendant(task, nestedTask);
  return task;
}

function readList(token: MarkedToken): TaskDraft[] {
  return token.type === 'list' ? token.items.map(readItem) : [];
}

function findOmissions(token: MarkedToken, name: string): Omission[] {
  if (token.type === 'list' || token.type === 'hr') return [];
  if (token.type !== 'heading') return ['otherText'];
  return readBlock(token)[0]?.toLowerCase() === name.toLowerCase() ? [] : ['heading'];
}

/** Each top-level list item is a task, and the items under it, at any depth, are its subtasks. */
export function parseMarkdown(lines: string[], name: string): ListDraft[] {
  const blocks = unwrapBlockquotes(lexBlocks(normalizeOutline(removeFrontMatter(lines))));
  const omissions = blocks.flatMap((token) => findOmissions(token, name));
  return [{ name, directoryName: null, tasks: blocks.flatMap(readList), omissions }];
}
