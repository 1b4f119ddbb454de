import { TRACKER_COLLECTIONS } from '@Persistence/Archive/archiveFormat';
import { createArchiveWriter } from '@Persistence/Archive/archiveWriter';
import type { ProgressListener } from '../libraryStore';
import type { DataStores } from './archiveDependencies';

export interface ExportSummary {
  listCount: number;
  countdownCount: number;
  habitCount: number;
  /** The lists that are not downloaded, and so not in the export. */
  skippedNames: string[];
}

/** Zips the current content of every list, including unsaved edits, with countdowns and habits. */
export async function buildExport(
  stores: DataStores,
  onProgress: ProgressListener,
): Promise<{ zipBytes: Uint8Array; summary: ExportSummary }> {
  const { library, documents, countdowns, habits } = stores;
  const { directoryPaths, entries } = library.getState();
  const exportedEntries = entries.filter(({ status }) => status !== 'notDownloaded');
  const skippedEntries = entries.filter(({ status }) => status === 'notDownloaded');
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
  onProgress(exportedEntries.length, exportedEntries.length);

  return {
    zipBytes: writer.finishArchive(),
    summary: {
      listCount: exportedEntries.length,
      countdownCount: countdowns.getState().countdowns.length,
      habitCount: habits.getState().habits.length,
      skippedNames: skippedEntries.map(({ name }) => name),
    },
  };
}
