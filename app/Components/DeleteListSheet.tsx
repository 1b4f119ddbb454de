import { useStores } from '@Contexts/StoresContext';
import type { ListEntry } from '@Domain/listEntry';
import { toLockableContent } from '@Domain/listLock';
import { DELETED_LIST_RETENTION_DAYS } from '@Domain/listRecovery';
import { getText } from '@Locales/getText';
import { runAuthorized } from '@Stores/runAuthorized';
import type { ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface DeleteListSheetProps {
  entry: ListEntry;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteListSheet({ entry, onDeleted, onClose }: DeleteListSheetProps): ReactElement {
  const { library, lock, messages } = useStores();
  const { key, name } = entry;

  async function deleteList(): Promise<void> {
    await library.deleteList(key);
    onDeleted?.();
    messages.showMessage(getText('lists.delete.done', { name }));
  }

  return (
    <ConfirmSheet
      title={getText('lists.delete.title', { name })}
      description={getText('lists.delete.listDescription', {
        dayCount: DELETED_LIST_RETENTION_DAYS,
      })}
      confirmLabel={getText('common.delete')}
      isDestructive
      onConfirm={() =>
        messages.reportFailure(
          getText('lists.delete.failed', { name }),
          runAuthorized(lock, [toLockableContent(entry)], deleteList),
        )
      }
      onClose={onClose}
    />
  );
}
