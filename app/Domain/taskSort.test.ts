import { createTask, createTasks } from '../../tests/support/listFixtures';
import { buildDueAt } from './dueAt';
import type { Task } from './list';
import { compareByLatestDone, TASK_COMPARATORS, type TaskComparator } from './taskSort';

function sortTitles(tasks: Task[], compare: TaskComparator) {
  return tasks.sort(compare).map((task) => task.title);
}

it('sorts titles regardless of case and accents', () => {
  const tasks = createTasks(['Zinc', 'éclair', 'apple']);

  expect(sortTitles(tasks, TASK_COMPARATORS.title)).toEqual(['apple', 'éclair', 'Zinc']);
});

it('sorts numbers in titles by value', () => {
  const tasks = createTasks(['Chapter 10', 'Chapter 2']);

  expect(sortTitles(tasks, TASK_COMPARATORS.title)).toEqual(['Chapter 2', 'Chapter 10']);
});

it('sorts by due date, with all-day tasks after timed ones and undated tasks last', () => {
  const tasks = [
    createTask({ title: 'Undated' }),
    createTask({ title: 'Next day', dueAt: buildDueAt('2027-01-11', '00:00') }),
    createTask({ title: 'All day', dueAt: '2027-01-10' }),
    createTask({ title: 'Timed', dueAt: buildDueAt('2027-01-10', '23:59') }),
  ];
  const expectedTitles = ['Timed', 'All day', 'Next day', 'Undated'];

  expect(sortTitles(tasks, TASK_COMPARATORS.dueDate)).toEqual(expectedTitles);
});

it('sorts tasks with the same due date in manual order', () => {
  const tasks = createTasks(['First', 'Second']).reverse();

  expect(sortTitles(tasks, TASK_COMPARATORS.dueDate)).toEqual(['First', 'Second']);
});

it('sorts the most recently completed task first', () => {
  const tasks = [
    createTask({ title: 'Unknown' }),
    createTask({ title: 'Earlier', doneAt: '2027-01-08T10:00:00.000Z' }),
    createTask({ title: 'Later', doneAt: '2027-01-09T10:00:00.000Z' }),
  ];

  expect(sortTitles(tasks, compareByLatestDone)).toEqual(['Later', 'Earlier', 'Unknown']);
});
