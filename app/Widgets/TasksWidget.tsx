import { MIN_HIT_SIZE } from '@Constants/layout';
import type { Theme } from '@Constants/theme';
import type { TaskRow, TasksContent } from '@Domain/widgetSnapshot';
import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { WidgetCard } from './Components/WidgetCard';
import { WidgetIcon } from './Components/WidgetIcon';
import { WidgetText } from './Components/WidgetText';
import { WidgetTile } from './Components/WidgetTile';
import {
  buildLinkProps,
  FILL_ROW,
  getTintColor,
  isMediumSize,
  selectFittingRows,
  WIDGET_PADDING,
  type WidgetProps,
} from './widgetStyle';

const HEADER_HEIGHT = 54;
const ROW_HEIGHT = 30;
const BOTTOM_PADDING = 10;

type TasksWidgetProps = WidgetProps<TasksContent>;

export function TasksWidget(props: TasksWidgetProps): ReactElement {
  const { content, url, size, theme } = props;
  const isMedium = isMediumSize(size);
  const rowsHeight = size.height - HEADER_HEIGHT - BOTTOM_PADDING;
  return (
    <WidgetCard
      theme={theme}
      style={{ paddingBottom: BOTTOM_PADDING }}
      {...buildLinkProps(url, [content.listName, content.countLabel])}
    >
      {isMedium ? <MediumHeader {...props} /> : <SmallHeader {...props} />}
      {content.rows.length === 0 && <EmptyState {...props} />}
      {selectFittingRows(content.rows, rowsHeight, ROW_HEIGHT).map((row) => (
        <Row key={row.url} row={row} isMedium={isMedium} theme={theme} />
      ))}
    </WidgetCard>
  );
}

function SmallHeader({ content, theme: { colors } }: TasksWidgetProps): ReactElement {
  return (
    <FlexWidget style={styles.smallHeader}>
      <WidgetText variant="title" text={content.listName} color={colors.text} />
      <WidgetText variant="caption" text={content.countLabel} color={colors.textSecondary} />
    </FlexWidget>
  );
}

function MediumHeader({ content, theme: { colors, hues } }: TasksWidgetProps): ReactElement {
  return (
    <FlexWidget style={styles.mediumHeader}>
      <FlexWidget style={{ ...FILL_ROW, flexDirection: 'row', flexGap: 5 }}>
        <WidgetText variant="title" text={content.listName} color={colors.text} />
        <WidgetText
          variant="caption"
          text={`· ${content.countLabel}`}
          color={colors.textSecondary}
        />
      </FlexWidget>
      <FlexWidget style={styles.addButton} {...buildLinkProps(content.addUrl, [content.addLabel])}>
        <WidgetTile size={28} color={hues[content.themeId].fill}>
          <WidgetIcon name="plus" size={16} color={colors.onPrimary} strokeWidth={2.5} />
        </WidgetTile>
      </FlexWidget>
    </FlexWidget>
  );
}

function EmptyState({ content, theme: { colors, hues } }: TasksWidgetProps): ReactElement {
  return (
    <FlexWidget style={styles.emptyState}>
      <WidgetIcon name="circleCheck" size={26} color={hues.green.foreground} />
      <WidgetText variant="detail" text={content.emptyLabel} color={colors.textSecondary} />
    </FlexWidget>
  );
}

interface RowProps {
  row: TaskRow;
  isMedium: boolean;
  theme: Theme;
}

function Row({ row, isMedium, theme }: RowProps): ReactElement {
  const tintColor = getTintColor(row.tint, theme);
  return (
    <FlexWidget style={styles.row} {...buildLinkProps(row.url, [row.title, row.detail])}>
      <WidgetTile size={8} color={tintColor} />
      <FlexWidget style={FILL_ROW}>
        <WidgetText
          variant={isMedium ? 'row' : 'detail'}
          text={row.title}
          color={theme.colors.text}
        />
      </FlexWidget>
      {isMedium && <WidgetText variant="detail" text={row.detail} color={tintColor} />}
    </FlexWidget>
  );
}

const styles = {
  smallHeader: {
    width: 'match_parent',
    height: HEADER_HEIGHT,
    justifyContent: 'center',
    paddingTop: 12,
    paddingHorizontal: WIDGET_PADDING,
  },
  mediumHeader: {
    width: 'match_parent',
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 8,
    paddingRight: 8,
    paddingLeft: WIDGET_PADDING,
  },
  addButton: {
    width: MIN_HIT_SIZE,
    height: MIN_HIT_SIZE,
    borderRadius: MIN_HIT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyState: {
    flex: 1,
    width: 'match_parent',
    alignItems: 'center',
    justifyContent: 'center',
    flexGap: 4,
  },
  row: {
    width: 'match_parent',
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: 10,
    paddingHorizontal: WIDGET_PADDING,
  },
} satisfies Record<string, FlexWidgetStyle>;
