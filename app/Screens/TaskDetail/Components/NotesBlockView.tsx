import { AppText } from '@Components/AppText';
import { Checkbox } from '@Components/Checkbox';
import { FONT_FAMILY } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import type { NotesBlock, NotesSpan } from '@Domain/notesBlocks';
import { useOpenNotesLink } from '@Hooks/useOpenNotesLink';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

const INDENT_WIDTH = 18;
const MAX_INDENT_LEVEL = 4;

function getFontStyle({ isBold, isItalic }: NotesSpan): TextStyle | undefined {
  if (isItalic) return isBold ? styles.boldItalic : styles.italic;
  return isBold ? styles.bold : undefined;
}

function SpanText({ span }: { span: NotesSpan }): ReactElement {
  const { colors } = useTheme();
  const openLink = useOpenNotesLink();
  const { text, url } = span;
  if (url === null) return <Text style={getFontStyle(span)}>{text}</Text>;
  return (
    <Text
      role="link"
      onPress={() => openLink(url)}
      style={[getFontStyle(span), styles.link, { color: colors.accent }]}
    >
      {text}
    </Text>
  );
}

interface NotesBlockViewProps {
  block: NotesBlock;
  onChangeCheckbox: (checkboxIndex: number, isChecked: boolean) => void;
}

export function NotesBlockView({ block, onChangeCheckbox }: NotesBlockViewProps): ReactElement {
  const { listDepth, marker, spans } = block;
  const checkbox = marker?.kind === 'checkbox' ? marker : null;
  // A marker takes the place of the innermost indent.
  const indentLevel = Math.min(Math.max(listDepth - (marker ? 1 : 0), 0), MAX_INDENT_LEVEL);

  return (
    <View style={[styles.block, { paddingLeft: indentLevel * INDENT_WIDTH }]}>
      {checkbox && (
        <Checkbox
          size={20}
          label={spans.map((span) => span.text).join('')}
          isChecked={checkbox.isChecked}
          onChange={(isChecked) => onChangeCheckbox(checkbox.index, isChecked)}
          style={styles.checkbox}
        />
      )}
      {marker && !checkbox && (
        <AppText
          aria-hidden
          weight={marker.kind === 'bullet' ? 'bold' : 'regular'}
          isSecondary
          isTabular
          style={styles.marker}
        >
          {marker.kind === 'number' ? `${marker.ordinal}.` : '•'}
        </AppText>
      )}
      <AppText
        isSecondary={checkbox?.isChecked}
        style={[
          styles.text,
          checkbox && styles.checkboxText,
          checkbox?.isChecked && styles.checked,
        ]}
      >
        {spans.map((span, index) => (
          <SpanText key={index} span={span} />
        ))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row' },
  marker: { minWidth: INDENT_WIDTH, paddingRight: 6, paddingVertical: 1 },
  text: { flex: 1, paddingVertical: 1 },
  checkbox: { marginLeft: -12 },
  checkboxText: { paddingVertical: 11 },
  checked: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
  bold: { fontFamily: FONT_FAMILY.bold },
  // The app's font has no italic face, and iOS does not synthesize one.
  italic: { fontFamily: 'System', fontStyle: 'italic' },
  boldItalic: { fontFamily: 'System', fontStyle: 'italic', fontWeight: 'bold' },
});
