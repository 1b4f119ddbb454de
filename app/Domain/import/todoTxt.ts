import { type CalendarDate, isCalendarDate, toLocalInstant } from '../calendarDate';
import type { ListDraft, Omission, TaskDraft } from './importedList';
import { ImportError } from './importError';
import { parseYearFirstDate } from './yearFirstDate';

const DUE_KEY = 'due:';
// Any other value, as in "due:soon", is ordinary text.
const DUE_TAG_PATTERN = /^due:\d+[-/.]\d+[-/.]\d+$/i;
const PRIORITY_PATTERN = /^\([A-Z]\)$/;

/** Removes and returns the first of `words` if it matches and is not the whole remaining title. */
function takePrefix(words: string[], isMatch: (word: string) => boolean): string | undefined {
  return words.length > 1 && isMatch(words[0] ?? '') ? words.shift() : undefined;
}

function takeDueDate(words: string[], lineNumber: number): CalendarDate | null {
  const tagIndex = words.findIndex((word) => DUE_TAG_PATTERN.test(word));
  if (tagIndex < 0 || words.length === 1) return null;
  const value = words.splice(tagIndex, 1).join('').slice(DUE_KEY.length);
  const dueDate = parseYearFirstDate(value);
  if (dueDate === null) throw new ImportError('invalidDate', { lineNumber, value });
  return dueDate;
}

function readLine(line: string, lineNumber: number, omissions: Omission[]): TaskDraft {
  const words = line.trim().split(/\s+/);
  const done = takePrefix(words, (word) => word === 'x') !== undefined;
  if (takePrefix(words, (word) => PRIORITY_PATTERN.test(word))) omissions.push('priority');
  const doneDate = done ? takePrefix(words, isCalendarDate) : undefined;
  if (takePrefix(words, isCalendarDate)) omissions.push('creationDate');
  const dueAt = takeDueDate(words, lineNumber);
  // Noon keeps the same date after a change of time zone.
  const doneAt = doneDate ? toLocalInstant(doneDate, '12:00').toISOString() : null;
  return { title: words.join(' '), done, doneAt, dueAt, notes: [], subtasks: [] };
}

/** Follows https://github.com/todotxt/todo.txt. A plain line is a task with no markers. */
export function parseTodoTxt(lines: string[], name: string): ListDraft[] {
  const omissions: Omission[] = [];
  const tasks = lines.flatMap((line, index) =>
    line.trim() === '' ? [] : [readLine(line, index + 1, omissions)],
  );
  return [{ name, directoryName: null, tasks, omissions }];
}
