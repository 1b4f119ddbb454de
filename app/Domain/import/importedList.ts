import { isNotesTooLong, MAX_TASK_COUNT } from '../limits';
import type { Subtask, Task } from '../list';
import { convertTextToNotesHtml } from '../notes';
import { findTitleProblem, MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '../title';
import { ImportError } from './importError';

/** A kind of content that a Sheaf list cannot hold. */
export type Omission =
  | 'heading'
  | 'otherText'
  | 'priority'
  | 'creationDate'
  | 'tags'
  | 'reminder'
  | 'section'
  | 'repeat'
  | 'startDate'
  | 'subtaskDate'
  | 'longTitle';

type ImportedSubtask = Pick<Subtask, 'title' | 'done'>;
type ScheduleFields = Pick<Task, 'dueAt' | 'doneAt' | 'repeat'>;

/** A task as a format's parser reads it, before Sheaf's limits are applied. */
export interface TaskDraft extends ImportedSubtask, Partial<ScheduleFields> {
  /** Plain-text paragraphs. */
  notes: string[];
  subtasks: ImportedSubtask[];
}

export interface ImportedTask extends ImportedSubtask, ScheduleFields {
  notesHtml: string;
  subtasks: ImportedSubtask[];
}

export interface ImportedList {
  name: string;
  directoryName: string | null;
  tasks: ImportedTask[];
  /** One item per occurrence. */
  omissions: Omission[];
}

export type ListDraft = Omit<ImportedList, 'tasks'> & { tasks: TaskDraft[] };

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function isTooLong(title: string, maxLength: number): boolean {
  return findTitleProblem(title, maxLength)?.kind === 'tooLong';
}

function fitTitle(text: string, maxLength = MAX_TITLE_LENGTH): string {
  const title = collapseWhitespace(text);
  if (!isTooLong(title, maxLength)) return title;
  const keptCodePoints = Array.from(title).slice(0, maxLength - 1);
  return `${keptCodePoints.join('')}…`;
}

function findLongTitles(task: TaskDraft): string[] {
  return [task, ...task.subtasks]
    .map(({ title }) => collapseWhitespace(title))
    .filter((title) => isTooLong(title, MAX_TITLE_LENGTH));
}

/** An untitled task takes the first line of its notes, or else is replaced by its subtasks. */
function resolveEmptyTitles(draft: TaskDraft): TaskDraft[] {
  const subtasks = draft.subtasks.filter(({ title }) => title.trim() !== '');
  const title = draft.title.trim() || draft.notes.join('\n').trim().split('\n')[0];
  if (title) return [{ ...draft, title, subtasks }];
  return subtasks.map((subtask) => ({ ...subtask, notes: [], subtasks: [] }));
}

function applyTaskLimits(draft: TaskDraft): ImportedTask {
  const { done, dueAt = null, doneAt = null, repeat } = draft;
  const title = fitTitle(draft.title);
  const notesHtml = convertTextToNotesHtml([...findLongTitles(draft), ...draft.notes].join('\n'));
  if (isNotesTooLong(notesHtml)) {
    throw new ImportError('notesTooLong', { value: title });
  }
  const subtasks = draft.subtasks.map((subtask) => ({
    ...subtask,
    title: fitTitle(subtask.title),
  }));
  return { title, done, doneAt, dueAt, notesHtml, subtasks, ...(repeat && { repeat }) };
}

/** A title that is too long is shortened, and kept whole in the notes. */
export function applyListLimits(draft: ListDraft): ImportedList {
  const name = fitTitle(draft.name, MAX_NAME_LENGTH);
  const tasks = draft.tasks.flatMap(resolveEmptyTitles);
  if (tasks.length > MAX_TASK_COUNT) throw new ImportError('tooManyTasks', { value: name });
  const titleOmissions = tasks.flatMap(findLongTitles).map((): Omission => 'longTitle');
  const omissions = [...draft.omissions, ...titleOmissions];
  return { ...draft, name, tasks: tasks.map(applyTaskLimits), omissions };
}
