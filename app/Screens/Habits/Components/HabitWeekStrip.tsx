import { HabitDayCell } from '@Components/HabitDayCell';
import { useTheme } from '@Contexts/ThemeContext';
import { addCalendarDays } from '@Domain/calendarDate';
import { type Habit, listHabitDays } from '@Domain/habit';
import { useToday } from '@Hooks/useToday';
import { formatDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The seven days that end today. */
export function HabitWeekStrip({ habit }: { habit: Habit }): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const days = listHabitDays(habit, addCalendarDays(today, 1 - daysInWeek), today);
  const metCount = days.filter((day) => day.isMet).length;

  return (
    <View
      accessible
      role="img"
      aria-label={getText('habits.weekProgress', { metCount })}
      style={styles.strip}
    >
      {days.map((day) => (
        <HabitDayCell
          key={day.date}
          habit={habit}
          day={day}
          text={formatDate(day.date, 'weekdayInitial')}
          textVariant="micro"
          isOutlined={day.date === today}
          unmetBorderColor={colors.border}
          style={styles.day}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 6 },
  day: { flex: 1, height: 28 },
});
