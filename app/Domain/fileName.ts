import { exceedsByteLimit } from './limits';
import { getBaseName } from './path';

export const LIST_FILE_EXTENSION = '.sheaf';

// File systems allow 255 bytes. The rest is for a counter, the extension and a sync tool's suffix.
const MAX_STEM_BYTES = 150;
const FALLBACK_STEM = 'Untitled';
const RESERVED_CHARACTERS = /[\p{Cc}\p{Cs}/\\:*?"<>|]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
// A leading dot hides a file, sync tools skip a leading tilde, and Windows drops a trailing dot.
const UNSAFE_PREFIX = /^[\s.~]+/;
const UNSAFE_SUFFIX = /[\s.]+$/;
const COUNTER_SUFFIX = / \(\d+\)$/;

function truncateStem(stem: string): string {
  const codePoints = Array.from(stem).slice(0, MAX_STEM_BYTES);
  // Apple file systems can store the decomposed form, which is the longer one.
  while (exceedsByteLimit(codePoints.join('').normalize('NFD'), MAX_STEM_BYTES)) codePoints.pop();
  return codePoints.join('');
}

/** Converts `name` to a directory name or file stem that every provider accepts. */
export function toSafeName(name: string): string {
  const stem = name.normalize('NFC').replace(RESERVED_CHARACTERS, '_').replace(UNSAFE_PREFIX, '');
  const safeStem = truncateStem(stem)
    .replace(UNSAFE_SUFFIX, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return safeStem === '' ? FALLBACK_STEM : safeStem;
}

/** Names with the same folded form collide on a volume that ignores case and Unicode form. */
export function foldName(name: string): string {
  return name.toUpperCase().toLowerCase().normalize('NFC');
}

/** Returns `stem` plus `extension`, with the lowest counter that is not in `foldedNames`. */
export function findUniqueName(
  stem: string,
  extension: string,
  foldedNames: ReadonlySet<string>,
): string {
  let name = `${stem}${extension}`;
  for (let counter = 2; foldedNames.has(foldName(name)); counter += 1) {
    name = `${stem} (${counter})${extension}`;
  }
  return name;
}

export function isListFileName(fileName: string): boolean {
  return fileName.toLowerCase().endsWith(LIST_FILE_EXTENSION);
}

export function getListFileStem(listPath: string): string {
  return getBaseName(listPath).slice(0, -LIST_FILE_EXTENSION.length);
}

/** Returns `listName` if the file name derives from it, otherwise the file's own name. */
export function getDisplayName(listPath: string, listName: string): string {
  const stem = getListFileStem(listPath).normalize('NFC');
  if (stem === listName || listName.trim() === '') return stem;
  const safeName = toSafeName(listName);
  return stem === safeName || stem.replace(COUNTER_SUFFIX, '') === safeName ? listName : stem;
}
