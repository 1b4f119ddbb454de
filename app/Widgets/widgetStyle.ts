import type { Theme } from '@Constants/theme';
import type { WidgetTint } from '@Domain/widgetSnapshot';
import type { ClickActionProps, HexColor } from 'react-native-android-widget';

export const WIDGET_PADDING = 16;
export const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;
/** Without `width: 0`, long text would push its siblings out of the row. */
export const FILL_ROW = { flex: 1, width: 0 } as const;

const MIN_MEDIUM_WIDTH = 260;

/** In density-independent pixels. */
export interface WidgetSize {
  width: number;
  height: number;
}

export interface WidgetProps<Content> {
  content: Content;
  url: string;
  size: WidgetSize;
  theme: Theme;
}

export function isMediumSize({ width }: WidgetSize): boolean {
  return width >= MIN_MEDIUM_WIDTH;
}

export function selectFittingRows<Row>(rows: Row[], height: number, rowHeight: number): Row[] {
  return rows.slice(0, Math.max(Math.floor(height / rowHeight), 1));
}

/** Every theme color is a hex string, but is typed as `string`. */
export function toHexColor(themeColor: string): HexColor {
  return themeColor as HexColor;
}

export function getTintColor(tint: WidgetTint, { colors, hues }: Theme): HexColor {
  return toHexColor(tint === 'textSecondary' ? colors.textSecondary : hues[tint].foreground);
}

/** A widget is an image, so a screen reader gets only `labelParts`. */
export function buildLinkProps(url: string, labelParts: string[]): ClickActionProps {
  return {
    clickAction: 'OPEN_URI',
    clickActionData: { uri: url },
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
  };
}
