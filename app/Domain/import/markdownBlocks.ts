import { Lexer, type MarkedToken, type Token } from 'marked';
import { isNestedItemLine, isTopLevelLine } from './markdownOutline';

const MIN_CHUNK_LENGTH = 4000;

/** The text of an item that holds further subtasks of the item before it. No input contains NUL. */
export const CONTINUATION_TEXT = '\0';

/** The finished tokens of a chunk, and the text that the next chunk starts with. */
interface ChunkSplit {
  tokens: Token[];
  nextChunk: string;
}

function lexChunk(chunk: string): Token[] {
  return new Lexer().blockTokens(chunk);
}

function splitBeforeTopLevelLine(chunk: string): ChunkSplit {
  const tokens = lexChunk(chunk);
  // A code fence or an HTML comment can continue past the end of the chunk.
  const isOpen = ['code', 'html'].includes(tokens.at(-1)?.type ?? '');
  const nextChunk = isOpen ? (tokens.pop()?.raw ?? '') : '';
  return { tokens, nextChunk };
}

/** Counts the nested lists that are open at the end of `tokens`. */
function getOpenListDepth(tokens: Token[]): number {
  const lastToken = (tokens as MarkedToken[]).findLast(({ type }) => type !== 'space');
  if (lastToken?.type !== 'list') return 0;
  return 1 + getOpenListDepth(lastToken.items.at(-1)?.tokens ?? []);
}

function splitBeforeNestedItem(chunk: string): ChunkSplit {
  const tokens = lexChunk(chunk);
  if (getOpenListDepth(tokens) < 2) return { tokens: [], nextChunk: chunk };
  return { tokens, nextChunk: `- ${CONTINUATION_TEXT}\n` };
}

/**
 * Lexes the lines of `normalizeOutline` in chunks. The lexer takes a substring of its whole input
 * for each line, and Hermes copies substrings, so one call would take quadratic time.
 */
export function lexBlocks(lines: string[]): Token[] {
  const tokensByChunk: Token[][] = [];
  let chunk = '';
  let maxChunkLength = MIN_CHUNK_LENGTH;
  for (const line of lines) {
    if (chunk.length > maxChunkLength && (isTopLevelLine(line) || isNestedItemLine(line))) {
      const splitChunk = isTopLevelLine(line) ? splitBeforeTopLevelLine : splitBeforeNestedItem;
      const { tokens, nextChunk } = splitChunk(chunk);
      tokensByChunk.push(tokens);
      chunk = nextChunk;
      maxChunkLength = Math.max(MIN_CHUNK_LENGTH, chunk.length * 2);
    }
    chunk += `${line}\n`;
  }
  return [...tokensByChunk, lexChunk(chunk)].flat();
}
