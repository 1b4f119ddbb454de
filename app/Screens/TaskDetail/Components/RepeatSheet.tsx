import { AppText } from '@Components/AppText';
import { ChoiceSheet } from '@Components/ChoiceSheet';
import { TASK_REPEATS, type TaskRepeat } from '@Domain/list';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';

interface RepeatSheetProps {
  repeat: TaskRepeat | null;
  onChange: (repeat: TaskRepeat | null) => void;
  onClose: () => void;
}

export function RepeatSheet({ repeat, onChange, onClose }: RepeatSheetProps): ReactElement {
  const choices = [null, ...TASK_REPEATS].map((value) => ({
    value,
    label: getText(`taskDetail.repeat.${value ?? 'never'}`),
  }));
  return (
    <ChoiceSheet
      title={getText('taskDetail.repeat.label')}
      choices={choices}
      selectedValue={repeat}
      onSelect={onChange}
      onClose={onClose}
    >
      <AppText variant="caption" isSecondary isCentered>
        {getText('taskDetail.repeat.hint')}
      </AppText>
    </ChoiceSheet>
  );
}
