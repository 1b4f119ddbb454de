import { AppText } from '@Components/AppText';
import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { sumFocusSecondsByDate } from '@Domain/agenda';
import { addCalendarDays, type CalendarDate, listCalendarDates } from '@Domain/calendarDate';
import { useBrowsableLists } from '@Hooks/useBrowsableLists';
import { useToday } from '@Hooks/useToday';
import { formatDate } from '@Locales/formatDate';
import { formatDuration } from '@Locales/formatDuration';
import { getText } from '@Locales/getText';
import { daysInWeek } from 'date-fns/constants';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;

export function FocusChart(): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const { summaries } = useBrowsableLists();
  const secondsByDate = useMemo(() => sumFocusSecondsByDate(summaries), [summaries]);
  const days = listCalendarDates(addCalendarDays(today, 1 - daysInWeek), daysInWeek).map(
    (date) => ({ date, seconds: secondsByDate.get(date) ?? 0 }),
  );
  const totalSeconds = days.reduce((total, day) => total + day.seconds, 0);
  const maxSeconds = Math.max(1, ...days.map((day) => day.seconds));

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="cardTitle">
            {getText('today.focus.title')}
          </AppText>
          <AppText variant="caption" isSecondary>
            {getText(totalSeconds === 0 ? 'today.focus.empty' : 'today.focus.period')}
          </AppText>
        </View>
        {totalSeconds > 0 && (
          <AppText variant="section" color={colors.accent} isTabular>
            {formatDuration(totalSeconds)}
          </AppText>
        )}
      </View>
      <View style={styles.columns}>
        {days.map((day) => (
          <DayColumn key={day.date} {...day} maxSeconds={maxSeconds} />
        ))}
      </View>
    </View>
  );
}

interface DayColumnProps {
  date: CalendarDate;
  seconds: number;
  maxSeconds: number;
}

function DayColumn({ date, seconds, maxSeconds }: DayColumnProps): ReactElement {
  const { colors } = useTheme();
  const isToday = date === useToday();
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * seconds) / maxSeconds);
  const backgroundColor = seconds === 0 ? colors.surfaceRaised : colors.accent;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date, 'long')}, ${formatDuration(seconds)}`}
      style={styles.column}
    >
      <View style={[styles.bar, { height, backgroundColor }]} />
      <AppText variant="micro" weight={isToday ? 'bold' : 'medium'} isSecondary={!isToday}>
        {formatDate(date, 'weekday')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, marginTop: 12, padding: 14, borderRadius: RADIUS.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  titles: { flexShrink: 1 },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  bar: { width: 22, borderRadius: 6 },
});
