import { THEME_IDS } from '@Domain/themeId';
import Color from 'color';
import { buildTheme } from './theme';

const MIN_CONTRAST = 4.5;
const themes = THEME_IDS.flatMap((id) => [buildTheme(id, 'light'), buildTheme(id, 'dark')]);

function getMinContrast(foregrounds: string[], backgrounds: string[]) {
  return Math.min(
    ...foregrounds.flatMap((foreground) =>
      backgrounds.map((background) => Color(foreground).contrast(Color(background))),
    ),
  );
}

function compositeColors(translucentColor: string, backdrop: string) {
  const color = Color(translucentColor);
  return Color(backdrop).mix(color.alpha(1), color.alpha()).hex();
}

describe.each(themes)('the $id theme in $mode mode', ({ colors, hues }) => {
  const backdrops = [colors.background, colors.surface];

  it('has readable text on each neutral background', () => {
    const contrast = getMinContrast(
      [colors.text, colors.textSecondary],
      [...backdrops, colors.surfaceRaised],
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('has readable text on the tab bar', () => {
    const contrast = getMinContrast(
      [colors.onTabBar, colors.onTabBarSecondary, colors.onTabBarAccent],
      [colors.tabBar],
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(THEME_IDS)('has readable %s text, also on its own tint', (hueId) => {
    const { foreground, tint } = hues[hueId];
    const tints = backdrops.map((backdrop) => compositeColors(tint, backdrop));

    expect(getMinContrast([foreground], [...backdrops, ...tints])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  it('has readable secondary text on each tinted card', () => {
    const tints = Object.values(hues).map(({ tint }) => compositeColors(tint, colors.background));

    expect(getMinContrast([colors.textSecondary], tints)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('has readable white text on each fill', () => {
    const fills = Object.values(hues).flatMap(({ fill, gradientEnd }) => [fill, gradientEnd]);

    expect(getMinContrast([colors.onPrimary], fills)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
