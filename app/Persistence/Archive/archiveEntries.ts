import { ArchiveError } from '@Domain/archiveError';
import { parseFields, parseVersionedJson } from '@Domain/jsonFile';
import { LimitError, MAX_ARCHIVE_BYTES } from '@Domain/limits';
import { getBaseName } from '@Domain/path';
import { strFromU8 } from 'fflate';
import { type Manifest, MANIFEST_NAME, ManifestSchema } from './archiveFormat';
import { listZipEntries, unpackZipEntries, type ZipEntry } from './zipEntries';

const SYSTEM_METADATA_NAME = /(^|\/)(\.|__MACOSX\/|Thumbs\.db$|desktop\.ini$)/;
const REPLACEMENT_CHARACTER = '\uFFFD';
const NON_ASCII_SEQUENCE = /[^ -~]+/g;

function findManifestEntry(entries: ZipEntry[]): ZipEntry {
  const [entry, secondEntry] = entries.filter(({ name }) => getBaseName(name) === MANIFEST_NAME);
  if (!entry) throw new ArchiveError('missingManifest');
  if (secondEntry) throw new ArchiveError('multipleManifests', secondEntry.name);
  return entry;
}

function readManifest(zipBytes: Uint8Array, entry: ZipEntry): Manifest {
  const getBytes = unpackZipEntries(zipBytes, [entry]);
  try {
    return parseFields(ManifestSchema, parseVersionedJson(strFromU8(getBytes(entry))));
  } catch (error) {
    throw new ArchiveError('invalidManifest', entry.name, { cause: error });
  }
}

function maskNonAscii(name: string): string {
  return name.normalize('NFC').replace(NON_ASCII_SEQUENCE, REPLACEMENT_CHARACTER);
}

/**
 * Windows can write names in a code page that the zip does not identify. Their ASCII characters
 * survive, so each is matched with the one exported name that has the same ASCII characters.
 */
function repairEntryNames(entries: ZipEntry[], { entryNames }: Manifest): ZipEntry[] {
  const namesByMask = new Map<string, string | null>();
  for (const name of entryNames) {
    const mask = maskNonAscii(name);
    namesByMask.set(mask, namesByMask.has(mask) ? null : name);
  }
  return entries.map((entry) => {
    if (!entry.name.includes(REPLACEMENT_CHARACTER)) return entry;
    const name = namesByMask.get(maskNonAscii(entry.name));
    if (!name) throw new ArchiveError('undecodablePath', entry.name);
    return { ...entry, name };
  });
}

/**
 * Lists the entries under the names that they had when exported, also after the export was
 * unpacked and zipped again. Unpacks only the manifest.
 */
export function listArchiveEntries(zipBytes: Uint8Array): ZipEntry[] {
  const entries = listZipEntries(zipBytes).filter(({ name }) => !SYSTEM_METADATA_NAME.test(name));
  const manifestEntry = findManifestEntry(entries);
  const unpackedByteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  if (unpackedByteCount > MAX_ARCHIVE_BYTES) throw new LimitError('archiveBytes');

  const rootPrefix = manifestEntry.name.slice(0, -MANIFEST_NAME.length);
  const exportedEntries = entries
    .filter(({ name }) => name.startsWith(rootPrefix))
    .map((entry) => ({ ...entry, name: entry.name.slice(rootPrefix.length) }));
  return repairEntryNames(exportedEntries, readManifest(zipBytes, manifestEntry));
}
