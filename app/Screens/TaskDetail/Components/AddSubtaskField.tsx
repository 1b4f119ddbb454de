import { DiscardGuard } from '@Components/DiscardGuard';
import { FieldError } from '@Components/FieldError';
import { RowDivider } from '@Components/RowGroup';
import { useRetainedText } from '@Contexts/RetainedTextContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useQuickAddInput } from '@Hooks/useQuickAddInput';
import { useTextInputProps } from '@Hooks/useTextInputProps';
import { getText } from '@Locales/getText';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

interface AddSubtaskFieldProps {
  taskId: string;
  onAdd: (title: string) => void;
}

/** Adds a subtask on Enter, and also when the user leaves the field or the screen. */
export function AddSubtaskField({ taskId, onAdd }: AddSubtaskFieldProps): ReactElement {
  const { colors } = useTheme();
  const themeProps = useTextInputProps('body', 'medium');
  const { restoredText, retainText } = useRetainedText(`newSubtask:${taskId}`);
  const { text, errorText, submitText, inputProps } = useQuickAddInput({
    initialText: restoredText ?? '',
    onSubmit: onAdd,
  });

  useEffect(() => retainText(errorText === null ? null : text), [errorText, retainText, text]);

  // Unmounting fires no blur event. A layout effect cleans up before the list is released.
  const submitPendingText = useEffectEvent(submitText);
  useLayoutEffect(() => () => submitPendingText(), []);

  return (
    <View>
      <RowDivider />
      <View style={styles.row}>
        <View style={styles.icon}>
          <Plus size={22} color={colors.accent} />
        </View>
        <TextInput
          {...themeProps}
          {...inputProps}
          aria-label={getText('taskDetail.subtasks.add')}
          placeholder={getText('taskDetail.subtasks.add')}
          onBlur={submitText}
          style={[themeProps.style, styles.input]}
        />
      </View>
      {errorText !== null && (
        <View style={styles.error}>
          <FieldError message={errorText} />
          <DiscardGuard description={getText('taskDetail.unsavedTitle')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  // The input extends under the icon, so that a tap on the icon focuses it.
  icon: { position: 'absolute', left: 13, pointerEvents: 'none' },
  input: { minHeight: 46, paddingVertical: 10, paddingLeft: 46, paddingRight: 14 },
  error: { marginTop: -12, paddingLeft: 42, paddingRight: 14, paddingBottom: 10 },
});
