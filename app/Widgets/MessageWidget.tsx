import { RADIUS } from '@Constants/layout';
import type { ThemeId } from '@Domain/themeId';
import type { WidgetMessage } from '@Domain/widgetSnapshot';
import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { WidgetCard } from './Components/WidgetCard';
import { WidgetIcon, type WidgetIconName } from './Components/WidgetIcon';
import { WidgetText } from './Components/WidgetText';
import { WidgetTile } from './Components/WidgetTile';
import { buildLinkProps, WIDGET_PADDING, type WidgetProps } from './widgetStyle';

const MIN_HEIGHT_WITH_ICON = 140;

interface MessageWidgetProps extends WidgetProps<WidgetMessage> {
  iconName: WidgetIconName;
  tint: ThemeId;
}

export function MessageWidget({
  content: { title, caption },
  url,
  size,
  theme,
  iconName,
  tint,
}: MessageWidgetProps): ReactElement {
  const hue = theme.hues[tint];
  return (
    <WidgetCard
      theme={theme}
      style={{ padding: WIDGET_PADDING }}
      {...buildLinkProps(url, [title, caption])}
    >
      {size.height >= MIN_HEIGHT_WITH_ICON && (
        <WidgetTile size={40} borderRadius={RADIUS.tile} color={hue.tint}>
          <WidgetIcon name={iconName} size={20} color={hue.foreground} />
        </WidgetTile>
      )}
      <FlexWidget style={{ flex: 1 }} />
      <WidgetText variant="title" text={title} color={theme.colors.text} />
      <WidgetText
        variant="caption"
        text={caption}
        color={theme.colors.textSecondary}
        maxLines={2}
      />
    </WidgetCard>
  );
}
