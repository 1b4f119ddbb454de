import { useStores } from '@Contexts/StoresContext';
import type { TimeOfDay } from '@Domain/calendarDate';
import { DEFAULT_REMINDER_TIME } from '@Domain/reminder';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { TimePickerSheet } from './TimePickerSheet';

interface ReminderTimeSheetProps {
  reminderTime: TimeOfDay | null;
  onPick: (reminderTime: TimeOfDay) => void;
  onClose: () => void;
}

/** Picks the reminder time of a countdown or habit, then asks for the notification permission. */
export function ReminderTimeSheet({
  reminderTime,
  onPick,
  onClose,
}: ReminderTimeSheetProps): ReactElement {
  const { reminders } = useStores();

  function handlePick(pickedTime: TimeOfDay): void {
    onPick(pickedTime);
    void reminders.requestPermission();
  }

  return (
    <TimePickerSheet
      title={getText('reminders.label')}
      value={reminderTime ?? DEFAULT_REMINDER_TIME}
      onPick={handlePick}
      onClose={onClose}
    />
  );
}
