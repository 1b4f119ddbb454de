import type { Task } from './list';
import type { ListContent } from './listContent';
import type { ListEntry } from './listEntry';
import { getNotesText } from './notes';
import { buildExcerpt, foldText } from './searchText';

/** A task, or with `task` null, a list that matches by name. */
export interface SearchResult {
  entry: ListEntry;
  task: Task | null;
}

export interface TaskExcerpt {
  source: 'subtask' | 'notes';
  text: string;
}

// Tasks are immutable, so each is folded once and not on every keystroke.
const foldedTextCache = new WeakMap<Task, string>();

function getFoldedText(task: Task): string {
  let foldedText = foldedTextCache.get(task);
  if (foldedText === undefined) {
    const subtaskTitles = task.subtasks.map((subtask) => subtask.title);
    foldedText = foldText([task.title, ...subtaskTitles, getNotesText(task.notesHtml)].join('\n'));
    foldedTextCache.set(task, foldedText);
  }
  return foldedText;
}

/** Returns what contains every one of `terms`: lists, then open tasks, then done tasks. */
export function searchLists(
  entries: ListEntry[],
  contents: ListContent[],
  terms: string[],
): SearchResult[] {
  if (terms.length === 0) return [];
  const hasAllTerms = (foldedText: string): boolean =>
    terms.every((term) => foldedText.includes(term));
  const listResults = entries
    .filter((entry) => hasAllTerms(foldText(entry.name)))
    .map((entry) => ({ entry, task: null }));
  const taskResults = contents.flatMap(({ entry, list }) =>
    list.tasks.filter((task) => hasAllTerms(getFoldedText(task))).map((task) => ({ entry, task })),
  );
  return [
    ...listResults,
    ...taskResults.filter(({ task }) => !task.done),
    ...taskResults.filter(({ task }) => task.done),
  ];
}

/** Returns the subtask or notes line that holds a term missing from the title, if there is one. */
export function findTaskExcerpt(task: Task, terms: string[]): TaskExcerpt | null {
  const missingTerms = terms.filter((term) => !foldText(task.title).includes(term));
  if (missingTerms.length === 0) return null;
  const candidates = [
    ...task.subtasks.map(({ title }): TaskExcerpt => ({ source: 'subtask', text: title })),
    ...getNotesText(task.notesHtml)
      .split('\n')
      .map((text): TaskExcerpt => ({ source: 'notes', text })),
  ];
  const excerpt = candidates.find(({ text }) =>
    missingTerms.some((term) => foldText(text).includes(term)),
  );
  return excerpt ? { ...excerpt, text: buildExcerpt(excerpt.text, missingTerms) } : null;
}
