import { AppText } from '@Components/AppText';
import { RollingNumber } from '@Components/RollingNumber';
import { CARD_GAP, RADIUS } from '@Constants/layout';
import {
  COMPLETION_RATE_DAY_COUNT,
  getBestStreak,
  getCompletionRate,
  getCurrentStreak,
  type Habit,
} from '@Domain/habit';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import { useToday } from '@Hooks/useToday';
import { useTrackerColor } from '@Hooks/useTrackerColor';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function HabitStats({ habit }: { habit: Habit }): ReactElement {
  const { foreground, tint } = useTrackerColor(habit);
  const isLargeText = useIsLargeText();
  const today = useToday();
  const percent = Math.round(getCompletionRate(habit, today) * 100);
  const stats = [
    { label: getText('habits.currentStreak'), value: String(getCurrentStreak(habit, today)) },
    { label: getText('habits.bestStreak'), value: String(getBestStreak(habit)) },
    {
      label: getText('habits.completionRate', { count: COMPLETION_RATE_DAY_COUNT }),
      value: getText('habits.percentage', { percent }),
    },
  ];

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}, ${value}`}
          style={[isLargeText ? styles.wideTile : styles.tile, { backgroundColor: tint }]}
        >
          <RollingNumber text={value} variant="display" color={foreground} />
          <AppText variant="caption" isSecondary style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CARD_GAP },
  column: { gap: CARD_GAP },
  tile: { flex: 1, padding: 12, paddingRight: 4, borderRadius: RADIUS.card },
  wideTile: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
