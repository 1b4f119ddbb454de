export type ImportErrorCode =
  | 'unsupportedType'
  | 'notUtf8'
  | 'noTasks'
  | 'tooManyTasks'
  | 'notesTooLong'
  | 'unknownCsv'
  | 'missingColumn'
  | 'duplicateColumn'
  | 'invalidQuotes'
  | 'invalidCellCount'
  | 'invalidDate'
  | 'invalidInstant'
  | 'invalidTimeZone'
  | 'invalidStatus'
  | 'invalidBoolean'
  | 'ambiguousParent';

interface ImportErrorDetails {
  /** One-based. */
  lineNumber?: number;
  value?: string;
}

export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly details: ImportErrorDetails = {},
  ) {
    super(`Import rejected: code=${code}, details=${JSON.stringify(details)}`);
    this.name = 'ImportError';
  }
}
