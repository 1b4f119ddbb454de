export const THEME_IDS = ['blue', 'green', 'teal', 'amber', 'rose', 'violet'] as const;

/** Names an app theme, a list theme, or the color of a countdown or habit. */
export type ThemeId = (typeof THEME_IDS)[number];

export const DEFAULT_THEME_ID: ThemeId = 'blue';
const FREE_THEME_IDS: readonly ThemeId[] = ['blue', 'green'];

export function isPremiumTheme(themeId: ThemeId): boolean {
  return !FREE_THEME_IDS.includes(themeId);
}

/** Returns `storedTheme` if it is a known id, otherwise `fallbackThemeId`. */
export function resolveThemeId(storedTheme: string | undefined, fallbackThemeId: ThemeId): ThemeId {
  return THEME_IDS.find((themeId) => themeId === storedTheme) ?? fallbackThemeId;
}
