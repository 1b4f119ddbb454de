import { createList, createTask } from '../../tests/support/listFixtures';
import { buildAgendaOverview, countTasksByAgendaDate, postponeTask } from './agenda';
import { buildDueAt } from './dueAt';
import type { Task } from './list';
import { summarizeList } from './listSummary';

const TODAY = '2027-01-09';

function summarizeTasks(tasks: Partial<Task>[]) {
  return [summarizeList(createList({ tasks: tasks.map(createTask) }), new Date(2027, 0, 9, 12))];
}

it('counts overdue tasks on today', () => {
  const dueValues = ['2027-01-02', buildDueAt(TODAY, '23:59'), buildDueAt('2027-01-10', '00:00')];

  const counts = countTasksByAgendaDate(
    summarizeTasks(dueValues.map((dueAt) => ({ dueAt }))),
    TODAY,
  );

  expect(Object.fromEntries(counts)).toEqual({ '2027-01-09': 2, '2027-01-10': 1 });
});

it('picks the earliest time of today as the next task', () => {
  const summaries = summarizeTasks([
    { title: 'Overdue', dueAt: '2027-01-02' },
    { title: 'All day', dueAt: TODAY },
    { title: 'Afternoon', dueAt: buildDueAt(TODAY, '14:00') },
  ]);

  expect(buildAgendaOverview(summaries, TODAY).nextTask.title).toBe('Afternoon');
});

it.each([
  ['2027-03-13', '2027-03-14'],
  ['2027-04-03', '2027-04-04'],
])('keeps the local time when postponing from %s across a DST change', (today, tomorrow) => {
  const task = createTask({ dueAt: buildDueAt(today, '14:00') });

  expect(postponeTask(task, today).dueAt).toBe(buildDueAt(tomorrow, '14:00'));
});

it('keeps the schedule of a repeating task when postponing one occurrence', () => {
  const task = createTask({ dueAt: '2027-01-04', repeat: 'weekly' });

  expect(postponeTask(task, TODAY)).toMatchObject({
    dueAt: '2027-01-10',
    recurrenceStartDate: '2027-01-04',
  });
});
