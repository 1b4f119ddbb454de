import { FieldError } from '@Components/FieldError';
import { IconButton } from '@Components/IconButton';
import { RADIUS } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { parseQuickAddDate, type QuickAddDate } from '@Domain/quickAddDate';
import { useProGate } from '@Hooks/useProGate';
import { useQuickAddInput } from '@Hooks/useQuickAddInput';
import { useTextInputProps } from '@Hooks/useTextInputProps';
import { getText } from '@Locales/getText';
import type { NewTask } from '@Stores/tasksStore';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useFocusParameter } from '../hooks/useFocusParameter';
import { QuickAddDateChip } from './QuickAddDateChip';

interface QuickAddProps {
  listId: string;
  isLocked: boolean;
  onAdd: (newTask: NewTask) => void;
}

/** Holds the typed text itself, so that a keystroke renders nothing else on the screen. */
export const QuickAdd = memo(function QuickAdd({
  listId,
  isLocked,
  onAdd,
}: QuickAddProps): ReactElement {
  const { listViews } = useStores();
  const { colors } = useTheme();
  const { isPro } = useProGate();
  const textInputProps = useTextInputProps('body', 'medium');
  const inputRef = useRef<TextInput>(null);
  const [initialText] = useState(() => listViews.getDraft(listId));
  const [removedPhrase, setRemovedPhrase] = useState<string | null>(null);

  function findDate(title: string): QuickAddDate | null {
    const date = isPro ? parseQuickAddDate(title, new Date()) : null;
    return date?.phrase === removedPhrase ? null : date;
  }

  const { text, errorText, submitText, inputProps } = useQuickAddInput({
    initialText,
    onSubmit: (title) => onAdd(findDate(title) ?? { title }),
  });
  if (text === '' && removedPhrase !== null) setRemovedPhrase(null);
  const date = errorText === null ? findDate(text) : null;

  useEffect(() => {
    listViews.saveDraft({ id: listId, locked: isLocked }, text);
  }, [listViews, listId, isLocked, text]);
  useFocusParameter(inputRef);

  return (
    <View>
      <View style={[styles.field, { borderColor: errorText ? colors.danger : colors.accent }]}>
        <View style={styles.inputRow}>
          <View style={styles.icon}>
            <Plus size={22} color={colors.accent} />
          </View>
          <TextInput
            ref={inputRef}
            aria-label={getText('listDetail.quickAdd.label')}
            placeholder={getText('listDetail.quickAdd.label')}
            {...textInputProps}
            {...inputProps}
            style={[textInputProps.style, styles.input]}
          />
          {text.trim() !== '' && (
            <IconButton
              icon={CircleArrowUp}
              label={getText('listDetail.quickAdd.submit')}
              variant="plain"
              color={colors.accent}
              iconSize={26}
              disabled={errorText !== null}
              onPress={submitText}
            />
          )}
        </View>
        {date && (
          <QuickAddDateChip dueAt={date.dueAt} onRemove={() => setRemovedPhrase(date.phrase)} />
        )}
      </View>
      <FieldError message={errorText} />
    </View>
  );
});

const styles = StyleSheet.create({
  field: { borderWidth: 1, borderRadius: RADIUS.card },
  inputRow: { flexDirection: 'row', alignItems: 'center', paddingRight: 3 },
  // The icon lies under the input's padding, so a tap on it focuses the input.
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: 10,
    paddingLeft: 49,
    paddingRight: 4,
  },
});
