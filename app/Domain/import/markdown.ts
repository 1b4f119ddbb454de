import type { MarkedToken, Token, Tokens } from 'marked';
import type { ListDraft, Omission, TaskDraft } from './importedList';
import { CONTINUATION_TEXT, lexBlocks } from './markdownBlocks';
import { removeInlineMarkup } from './markdownInline';
import { normalizeOutline } from './markdownOutline';
import { addDescendant } from './taskNesting';

function removeFrontMatter(lines: string[]): string[] {
  const hasFrontMatter = lines[0]?.trim() === '---' && /^\w[\w -]*:/.test(lines[1] ?? '');
  if (!hasFrontMatter) return lines;
  return lines.slice(lines.findIndex((line, index) => index > 0 && line.trim() === '---') + 1);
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

function readTasks(blocks: MarkedToken[]): TaskDraft[] {
  const tasks: TaskDraft[] = [];
  for (const task of blocks.flatMap(readList)) {
    const previousTask = tasks.at(-1);
    if (previousTask && task.title === CONTINUATION_TEXT) {
      previousTask.subtasks.push(...task.subtasks);
      previousTask.notes.push(...task.notes);
    } else {
      tasks.push(task);
    }
  }
  return tasks;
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
  return [{ name, directoryName: null, tasks: readTasks(blocks), omissions }];
}
