import { AppText } from '@Components/AppText';
import { BackButton } from '@Components/BackButton';
import { IconButton } from '@Components/IconButton';
import { ScreenHeader } from '@Components/ScreenHeader';
import { getText } from '@Locales/getText';
import type { NotesEditorState } from '@Services/NotesEditor/notesEditor';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface NotesHeaderProps {
  taskTitle: string;
  editorState: NotesEditorState;
  onUndo: () => void;
  onRedo: () => void;
}

export function NotesHeader(props: NotesHeaderProps): ReactElement {
  const { taskTitle, editorState, onUndo, onRedo } = props;
  return (
    <ScreenHeader
      leading={
        <>
          <BackButton />
          <View style={styles.titles}>
            <AppText role="heading" variant="section" numberOfLines={1}>
              {getText('notes.title')}
            </AppText>
            <AppText variant="caption" isSecondary numberOfLines={1}>
              {taskTitle}
            </AppText>
          </View>
        </>
      }
      trailing={
        <>
          <IconButton
            icon={Undo2}
            label={getText('common.undo')}
            disabled={!editorState.canUndo}
            onPress={onUndo}
          />
          <IconButton
            icon={Redo2}
            label={getText('notes.redo')}
            disabled={!editorState.canRedo}
            onPress={onRedo}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ titles: { flex: 1, marginLeft: 2 } });
