import { type Choice, ChoiceSheet } from '@Components/ChoiceSheet';
import { useStores } from '@Contexts/StoresContext';
import { listReminderOffsets } from '@Domain/dueOptions';
import { getTaskReminderTime } from '@Domain/reminder';
import { useToday } from '@Hooks/useToday';
import { formatInstant } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';
import { describeReminderOffset } from '../describeReminderOffset';

interface ReminderSheetProps {
  dueAt: string;
  minutesBefore: number | null;
  onChange: (minutesBefore: number | null) => void;
  onClose: () => void;
}

export function ReminderSheet(props: ReminderSheetProps): ReactElement {
  const { dueAt, minutesBefore, onChange, onClose } = props;
  const { reminders } = useStores();
  const today = useToday();

  function buildChoice(offset: number): Choice<number> {
    const reminderTime = getTaskReminderTime(dueAt, offset);
    const description = isPast(reminderTime)
      ? getText('taskDetail.reminder.past')
      : formatInstant(reminderTime, today);
    return { value: offset, label: describeReminderOffset(dueAt, offset), description };
  }

  function selectOffset(offset: number | null): void {
    onChange(offset);
    if (offset !== null) void reminders.requestPermission();
  }

  return (
    <ChoiceSheet
      title={getText('taskDetail.reminder.label')}
      choices={[
        { value: null, label: getText('taskDetail.none') },
        ...listReminderOffsets(dueAt, minutesBefore).map(buildChoice),
      ]}
      selectedValue={minutesBefore}
      onSelect={selectOffset}
      onClose={onClose}
    />
  );
}
