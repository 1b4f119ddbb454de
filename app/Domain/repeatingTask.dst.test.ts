import { createList, createTask } from '../../tests/support/listFixtures';
import { INITIAL_TIME_ZONE, setTimeZone } from '../../tests/support/setTimeZone';
import { buildDueAt, getDueTime } from './dueAt';
import type { Task } from './list';
import { parseListFile, serializeListFile } from './listFile';
import { completeTask, setTaskDueAt } from './repeatingTask';

// New York skips from 02:00 to 03:00 on 14 March 2027.
beforeAll(() => setTimeZone('America/New_York'));
afterAll(() => setTimeZone(INITIAL_TIME_ZONE));

function readNextOccurrence(task: Task) {
  const list = completeTask(createList({ tasks: [task] }), task.id, new Date(task.dueAt));
  return parseListFile(serializeListFile(list)).tasks[0];
}

function createShiftedOccurrence() {
  return readNextOccurrence(
    createTask({ dueAt: buildDueAt('2027-03-13', '02:30'), repeat: 'daily' }),
  );
}

it('moves an occurrence forward when DST skips its time', () => {
  expect(getDueTime(createShiftedOccurrence().dueAt)).toBe('03:30');
});

it('returns to the original time on the following occurrence', () => {
  expect(getDueTime(readNextOccurrence(createShiftedOccurrence()).dueAt)).toBe('02:30');
});

it('repeats at a time that the user sets on the shifted occurrence', () => {
  const task = setTaskDueAt(createShiftedOccurrence(), buildDueAt('2027-03-14', '08:00'));

  expect(getDueTime(readNextOccurrence(task).dueAt)).toBe('08:00');
});
