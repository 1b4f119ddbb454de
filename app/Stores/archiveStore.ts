import { MAX_ARCHIVE_BYTES } from '@Domain/limits';
import { toLockableContent } from '@Domain/listLock';
import { getText } from '@Locales/getText';
import { type ArchiveContent, readArchive } from '@Persistence/Archive/readArchive';
import type { ExternalFile, FileExchange } from '@Services/FileExchange/fileExchange';
import { createStore } from 'zustand/vanilla';
import type { DataStores } from './Archive/archiveDependencies';
import { buildExport, type ExportSummary } from './Archive/buildExport';
import { restoreArchive, type RestoreSummary } from './Archive/restoreArchive';
import type { ClockStore } from './clockStore';
import type { LockStore } from './lockStore';
import { runAuthorized } from './runAuthorized';
import type { ReadableStore } from './store';

export type ArchiveOperation = 'export' | 'restore';

type ArchiveJob =
  | { status: 'running'; completedCount: number; totalCount: number }
  | { status: 'failed'; error: unknown }
  | { status: 'exported'; summary: ExportSummary }
  | { status: 'restored'; summary: RestoreSummary };

interface ArchiveState {
  /** The operation that `job` belongs to. */
  operation: ArchiveOperation;
  job: ArchiveJob | null;
}

/** One operation runs at a time. Neither rejects: the outcome is in `job`. */
export interface ArchiveStore extends ReadableStore<ArchiveState> {
  /** Builds the export and shows the system share sheet. */
  exportData: () => Promise<void>;
  /** Shows the document picker and restores the picked export. */
  restoreData: () => Promise<void>;
  dismissJob: () => void;
}

interface Dependencies extends DataStores {
  fileExchange: FileExchange;
  clock: ClockStore;
  lock: LockStore;
}

async function readPickedArchive(file: ExternalFile): Promise<ArchiveContent> {
  try {
    return readArchive(await file.readBytes());
  } finally {
    await file.deleteTemporaryCopy();
  }
}

export function createArchiveStore(dependencies: Dependencies): ArchiveStore {
  const { fileExchange, clock, lock, library, documents } = dependencies;
  const store = createStore<ArchiveState>(() => ({ operation: 'export', job: null }));
  let isBusy = false;

  function reportProgress(completedCount: number, totalCount: number): void {
    store.setState({ job: { status: 'running', completedCount, totalCount } });
  }

  async function synchronizeLibrary(): Promise<void> {
    await documents.flushPendingWrites();
    await library.refreshLibrary();
  }

  async function exportData(): Promise<ArchiveJob | null> {
    reportProgress(0, 0);
    await synchronizeLibrary();
    return runAuthorized(lock, library.getState().entries.map(toLockableContent), async () => {
      const { zipBytes, summary } = await buildExport(dependencies, reportProgress);
      const name = getText('archive.fileName', { date: clock.getState().today });
      await fileExchange.shareFile({ name, mimeType: 'application/zip', content: zipBytes });
      return { status: 'exported', summary };
    });
  }

  async function restoreData(): Promise<ArchiveJob | null> {
    const file = await fileExchange.pickFile(MAX_ARCHIVE_BYTES);
    if (file === null) return null;
    reportProgress(0, 0);
    const archive = await readPickedArchive(file);
    await synchronizeLibrary();
    const readableLists = archive.lists.flatMap(({ list }) => list ?? []);
    return runAuthorized(lock, readableLists, async () => ({
      status: 'restored',
      summary: await restoreArchive(dependencies, archive, reportProgress),
    }));
  }

  async function runOperation(
    operation: ArchiveOperation,
    runJob: () => Promise<ArchiveJob | null>,
  ): Promise<void> {
    if (isBusy) return;
    isBusy = true;
    store.setState({ operation, job: null });
    const job = await runJob().catch((error: unknown): ArchiveJob => ({ status: 'failed', error }));
    isBusy = false;
    store.setState({ job });
  }

  return {
    ...store,
    exportData: () => runOperation('export', exportData),
    restoreData: () => runOperation('restore', restoreData),
    dismissJob: () => store.setState({ job: null }),
  };
}
