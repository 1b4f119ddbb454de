import { useStores } from '@Contexts/StoresContext';
import type { ListKey } from '@Domain/list';
import { DELETED_LIST_RETENTION_DAYS } from '@Domain/listRecovery';
import { useListEntry } from '@Hooks/useListEntry';
import { useRetainedAuthorization } from '@Hooks/useRetainedAuthorization';
import { getText } from '@Locales/getText';
import { type ReactNode, useState } from 'react';
import { DeleteSheet } from './DeleteSheet';
import { ListActionsSheet, type ListMenuStep } from './ListActionsSheet';
import { MoveSheet } from './MoveSheet';
import { NameSheet } from './NameSheet';

interface ListMenuProps {
  listKey: ListKey;
  /** Extra rows, shown first as their own group. */
  children?: ReactNode;
  onDeleted?: () => void;
  onClose: () => void;
}

/** A list's menu, and the sheet that follows a choice in it. */
export function ListMenu({ listKey, children, onDeleted, onClose }: ListMenuProps): ReactNode {
  const { library, messages } = useStores();
  const entry = useListEntry(listKey);
  const [step, setStep] = useState<ListMenuStep>('actions');
  useRetainedAuthorization(entry);
  if (!entry) return null;

  async function deleteList(name: string): Promise<void> {
    await library.deleteList(listKey);
    onDeleted?.();
    messages.showMessage(getText('lists.delete.done', { name }));
  }

  switch (step) {
    case 'actions':
      return (
        <ListActionsSheet entry={entry} onSelectStep={setStep} onClose={onClose}>
          {children}
        </ListActionsSheet>
      );
    case 'rename':
      return (
        <NameSheet
          title={getText('lists.renameList')}
          fieldLabel={getText('lists.listName')}
          submitLabel={getText('common.save')}
          initialName={entry.name}
          onSubmit={(name) => library.renameList(listKey, name).then(onClose)}
          onClose={onClose}
        />
      );
    case 'move':
      return (
        <MoveSheet
          name={entry.name}
          sourcePath={entry.path}
          onMove={(directoryPath) => library.moveList(listKey, directoryPath)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <DeleteSheet
          name={entry.name}
          description={getText('lists.delete.listDescription', {
            dayCount: DELETED_LIST_RETENTION_DAYS,
          })}
          entries={[entry]}
          onDelete={() => deleteList(entry.name)}
          onClose={onClose}
        />
      );
  }
}
