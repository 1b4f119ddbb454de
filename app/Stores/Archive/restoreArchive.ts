import { foldName, getListFileStem, toSafeName } from '@Domain/fileName';
import { joinPath, ROOT_PATH, splitPath } from '@Domain/path';
import type { TrackerCollection } from '@Persistence/Archive/archiveFormat';
import type { ArchiveContent } from '@Persistence/Archive/readArchive';
import { planRestore } from '@Persistence/Archive/restorePlan';
import { FileStoreError } from '@Services/Storage/fileStore';
import { strFromU8 } from 'fflate';
import type { LibraryStore, ProgressListener } from '../libraryStore';
import type { DataStores } from './archiveDependencies';

export interface RestoreCounts {
  addedCount: number;
  /** Lists that differ from the existing ones, and were added beside them. */
  copiedCount?: number;
  /** Countdowns or habits whose history was united with that of the existing ones. */
  mergedCount?: number;
  skippedCount: number;
}

type TrackerOutcome = { collection: TrackerCollection } & (
  { counts: RestoreCounts } | { error: unknown }
);

export interface RestoreSummary {
  listCounts: RestoreCounts;
  oversizedNames: string[];
  trackerOutcomes: TrackerOutcome[];
}

async function createMissingDirectories(library: LibraryStore, paths: string[]): Promise<void> {
  const { directoryPaths } = library.getState();
  const pathsByFoldedPath = new Map(directoryPaths.map((path) => [foldName(path), path]));
  for (const archivedPath of paths) {
    let path = ROOT_PATH;
    for (const name of splitPath(archivedPath)) {
      const foldedPath = foldName(joinPath(path, toSafeName(name)));
      path =
        pathsByFoldedPath.get(foldName(joinPath(path, name))) ??
        pathsByFoldedPath.get(foldedPath) ??
        (await library.createDirectory(path, name));
      pathsByFoldedPath.set(foldedPath, path);
    }
  }
}

/** A failure is part of the outcome, so that one unreadable file does not block the others. */
async function restoreTrackerFile(
  stores: DataStores,
  collection: TrackerCollection,
  bytes: Uint8Array,
): Promise<TrackerOutcome> {
  try {
    return { collection, counts: await stores[collection].restoreFile(strFromU8(bytes)) };
  } catch (error) {
    return { collection, error };
  }
}

/** Adds what `archive` holds to the current location and trackers. Overwrites nothing. */
export async function restoreArchive(
  stores: DataStores,
  archive: ArchiveContent,
  onProgress: ProgressListener,
): Promise<RestoreSummary> {
  const { library, documents } = stores;
  const { status, entries } = library.getState();
  if (status === 'unavailable') throw new FileStoreError('unavailable', ROOT_PATH);

  const plan = await planRestore(archive.lists, entries, documents);
  await library.addFiles([...plan.missingFiles, ...plan.copyFiles], onProgress);
  await createMissingDirectories(library, archive.directoryPaths);
  const trackerOutcomes = await Promise.all(
    archive.trackerFiles.map(({ collection, bytes }) =>
      restoreTrackerFile(stores, collection, bytes),
    ),
  );

  return {
    listCounts: {
      addedCount: plan.missingFiles.length,
      copiedCount: plan.copyFiles.length,
      skippedCount: plan.identicalCount,
    },
    oversizedNames: archive.oversizedPaths.map(getListFileStem),
    trackerOutcomes,
  };
}
