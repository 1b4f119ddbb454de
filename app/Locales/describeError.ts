import { ArchiveError } from '@Domain/archiveError';
import { ImportError } from '@Domain/import/importError';
import {
  BYTES_PER_KILOBYTE,
  BYTES_PER_MEGABYTE,
  LimitError,
  MAX_ARCHIVE_BYTES,
  MAX_DIRECTORY_DEPTH,
  MAX_LIST_BYTES,
  MAX_NOTES_BYTES,
  MAX_TASK_COUNT,
} from '@Domain/limits';
import { type FieldPath, ListFileError, type ListFileProblem } from '@Domain/listFileError';
import { MAX_TITLE_LENGTH } from '@Domain/title';
import { FileTooLargeError } from '@Services/FileExchange/fileExchange';
import { FileStoreError } from '@Services/Storage/fileStore';
import { describeImportError } from './describeImportError';
import { getText } from './getText';

function describeField(fieldPath: FieldPath): string {
  const name = String(fieldPath.at(-1));
  const [listField, taskIndex, taskField, subtaskIndex] = fieldPath;
  if (listField !== 'tasks' || typeof fieldPath.at(-1) === 'number' || taskIndex === undefined) {
    return getText('errors.field.ofFile', { name: fieldPath.join('.') });
  }
  const taskNumber = Number(taskIndex) + 1;
  if (taskField !== 'subtasks' || subtaskIndex === undefined) {
    return getText('errors.field.ofTask', { name, taskNumber });
  }
  const subtaskNumber = Number(subtaskIndex) + 1;
  return getText('errors.field.ofSubtask', { name, taskNumber, subtaskNumber });
}

function describeInvalidField(fieldPath: FieldPath): string {
  const field = describeField(fieldPath);
  switch (fieldPath.at(-1)) {
    case 'title':
      return getText('errors.file.invalidTitle', { field, maxLength: MAX_TITLE_LENGTH });
    case 'notesHtml':
      return getText('errors.file.invalidNotes', {
        field,
        maxKilobytes: MAX_NOTES_BYTES / BYTES_PER_KILOBYTE,
      });
    case 'createdAt':
    case 'updatedAt':
    case 'doneAt':
    case 'dueAt':
    case 'startedAt':
      return getText('errors.file.invalidInstant', { field });
    default:
      return getText('errors.file.invalidField', { field });
  }
}

function describeProblem(problem: ListFileProblem): string {
  switch (problem.kind) {
    case 'unsupportedVersion':
      return getText('errors.file.unsupportedVersion', { formatVersion: problem.formatVersion });
    case 'invalidField':
      return describeInvalidField(problem.fieldPath);
    case 'missingField':
    case 'duplicateId':
      return getText(`errors.file.${problem.kind}`, { field: describeField(problem.fieldPath) });
    case 'tooLarge':
      return getText('errors.file.tooLarge', { maxMegabytes: MAX_LIST_BYTES / BYTES_PER_MEGABYTE });
    case 'tooManyTasks':
      return getText('errors.file.tooManyTasks', { maxCount: MAX_TASK_COUNT.toLocaleString('en') });
    default:
      return getText(`errors.file.${problem.kind}`);
  }
}

/** Returns the cause of `error` as one sentence for the user. */
export function describeError(error: unknown): string {
  if (error instanceof ListFileError) return describeProblem(error.problem);
  if (error instanceof FileStoreError) return getText(`errors.fileStore.${error.code}`);
  if (error instanceof ImportError) return describeImportError(error);
  if (error instanceof FileTooLargeError) {
    return getText('errors.fileTooLarge', { maxMegabytes: error.maxBytes / BYTES_PER_MEGABYTE });
  }
  if (error instanceof ArchiveError) {
    return getText(`archive.errors.${error.code}`, { entryName: error.entryName });
  }
  if (error instanceof LimitError) {
    return getText(`errors.limit.${error.limit}`, {
      maxDepth: MAX_DIRECTORY_DEPTH,
      maxMegabytes: MAX_ARCHIVE_BYTES / BYTES_PER_MEGABYTE,
    });
  }
  return getText('errors.unexpected');
}
