import type { ImportError } from '@Domain/import/importError';
import { BYTES_PER_KILOBYTE, MAX_NOTES_BYTES, MAX_TASK_COUNT } from '@Domain/limits';
import { getText } from './getText';

export function describeImportError({ code, details }: ImportError): string {
  return getText(`importing.errors.${code}`, {
    ...details,
    maxCount: MAX_TASK_COUNT.toLocaleString('en'),
    maxKilobytes: MAX_NOTES_BYTES / BYTES_PER_KILOBYTE,
  });
}
