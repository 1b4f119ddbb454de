import { AppText } from '@Components/AppText';
import { useTheme } from '@Contexts/ThemeContext';
import { addCalendarDays } from '@Domain/calendarDate';
import { type Habit, listHabitDays } from '@Domain/habit';
import { useCheckinColors } from '@Hooks/useCheckinColors';
import { useToday } from '@Hooks/useToday';
import { useTrackerColor } from '@Hooks/useTrackerColor';
import { formatDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The seven days that end today. */
export function HabitWeekStrip({ habit }: { habit: Habit }): ReactElement {
  const { colors } = useTheme();
  const { foreground } = useTrackerColor(habit);
  const getDayColors = useCheckinColors(habit);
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
      {days.map(({ date, count, isMet }) => {
        const { fillColor, textColor } = getDayColors(count);
        const pastBorderColor = isMet ? 'transparent' : colors.border;
        const borderColor = date === today ? foreground : pastBorderColor;
        return (
          <View key={date} style={[styles.day, { backgroundColor: fillColor, borderColor }]}>
            <AppText variant="micro" weight={isMet ? 'bold' : 'medium'} color={textColor}>
              {formatDate(date, 'weekdayInitial')}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 6 },
  day: {
    flex: 1,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 10,
  },
});
