import { ArchiveError } from '@Domain/archiveError';
import {
  strFromU8,
  type UnzipFileFilter,
  type UnzipFileInfo,
  type Unzipped,
  unzipSync,
} from 'fflate';

const STORED_METHOD = 0;

export interface ZipEntry {
  /** The name as the zip stores it. */
  storedName: string;
  /** In NFC, separated by `/`, with no `.` or `..` segment. A directory's name ends with `/`. */
  name: string;
  /** The size once unpacked. fflate never allocates more, whatever the entry's data holds. */
  byteCount: number;
}

function unzipEntries(zipBytes: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    // macOS writes UTF-8 names without setting the flag that declares them.
    return unzipSync(zipBytes, { filter, filenameDecoder: (nameBytes) => strFromU8(nameBytes) });
  } catch (error) {
    throw new ArchiveError('invalidZip', '', { cause: error });
  }
}

function normalizeEntryName(storedName: string): string {
  // Windows PowerShell separates segments with a backslash.
  const segments = storedName.normalize('NFC').split(/[/\\]+/);
  if (segments.includes('..')) throw new ArchiveError('unsafePath', storedName);
  return segments.filter((segment) => segment !== '.').join('/');
}

/** Reads the central directory and unpacks nothing. Throws an `ArchiveError`. */
export function listZipEntries(zipBytes: Uint8Array): ZipEntry[] {
  const fileInfos: UnzipFileInfo[] = [];
  unzipEntries(zipBytes, (fileInfo) => {
    fileInfos.push(fileInfo);
    return false;
  });
  return fileInfos.map(({ name, size, originalSize, compression }) => ({
    storedName: name,
    name: normalizeEntryName(name),
    byteCount: compression === STORED_METHOD ? size : originalSize,
  }));
}

/** Unpacks `entries` in one pass, and returns the function that gets the content of each. */
export function unpackZipEntries(
  zipBytes: Uint8Array,
  entries: ZipEntry[],
): (entry: ZipEntry) => Uint8Array {
  const storedNames = new Set(entries.map((entry) => entry.storedName));
  // fflate would return only the last of two entries that have one name.
  if (storedNames.size < entries.length) throw new ArchiveError('invalidZip');
  const bytesByName = unzipEntries(zipBytes, ({ name }) => storedNames.has(name));
  return ({ storedName }) => {
    const bytes = bytesByName[storedName];
    if (!bytes) throw new Error(`Zip entry was not unpacked: storedName="${storedName}"`);
    return bytes;
  };
}
