import type { TimeOfDay } from '@Domain/calendarDate';
import { useProGate } from '@Hooks/useProGate';
import { formatTime } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface ReminderTimeRowProps {
  reminderTime: TimeOfDay | null;
  /** Opens a ReminderTimeSheet. Without Pro, it is called after the purchase. */
  onEdit: () => void;
  onClear: () => void;
}

export function ReminderTimeRow({
  reminderTime,
  onEdit,
  onClear,
}: ReminderTimeRowProps): ReactElement {
  const { isPro, requirePro } = useProGate();
  const canClear = isPro && reminderTime !== null;
  return (
    <Row
      icon={Bell}
      label={getText('reminders.label')}
      value={reminderTime === null ? getText('reminders.none') : formatTime(reminderTime)}
      hasChevron={!canClear}
      hasProBadge={!isPro}
      onPress={() => requirePro('reminders', onEdit)}
      trailing={
        canClear && (
          <IconButton
            icon={X}
            iconSize={18}
            label={getText('reminders.clear')}
            variant="plain"
            onPress={onClear}
          />
        )
      }
    />
  );
}
