import { RADIUS } from '@Constants/layout';
import type { Theme } from '@Constants/theme';
import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetProps } from 'react-native-android-widget';
import { FILL_PARENT, toHexColor } from '../widgetStyle';

interface WidgetCardProps extends FlexWidgetProps {
  theme: Theme;
}

export function WidgetCard({ theme, style, ...flexProps }: WidgetCardProps): ReactElement {
  const backgroundColor = toHexColor(theme.colors.background);
  return (
    <FlexWidget
      style={{ ...FILL_PARENT, borderRadius: RADIUS.sheet, backgroundColor, ...style }}
      {...flexProps}
    />
  );
}
