import { NotificationsOffHint } from '@Components/NotificationsOffHint';
import { ReminderTimeRow } from '@Components/ReminderTimeRow';
import { ReminderTimeSheet } from '@Components/ReminderTimeSheet';
import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { useStores } from '@Contexts/StoresContext';
import type { Habit } from '@Domain/habit';
import { getText } from '@Locales/getText';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useState } from 'react';

interface HabitSettingsProps {
  habit: Habit;
  onEditTarget: () => void;
}

export function HabitSettings({ habit, onEditTarget }: HabitSettingsProps): ReactElement {
  const { id, targetPerDay, reminderTime } = habit;
  const { habits } = useStores();
  const [isPickingTime, setIsPickingTime] = useState(false);

  return (
    <>
      <RowGroup>
        <Row
          icon={Target}
          label={getText('habits.targetLabel')}
          value={getText('habits.target', { count: targetPerDay })}
          hasChevron
          onPress={onEditTarget}
        />
        <ReminderTimeRow
          reminderTime={reminderTime}
          onEdit={() => setIsPickingTime(true)}
          onClear={() => habits.editHabit(id, { reminderTime: null })}
        />
      </RowGroup>
      {reminderTime !== null && <NotificationsOffHint />}
      {isPickingTime && (
        <ReminderTimeSheet
          reminderTime={reminderTime}
          onPick={(pickedTime) => habits.editHabit(id, { reminderTime: pickedTime })}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
