import {
  FONT_FAMILY,
  type FontWeight,
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant,
} from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
  /** Gives all digits one width, for numbers that change. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color,
  isSecondary,
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = isSecondary ? colors.textSecondary : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(TEXT_STYLES[variant].fontSize)}
      style={[
        styles[variant],
        { color: color ?? defaultColor },
        weight && { fontFamily: FONT_FAMILY[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
