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
          <AppText variant="cardTitle" numberOfLines={2}>
            {name}
          </AppText>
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
        <IconButton
          icon={ChevronRight}
          label={getText('habits.openDetail', { name })}
          variant="plain"
          onPress={() => navigation.navigate('HabitDetail', { habitId: id })}
          style={styles.chevron}
        />
        <Touchable
          role="checkbox"
          aria-label={name}
          aria-checked={isMet}
          aria-valuetext={getText('habits.dayProgress', { checkinCount, targetPerDay })}
          accessibilityHint={getText(isMet ? 'habits.removeCheckin' : 'habits.addCheckin')}
          onPress={toggleCheckin}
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
  topRow: { flexDirection: 'row', alignItems: 'center', paddingTop: 12 },
  texts: { flexShrink: 1 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2 },
  // Centers the icon on the first line of the name.
  chevron: { alignSelf: 'flex-start', marginTop: -8, marginLeft: -8, marginRight: 'auto' },
});
