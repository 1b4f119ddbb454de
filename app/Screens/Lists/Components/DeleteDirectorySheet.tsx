import { DeleteSheet } from '@Components/DeleteSheet';
import { useStores } from '@Contexts/StoresContext';
import { DELETED_LIST_RETENTION_DAYS } from '@Domain/listRecovery';
import { getBaseName, isWithinDirectory } from '@Domain/path';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

interface DeleteDirectorySheetProps {
  path: string;
  onClose: () => void;
}

export function DeleteDirectorySheet({ path, onClose }: DeleteDirectorySheetProps): ReactElement {
  const { library, messages } = useStores();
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
    <DeleteSheet
      name={name}
      description={getText('lists.delete.directoryDescription', {
        count: deletableEntries.length,
        dayCount: DELETED_LIST_RETENTION_DAYS,
      })}
      entries={deletableEntries}
      onDelete={deleteDirectory}
      onClose={onClose}
    />
  );
}
