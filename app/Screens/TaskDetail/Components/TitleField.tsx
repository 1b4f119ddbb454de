import { Checkbox } from '@Components/Checkbox';
import { DiscardGuard } from '@Components/DiscardGuard';
import { FieldError } from '@Components/FieldError';
import type { TaskProps } from '@Components/TaskGate';
import { MIN_HIT_SIZE } from '@Constants/layout';
import { TEXT_STYLES } from '@Constants/typography';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useTextInputProps } from '@Hooks/useTextInputProps';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTitleDraft } from '../hooks/useTitleDraft';

export function TitleField({ listKey, task }: TaskProps): ReactElement {
  const { tasks } = useStores();
  const { colors } = useTheme();
  const themeProps = useTextInputProps('display', 'bold');
  const { text, errorText, isTooLong, changeText, endEditing } = useTitleDraft(
    task.title,
    (title) => tasks.updateTask(listKey, task.id, (current) => ({ ...current, title })),
  );

  return (
    <View style={styles.row}>
      <Checkbox
        label={getText('taskDetail.done')}
        isChecked={task.done}
        onChange={(isDone) => tasks.setTaskDone(listKey, task.id, isDone)}
      />
      <View style={styles.field}>
        <TextInput
          {...themeProps}
          aria-label={getText('taskDetail.title')}
          placeholder={getText('taskDetail.title')}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          blurOnSubmit
          enterKeyHint="done"
          value={text}
          onChangeText={changeText}
          onBlur={endEditing}
          style={[themeProps.style, styles.input, task.done && { color: colors.textSecondary }]}
        />
        <View style={styles.error}>
          <FieldError message={errorText} />
        </View>
      </View>
      {isTooLong && <DiscardGuard description={getText('taskDetail.unsavedTitle')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the box, not its hit area, with the screen margin.
  row: { flexDirection: 'row', gap: 2, marginLeft: -10 },
  field: { flex: 1 },
  error: { top: -6, left: -4 },
  input: { ...TEXT_STYLES.display, minHeight: MIN_HIT_SIZE, paddingTop: 5, paddingBottom: 5 },
});
