import { createList, createTask } from '../../tests/support/listFixtures';
import { summarizeChanges } from './listChanges';

const task = createTask();
const baseList = createList({ tasks: [task] });
const updatedAt = '2027-01-09T10:15:00.000Z';
const NO_CHANGES = { addedCount: 0, doneCount: 0, renamedCount: 0, deletedCount: 0, otherCount: 0 };

it.each([
  ['only a new updatedAt', {}, {}],
  ['a replaced task', { tasks: [createTask()] }, { addedCount: 1, deletedCount: 1 }],
  [
    'a completed and renamed task',
    { tasks: [{ ...task, done: true, title: 'New' }] },
    { doneCount: 1 },
  ],
  ['a renamed task', { tasks: [{ ...task, title: 'New' }] }, { renamedCount: 1 }],
  ['a new flag', { tasks: [{ ...task, urgent: true }] }, { otherCount: 1 }],
  ['a new theme', { theme: 'rose' }, { otherCount: 1 }],
])('counts %s', (_name, edit, expectedCounts) => {
  expect(summarizeChanges(baseList, { ...baseList, ...edit, updatedAt })).toEqual({
    ...NO_CHANGES,
    ...expectedCounts,
    updatedAt,
  });
});
