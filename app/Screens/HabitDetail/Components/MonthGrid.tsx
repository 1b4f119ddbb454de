import { AppText } from '@Components/AppText';
import { MIN_HIT_SIZE } from '@Constants/layout';
import type { CalendarDate } from '@Domain/calendarDate';
import { getMonthEnd, listWeeks } from '@Domain/calendarMonth';
import { type Habit, listHabitDays } from '@Domain/habit';
import { useToday } from '@Hooks/useToday';
import { formatDate, getFirstWeekdayIndex } from '@Locales/formatDate';
import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CalendarDay } from './CalendarDay';

const GRID_PADDING = 6;
export const MIN_MONTH_GRID_WIDTH = daysInWeek * MIN_HIT_SIZE + 2 * GRID_PADDING;

interface MonthGridProps {
  habit: Habit;
  monthStart: CalendarDate;
  outlinedDate: CalendarDate;
  onPressDate: (date: CalendarDate) => void;
}

export function MonthGrid({
  habit,
  monthStart,
  outlinedDate,
  onPressDate,
}: MonthGridProps): ReactElement {
  const today = useToday();
  const monthEnd = getMonthEnd(monthStart);
  const weeks = listWeeks(monthStart, monthEnd, getFirstWeekdayIndex());
  const days = listHabitDays(habit, monthStart, monthEnd);

  function renderCell(date: CalendarDate): ReactElement {
    const day = days.find((monthDay) => monthDay.date === date);
    return (
      <View key={date} style={styles.column}>
        {day && (
          <CalendarDay
            habit={habit}
            day={day}
            isOutlined={date === outlinedDate}
            disabled={date > today}
            onPress={() => onPressDate(date)}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0]?.map((date) => (
          <AppText key={date} variant="micro" isSecondary isCentered style={styles.column}>
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GRID_PADDING, paddingBottom: 8 },
  row: { flexDirection: 'row' },
  weekdays: { paddingBottom: 4 },
  column: { flex: 1 },
});
