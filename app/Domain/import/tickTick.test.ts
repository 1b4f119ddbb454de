import { unparse } from 'papaparse';
import { ImportError } from './importError';
import { parseImportFile } from './parseImportFile';
import type { TickTickColumn } from './tickTickRows';

function importRows(...overrides: Partial<Record<TickTickColumn, string>>[]) {
  const rows = overrides.map((row) => ({
    'List Name': 'Home',
    Title: 'Paint',
    Status: '0',
    ...row,
  }));
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return parseImportFile('backup.csv', unparse(rows, { columns }));
}

it('creates one list for each name and directory', () => {
  const lists = importRows({}, { 'Folder Name': 'Old' }, { Title: 'Sand' });

  expect(lists).toMatchObject([
    { name: 'Home', directoryName: null, tasks: [{ title: 'Paint' }, { title: 'Sand' }] },
    { name: 'Home', directoryName: 'Old', tasks: [{ title: 'Paint' }] },
  ]);
});

it('treats names that differ in case or Unicode form as one list', () => {
  expect(importRows({ 'List Name': 'Café' }, { 'List Name': 'CAFE\u0301' })).toHaveLength(1);
});

it.each([
  [{ Status: '0' }, { done: false }],
  [{ Status: '1' }, { done: true }],
  [{ Status: '-1' }, { done: true }],
  [
    { Status: '2', 'Completed Time': '2027-01-05T10:00:00+0000' },
    { done: true, doneAt: '2027-01-05T10:00:00.000Z' },
  ],
  [{ Content: 'Use <matt>\nTwo coats' }, { notesHtml: '<p>Use &lt;matt&gt;</p><p>Two coats</p>' }],
  [{ Title: '', Content: 'An idea' }, { title: 'An idea' }],
  [{ 'Due Date': '2027-01-10T08:30:00+0000' }, { dueAt: '2027-01-10T08:30:00.000Z' }],
])('reads %j', (row, expectedTask) => {
  expect(importRows(row)[0].tasks).toMatchObject([expectedTask]);
});

it.each([
  ['2027-01-09T23:00:00+0000', 'Europe/Berlin'],
  ['2027-01-09T11:00:00+0000', 'Pacific/Auckland'],
  ['2027-01-10T11:00:00+0000', 'Pacific/Pago_Pago'],
  ['2027-01-10T00:00:00+0000', 'America/Los_Angeles'],
  ['2027-01-10', ''],
])('puts the all-day date %s in "%s" on 10 January', (dueDate, Timezone) => {
  const [list] = importRows({ 'Due Date': dueDate, 'Is All Day': 'TRUE', Timezone });

  expect(list.tasks[0].dueAt).toBe('2027-01-10');
});

it.each([
  ['one day', '2027-01-09T23:00:00+0000', '2027-01-09T23:00:00+0000'],
  ['several days', '2027-01-07T23:00:00+0000', '2027-01-10T23:00:00+0000'],
])('makes an all-day task of %s due on its last day', (_title, startDate, dueDate) => {
  const [list] = importRows({
    'Start Date': startDate,
    'Due Date': dueDate,
    'Is All Day': 'true',
    Timezone: 'Europe/Berlin',
  });

  expect(list.tasks[0].dueAt).toBe('2027-01-10');
});

it.each([
  ['RRULE:FREQ=DAILY;INTERVAL=1', 'daily'],
  ['FREQ=WEEKLY;INTERVAL=1;BYDAY=MO,TU,WE,TH,FR', 'weekdays'],
  ['FREQ=WEEKLY;WKST=MO;BYDAY=SU', 'weekly'],
  ['FREQ=MONTHLY;BYMONTHDAY=10', 'monthly'],
  ['FREQ=YEARLY;BYMONTHDAY=10;BYMONTH=1', 'yearly'],
  ['FREQ=DAILY;INTERVAL=10', undefined],
  ['FREQ=WEEKLY;COUNT=3', undefined],
])('reads the rule %s as %s', (Repeat, expectedRepeat) => {
  expect(importRows({ 'Due Date': '2027-01-10', Repeat })[0].tasks[0].repeat).toBe(expectedRepeat);
});

it('splits a checklist into notes and subtasks', () => {
  const [list] = importRows({ 'Is Check list': 'Y', Content: 'Hall\r▫Tape\r▪Brush' });

  expect(list.tasks[0]).toMatchObject({
    notesHtml: '<p>Hall</p>',
    subtasks: [
      { title: 'Tape', done: false },
      { title: 'Brush', done: true },
    ],
  });
});

it('makes descendants at any depth and in any row order subtasks', () => {
  const [list] = importRows(
    { Title: 'Tape', taskId: '3', parentId: '2' },
    { Title: 'Shop', taskId: '2', parentId: '1' },
    { taskId: '1' },
  );

  expect(list.tasks).toMatchObject([{ subtasks: [{ title: 'Shop' }, { title: 'Tape' }] }]);
});

it('keeps a row whose parent is not in the backup as a task', () => {
  expect(importRows({ taskId: '2', parentId: '1' })[0].tasks).toMatchObject([{ title: 'Paint' }]);
});

it.each([
  [{ Tags: 'diy' }, 'tags'],
  [{ Priority: '5' }, 'priority'],
  [{ Reminder: 'PT0S' }, 'reminder'],
  [{ 'Column Name': 'Doing' }, 'section'],
  [{ Repeat: 'FREQ=HOURLY' }, 'repeat'],
  [{ 'Start Date': '2027-01-01' }, 'startDate'],
  [{ 'Due Date': '2027-01-10', parentId: '1' }, 'subtaskDate'],
])('reports %j as left out', (row, expectedOmission) => {
  expect(importRows({ taskId: '1' }, row)[0].omissions).toEqual([expectedOmission]);
});

it.each([
  [{ 'Due Date': '01/02/2027' }, 'invalidInstant', '01/02/2027'],
  [{ 'Due Date': '2027-01-09 23:00' }, 'invalidInstant', '2027-01-09 23:00'],
  [{ 'Due Date': '2027-01-09T23:00:00+0000', 'Is All Day': 'true' }, 'invalidTimeZone', ''],
  [{ 'Due Date': '2027-01-09T23:00:00+0000', 'Is All Day': 'WAHR' }, 'invalidBoolean', 'WAHR'],
  [{ Status: 'maybe' }, 'invalidStatus', 'maybe'],
  [{ taskId: '7', parentId: '7' }, 'ambiguousParent', '7'],
] as const)('rejects %j with its line, counting line breaks inside cells', (row, code, value) => {
  expect(() => importRows({ Content: 'Two\nlines' }, row)).toThrow(
    new ImportError(code, { lineNumber: 4, value }),
  );
});

it('rejects a parent id that two rows have', () => {
  expect(() => importRows({ taskId: '1' }, { taskId: '1' }, { parentId: '1' })).toThrow(
    new ImportError('ambiguousParent', { lineNumber: 4, value: '1' }),
  );
});
