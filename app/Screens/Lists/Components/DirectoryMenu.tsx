import { MoveSheet } from '@Components/MoveSheet';
import { NameSheet } from '@Components/NameSheet';
import { NewDirectorySheet } from '@Components/NewDirectorySheet';
import { NewListSheet } from '@Components/NewListSheet';
import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { Sheet } from '@Components/Sheet';
import { useStores } from '@Contexts/StoresContext';
import { getBaseName } from '@Domain/path';
import { getText } from '@Locales/getText';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { DeleteDirectorySheet } from './DeleteDirectorySheet';

type DirectoryMenuStep = 'actions' | 'newList' | 'newDirectory' | 'rename' | 'move' | 'delete';

interface DirectoryMenuProps {
  path: string;
  onClose: () => void;
}

/** A directory's menu, and the sheet that follows a choice in it. */
export function DirectoryMenu({ path, onClose }: DirectoryMenuProps): ReactElement {
  const { library, listTree } = useStores();
  const [step, setStep] = useState<DirectoryMenuStep>('actions');
  const name = getBaseName(path);

  async function renameDirectory(newName: string): Promise<void> {
    listTree.replacePath(path, await library.renameDirectory(path, newName));
    onClose();
  }

  async function moveDirectory(parentPath: string): Promise<void> {
    listTree.replacePath(path, await library.moveDirectory(path, parentPath));
  }

  switch (step) {
    case 'actions':
      return (
        <Sheet title={name} onClose={onClose}>
          <RowGroup>
            <Row
              icon={ListPlus}
              label={getText('lists.menu.newListInside')}
              onPress={() => setStep('newList')}
            />
            <Row
              icon={FolderPlus}
              label={getText('lists.menu.newDirectoryInside')}
              onPress={() => setStep('newDirectory')}
            />
          </RowGroup>
          <RowGroup>
            <Row
              icon={Pencil}
              label={getText('lists.menu.rename')}
              onPress={() => setStep('rename')}
            />
            <Row
              icon={FolderInput}
              label={getText('lists.menu.move')}
              onPress={() => setStep('move')}
            />
            <Row
              icon={Trash}
              label={getText('lists.menu.deleteDirectory')}
              isDestructive
              onPress={() => setStep('delete')}
            />
          </RowGroup>
        </Sheet>
      );
    case 'newList':
      return <NewListSheet directoryPath={path} onClose={onClose} />;
    case 'newDirectory':
      return <NewDirectorySheet parentPath={path} onClose={onClose} />;
    case 'rename':
      return (
        <NameSheet
          title={getText('lists.renameDirectory')}
          fieldLabel={getText('lists.directoryName')}
          submitLabel={getText('common.save')}
          initialName={name}
          onSubmit={renameDirectory}
          onClose={onClose}
        />
      );
    case 'move':
      return <MoveSheet name={name} sourcePath={path} onMove={moveDirectory} onClose={onClose} />;
    case 'delete':
      return <DeleteDirectorySheet path={path} onClose={onClose} />;
  }
}
