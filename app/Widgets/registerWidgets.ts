import { toCalendarDate } from '@Domain/calendarDate';
import type { WidgetPublisher } from '@Services/WidgetPublisher/widgetPublisher';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { renderWidget } from './renderWidget';

/**
 * Registers the headless task that Android runs to draw a widget: when it is added or resized, every
 * 30 minutes, and at midnight. The app's stores do not exist in that task. iOS never runs it.
 */
export function registerWidgets(widgetPublisher: WidgetPublisher): void {
  registerWidgetTaskHandler(async (task) => {
    const today = toCalendarDate(new Date());
    task.renderWidget(renderWidget(task.widgetInfo, widgetPublisher.readSnapshot(), today));
  });
}
