import { type TimeOfDay, toLocalInstant, toTimeOfDay } from '@Domain/calendarDate';
import { useToday } from '@Hooks/useToday';
import type { ReactElement } from 'react';
import { DateTimePickerSheet, type PickerSheetProps } from './DateTimePickerSheet';

export function TimePickerSheet({
  value,
  onPick,
  ...sheetProps
}: PickerSheetProps<TimeOfDay>): ReactElement {
  // The picker takes an instant. Mid-January has no DST change, so every time of day exists.
  const referenceDate = `${useToday().slice(0, 4)}-01-15`;
  return (
    <DateTimePickerSheet
      {...sheetProps}
      mode="time"
      value={toLocalInstant(referenceDate, value)}
      onPick={(instant) => onPick(toTimeOfDay(instant))}
    />
  );
}
