import { formatAppLink } from '@Domain/appLink';
import type { CalendarDate } from '@Domain/calendarDate';
import {
  type Countdown,
  getActiveCountdowns,
  getDaysLeft,
  sortCountdowns,
} from '@Domain/countdown';
import type { ThemeId } from '@Domain/themeId';
import type { CountdownsContent, WidgetTimeline } from '@Domain/widgetSnapshot';
import { formatDaysLeft, formatDaysUnit } from '@Locales/describeCountdown';
import { formatShortDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import { buildContentTimeline, buildMessageTimeline } from './timeline';

/** Every row changes daily, so each one adds to the snapshot once per date. */
const MAX_FOLLOWING_COUNT = 4;

function describeDaysLeft(daysLeft: number): Pick<CountdownsContent, 'value' | 'unit'> {
  if (daysLeft === 0) return { value: getText('common.today'), unit: '' };
  return { value: String(Math.abs(daysLeft)), unit: formatDaysUnit(daysLeft) };
}

function formatRowDetail(daysLeft: number): string {
  return daysLeft > 0 ? getText('widgets.dayCount', { count: daysLeft }) : formatDaysLeft(daysLeft);
}

function formatNextLabel(countdown: Countdown | undefined, date: CalendarDate): string | null {
  if (!countdown || countdown.targetDate < date) return null;
  const count = getDaysLeft(countdown.targetDate, date);
  return getText('widgets.nextCountdown', { title: countdown.title, count });
}

export function buildCountdownsTimeline(
  countdowns: readonly Countdown[],
  today: CalendarDate,
  appThemeId: ThemeId,
): WidgetTimeline<CountdownsContent> {
  const url = formatAppLink({ target: 'countdowns' });
  const activeCountdowns = getActiveCountdowns(countdowns);
  const [firstCountdown] = activeCountdowns;
  if (!firstCountdown) return buildMessageTimeline(url, today, 'noCountdowns');

  return buildContentTimeline(url, today, (date) => {
    const [nearest = firstCountdown, ...following] = sortCountdowns(activeCountdowns, date);
    const dateLabel = formatShortDate(nearest.targetDate, date);
    return {
      title: nearest.title,
      ...describeDaysLeft(getDaysLeft(nearest.targetDate, date)),
      dateLabel,
      nextLabel: formatNextLabel(following[0], date) ?? dateLabel,
      themeId: appThemeId,
      rows: following.slice(0, MAX_FOLLOWING_COUNT).map(({ id, title, targetDate }) => ({
        title,
        detail: formatRowDetail(getDaysLeft(targetDate, date)),
        url: formatAppLink({ target: 'countdowns', countdownId: id }),
      })),
    };
  });
}
