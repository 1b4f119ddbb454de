import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from './AppText';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** Usually an item of `theme.hues`. Defaults to neutral colors. */
  hue?: { foreground: string; tint: string };
  /** `small` is a badge in a card; `large` goes inside a Touchable. */
  size?: 'small' | 'large';
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon: Icon,
  hue,
  size = 'small',
  trailing,
  style,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, tint } = hue ?? {
    foreground: colors.textSecondary,
    tint: colors.surfaceRaised,
  };
  const isSmall = size === 'small';
  return (
    <View style={[styles.chip, styles[size], { backgroundColor: tint }, style]}>
      {Icon && <Icon size={isSmall ? 13 : 16} color={foreground} />}
      <AppText
        variant={isSmall ? 'caption' : 'label'}
        weight="medium"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
  small: { minHeight: 22, gap: 4, paddingHorizontal: 8 },
  large: { minHeight: 32, gap: 6, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
});
