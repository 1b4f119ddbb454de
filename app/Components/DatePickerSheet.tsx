import { type CalendarDate, toCalendarDate, toLocalInstant } from '@Domain/calendarDate';
import type { ReactElement } from 'react';
import { DateTimePickerSheet, type PickerSheetProps } from './DateTimePickerSheet';

/** Unlike midnight, noon is never skipped by DST. */
const NOON = '12:00';

export function DatePickerSheet({
  value,
  onPick,
  ...sheetProps
}: PickerSheetProps<CalendarDate>): ReactElement {
  return (
    <DateTimePickerSheet
      {...sheetProps}
      mode="date"
      value={toLocalInstant(value, NOON)}
      onPick={(instant) => onPick(toCalendarDate(instant))}
    />
  );
}
