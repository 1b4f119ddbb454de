import { useTheme } from '@Contexts/ThemeContext';
import { type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

const CENTER_OPACITY = { light: 0.24, dark: 0.34 };

interface RadialGlowProps {
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A circle of the theme's color that fades outward. It takes no space in the layout. */
export function RadialGlow({ size, style }: RadialGlowProps): ReactElement {
  const { colors, mode } = useTheme();
  const gradientId = useId();
  return (
    <View style={[styles.glow, style]}>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={CENTER_OPACITY[mode]} />
            <Stop offset={0.7} stopColor={colors.primary} stopOpacity={CENTER_OPACITY[mode] / 5} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={size} height={size} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});
