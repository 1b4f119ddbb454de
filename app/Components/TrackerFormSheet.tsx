import type { TimeOfDay } from '@Domain/calendarDate';
import type { ThemeId } from '@Domain/themeId';
import { getText } from '@Locales/getText';
import { type ComponentProps, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Button } from './Button';
import { FormSheet } from './FormSheet';
import { NotificationsOffHint } from './NotificationsOffHint';
import { ReminderTimeRow } from './ReminderTimeRow';
import { ReminderTimeSheet } from './ReminderTimeSheet';
import { RowGroup } from './RowGroup';
import { SheetTextField } from './SheetTextField';
import { ThemeSwatches } from './ThemeSwatches';

interface SharedFields {
  reminderTime: TimeOfDay | null;
  color: ThemeId;
}

interface TrackerFormSheetProps {
  title: string;
  draft: SharedFields;
  hasChanges: boolean;
  /** Its `error` blocks saving, and shows from the first attempt to save. */
  textField: ComponentProps<typeof SheetTextField>;
  /** The Row above the reminder. */
  firstRow: ReactNode;
  /** Further fields, above the colors. */
  children?: ReactNode;
  onChange: (changes: Partial<SharedFields>) => void;
  onSave: () => void;
  onClose: () => void;
}

/** The parts that the countdown form and the habit form share. */
export function TrackerFormSheet({
  title,
  draft: { reminderTime, color },
  hasChanges,
  textField,
  firstRow,
  children,
  onChange,
  onSave,
  onClose,
}: TrackerFormSheetProps): ReactElement {
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const [isPickingTime, setIsPickingTime] = useState(false);
  // A second tap can arrive before the sheet unmounts, and would add a second item.
  const isSavedRef = useRef(false);

  function handleSave(): void {
    setHasAttemptedSave(true);
    if (textField.error || isSavedRef.current) return;
    isSavedRef.current = true;
    onSave();
    onClose();
  }

  return (
    <>
      <FormSheet title={title} hasUnsavedInput={hasChanges} onClose={onClose}>
        <SheetTextField
          {...textField}
          autoFocus={textField.initialValue === '' && !isPickingTime}
          error={hasAttemptedSave ? textField.error : null}
        />
        <RowGroup>
          {firstRow}
          <ReminderTimeRow
            reminderTime={reminderTime}
            onEdit={() => setIsPickingTime(true)}
            onClear={() => onChange({ reminderTime: null })}
          />
        </RowGroup>
        {reminderTime !== null && <NotificationsOffHint />}
        {children}
        <ThemeSwatches
          label={getText('trackers.colorLabel')}
          selectedId={color}
          onSelect={(themeId) => onChange({ color: themeId })}
        />
        <Button label={getText('common.save')} onPress={handleSave} />
      </FormSheet>
      {isPickingTime && (
        <ReminderTimeSheet
          reminderTime={reminderTime}
          onPick={(pickedTime) => onChange({ reminderTime: pickedTime })}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
