import { useStores } from '@Contexts/StoresContext';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { NameSheet } from './NameSheet';

interface NewDirectorySheetProps {
  parentPath: string;
  /** Called after `onClose`. */
  onCreated?: (path: string) => void;
  onClose: () => void;
}

export function NewDirectorySheet({
  parentPath,
  onCreated,
  onClose,
}: NewDirectorySheetProps): ReactElement {
  const { library, listTree } = useStores();

  async function createDirectory(name: string): Promise<void> {
    const path = await library.createDirectory(parentPath, name);
    listTree.revealDirectory(path);
    onClose();
    onCreated?.(path);
  }

  return (
    <NameSheet
      title={getText('lists.newDirectory')}
      fieldLabel={getText('lists.directoryName')}
      submitLabel={getText('common.create')}
      onSubmit={createDirectory}
      onClose={onClose}
    />
  );
}
