import { buildAgendaOverview } from '@Domain/agenda';
import { buildDueAt } from '@Domain/dueAt';
import type { Task } from '@Domain/list';
import { summarizeList } from '@Domain/listSummary';
import { createList, createTask } from '../../tests/support/listFixtures';
import { describeAgenda } from './describeAgenda';

const TODAY = '2027-01-09';
const NOW = new Date(2027, 0, 9, 9, 41);

function describeTasks(...taskFields: Partial<Task>[]) {
  const list = createList({ tasks: taskFields.map((fields) => createTask(fields)) });
  return describeAgenda(buildAgendaOverview([summarizeList(list, NOW)], TODAY), TODAY);
}

it.each([
  [buildDueAt('2027-01-08', '14:00'), 'Overdue: Dentist'],
  [TODAY, 'Next: Dentist'],
  ['2027-01-10', 'Next: Dentist, Tomorrow'],
])('describes a task due at %s as "%s"', (dueAt, expectedDetail) => {
  expect(describeTasks({ title: 'Dentist', dueAt }).detail).toBe(expectedDetail);
});

it('says that nothing is due when only a later date has a task', () => {
  expect(describeTasks({ dueAt: '2027-01-10' }).headline).toBe('Nothing due today');
});

it("says that all is done once today's last task is completed", () => {
  const doneTask = { dueAt: TODAY, done: true, doneAt: NOW.toISOString() };

  expect(describeTasks(doneTask, { dueAt: '2027-01-10' }).headline).toBe('All done today');
});
