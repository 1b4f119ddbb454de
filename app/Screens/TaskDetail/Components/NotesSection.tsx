import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { SectionHeader } from '@Components/SectionHeader';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { ListKey } from '@Domain/list';
import { buildNotesPreview, setNotesCheckbox } from '@Domain/notesBlocks';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotesBlockView } from './NotesBlockView';

interface NotesSectionProps {
  listKey: ListKey;
  taskId: string;
  notesHtml: string;
}

/** Draws the notes with native text, so that Task detail never waits for a WebView. */
export const NotesSection = memo(function NotesSection(props: NotesSectionProps): ReactElement {
  const { listKey, taskId, notesHtml } = props;
  const { tasks } = useStores();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { blocks, isTruncated } = buildNotesPreview(notesHtml);
  const cardStyle = [styles.card, { backgroundColor: colors.surface }];

  function openEditor(): void {
    navigation.navigate('Notes', { listKey, taskId });
  }

  function changeCheckbox(checkboxIndex: number, isChecked: boolean): void {
    tasks.updateTask(listKey, taskId, (task) => ({
      ...task,
      notesHtml: setNotesCheckbox(task.notesHtml, checkboxIndex, isChecked),
    }));
  }

  if (blocks.length === 0 && !isTruncated) {
    return (
      <View>
        <SectionHeader title={getText('notes.title')} />
        <Touchable onPress={openEditor} style={[cardStyle, styles.emptyCard]}>
          <NotebookPen size={20} color={colors.accent} />
          <AppText weight="medium" isSecondary>
            {getText('notes.add')}
          </AppText>
        </Touchable>
      </View>
    );
  }
  return (
    <View>
      <SectionHeader
        title={getText('notes.title')}
        trailing={
          <IconButton
            variant="plain"
            icon={Pencil}
            iconSize={16}
            label={getText('notes.edit')}
            onPress={openEditor}
          />
        }
      />
      {/* Not one accessibility element, which would hide the links and checkboxes in it. */}
      <Touchable accessible={false} role="none" onPress={openEditor} style={cardStyle}>
        {blocks.map((block, index) => (
          <NotesBlockView key={index} block={block} onChangeCheckbox={changeCheckbox} />
        ))}
        {isTruncated && (
          <AppText weight="medium" color={colors.accent} style={styles.showAll}>
            {getText('notes.showAll')}
          </AppText>
        )}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 12, borderRadius: RADIUS.card },
  emptyCard: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  showAll: { marginTop: 8 },
});
