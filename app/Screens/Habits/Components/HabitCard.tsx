import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { CARD_GAP, RADIUS } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { getCheckinCount, getCurrentStreak, type Habit } from '@Domain/habit';
import { useToday } from '@Hooks/useToday';
import { useTrackerColor } from '@Hooks/useTrackerColor';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckinIndicator } from './CheckinIndicator';
import { HabitWeekStrip } from './HabitWeekStrip';

export const HabitCard = memo(function HabitCard({ habit }: { habit: Habit }): ReactElement {
  const { id, name, targetPerDay } = habit;
  const { haptics } = useServices();
  const { habits } = useStores();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { foreground } = useTrackerColor(habit);
  const today = useToday();
  const checkinCount = getCheckinCount(habit, today);
  const isMet = checkinCount >= targetPerDay;
  const streak = getCurrentStreak(habit, today);
  const streakColor = streak > 0 ? foreground : colors.textSecondary;

  function toggleCheckin(): void {
    haptics.playLightImpact();
    habits.toggleCheckin(id, today);
  }

  return (
    // The whole card takes the tap. Screen readers use the checkbox, so that they reach the chevron too.
    <Touchable
      accessible={false}
      focusable={false}
      role="none"
      onPress={toggleCheckin}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View style={styles.topRow}>
        <View style={styles.texts}>
          <View style={styles.nameRow}>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            <IconButton
              icon={ChevronRight}
              label={getText('habits.openDetail', { name })}
              variant="plain"
              onPress={() => navigation.navigate('HabitDetail', { habitId: id })}
            />
          </View>
          <View style={styles.streak}>
            <Flame size={14} color={streakColor} />
            <AppText
              variant="caption"
              weight="medium"
              color={streakColor}
              isTabular
              style={styles.texts}
            >
              {getText('habits.streak', { count: streak })}
            </AppText>
          </View>
        </View>
        <Touchable
          role="checkbox"
          aria-label={name}
          aria-checked={isMet}
          aria-valuetext={getText('habits.dayProgress', { checkinCount, targetPerDay })}
          accessibilityHint={getText(isMet ? 'habits.removeCheckin' : 'habits.addCheckin')}
          onPress={toggleCheckin}
          style={styles.indicator}
        >
          <CheckinIndicator
            key={id}
            checkinCount={checkinCount}
            targetPerDay={targetPerDay}
            color={foreground}
          />
        </Touchable>
      </View>
      <HabitWeekStrip habit={habit} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: CARD_GAP, padding: 14, paddingTop: 0, borderRadius: RADIUS.card },
  topRow: { flexDirection: 'row', alignItems: 'center', paddingTop: 3 },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1, marginRight: -8, marginVertical: 11 },
  // Overlaps the chevron's hit area.
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: -9,
    pointerEvents: 'none',
  },
  indicator: { marginTop: 9 },
});
