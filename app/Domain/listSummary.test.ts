import { createList, createSubtask, createTask } from '../../tests/support/listFixtures';
import type { TimeEntry } from './list';
import { countTasksDoneOn, summarizeList } from './listSummary';

const now = new Date(2027, 0, 19, 23, 50);

function createTimeEntry(day: number): TimeEntry {
  return { startedAt: new Date(2027, 0, day, 12).toISOString(), seconds: day, mode: 'stopwatch' };
}

it('counts the tasks and lists the open ones that have a due date', () => {
  const tasks = [
    createTask({ id: 'dated', title: 'Paint', dueAt: '2027-01-20', reminderMinutesBefore: 5 }),
    createTask({ dueAt: '2027-01-20', done: true }),
    createTask(),
  ];

  expect(summarizeList(createList({ tasks }), now)).toMatchObject({
    taskCount: 3,
    openTaskCount: 2,
    datedTasks: [{ id: 'dated', title: 'Paint', dueAt: '2027-01-20', reminderMinutesBefore: 5 }],
  });
});

it('counts the tasks done on the local date', () => {
  const tasks = [new Date(2027, 0, 18, 23, 59), new Date(2027, 0, 19, 0, 1)].map((doneAt) =>
    createTask({ done: true, doneAt: doneAt.toISOString() }),
  );

  expect(countTasksDoneOn(summarizeList(createList({ tasks }), now), '2027-01-19')).toBe(1);
});

it("holds the past week's time entries of tasks and subtasks", () => {
  const subtasks = [createSubtask({ timeEntries: [createTimeEntry(19)] })];
  const tasks = [createTask({ timeEntries: [5, 13].map(createTimeEntry), subtasks })];

  expect(summarizeList(createList({ tasks }), now).recentTimeEntries).toMatchObject([
    { seconds: 13 },
    { seconds: 19 },
  ]);
});

it('holds no titles or time entries of a locked list', () => {
  const tasks = [createTask({ dueAt: '2027-01-20', timeEntries: [createTimeEntry(19)] })];

  expect(summarizeList(createList({ tasks, locked: true }), now)).toMatchObject({
    datedTasks: [{ title: null }],
    recentTimeEntries: [],
  });
});
