import { useStores } from '@Contexts/StoresContext';
import type { ListEntry } from '@Domain/listEntry';
import { useShareList } from '@Hooks/useShareList';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export type ListMenuStep = 'actions' | 'rename' | 'move' | 'delete';

interface ListActionsSheetProps {
  entry: ListEntry;
  children?: ReactNode;
  onSelectStep: (step: ListMenuStep) => void;
  onClose: () => void;
}

/** The rows of a ListMenu. Each authenticates first when the list is locked. */
export function ListActionsSheet({
  entry,
  children,
  onSelectStep,
  onClose,
}: ListActionsSheetProps): ReactElement {
  const { library, lock, messages } = useStores();
  const navigation = useNavigation();
  const { shareListFile, shareListMarkdown } = useShareList();
  const listKey = entry.key;
  const isReadable = entry.status === 'ready';

  async function selectStep(step: ListMenuStep): Promise<void> {
    if (await lock.authorizeList(listKey)) onSelectStep(step);
  }

  async function runAndClose(action: () => void): Promise<void> {
    if (!(await lock.authorizeList(listKey))) return;
    action();
    onClose();
  }

  function duplicateList(): void {
    const name = getText('lists.duplicate.name', { name: entry.name });
    messages.reportFailure(
      getText('lists.duplicate.failed'),
      library
        .duplicateList(listKey, name)
        .then(() => messages.showMessage(getText('lists.duplicate.done', { name }))),
    );
  }

  return (
    <Sheet title={entry.name} onClose={onClose}>
      {children !== undefined && <RowGroup>{children}</RowGroup>}
      <RowGroup>
        {isReadable && (
          <Row
            icon={Pencil}
            label={getText('lists.menu.rename')}
            onPress={() => void selectStep('rename')}
          />
        )}
        <Row
          icon={FolderInput}
          label={getText('lists.menu.move')}
          onPress={() => void selectStep('move')}
        />
        {isReadable && (
          <Row
            icon={Copy}
            label={getText('lists.menu.duplicate')}
            onPress={() => void runAndClose(duplicateList)}
          />
        )}
        <Row
          icon={Share}
          label={getText('lists.menu.shareFile')}
          onPress={() => void runAndClose(() => shareListFile(listKey))}
        />
        {isReadable && (
          <Row
            icon={FileText}
            label={getText('lists.menu.shareMarkdown')}
            onPress={() => void runAndClose(() => shareListMarkdown(listKey))}
          />
        )}
      </RowGroup>
      <RowGroup>
        <Row
          icon={RotateCcwClock}
          label={getText('recovery.versions.title')}
          hasChevron
          onPress={() =>
            void runAndClose(() => navigation.navigate('EarlierVersions', { listKey }))
          }
        />
        <Row
          icon={Trash}
          label={getText('lists.menu.deleteList')}
          isDestructive
          onPress={() => void selectStep('delete')}
        />
      </RowGroup>
    </Sheet>
  );
}
