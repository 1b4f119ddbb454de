import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useTextInputProps } from '@Hooks/useTextInputProps';
import { type ReactElement, useState } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface SheetTextFieldProps extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  /** Read on mount only. Pass the form's current value, so that it is back after the sheet was hidden. */
  initialValue: string;
  error?: string | null;
}

/** A labelled field for a Sheet. It is uncontrolled: a value sent through the portal lags and moves the cursor. */
export function SheetTextField({
  label,
  initialValue,
  error,
  ...inputProps
}: SheetTextFieldProps): ReactElement {
  const { colors } = useTheme();
  const themeProps = useTextInputProps('cardTitle', 'semiBold');
  const [defaultValue] = useState(initialValue);
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.accent : colors.surface;

  return (
    <View>
      <View
        style={[
          styles.field,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : focusColor },
        ]}
      >
        <AppText aria-hidden variant="caption" isSecondary style={styles.label}>
          {label}
        </AppText>
        <BottomSheetTextInput
          aria-label={label}
          returnKeyType="done"
          {...themeProps}
          {...inputProps}
          defaultValue={defaultValue}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[themeProps.style, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: 1.5, borderRadius: RADIUS.card },
  label: { paddingHorizontal: 14, paddingTop: 10 },
  // The input extends over the label, so that a tap anywhere in the field focuses it.
  input: { marginTop: -28, paddingTop: 29, paddingBottom: 12, paddingHorizontal: 14 },
});
