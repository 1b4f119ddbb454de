import { FONT_FAMILY } from '@Constants/typography';
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { TextWidget, type TextWidgetProps } from 'react-native-android-widget';
import { toHexColor } from '../widgetStyle';

/** A widget cannot grow or scroll, so its text follows the system's font scale only this far. */
const MAX_FONT_SCALE = 1.15;

const TEXT_STYLES = {
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13 },
  detail: { fontFamily: FONT_FAMILY.medium, fontSize: 13 },
  row: { fontFamily: FONT_FAMILY.medium, fontSize: 14 },
  title: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16 },
};

interface WidgetTextProps extends Pick<TextWidgetProps, 'text' | 'maxLines' | 'truncate'> {
  variant: keyof typeof TEXT_STYLES;
  color: string;
}

export function WidgetText({ variant, color, ...textProps }: WidgetTextProps): ReactElement {
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  return (
    <TextWidget
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily, fontSize: fontSize * fontScale, color: toHexColor(color) }}
      {...textProps}
    />
  );
}

interface WidgetNumberProps {
  text: string;
  color: string;
  maxFontSize: number;
  maxWidth: number;
}

/** The width of one bold digit as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

/** Large bold text that shrinks to fit `maxWidth`. */
export function WidgetNumber({
  text,
  color,
  maxFontSize,
  maxWidth,
}: WidgetNumberProps): ReactElement {
  const fontSize = Math.min(maxFontSize, maxWidth / (text.length * CHARACTER_WIDTH_RATIO));
  return (
    <TextWidget
      text={text}
      maxLines={1}
      allowFontScaling={false}
      style={{ fontFamily: FONT_FAMILY.bold, fontSize, color: toHexColor(color) }}
    />
  );
}
