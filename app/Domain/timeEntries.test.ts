import { createSubtask, createTask } from '../../tests/support/listFixtures';
import { createTimeEntry } from '../../tests/support/timerFixtures';
import { addTimeEntry, getTaskSeconds, listTimeEntries, removeTimeEntry } from './timeEntries';

const taskEntry = createTimeEntry({ startedAt: '2027-01-07T10:00:00.000Z', seconds: 60 });
const subtaskEntry = createTimeEntry({ startedAt: '2027-01-08T10:00:00.000Z', seconds: 120 });
const newEntry = createTimeEntry({ startedAt: '2027-01-09T10:00:00.000Z', seconds: 30 });
const subtask = createSubtask({ timeEntries: [subtaskEntry] });
const task = createTask({ timeEntries: [taskEntry], subtasks: [subtask] });

it('totals the task and its subtasks', () => {
  expect(getTaskSeconds(task)).toBe(180);
});

it('lists entries newest first, each with its subtask', () => {
  expect(listTimeEntries(task)).toEqual([
    { entry: subtaskEntry, subtask },
    { entry: taskEntry, subtask: null },
  ]);
});

it('adds an entry to a subtask', () => {
  const { subtasks } = addTimeEntry(task, subtask.id, newEntry);

  expect(subtasks[0].timeEntries).toEqual([subtaskEntry, newEntry]);
});

it('adds the entry to the task when the subtask no longer exists', () => {
  expect(addTimeEntry(task, 'deleted', newEntry).timeEntries).toEqual([taskEntry, newEntry]);
});

it('ignores an entry whose startedAt is already recorded', () => {
  expect(addTimeEntry(task, null, { ...taskEntry, seconds: 999 })).toBe(task);
});

it('removes only the entry with the given startedAt', () => {
  expect(getTaskSeconds(removeTimeEntry(task, subtask.id, subtaskEntry.startedAt))).toBe(60);
});
