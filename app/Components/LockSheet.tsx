import { useStores } from '@Contexts/StoresContext';
import type { ListKey } from '@Domain/list';
import { getText } from '@Locales/getText';
import { selectEntry } from '@Stores/libraryStore';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactElement, useState } from 'react';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet, SheetTitle } from './Sheet';

interface LockSheetProps {
  listKey: ListKey;
  onClose: () => void;
}

/** Locks a list or removes its lock. Open it through `requirePro('listLock', …)`. */
export function LockSheet({ listKey, onClose }: LockSheetProps): ReactElement {
  const { library, lock, messages } = useStores();
  // Read once, so that the labels do not change while the new value is being saved.
  const [isLocked] = useState(() => selectEntry(library.getState(), listKey)?.isLocked ?? false);
  const [isBusy, setIsBusy] = useState(false);

  async function toggleLock(): Promise<void> {
    setIsBusy(true);
    const isChanged = await lock.setListLocked(listKey, !isLocked).finally(() => setIsBusy(false));
    if (!isChanged) return;
    onClose();
    messages.showMessage(getText(isLocked ? 'lock.lockRemoved' : 'lock.listLocked'));
  }

  return (
    <Sheet onClose={onClose}>
      <IconTile icon={Lock} />
      <SheetTitle title={getText(isLocked ? 'lock.sheet.lockedTitle' : 'lock.sheet.lockTitle')} />
      <RowGroup>
        <Row icon={ScanFace} label={getText('lock.sheet.authentication')} />
        <Row icon={EyeOff} label={getText('lock.sheet.hidden')} />
        <Row icon={FileText} label={getText('lock.sheet.file')} />
      </RowGroup>
      <Button
        icon={isLocked ? LockOpen : Lock}
        label={getText(isLocked ? 'lock.sheet.removeLock' : 'lock.sheet.lock')}
        isBusy={isBusy}
        onPress={() => messages.reportFailure(getText('lock.changeFailed'), toggleLock())}
      />
    </Sheet>
  );
}
