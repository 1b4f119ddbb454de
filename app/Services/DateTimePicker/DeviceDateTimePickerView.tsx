import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerViewProps } from './dateTimePicker';

function InlinePicker(props: DateTimePickerViewProps): ReactElement {
  const { mode, value, accentColor, isDark, renderContainer, onChange } = props;
  return renderContainer(
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      accentColor={accentColor}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
      style={styles.picker}
    />,
  );
}

// The library's Android component reopens its dialog whenever a callback prop changes identity,
// which resets the selection. The imperative API opens it once.
function DialogPicker(props: DateTimePickerViewProps): null {
  const { mode } = props;
  const timestamp = props.value.getTime();
  const onConfirm = useEffectEvent(props.onConfirm);
  const onDismiss = useEffectEvent(props.onDismiss);
  const onError = useEffectEvent(props.onError);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(timestamp),
      onValueChange: (_event, selectedValue) => onConfirm(selectedValue),
      onDismiss: () => onDismiss(),
      onError: (error) => onError(error),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, timestamp]);

  return null;
}

export function DeviceDateTimePickerView(props: DateTimePickerViewProps): ReactElement {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
