import { Button } from '@Components/Button';
import { DatePickerSheet } from '@Components/DatePickerSheet';
import { IconButton } from '@Components/IconButton';
import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { Sheet } from '@Components/Sheet';
import { TimePickerSheet } from '@Components/TimePickerSheet';
import type { CalendarDate } from '@Domain/calendarDate';
import { buildDueAt, getDueDate, getDueTime } from '@Domain/dueAt';
import { suggestDueTime } from '@Domain/dueOptions';
import { useToday } from '@Hooks/useToday';
import { formatShortDate, formatTime } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { DueShortcuts } from './DueShortcuts';

interface DueSheetProps {
  dueAt: string | null;
  /** Called on each change, so closing the sheet in any way keeps it. */
  onChange: (dueAt: string) => void;
  onClose: () => void;
}

export function DueSheet({ dueAt, onChange, onClose }: DueSheetProps): ReactElement {
  const today = useToday();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const dueDate = dueAt === null ? null : getDueDate(dueAt);
  const dueTime = dueAt === null ? null : getDueTime(dueAt);
  const baseDate = dueDate ?? today;

  function selectShortcut(date: CalendarDate): void {
    onChange(buildDueAt(date, dueTime));
    onClose();
  }

  if (pickerMode === 'date') {
    return (
      <DatePickerSheet
        title={getText('taskDetail.due.title')}
        value={baseDate}
        onPick={(date) => onChange(buildDueAt(date, dueTime))}
        onClose={() => setPickerMode(null)}
      />
    );
  }
  if (pickerMode === 'time') {
    return (
      <TimePickerSheet
        title={getText('taskDetail.due.timeTitle')}
        value={dueTime ?? suggestDueTime(baseDate, new Date())}
        onPick={(time) => onChange(buildDueAt(baseDate, time))}
        onClose={() => setPickerMode(null)}
      />
    );
  }
  return (
    <Sheet title={getText('taskDetail.due.title')} onClose={onClose}>
      <DueShortcuts selectedDate={dueDate} onSelect={selectShortcut} />
      <RowGroup>
        <Row
          icon={Calendar}
          label={getText('taskDetail.due.date')}
          value={dueDate ? formatShortDate(dueDate, today) : getText('taskDetail.due.pickDate')}
          hasChevron
          onPress={() => setPickerMode('date')}
        />
        <Row
          icon={Clock}
          label={getText('taskDetail.due.time')}
          value={dueTime ? formatTime(dueTime) : getText('taskDetail.due.addTime')}
          hasChevron={dueTime === null}
          onPress={() => setPickerMode('time')}
          trailing={
            dueTime !== null && (
              <IconButton
                variant="plain"
                icon={X}
                iconSize={18}
                label={getText('taskDetail.due.clearTime')}
                onPress={() => onChange(baseDate)}
              />
            )
          }
        />
      </RowGroup>
      <Button label={getText('common.done')} onPress={() => onClose()} />
    </Sheet>
  );
}
