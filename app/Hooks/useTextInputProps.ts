import {
  FONT_FAMILY,
  type FontWeight,
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant,
} from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import { StyleSheet, type TextInputProps } from 'react-native';

/** Returns the props that give a TextInput the app's font and colors. Spread them, then extend `style`. */
export function useTextInputProps(variant: TextVariant, weight: FontWeight): TextInputProps {
  const { colors, mode } = useTheme();
  const { fontSize } = TEXT_STYLES[variant];
  return {
    keyboardAppearance: mode,
    maxFontSizeMultiplier: getMaxFontScale(fontSize),
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    // No lineHeight: on iOS it moves a single-line input's text off center.
    style: [styles.input, { fontFamily: FONT_FAMILY[weight], fontSize, color: colors.text }],
  };
}

// Android pads a TextInput by default.
const styles = StyleSheet.create({ input: { padding: 0 } });
