import { useStores } from '@Contexts/StoresContext';
import type { ListEntry } from '@Domain/listEntry';
import { toLockableContent } from '@Domain/listLock';
import { getText } from '@Locales/getText';
import { runAuthorized } from '@Stores/runAuthorized';
import type { ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface DeleteSheetProps {
  name: string;
  description: string;
  /** The lists that `onDelete` deletes. If one is locked, authentication comes first. */
  entries: ListEntry[];
  onDelete: () => Promise<void>;
  onClose: () => void;
}

/** Confirms the deletion of a list or directory. */
export function DeleteSheet({
  name,
  description,
  entries,
  onDelete,
  onClose,
}: DeleteSheetProps): ReactElement {
  const { lock, messages } = useStores();

  function confirmDeletion(): void {
    messages.reportFailure(
      getText('lists.delete.failed', { name }),
      runAuthorized(lock, entries.map(toLockableContent), onDelete),
    );
  }

  return (
    <ConfirmSheet
      title={getText('lists.delete.title', { name })}
      description={description}
      confirmLabel={getText('common.delete')}
      isDestructive
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
