export const FONT_FAMILY = {
  regular: 'BricolageGrotesque_400Regular',
  medium: 'BricolageGrotesque_500Medium',
  semiBold: 'BricolageGrotesque_600SemiBold',
  bold: 'BricolageGrotesque_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILY;

export const TEXT_STYLES = {
  micro: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  cardTitle: { fontFamily: FONT_FAMILY.semiBold, fontSize: 17, lineHeight: 22 },
  section: { fontFamily: FONT_FAMILY.semiBold, fontSize: 19, lineHeight: 24 },
  header: { fontFamily: FONT_FAMILY.semiBold, fontSize: 22, lineHeight: 28 },
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  number: { fontFamily: FONT_FAMILY.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  hero: { fontFamily: FONT_FAMILY.bold, fontSize: 56, lineHeight: 68, letterSpacing: -1.5 },
  timer: { fontFamily: FONT_FAMILY.semiBold, fontSize: 76, lineHeight: 90, letterSpacing: -2 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text doubles with the system setting. Large text and labels in fixed cells scale less. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= TEXT_STYLES.number.fontSize) return 1.1;
  if (fontSize >= TEXT_STYLES.header.fontSize) return 1.5;
  if (fontSize >= TEXT_STYLES.section.fontSize) return 1.75;
  if (fontSize <= TEXT_STYLES.micro.fontSize) return 1.15;
  return 2;
}
