import { LimitError, MAX_ARCHIVE_BYTES } from '@Domain/limits';
import { LIST_FORMAT_VERSION } from '@Domain/list';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import {
  type ArchivedFile,
  getTrackerFileName,
  LISTS_PREFIX,
  type Manifest,
  MANIFEST_NAME,
  type TrackerCollection,
} from './archiveFormat';

/** Compresses each file as it is added, so that no single call blocks for the whole export. */
interface ArchiveWriter {
  addDirectory: (path: string) => void;
  addListFile: (file: ArchivedFile) => void;
  addTrackerFile: (collection: TrackerCollection, bytes: Uint8Array) => void;
  addQuarantinedFile: (file: ArchivedFile) => void;
  /** Adds the manifest and returns the zip. */
  finishArchive: () => Uint8Array;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The writer throws a `LimitError` once the content exceeds what `readArchive` accepts. */
export function createArchiveWriter(): ArchiveWriter {
  const chunks: Uint8Array[] = [];
  const entryNames: string[] = [];
  let unpackedByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  function addEntry(name: string, bytes: Uint8Array): void {
    unpackedByteCount += bytes.length;
    if (unpackedByteCount > MAX_ARCHIVE_BYTES) throw new LimitError('archiveBytes');
    const entry = bytes.length === 0 ? new ZipPassThrough(name) : new ZipDeflate(name);
    zip.add(entry);
    entry.push(bytes, true);
    entryNames.push(name);
  }

  return {
    addDirectory: (path) => addEntry(`${LISTS_PREFIX}${path}/`, new Uint8Array()),
    addListFile: ({ path, bytes }) => addEntry(`${LISTS_PREFIX}${path}`, bytes),
    addTrackerFile: (collection, bytes) => addEntry(getTrackerFileName(collection), bytes),
    addQuarantinedFile: ({ path, bytes }) => addEntry(path, bytes),
    finishArchive: () => {
      const manifest: Manifest = { formatVersion: LIST_FORMAT_VERSION, entryNames };
      addEntry(MANIFEST_NAME, strToU8(`${JSON.stringify(manifest, null, 2)}\n`));
      zip.end();
      return concatenateChunks(chunks);
    },
  };
}
