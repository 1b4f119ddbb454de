import { isTooLargeError } from '@Domain/listFileError';
import { TRACKER_COLLECTIONS } from '@Persistence/Archive/archiveFormat';
import { createArchiveWriter } from '@Persistence/Archive/archiveWriter';
import { readQuarantinedFiles } from '@Persistence/Trackers/quarantine';
import type { ProgressListener } from '../libraryStore';
import type { DataStores } from './archiveDependencies';

export interface ExportSummary {
  listCount: number;
  countdownCount: number;
  habitCount: number;
  /** The lists that are not downloaded, and so not in the export. */
  notDownloadedNames: string[];
  /** The files over the size limit, which are not in the export either. */
  oversizedNames: string[];
}

/** Zips the current content of every list, including unsaved edits, with countdowns and habits. */
export async function buildExport(
  stores: DataStores,
  onProgress: ProgressListener,
): Promise<{ zipBytes: Uint8Array; summary: ExportSummary }> {
  const { storage, library, documents, countdowns, habits } = stores;
  const { directoryPaths, entries } = library.getState();
  const exportedEntries = entries.filter(
    ({ status, error }) => status !== 'notDownloaded' && !isTooLargeError(error),
  );
  const notDownloadedEntries = entries.filter(({ status }) => status === 'notDownloaded');
  const oversizedEntries = entries.filter(({ error }) => isTooLargeError(error));
  const writer = createArchiveWriter();

  directoryPaths.forEach(writer.addDirectory);
  for (const [index, { key, path }] of exportedEntries.entries()) {
    onProgress(index, exportedEntries.length);
    writer.addListFile({ path, bytes: await documents.readListBytes(key) });
  }
  for (const collection of TRACKER_COLLECTIONS) {
    const bytes = await stores[collection].exportFile();
    if (bytes !== null) writer.addTrackerFile(collection, bytes);
  }
  (await readQuarantinedFiles(storage.privateFiles)).forEach(writer.addQuarantinedFile);
  onProgress(exportedEntries.length, exportedEntries.length);

  return {
    zipBytes: writer.finishArchive(),
    summary: {
      listCount: exportedEntries.length,
      countdownCount: countdowns.getState().countdowns.length,
      habitCount: habits.getState().habits.length,
      notDownloadedNames: notDownloadedEntries.map(({ name }) => name),
      oversizedNames: oversizedEntries.map(({ name }) => name),
    },
  };
}
