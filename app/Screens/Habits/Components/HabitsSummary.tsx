import { AppText } from '@Components/AppText';
import { ProgressRing } from '@Components/ProgressRing';
import { useTheme } from '@Contexts/ThemeContext';
import { type Habit, isHabitMet } from '@Domain/habit';
import { useToday } from '@Hooks/useToday';
import { formatDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function HabitsSummary({ habits }: { habits: Habit[] }): ReactElement {
  const { foreground } = useTheme().hues.green;
  const today = useToday();
  const habitCount = habits.length;
  const metCount = habits.filter((habit) => isHabitMet(habit, today)).length;
  const isAllDone = metCount === habitCount;

  return (
    <View accessible style={styles.summary}>
      <View style={styles.texts}>
        <AppText weight="medium" isSecondary>
          {formatDate(today, 'long')}
        </AppText>
        <AppText variant="display" isTabular>
          {isAllDone
            ? getText('habits.allDone')
            : getText('habits.summary', { metCount, habitCount })}
        </AppText>
      </View>
      <ProgressRing progress={metCount / habitCount} size={56} strokeWidth={6} color={foreground}>
        {isAllDone && <Check size={24} strokeWidth={3} color={foreground} />}
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingBottom: 16,
  },
  texts: { flex: 1 },
});
