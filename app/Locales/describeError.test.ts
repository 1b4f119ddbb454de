import { LimitError } from '@Domain/limits';
import { ListFileError, type ListFileProblem } from '@Domain/listFileError';
import { FileStoreError } from '@Services/Storage/fileStore';
import { describeError } from './describeError';

it.each<[ListFileProblem, string]>([
  [{ kind: 'empty' }, 'The file is empty.'],
  [{ kind: 'tooLarge' }, 'A list can be at most 32 MB.'],
  [{ kind: 'tooManyTasks' }, 'A list can hold at most 50,000 tasks.'],
  [{ kind: 'missingField', fieldPath: ['createdAt'] }, '“createdAt” is missing.'],
  [
    { kind: 'invalidField', fieldPath: ['tasks', 2, 'title'] },
    '“title” of task 3 must be text of 1 to 500 characters.',
  ],
  [
    { kind: 'duplicateId', fieldPath: ['tasks', 0, 'subtasks', 1, 'id'] },
    '“id” of subtask 2 in task 1 is the same as an earlier one.',
  ],
])('describes the file problem %j', (problem, expectedText) => {
  expect(describeError(new ListFileError(problem))).toBe(expectedText);
});

it.each([
  [new FileStoreError('diskFull', 'Kitchen.sheaf'), 'There is no storage space left.'],
  [new LimitError('directoryDepth'), 'Folders can be nested at most 16 levels deep.'],
  [new TypeError('x is undefined'), 'Something unexpected went wrong. Try again.'],
])('describes %s', (error, expectedText) => {
  expect(describeError(error)).toBe(expectedText);
});
