import type { Theme } from '@Constants/theme';
import type { HabitRow, HabitsContent } from '@Domain/widgetSnapshot';
import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle, OverlapWidget } from 'react-native-android-widget';
import { WidgetCard } from './Components/WidgetCard';
import { WidgetIcon } from './Components/WidgetIcon';
import { WidgetRing } from './Components/WidgetRing';
import { WidgetNumber, WidgetText } from './Components/WidgetText';
import { WidgetTile } from './Components/WidgetTile';
import {
  buildLinkProps,
  FILL_PARENT,
  FILL_ROW,
  getTintColor,
  isMediumSize,
  selectFittingRows,
  WIDGET_PADDING,
  type WidgetProps,
} from './widgetStyle';

const MAX_RING_SIZE = 108;
const TITLE_HEIGHT = 28;
const ROW_HEIGHT = 31;
const INDICATOR_SIZE = 20;

export function HabitsWidget(props: WidgetProps<HabitsContent>): ReactElement {
  const { content, url, size, theme } = props;
  const rowsHeight = size.height - 2 * WIDGET_PADDING;
  const rows = isMediumSize(size) ? selectFittingRows(content.rows, rowsHeight, ROW_HEIGHT) : [];
  const labelParts = [content, ...rows].flatMap((item) => [item.title, item.progressLabel]);
  return (
    <WidgetCard theme={theme} style={styles.card} {...buildLinkProps(url, labelParts)}>
      <Summary {...props} />
      {rows.length > 0 && (
        <FlexWidget style={FILL_ROW}>
          {rows.map((row, index) => (
            <Row key={index} row={row} theme={theme} />
          ))}
        </FlexWidget>
      )}
    </WidgetCard>
  );
}

function Summary({ content, size, theme }: WidgetProps<HabitsContent>): ReactElement {
  const { colors, hues } = theme;
  const availableSize = Math.min(size.width, size.height - TITLE_HEIGHT) - 2 * WIDGET_PADDING;
  const ringSize = Math.min(availableSize, MAX_RING_SIZE);
  return (
    <FlexWidget style={{ alignItems: 'center', flexGap: 8 }}>
      <OverlapWidget style={{ width: ringSize, height: ringSize }}>
        <WidgetRing
          progress={content.progress}
          size={ringSize}
          strokeWidth={ringSize / 10}
          color={hues.green.foreground}
          trackColor={colors.surfaceRaised}
        />
        <FlexWidget style={styles.count}>
          <WidgetNumber
            text={content.countLabel}
            color={colors.text}
            maxFontSize={24}
            maxWidth={ringSize * 0.6}
          />
        </FlexWidget>
      </OverlapWidget>
      <WidgetText variant="row" text={content.title} color={colors.text} />
    </FlexWidget>
  );
}

interface RowProps {
  row: HabitRow;
  theme: Theme;
}

function Row({ row, theme }: RowProps): ReactElement {
  return (
    <FlexWidget style={styles.row}>
      <Indicator row={row} theme={theme} />
      <FlexWidget style={FILL_ROW}>
        <WidgetText variant="row" text={row.title} color={theme.colors.text} />
      </FlexWidget>
      <WidgetText variant="detail" text={row.detail} color={getTintColor(row.tint, theme)} />
    </FlexWidget>
  );
}

function Indicator({ row, theme }: RowProps): ReactElement {
  const color = getTintColor(row.tint, theme);
  if (row.progress === 1) {
    return (
      <WidgetTile size={INDICATOR_SIZE} color={color}>
        <WidgetIcon name="check" size={12} color={theme.colors.background} strokeWidth={4} />
      </WidgetTile>
    );
  }
  return (
    <WidgetRing
      progress={row.progress}
      size={INDICATOR_SIZE}
      strokeWidth={3}
      color={color}
      trackColor={theme.colors.surfaceRaised}
    />
  );
}

const styles = {
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexGap: 20,
    paddingHorizontal: WIDGET_PADDING,
  },
  count: { ...FILL_PARENT, alignItems: 'center', justifyContent: 'center' },
  row: {
    width: 'match_parent',
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: 10,
  },
} satisfies Record<string, FlexWidgetStyle>;
