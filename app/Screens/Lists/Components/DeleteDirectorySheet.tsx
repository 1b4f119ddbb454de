import { ConfirmSheet } from '@Components/ConfirmSheet';
import { useStores } from '@Contexts/StoresContext';
import { toLockableContent } from '@Domain/listLock';
import { DELETED_LIST_RETENTION_DAYS } from '@Domain/listRecovery';
import { getBaseName, isWithinDirectory } from '@Domain/path';
import { getText } from '@Locales/getText';
import { runAuthorized } from '@Stores/runAuthorized';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

interface DeleteDirectorySheetProps {
  path: string;
  onClose: () => void;
}

export function DeleteDirectorySheet({ path, onClose }: DeleteDirectorySheetProps): ReactElement {
  const { library, lock, messages } = useStores();
  const name = getBaseName(path);
  const deletableEntries = useStore(library, (state) => state.entries).filter(
    (entry) => isWithinDirectory(entry.path, path) && entry.status !== 'notDownloaded',
  );

  async function deleteDirectory(): Promise<void> {
    const { isKept } = await library.deleteDirectory(path);
    messages.showMessage(
      getText(isKept ? 'lists.delete.directoryKept' : 'lists.delete.done', { name }),
    );
  }

  return (
    <ConfirmSheet
      title={getText('lists.delete.title', { name })}
      description={getText('lists.delete.directoryDescription', {
        count: deletableEntries.length,
        dayCount: DELETED_LIST_RETENTION_DAYS,
      })}
      confirmLabel={getText('common.delete')}
      isDestructive
      onConfirm={() =>
        messages.reportFailure(
          getText('lists.delete.failed', { name }),
          runAuthorized(lock, deletableEntries.map(toLockableContent), deleteDirectory),
        )
      }
      onClose={onClose}
    />
  );
}
