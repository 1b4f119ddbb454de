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
import { useToday } from '@Hooks/useToday';
import { useTrackerColor } from '@Hooks/useTrackerColor';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** Scaled with the text, so that the tiles wrap before their numbers are clipped. */
const MIN_TILE_WIDTH = 88;

export function HabitStats({ habit }: { habit: Habit }): ReactElement {
  const { foreground, tint } = useTrackerColor(habit);
  const { fontScale } = useWindowDimensions();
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
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}, ${value}`}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale, backgroundColor: tint }]}
        >
          <RollingNumber text={value} variant="display" color={foreground} />
          <AppText variant="caption" isSecondary>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  tile: { flexGrow: 1, padding: 12, paddingRight: 4, borderRadius: RADIUS.card },
});
