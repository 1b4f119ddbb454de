import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { toHexColor } from '../widgetStyle';

interface WidgetTileProps {
  size: number;
  color: string;
  /** Defaults to a circle. */
  borderRadius?: number;
  children?: ReactElement;
}

export function WidgetTile({
  size,
  color,
  borderRadius = size / 2,
  children,
}: WidgetTileProps): ReactElement {
  return (
    <FlexWidget
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor: toHexColor(color),
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </FlexWidget>
  );
}
