import { escapeBlockMarker } from './import/markdownOutline';
import { sortByOrder } from './itemOrder';
import type { ListFile, Subtask, Task } from './list';
import { getNotesText } from './notes';
import { sortOpenTasksFirst } from './taskSort';

// URLs match so that they stay unescaped. An underscore inside a word is not markup.
const URL_OR_MARKUP_PATTERN = /(https?:\/\/\S+|www\.\S+)|[\\`*[\]<~]|&(?=#?\w+;)|\b_+|_+\b/g;

function escapeInline(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(URL_OR_MARKUP_PATTERN, (match, url?: string) => url ?? match.replace(/./g, '\\$&'));
}

function formatItem({ title, done }: Task | Subtask): string {
  return `- [${done ? 'x' : ' '}] ${escapeInline(title)}`;
}

function formatNotes(notesHtml: string): string[] {
  const text = getNotesText(notesHtml);
  if (text === '') return [];
  return text.split('\n').map((line) => `> ${escapeBlockMarker(escapeInline(line))}`);
}

/** Returns the open tasks and then the completed ones, each in manual order. */
/** Formats a list as a GitHub-flavored Markdown checklist, with notes as quotes. */
export function formatListMarkdown(
  { name, tasks }: Pick<ListFile, 'name' | 'tasks'>,
  describeDueAt: (dueAt: string) => string,
): string {
  const lines = sortOpenTasksFirst(tasks).flatMap((task) => {
    const dueSuffix = task.dueAt === null ? '' : ` (${describeDueAt(task.dueAt)})`;
    const details = [...formatNotes(task.notesHtml), ...sortByOrder(task.subtasks).map(formatItem)];
    return [formatItem(task) + dueSuffix, ...details.map((line) => `  ${line}`)];
  });
  return [`# ${escapeInline(name)}`, '', ...lines, ''].join('\n');
}
