import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { countTasksByAgendaDate } from '@Domain/agenda';
import { type CalendarDate, listCalendarDates } from '@Domain/calendarDate';
import { useBrowsableLists } from '@Hooks/useBrowsableLists';
import { useToday } from '@Hooks/useToday';
import { formatDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import { daysInWeek } from 'date-fns/constants';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

interface WeekStripProps {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function WeekStrip({ selectedDate, onSelect }: WeekStripProps): ReactElement {
  const today = useToday();
  const { summaries } = useBrowsableLists();
  const taskCounts = useMemo(() => countTasksByAgendaDate(summaries, today), [summaries, today]);
  return (
    <View role="radiogroup" aria-label={getText('today.week')} style={styles.strip}>
      {listCalendarDates(today, daysInWeek).map((date) => (
        <DayButton
          key={date}
          date={date}
          taskCount={taskCounts.get(date) ?? 0}
          isSelected={date === selectedDate}
          onPress={() => onSelect(date)}
        />
      ))}
    </View>
  );
}

interface DayButtonProps {
  date: CalendarDate;
  taskCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({ date, taskCount, isSelected, onPress }: DayButtonProps): ReactElement {
  const { colors } = useTheme();
  const selectedColor = isSelected ? colors.onPrimary : undefined;
  const label = `${formatDate(date, 'long')}, ${getText('common.taskCount', { count: taskCount })}`;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.hitArea}
    >
      <View style={[styles.day, { backgroundColor: isSelected ? colors.primary : colors.surface }]}>
        <AppText variant="micro" isSecondary color={selectedColor} numberOfLines={1}>
          {formatDate(date, 'weekday')}
        </AppText>
        <AppText variant="section" color={selectedColor} isTabular maxFontSizeMultiplier={1.4}>
          {Number(date.slice(-2))}
        </AppText>
        <View
          style={[styles.dot, taskCount > 0 && { backgroundColor: selectedColor ?? colors.accent }]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -3, marginTop: 12 },
  hitArea: { flex: 1, paddingHorizontal: 3 },
  day: {
    alignItems: 'center',
    gap: 2,
    paddingTop: 10,
    paddingBottom: 8,
    borderRadius: RADIUS.card,
  },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
});
