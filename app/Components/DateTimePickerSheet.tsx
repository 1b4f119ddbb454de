import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import { type ReactElement, useState } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';

export interface PickerSheetProps<Value> {
  title: string;
  /** The initial selection. */
  value: Value;
  /** Called after `onClose`. */
  onPick: (value: Value) => void;
  onClose: () => void;
}

interface DateTimePickerSheetProps extends PickerSheetProps<Date> {
  mode: 'date' | 'time';
}

/** The system's picker: in a sheet on iOS, and as its own dialog on Android. */
export function DateTimePickerSheet(props: DateTimePickerSheetProps): ReactElement {
  const { mode, title, value, onPick, onClose } = props;
  const { DateTimePickerView } = useServices();
  const { messages } = useStores();
  const theme = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  function pickValue(pickedValue: Date): void {
    onClose();
    onPick(pickedValue);
  }

  function handleError(error: Error): void {
    onClose();
    messages.showError(getText('taskDetail.pickerFailed'), error);
  }

  return (
    <DateTimePickerView
      mode={mode}
      value={selectedValue}
      accentColor={theme.colors.accent}
      isDark={theme.mode === 'dark'}
      onChange={setSelectedValue}
      onConfirm={pickValue}
      onDismiss={onClose}
      onError={handleError}
      renderContainer={(picker) => (
        <Sheet title={title} onClose={onClose} isContentDraggable={false}>
          {picker}
          <Button label={getText('common.done')} onPress={() => pickValue(selectedValue)} />
        </Sheet>
      )}
    />
  );
}
