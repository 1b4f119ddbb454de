import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ThemeId } from '@Domain/themeId';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { CornerCircles } from './CornerCircles';

interface GradientCardProps {
  /** Defaults to the current theme. */
  hueId?: ThemeId;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A screen's main card. Its content uses `colors.onPrimary`. */
export function GradientCard({ hueId, children, style }: GradientCardProps): ReactElement {
  const theme = useTheme();
  const { fill, gradientEnd } = theme.hues[hueId ?? theme.id];
  return (
    <LinearGradient
      colors={[fill, gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <CornerCircles color={theme.colors.onPrimary} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: RADIUS.card, overflow: 'hidden' },
});
