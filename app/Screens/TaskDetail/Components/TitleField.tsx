import { Checkbox } from '@Components/Checkbox';
import { DiscardGuard } from '@Components/DiscardGuard';
import { FieldError } from '@Components/FieldError';
import type { TaskProps } from '@Components/TaskGate';
import { MIN_HIT_SIZE } from '@Constants/layout';
import { getMaxFontScale, TEXT_STYLES } from '@Constants/typography';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useTextInputProps } from '@Hooks/useTextInputProps';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useTitleDraft } from '../hooks/useTitleDraft';

/** About two lines. A longer title uses a smaller font. */
const MAX_DISPLAY_TITLE_LENGTH = 40;

export function TitleField({ listKey, task }: TaskProps): ReactElement {
  const { tasks } = useStores();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { text, errorText, isTooLong, changeText, endEditing } = useTitleDraft(task, (title) =>
    tasks.updateTask(listKey, task.id, (current) => ({ ...current, title })),
  );
  const variant = text.length > MAX_DISPLAY_TITLE_LENGTH ? 'header' : 'display';
  const themeProps = useTextInputProps(variant, 'bold');
  const textStyle = TEXT_STYLES[variant];
  const lineHeight =
    textStyle.lineHeight * Math.min(fontScale, getMaxFontScale(textStyle.fontSize));
  // Centers the first line on the checkbox.
  const checkboxHeight = Math.max(lineHeight, MIN_HIT_SIZE);
  const padding = (checkboxHeight - lineHeight) / 2;

  return (
    <View style={styles.row}>
      <Checkbox
        label={getText('taskDetail.done')}
        isChecked={task.done}
        onChange={(isDone) => tasks.setTaskDone(listKey, task.id, isDone)}
        style={{ height: checkboxHeight }}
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
          style={[
            themeProps.style,
            textStyle,
            { paddingTop: padding, paddingBottom: padding },
            task.done && { color: colors.textSecondary },
          ]}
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
});
