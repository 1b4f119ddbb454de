export const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

export const MAX_LIST_BYTES = 32 * BYTES_PER_MEGABYTE;
export const MAX_TASK_COUNT = 50_000;
export const MAX_NOTES_BYTES = 200 * BYTES_PER_KILOBYTE;
export const MAX_DIRECTORY_DEPTH = 16;
export const MAX_ARCHIVE_BYTES = 256 * BYTES_PER_MEGABYTE;

/** The most UTF-8 bytes that one UTF-16 code unit encodes to. */
export const MAX_BYTES_PER_CODE_UNIT = 3;

/** A limit on a whole location. The limits on one list are reported by `ListFileError`. */
export class LimitError extends Error {
  constructor(readonly limit: 'directoryDepth' | 'archiveBytes') {
    super(`Limit exceeded: limit=${limit}`);
    this.name = 'LimitError';
  }
}

/** Compares the UTF-8 size of `text` with `maxBytes`, encoding only when its length cannot decide. */
export function exceedsByteLimit(text: string, maxBytes: number): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= maxBytes) return false;
  return text.length > maxBytes || new TextEncoder().encode(text).length > maxBytes;
}

export function assertDirectoryDepth(depth: number): void {
  if (depth > MAX_DIRECTORY_DEPTH) throw new LimitError('directoryDepth');
}

export function isNotesTooLong(notesHtml: string): boolean {
  return exceedsByteLimit(notesHtml, MAX_NOTES_BYTES);
}
