import { BYTES_PER_MEGABYTE, MAX_LIST_BYTES, MAX_TASK_COUNT } from './limits';
import { LIST_FORMAT_VERSION } from './list';

/** The keys and array indexes from the root of a file to one value. */
export type FieldPath = (string | number)[];

export type ListFileProblem =
  | { kind: 'empty' }
  | { kind: 'invalidJson' }
  | { kind: 'unknownFormat' }
  | { kind: 'unsupportedVersion'; formatVersion: number }
  | { kind: 'missingField'; fieldPath: FieldPath }
  | { kind: 'invalidField'; fieldPath: FieldPath }
  | { kind: 'duplicateId'; fieldPath: FieldPath }
  | { kind: 'tooLarge' }
  | { kind: 'tooManyTasks' };

/** Content that is not a valid Sheaf file. `problem` never holds text from the list. */
export class ListFileError extends Error {
  constructor(
    readonly problem: ListFileProblem,
    options?: ErrorOptions,
  ) {
    super(formatProblem(problem), options);
    this.name = 'ListFileError';
  }
}

export function isTooLargeError(error: unknown): boolean {
  return error instanceof ListFileError && error.problem.kind === 'tooLarge';
}

function formatProblem(problem: ListFileProblem): string {
  switch (problem.kind) {
    case 'empty':
      return 'Invalid JSON: the text is empty';
    case 'invalidJson':
      return 'Invalid JSON: the text is malformed or truncated';
    case 'unknownFormat':
      return 'Unknown format: expected an object with a formatVersion';
    case 'unsupportedVersion':
      return `Unsupported formatVersion: expected ${LIST_FORMAT_VERSION}, received ${problem.formatVersion}`;
    case 'missingField':
      return `Missing field: ${problem.fieldPath.join('.')}`;
    case 'invalidField':
      return `Invalid value: ${problem.fieldPath.join('.')}`;
    case 'duplicateId':
      return `Duplicate id: ${problem.fieldPath.join('.')}`;
    case 'tooLarge':
      return `Size limit exceeded: expected at most ${MAX_LIST_BYTES / BYTES_PER_MEGABYTE} MB`;
    case 'tooManyTasks':
      return `Task limit exceeded: expected at most ${MAX_TASK_COUNT} tasks`;
  }
}
