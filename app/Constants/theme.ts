import { isPremiumTheme, THEME_IDS, type ThemeId } from '@Domain/themeId';
import Color from 'color';

export type ColorMode = 'light' | 'dark';

/** The shades of one named color in the current mode. */
export interface Hue {
  /** For text and icons on a background, a surface or `tint`. */
  foreground: string;
  /** A translucent fill. */
  tint: string;
  /** An opaque fill under white text, and the start of its gradient. */
  fill: string;
  gradientEnd: string;
}

interface NeutralColors {
  background: string;
  surface: string;
  surfaceRaised: string;
  tabBar: string;
  text: string;
  textSecondary: string;
}

interface ThemeColors extends NeutralColors {
  border: string;
  scrim: string;
  /** The theme's color as a fill under `onPrimary`. */
  primary: string;
  onPrimary: string;
  /** The theme's color as text or an icon. */
  accent: string;
  accentTint: string;
  danger: string;
  onTabBar: string;
  onTabBarSecondary: string;
  onTabBarAccent: string;
}

export interface Theme {
  id: ThemeId;
  mode: ColorMode;
  colors: ThemeColors;
  hues: Record<ThemeId, Hue>;
}

const NEUTRALS: Record<ColorMode, NeutralColors> = {
  light: {
    background: '#FFFFFF',
    surface: '#F3F4F6',
    surfaceRaised: '#E5E7EB',
    tabBar: '#303334',
    text: '#1D2021',
    textSecondary: '#5F6467',
  },
  dark: {
    background: '#242728',
    surface: '#303334',
    surfaceRaised: '#3F4145',
    tabBar: '#3B3D3F',
    text: '#FFFFFF',
    textSecondary: '#B4B8BA',
  },
};

const PALETTE: Record<ThemeId, Record<ColorMode | 'fill' | 'gradientEnd', string>> = {
  blue: { dark: '#A5B4FF', light: '#2F49D1', fill: '#405DF0', gradientEnd: '#2B3FC4' },
  green: { dark: '#5BDB8B', light: '#12703A', fill: '#12703A', gradientEnd: '#0A4F28' },
  teal: { dark: '#56D6D0', light: '#066B68', fill: '#066B68', gradientEnd: '#034A4C' },
  amber: { dark: '#FFC15E', light: '#8A5300', fill: '#8A5300', gradientEnd: '#663A00' },
  rose: { dark: '#FF94A3', light: '#B81F3F', fill: '#B81F3F', gradientEnd: '#8C1233' },
  violet: { dark: '#C7A6FF', light: '#6A35C9', fill: '#6A35C9', gradientEnd: '#4C21A0' },
};

const TINT_OPACITY: Record<ColorMode, number> = { light: 0.09, dark: 0.14 };
const BORDER_OPACITY = 0.12;
/** The share of a premium theme's color in its backgrounds. */
const PREMIUM_BLEND_RATIO: Record<ColorMode, number> = { light: 0.033, dark: 0.14 };

/** Returns `color` as `#RRGGBBAA`. */
export function applyOpacity(color: string, opacity: number): string {
  return Color(color).alpha(opacity).hexa();
}

function buildHue(themeId: ThemeId, mode: ColorMode): Hue {
  const { fill, gradientEnd, [mode]: foreground } = PALETTE[themeId];
  return { foreground, tint: applyOpacity(foreground, TINT_OPACITY[mode]), fill, gradientEnd };
}

function buildNeutrals(themeId: ThemeId, mode: ColorMode): NeutralColors {
  const neutrals = NEUTRALS[mode];
  if (!isPremiumTheme(themeId)) return neutrals;
  const blendThemeColor = (color: string): string =>
    Color(color).mix(Color(PALETTE[themeId].gradientEnd), PREMIUM_BLEND_RATIO[mode]).hex();
  return {
    ...neutrals,
    background: blendThemeColor(neutrals.background),
    surface: blendThemeColor(neutrals.surface),
    surfaceRaised: blendThemeColor(neutrals.surfaceRaised),
    tabBar: blendThemeColor(neutrals.tabBar),
  };
}

export function buildTheme(themeId: ThemeId, mode: ColorMode): Theme {
  const neutrals = buildNeutrals(themeId, mode);
  const hues = Object.fromEntries(THEME_IDS.map((id) => [id, buildHue(id, mode)])) as Theme['hues'];
  const colors: ThemeColors = {
    ...neutrals,
    border: applyOpacity(neutrals.text, BORDER_OPACITY),
    scrim: '#000000A6',
    primary: hues[themeId].fill,
    onPrimary: '#FFFFFF',
    accent: hues[themeId].foreground,
    accentTint: hues[themeId].tint,
    danger: hues.rose.foreground,
    onTabBar: NEUTRALS.dark.text,
    onTabBarSecondary: NEUTRALS.dark.textSecondary,
    onTabBarAccent: PALETTE[themeId].dark,
  };
  return { id: themeId, mode, colors, hues };
}
