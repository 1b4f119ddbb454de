import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { Sheet } from '@Components/Sheet';
import { getText } from '@Locales/getText';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

interface HabitMenuSheetProps {
  habitName: string;
  onEdit: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function HabitMenuSheet({
  habitName,
  onEdit,
  onDelete,
  onClose,
}: HabitMenuSheetProps): ReactElement {
  return (
    <Sheet title={habitName} onClose={onClose}>
      <RowGroup>
        <Row icon={Pencil} label={getText('trackers.edit')} onPress={onEdit} />
        <Row icon={Trash} label={getText('common.delete')} isDestructive onPress={onDelete} />
      </RowGroup>
    </Sheet>
  );
}
