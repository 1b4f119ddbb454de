import { WIDGET_NAMES } from '@Constants/appConfig';
import { buildTheme, type ColorMode } from '@Constants/theme';
import { formatAppLink } from '@Domain/appLink';
import type { CalendarDate } from '@Domain/calendarDate';
import { DEFAULT_THEME_ID, type ThemeId } from '@Domain/themeId';
import { findWidgetState, type WidgetSnapshot, type WidgetTimeline } from '@Domain/widgetSnapshot';
import { getWidgetMessage } from '@Locales/getWidgetMessage';
import type { ReactElement } from 'react';
import type { WidgetIconName } from './Components/WidgetIcon';
import { CountdownsWidget } from './CountdownsWidget';
import { HabitsWidget } from './HabitsWidget';
import { MessageWidget } from './MessageWidget';
import { TasksWidget } from './TasksWidget';
import type { WidgetProps, WidgetSize } from './widgetStyle';

// The library calls widget components as plain functions, so none may use a hook or a Fragment,
// or return null.

interface WidgetDefinition<Content> {
  timeline: WidgetTimeline<Content>;
  ContentWidget: (props: WidgetProps<Content>) => ReactElement;
  iconName: WidgetIconName;
  tint: ThemeId;
}

interface WidgetRequest extends WidgetSize {
  widgetName: string;
}

/** Returns the light and dark element trees of one widget on `date`. */
export function renderWidget(
  { widgetName, width, height }: WidgetRequest,
  snapshot: WidgetSnapshot,
  date: CalendarDate,
): Record<ColorMode, ReactElement> {
  function renderModes<Content>({
    timeline,
    ContentWidget,
    ...iconProps
  }: WidgetDefinition<Content>): Record<ColorMode, ReactElement> {
    const state = findWidgetState(timeline, date) ?? {
      url: formatAppLink({ target: 'lists' }),
      message: getWidgetMessage('outdated'),
    };
    const renderMode = (mode: ColorMode): ReactElement => {
      const theme = buildTheme(DEFAULT_THEME_ID, mode);
      const props = { url: state.url, size: { width, height }, theme };
      if ('content' in state) return <ContentWidget content={state.content} {...props} />;
      return <MessageWidget content={state.message} {...iconProps} {...props} />;
    };
    return { light: renderMode('light'), dark: renderMode('dark') };
  }

  switch (widgetName) {
    case 'Tasks':
      return renderModes({
        timeline: snapshot.tasks,
        ContentWidget: TasksWidget,
        iconName: 'listChecks',
        tint: 'blue',
      });
    case 'Countdowns':
      return renderModes({
        timeline: snapshot.countdowns,
        ContentWidget: CountdownsWidget,
        iconName: 'hourglass',
        tint: 'rose',
      });
    case 'Habits':
      return renderModes({
        timeline: snapshot.habits,
        ContentWidget: HabitsWidget,
        iconName: 'flame',
        tint: 'green',
      });
    default:
      throw new Error(
        `Unknown widgetName: expected one of ${WIDGET_NAMES.join(', ')}, received ${widgetName}`,
      );
  }
}
