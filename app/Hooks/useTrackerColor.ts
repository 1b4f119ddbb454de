import type { Hue } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { resolveThemeId, type ThemeId } from '@Domain/themeId';

/** Resolves the stored `color` of a countdown or habit. An unknown one is the app's theme. */
export function useTrackerColor({ color }: { color?: string }): Hue & { hueId: ThemeId } {
  const theme = useTheme();
  const hueId = resolveThemeId(color, theme.id);
  return { hueId, ...theme.hues[hueId] };
}
