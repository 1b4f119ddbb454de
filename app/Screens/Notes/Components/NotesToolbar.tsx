import { Touchable } from '@Components/Touchable';
import { MIN_HIT_SIZE, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import {
  NOTES_FORMATS,
  type NotesEditorState,
  type NotesFormat,
} from '@Services/NotesEditor/notesEditor';
import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const FORMAT_ICONS: Record<NotesFormat, LucideIcon> = {
  bold: Bold,
  italic: Italic,
  bulletList: List,
  orderedList: ListOrdered,
  checklist: ListTodo,
};

interface NotesToolbarProps {
  editorState: NotesEditorState;
  onToggleFormat: (format: NotesFormat) => void;
  onEditLink: () => void;
}

export function NotesToolbar(props: NotesToolbarProps): ReactElement {
  const { editorState, onToggleFormat, onEditLink } = props;
  const { colors } = useTheme();
  return (
    <View
      role="toolbar"
      aria-label={getText('notes.toolbar')}
      style={[styles.toolbar, { backgroundColor: colors.surface }]}
    >
      {NOTES_FORMATS.map((format) => (
        <ToolbarButton
          key={format}
          icon={FORMAT_ICONS[format]}
          label={getText(`notes.formats.${format}`)}
          isActive={editorState.activeFormats.includes(format)}
          onPress={() => onToggleFormat(format)}
        />
      ))}
      <ToolbarButton
        icon={Link}
        label={getText('notes.link.label')}
        isActive={editorState.linkUrl !== null}
        onPress={onEditLink}
      />
    </View>
  );
}

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  isActive: boolean;
  onPress: () => void;
}

function ToolbarButton({ icon: Icon, label, isActive, onPress }: ToolbarButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.button, isActive && { backgroundColor: colors.primary }]}
    >
      <Icon size={20} color={isActive ? colors.onPrimary : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 3, padding: 4, borderRadius: RADIUS.card },
  button: {
    flex: 1,
    height: MIN_HIT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
