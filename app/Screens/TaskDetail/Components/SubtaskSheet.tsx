import { Button } from '@Components/Button';
import { FormSheet } from '@Components/FormSheet';
import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { SheetTextField } from '@Components/SheetTextField';
import type { Subtask } from '@Domain/list';
import { useProGate } from '@Hooks/useProGate';
import { getText } from '@Locales/getText';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { SubtaskActions } from '../hooks/useSubtaskActions';
import { useTitleDraft } from '../hooks/useTitleDraft';

interface SubtaskSheetProps {
  subtask: Subtask;
  index: number;
  subtaskCount: number;
  actions: SubtaskActions;
  onClose: () => void;
}

export function SubtaskSheet(props: SubtaskSheetProps): ReactElement {
  const { subtask, index, subtaskCount, actions, onClose } = props;
  const { isPro } = useProGate();
  const draft = useTitleDraft(subtask, (title) => actions.renameSubtask(subtask.id, title));

  function discardAndClose(): void {
    draft.discardText();
    onClose();
  }

  function closeIfValid(): void {
    if (draft.errorText === null) onClose();
  }

  function openTimer(): void {
    closeIfValid();
    actions.openTimer(subtask.id);
  }

  function moveSubtask(targetIndex: number): void {
    closeIfValid();
    actions.reorderSubtask(subtask.id, targetIndex);
  }

  function deleteSubtask(): void {
    discardAndClose();
    actions.deleteSubtask(subtask.id);
  }

  return (
    <FormSheet hasUnsavedInput={draft.isTooLong} onClose={discardAndClose}>
      <SheetTextField
        label={getText('taskDetail.subtasks.titleField')}
        initialValue={draft.text}
        error={draft.errorText}
        multiline
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        onChangeText={draft.changeText}
        onSubmitEditing={closeIfValid}
      />
      <RowGroup>
        <Row
          icon={CirclePlay}
          label={getText('taskDetail.subtasks.startTimer')}
          hasProBadge={!isPro}
          onPress={openTimer}
        />
        <Row
          icon={ArrowUp}
          label={getText('taskDetail.subtasks.moveUp')}
          disabled={index === 0}
          onPress={() => moveSubtask(index - 1)}
        />
        <Row
          icon={ArrowDown}
          label={getText('taskDetail.subtasks.moveDown')}
          disabled={index === subtaskCount - 1}
          onPress={() => moveSubtask(index + 1)}
        />
        <Row
          icon={Trash}
          label={getText('taskDetail.subtasks.delete')}
          isDestructive
          onPress={deleteSubtask}
        />
      </RowGroup>
      <Button
        label={getText('common.done')}
        disabled={draft.errorText !== null}
        onPress={() => onClose()}
      />
    </FormSheet>
  );
}
