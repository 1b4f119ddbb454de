import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createList, createSubtask, createTask } from '../../tests/support/listFixtures';
import { MAX_LIST_BYTES, MAX_NOTES_BYTES, MAX_TASK_COUNT } from './limits';
import { assertValidEdit, parseListFile, serializeListFile } from './listFile';

function readFixture(name: string) {
  return readFileSync(join(__dirname, '../../tests/fixtures/version1', name), 'utf8');
}

function formatList(fields: object) {
  return JSON.stringify({ ...createList(), ...fields });
}

function formatTask(fields: object) {
  return formatList({ tasks: [{ ...createTask(), ...fields }] });
}

describe('parseListFile', () => {
  const text = readFixture('Extended.sheaf');

  it.each(['Required.sheaf', 'Extended.sheaf'])('opens %s and saves it unchanged', (name) => {
    expect(serializeListFile(parseListFile(readFixture(name)))).toBe(readFixture(name));
  });

  it.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['tabs', text.replaceAll('  ', '\t')],
    ['no whitespace', JSON.stringify(JSON.parse(text))],
  ])('reads a file saved with %s like the original', (_name, savedText) => {
    expect(parseListFile(savedText)).toEqual(JSON.parse(text));
  });

  it('fills in missing fields that have a default', () => {
    const task = { id: 'task', title: 'Paint', subtasks: [{ id: 'subtask', title: 'Sand' }] };

    const list = parseListFile(formatList({ locked: undefined, theme: undefined, tasks: [task] }));

    expect(list).toMatchObject({ locked: false, theme: '' });
    expect(list.tasks).toEqual([
      createTask({ ...task, subtasks: task.subtasks.map(createSubtask) }),
    ]);
  });

  it.each([
    ['2027-01-09 10:15:00Z', '2027-01-09T10:15:00Z'],
    ['2027-01-09 10:15', '2027-01-09T10:15'],
    ['2027-01-09T10:15:00+0100', '2027-01-09T10:15:00+01:00'],
  ])('reads the hand-typed instant %s as %s', (dueAt, expectedDueAt) => {
    expect(parseListFile(formatTask({ dueAt })).tasks).toMatchObject([{ dueAt: expectedDueAt }]);
  });

  it('counts the characters of a title by code point', () => {
    expect(parseListFile(formatTask({ title: '🌱'.repeat(500) })).tasks).toHaveLength(1);
  });

  it('drops a __proto__ key and keeps constructor and prototype', () => {
    const fields = '"__proto__":{"repeat":"daily"},"constructor":1,"prototype":2,"title"';

    const [task] = parseListFile(formatTask({}).replace('"title"', fields)).tasks;

    expect(task?.repeat).toBeUndefined();
    expect(Object.keys(task ?? {}).slice(-3)).toEqual(['timeEntries', 'constructor', 'prototype']);
  });

  it.each([
    ['the text is empty', ' \n'],
    ['malformed or truncated', text.slice(0, 100)],
    ['Unknown format', '[]'],
    ['Unknown format', 'null'],
    ['Unsupported formatVersion: expected 1, received 7', '{"formatVersion":7}'],
    ['Invalid value: formatVersion', '{"formatVersion":"1"}'],
    ['Missing field: id', formatList({ id: undefined })],
    ['Invalid value: tasks', formatList({ tasks: {} })],
    ['Invalid value: locked', formatList({ locked: 'true' })],
    ['Missing field: tasks.0.title', formatTask({ title: undefined })],
    ['Invalid value: tasks.0.title', formatTask({ title: '' })],
    ['Invalid value: tasks.0.title', formatTask({ title: 'a'.repeat(501) })],
    [
      'Invalid value: tasks.0.notesHtml',
      formatTask({ notesHtml: 'é'.repeat(MAX_NOTES_BYTES / 2 + 1) }),
    ],
    ['Invalid value: tasks.0.dueAt', formatTask({ dueAt: '01/02/2027' })],
    ['Invalid value: tasks.0.dueAt', formatTask({ dueAt: '2027-02-30' })],
    ['Invalid value: tasks.0.dueAt', formatTask({ dueAt: '2027-02-30T10:00:00Z' })],
    ['Invalid value: tasks.0.order', formatTask({ order: 0.5 })],
    ['Invalid value: tasks.0.repeat', formatTask({ repeat: 'hourly' })],
    ['Duplicate id: tasks.1.id', formatList({ tasks: Array(2).fill(createTask()) })],
    [
      'Duplicate id: tasks.0.subtasks.1.id',
      formatTask({ subtasks: Array(2).fill(createSubtask()) }),
    ],
    ['at most 50000 tasks', formatList({ tasks: Array(MAX_TASK_COUNT + 1).fill(0) })],
    ['at most 32 MB', 'x'.repeat(MAX_LIST_BYTES + 1)],
  ])('throws "%s" (case %#)', (expectedMessage, invalidText) => {
    expect(() => parseListFile(invalidText)).toThrow(expectedMessage);
  });
});

describe('serializeListFile', () => {
  it('writes the same text whatever the key order in memory', () => {
    const text = readFixture('Required.sheaf');
    const reverseKeys = (_key: string, value: unknown) =>
      typeof value === 'object' && value !== null && !Array.isArray(value)
        ? Object.fromEntries(Object.entries(value).reverse())
        : value;

    expect(serializeListFile(JSON.parse(text, reverseKeys))).toBe(text);
  });
});

describe('assertValidEdit', () => {
  it.each([
    ['the same task', <Task>(task: Task) => task],
    ['another task with its id', <Task>(task: Task) => ({ ...task, title: 'Other' })],
  ])('refuses to add %s to a list that holds a task', (_name, copyTask) => {
    const task = createTask();
    const list = createList({ tasks: [task, copyTask(task)] });

    expect(() => assertValidEdit([task], list)).toThrow('Duplicate id');
  });

  it('accepts edits up to the byte limit and refuses the next', () => {
    const createLargeTask = () => createTask({ notesHtml: 'a'.repeat(MAX_NOTES_BYTES) });
    const list = createList({ tasks: Array.from({ length: 163 }, createLargeTask) });
    assertValidEdit([], list);

    const largerList = { ...list, tasks: [...list.tasks, createLargeTask()] };

    expect(() => assertValidEdit(list.tasks, largerList)).toThrow('at most 32 MB');
  });
});
