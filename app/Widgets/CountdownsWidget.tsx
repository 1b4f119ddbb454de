import { RADIUS } from '@Constants/layout';
import type { CountdownRow, CountdownsContent } from '@Domain/widgetSnapshot';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  OverlapWidget,
  SvgWidget,
} from 'react-native-android-widget';
import { WidgetNumber, WidgetText } from './Components/WidgetText';
import {
  buildLinkProps,
  FILL_PARENT,
  FILL_ROW,
  isMediumSize,
  selectFittingRows,
  toHexColor,
  WIDGET_PADDING,
  type WidgetProps,
  type WidgetSize,
} from './widgetStyle';

const VERTICAL_PADDING = 10;
const ROW_HEIGHT = 42;
const ROW_GAP = 4;
const NEAREST_COLUMN_WIDTH = 122;
const MIN_HEIGHT_WITH_CAPTION = 140;

type CountdownsWidgetProps = WidgetProps<CountdownsContent>;

export function CountdownsWidget(props: CountdownsWidgetProps): ReactElement {
  const { content, url, size, theme } = props;
  const { fill, gradientEnd } = theme.hues[content.themeId];
  const hasRows = isMediumSize(size) && content.rows.length > 0;
  const rowsHeight = size.height - 2 * VERTICAL_PADDING;
  return (
    <OverlapWidget
      style={{
        ...styles.card,
        backgroundGradient: {
          from: toHexColor(fill),
          to: toHexColor(gradientEnd),
          orientation: 'TL_BR',
        },
      }}
      {...buildLinkProps(url, [content.title, `${content.value} ${content.unit}`.trim()])}
    >
      <CornerCircles {...size} />
      <FlexWidget style={styles.columns}>
        <NearestCountdown {...props} hasRows={hasRows} />
        {hasRows && (
          <FlexWidget style={{ ...FILL_ROW, flexGap: ROW_GAP }}>
            {selectFittingRows(content.rows, rowsHeight, ROW_HEIGHT + ROW_GAP).map((row) => (
              <Row key={row.url} row={row} color={theme.colors.onPrimary} />
            ))}
          </FlexWidget>
        )}
      </FlexWidget>
    </OverlapWidget>
  );
}

function CornerCircles({ width, height }: WidgetSize): ReactElement {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
    <g fill="#FFF" fill-opacity="0.1">
      <circle cx="${width - 36}" cy="6" r="64"/><circle cx="${width + 5}" cy="75" r="65"/>
    </g>
  </svg>`;
  return <SvgWidget svg={svg} style={{ width, height }} />;
}

function NearestCountdown({
  content,
  size,
  theme,
  hasRows,
}: CountdownsWidgetProps & { hasRows: boolean }): ReactElement {
  const color = theme.colors.onPrimary;
  const width = hasRows ? NEAREST_COLUMN_WIDTH : size.width - 2 * WIDGET_PADDING;
  const caption = hasRows ? content.dateLabel : content.nextLabel;
  const hasCaption = size.height >= MIN_HEIGHT_WITH_CAPTION;
  return (
    <FlexWidget style={{ width, height: 'match_parent', paddingBottom: 6 }}>
      <WidgetNumber
        text={content.value}
        color={color}
        maxFontSize={hasCaption ? 44 : 32}
        maxWidth={width}
      />
      <WidgetText variant="caption" text={content.unit} color={color} />
      <FlexWidget style={{ flex: 1 }} />
      <WidgetText variant="title" text={content.title} color={color} />
      {hasCaption && (
        <WidgetText variant="caption" text={caption} color={color} truncate="MIDDLE" />
      )}
    </FlexWidget>
  );
}

function Row({ row, color }: { row: CountdownRow; color: string }): ReactElement {
  return (
    <FlexWidget style={styles.row} {...buildLinkProps(row.url, [row.title, row.detail])}>
      <WidgetText variant="row" text={row.title} color={color} />
      <WidgetText variant="caption" text={row.detail} color={color} />
    </FlexWidget>
  );
}

const styles = {
  card: { ...FILL_PARENT, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  columns: {
    ...FILL_PARENT,
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: 12,
    paddingHorizontal: WIDGET_PADDING,
    paddingVertical: VERTICAL_PADDING,
  },
  row: {
    width: 'match_parent',
    height: ROW_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS.tile,
    backgroundColor: '#0000002E',
  },
} satisfies Record<string, FlexWidgetStyle>;
