import { addCalendarDays, type CalendarDate, listCalendarDates } from '@Domain/calendarDate';
import type { WidgetTimeline } from '@Domain/widgetSnapshot';
import { getWidgetMessage, type WidgetMessageName } from '@Locales/getWidgetMessage';

/** How long widgets stay correct while the app is not opened. */
const TIMELINE_DAY_COUNT = 31;
/** Fills an Android widget that is resized to four launcher rows. */
export const MAX_ROW_COUNT = 10;

/** Covers the coming dates, and then asks for the app to be opened. */
export function buildContentTimeline<Content>(
  url: string,
  today: CalendarDate,
  buildContent: (date: CalendarDate) => Content,
): WidgetTimeline<Content> {
  const timeline: WidgetTimeline<Content> = [];
  let previousJson = '';
  for (const startDate of listCalendarDates(today, TIMELINE_DAY_COUNT)) {
    const content = buildContent(startDate);
    const json = JSON.stringify(content);
    if (json !== previousJson) timeline.push({ startDate, state: { url, content } });
    previousJson = json;
  }
  const endDate = addCalendarDays(today, TIMELINE_DAY_COUNT);
  return [...timeline, ...buildMessageTimeline(url, endDate, 'outdated')];
}

export function buildMessageTimeline(
  url: string,
  startDate: CalendarDate,
  messageName: WidgetMessageName,
): WidgetTimeline<never> {
  return [{ startDate, state: { url, message: getWidgetMessage(messageName) } }];
}
