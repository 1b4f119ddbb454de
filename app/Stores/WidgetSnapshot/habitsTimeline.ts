import { formatAppLink } from '@Domain/appLink';
import type { CalendarDate } from '@Domain/calendarDate';
import { getCheckinCount, type Habit } from '@Domain/habit';
import { resolveThemeId, type ThemeId } from '@Domain/themeId';
import type { HabitRow, HabitsContent, WidgetTimeline } from '@Domain/widgetSnapshot';
import { getText } from '@Locales/getText';
import { buildContentTimeline, buildMessageTimeline, MAX_ROW_COUNT } from './timeline';

function buildRow(habit: Habit, checkinCount: number, appThemeId: ThemeId): HabitRow {
  const totalCount = habit.targetPerDay;
  const doneCount = Math.min(checkinCount, totalCount);
  return {
    title: habit.name,
    detail: totalCount > 1 ? `${doneCount}/${totalCount}` : '',
    tint: resolveThemeId(habit.color, appThemeId),
    progress: doneCount / totalCount,
    progressLabel: getText('widgets.progress', { doneCount, totalCount }),
  };
}

export function buildHabitsTimeline(
  habits: readonly Habit[],
  today: CalendarDate,
  appThemeId: ThemeId,
): WidgetTimeline<HabitsContent> {
  const url = formatAppLink({ target: 'habits' });
  const totalCount = habits.length;
  if (totalCount === 0) return buildMessageTimeline(url, today, 'noHabits');

  // Without past check-ins, the lookup for each date does not scan years of history.
  const recentHabits = habits.map((habit) => ({
    ...habit,
    checkins: habit.checkins.filter(({ date }) => date >= today),
  }));
  return buildContentTimeline(url, today, (date) => {
    const rows = recentHabits.map((habit) =>
      buildRow(habit, getCheckinCount(habit, date), appThemeId),
    );
    const doneCount = rows.filter((row) => row.progress === 1).length;
    return {
      title: getText('widgets.habitsToday'),
      countLabel: `${doneCount}/${totalCount}`,
      progress: doneCount / totalCount,
      progressLabel: getText('widgets.progress', { doneCount, totalCount }),
      rows: rows.slice(0, MAX_ROW_COUNT),
    };
  });
}
