import { toCalendarDate } from '../calendarDate';
import { ImportError } from './importError';
import { parseImportFile } from './parseImportFile';

function importText(text: string) {
  return parseImportFile('todo.txt', text)[0];
}

it.each([
  ['Feed the cat', { title: 'Feed the cat', done: false, dueAt: null }],
  ['x Feed the cat', { title: 'Feed the cat', done: true }],
  ['x 2027-01-05 2027-01-02 Feed the cat', { title: 'Feed the cat', done: true }],
  ['(B) 2027-01-02 Feed the cat +pets @home', { title: 'Feed the cat +pets @home' }],
  ['Feed due:2027-02-01 the cat', { title: 'Feed the cat', dueAt: '2027-02-01' }],
  ['Feed the cat due:2027/2/1', { title: 'Feed the cat', dueAt: '2027-02-01' }],
  ['\tx\tFeed the cat  ', { title: 'Feed the cat', done: true }],
])('reads %j', (line, expectedTask) => {
  expect(importText(line).tasks).toMatchObject([expectedTask]);
});

it.each(['x-ray at noon', 'X marks the spot', '(a) first option', 'Essay due:soon', '2027-01-02'])(
  'keeps the ordinary line "%s" whole and open',
  (title) => {
    expect(importText(title).tasks).toMatchObject([{ title, done: false }]);
  },
);

it('keeps the completion date', () => {
  const [task] = importText('x 2027-01-05 Feed the cat').tasks;

  expect(toCalendarDate(new Date(task.doneAt))).toBe('2027-01-05');
});

it('reports a priority and a creation date', () => {
  expect(importText('(A) 2027-01-02 Feed the cat').omissions).toEqual(['priority', 'creationDate']);
});

it.each(['01/02/2027', '2027-02-30'])('rejects the due date %s with its line', (value) => {
  expect(() => importText(`Shop\n\nPay due:${value}`)).toThrow(
    new ImportError('invalidDate', { lineNumber: 3, value }),
  );
});
