import { RADIUS } from '@Constants/layout';
import type { Theme } from '@Constants/theme';
import { FONT_FAMILY } from '@Constants/typography';
import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

export function buildPaperTheme({ mode, colors }: Theme): MD3Theme {
  const baseTheme = mode === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    roundness: RADIUS.card,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILY.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceRaised,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.danger,
      inverseSurface: colors.tabBar,
      inverseOnSurface: colors.onTabBar,
      inversePrimary: colors.onTabBarAccent,
    },
  };
}

export function buildNavigationTheme({ mode, colors }: Theme): NavigationTheme {
  return {
    dark: mode === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
