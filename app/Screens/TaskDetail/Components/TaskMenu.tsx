import { IconButton } from '@Components/IconButton';
import { ListPickerSheet } from '@Components/ListPickerSheet';
import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { Sheet } from '@Components/Sheet';
import type { TaskProps } from '@Components/TaskGate';
import { useStores } from '@Contexts/StoresContext';
import type { ListEntry } from '@Domain/listEntry';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

export function TaskMenu({ listKey, task }: TaskProps): ReactElement {
  const { messages, tasks } = useStores();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | null>(null);

  async function moveTask({ key, name }: ListEntry): Promise<void> {
    const isMoved = await tasks.moveTaskToList(listKey, task.id, key);
    if (!isMoved) return;
    messages.showMessage(getText('taskDetail.menu.moved', { name }));
    if (navigation.isFocused()) navigation.goBack();
  }

  function deleteTask(): void {
    tasks.deleteTask(listKey, task.id);
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={getText('taskDetail.menu.label')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title={task.title} onClose={() => setOpenSheet(null)}>
          <RowGroup>
            <Row
              icon={FileInput}
              label={getText('taskDetail.menu.move')}
              hasChevron
              onPress={() => setOpenSheet('move')}
            />
            <Row
              icon={Trash}
              label={getText('taskDetail.menu.delete')}
              isDestructive
              onPress={deleteTask}
            />
          </RowGroup>
        </Sheet>
      )}
      {openSheet === 'move' && (
        <ListPickerSheet
          title={getText('taskDetail.menu.moveTitle')}
          excludedKey={listKey}
          onPick={(entry) =>
            messages.reportFailure(getText('taskDetail.menu.moveFailed'), moveTask(entry))
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
