import { AppText } from '@Components/AppText';
import { RADIUS } from '@Constants/layout';
import { applyOpacity } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { addCalendarMonths, getWeekStart } from '@Domain/calendarMonth';
import { type Habit, type HabitDay, listHabitDays } from '@Domain/habit';
import { useToday } from '@Hooks/useToday';
import { useTrackerColor } from '@Hooks/useTrackerColor';
import { getFirstWeekdayIndex } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

const MONTH_COUNT = 5;
const PARTIAL_OPACITY = 0.4;
// In viewBox units.
const CELL_SIZE = 12;
const CELL_GAP = 3;
const CELL_PITCH = CELL_SIZE + CELL_GAP;

/** One column per week and one cell per day, ending today. */
export function HabitHeatMap({ habit }: { habit: Habit }): ReactElement {
  const { colors } = useTheme();
  const { foreground } = useTrackerColor(habit);
  const today = useToday();
  const startDate = getWeekStart(addCalendarMonths(today, -MONTH_COUNT), getFirstWeekdayIndex());
  const days = listHabitDays(habit, startDate, today);
  const metCount = days.filter((day) => day.isMet).length;
  const width = Math.ceil(days.length / daysInWeek) * CELL_PITCH - CELL_GAP;
  const height = daysInWeek * CELL_PITCH - CELL_GAP;
  const partialColor = applyOpacity(foreground, PARTIAL_OPACITY);

  function getCellColor({ count, isMet }: HabitDay): string {
    if (isMet) return foreground;
    return count > 0 ? partialColor : colors.surfaceRaised;
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <AppText role="heading" variant="cardTitle">
        {getText('habits.heatMapTitle', { count: MONTH_COUNT })}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={getText('habits.heatMapSummary', { metCount, dayCount: days.length })}
        style={{ aspectRatio: width / height }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {days.map((day, dayIndex) => (
            <Rect
              key={day.date}
              x={Math.floor(dayIndex / daysInWeek) * CELL_PITCH}
              y={(dayIndex % daysInWeek) * CELL_PITCH}
              width={CELL_SIZE}
              height={CELL_SIZE}
              rx={CELL_GAP}
              fill={getCellColor(day)}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: 12, padding: 14, borderRadius: RADIUS.card } });
