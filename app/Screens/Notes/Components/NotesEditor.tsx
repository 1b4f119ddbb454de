import { Spinner } from '@Components/Spinner';
import { getMaxFontScale, TEXT_STYLES } from '@Constants/typography';
import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';
import { hasNotes, sanitizeNotesHtml } from '@Domain/notes';
import { useOpenNotesLink } from '@Hooks/useOpenNotesLink';
import { getText } from '@Locales/getText';
import type { NotesEditorViewProps } from '@Services/NotesEditor/notesEditor';
import { memo, type ReactElement, Suspense, useMemo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';

type NotesEditorProps = Pick<
  NotesEditorViewProps,
  'ref' | 'onChangeHtml' | 'onChangeState' | 'onTerminate'
> & { notesHtml: string };

// Memoized, because tentap sends scripts to its page on every render.
export const NotesEditor = memo(function NotesEditor({
  notesHtml,
  ...viewProps
}: NotesEditorProps): ReactElement {
  const { NotesEditorView } = useServices();
  const { colors } = useTheme();
  const openLink = useOpenNotesLink();
  const initialHtml = useMemo(() => sanitizeNotesHtml(notesHtml), [notesHtml]);
  const { fontSize } = TEXT_STYLES.body;

  return (
    <Suspense fallback={<Spinner style={styles.spinner} />}>
      <NotesEditorView
        {...viewProps}
        initialHtml={initialHtml}
        label={getText('notes.title')}
        placeholder={getText('notes.placeholder')}
        autoFocus={!hasNotes(initialHtml)}
        appearance={{
          textColor: colors.text,
          secondaryTextColor: colors.textSecondary,
          accentColor: colors.accent,
          checkboxColor: colors.primary,
          fontSize: fontSize * Math.min(PixelRatio.getFontScale(), getMaxFontScale(fontSize)),
        }}
        onOpenLink={openLink}
      />
    </Suspense>
  );
});

const styles = StyleSheet.create({ spinner: { flex: 1 } });
