import { foldName } from '../fileName';
import type { ListDraft, Omission, TaskDraft } from './importedList';
import { ImportError } from './importError';
import { addDescendant } from './taskNesting';
import { readDoneAt, readDueAt, readRepeat } from './tickTickDates';
import { readBoolean, readRows, type TickTickRow } from './tickTickRows';
import { buildRowTrees, type RowTree } from './tickTickTree';

/** Normal, completed, archived, and "won't do". */
const DONE_BY_STATUS = new Map([
  [0, false],
  [1, true],
  [2, true],
  [-1, true],
]);
const DONE_MARKER = '▪';
const CHECKLIST_ITEM_PATTERN = /([▫▪])\uFE0F?([^▫▪\n]*)\n?/g;

function readDone({ getCell, lineNumber }: TickTickRow): boolean {
  const value = getCell('Status');
  const done = DONE_BY_STATUS.get(Number(value));
  if (done === undefined) throw new ImportError('invalidStatus', { lineNumber, value });
  return done;
}

function readContent(row: TickTickRow): Pick<TaskDraft, 'notes' | 'subtasks'> {
  const content = row.getCell('Content');
  const isChecklist = readBoolean(row, 'Is Check list') || row.getCell('Kind') === 'CHECKLIST';
  const items = isChecklist ? [...content.matchAll(CHECKLIST_ITEM_PATTERN)] : [];
  const text = isChecklist ? content.replace(CHECKLIST_ITEM_PATTERN, '').trim() : content;
  return {
    notes: text === '' ? [] : [text],
    subtasks: items.map(([, marker, title = '']) => ({ title, done: marker === DONE_MARKER })),
  };
}

function readTask(row: TickTickRow): TaskDraft {
  return { title: row.getCell('Title'), done: readDone(row), ...readContent(row) };
}

function findOmissions({ getCell }: TickTickRow, task: TaskDraft): Omission[] {
  const omissions: Omission[] = [];
  if (getCell('Tags') !== '') omissions.push('tags');
  if (Number(getCell('Priority')) !== 0) omissions.push('priority');
  if (getCell('Reminder') !== '') omissions.push('reminder');
  if (getCell('Column Name') !== '') omissions.push('section');
  if (getCell('Repeat') !== '' && !task.repeat) omissions.push('repeat');
  if (getCell('Due Date') !== '' && !task.dueAt) omissions.push('subtaskDate');
  if (!['', getCell('Due Date')].includes(getCell('Start Date'))) omissions.push('startDate');
  return omissions;
}

function addTree(list: ListDraft, { root, descendants }: RowTree): void {
  const task = readTask(root);
  task.dueAt = readDueAt(root);
  if (task.done) task.doneAt = readDoneAt(root);
  if (task.dueAt) task.repeat = readRepeat(root);
  list.tasks.push(task);
  list.omissions.push(...findOmissions(root, task));

  for (const row of descendants) {
    const descendant = readTask(row);
    addDescendant(task, descendant);
    list.omissions.push(...findOmissions(row, descendant));
  }
}

/** Returns one list for each TickTick list. Rows with no list name go to `fallbackName`. */
export function parseTickTick(lines: string[], fallbackName: string): ListDraft[] {
  const listsByPath = new Map<string, ListDraft>();
  for (const tree of buildRowTrees(readRows(lines))) {
    const name = tree.root.getCell('List Name') || fallbackName;
    const directoryName = tree.root.getCell('Folder Name') || null;
    const path = foldName(JSON.stringify([directoryName, name]));
    const list = listsByPath.get(path) ?? { name, directoryName, tasks: [], omissions: [] };
    listsByPath.set(path, list);
    addTree(list, tree);
  }
  return [...listsByPath.values()];
}
