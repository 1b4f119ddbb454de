import { useStores } from '@Contexts/StoresContext';
import { useOpenList } from '@Hooks/useOpenList';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { NameSheet } from './NameSheet';

interface NewListSheetProps {
  directoryPath: string;
  onClose: () => void;
}

/** Creates a list and opens it with quick add focused. */
export function NewListSheet({ directoryPath, onClose }: NewListSheetProps): ReactElement {
  const { library, listTree } = useStores();
  const { openList } = useOpenList();

  async function createList(name: string): Promise<void> {
    const listKey = await library.createList(directoryPath, name);
    listTree.revealDirectory(directoryPath);
    onClose();
    openList(listKey, { focusQuickAdd: true });
  }

  return (
    <NameSheet
      title={getText('lists.newList')}
      fieldLabel={getText('lists.listName')}
      submitLabel={getText('common.create')}
      onSubmit={createList}
      onClose={onClose}
    />
  );
}
