import { AppText } from '@Components/AppText';
import { CornerCircles } from '@Components/CornerCircles';
import { Touchable } from '@Components/Touchable';
import { CARD_GAP, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { type Countdown, getDaysLeft } from '@Domain/countdown';
import { useToday } from '@Hooks/useToday';
import { useTrackerColor } from '@Hooks/useTrackerColor';
import { describeCountdown, formatDaysUnit } from '@Locales/describeCountdown';
import { formatShortDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCountdownHeld } from '../hooks/useIsCountdownHeld';
import { RepeatBadge } from './RepeatBadge';

/** More digits do not fit a card on a 320-point screen at the full size. */
const MAX_LARGE_DIGIT_COUNT = 3;

interface CountdownCardProps {
  countdown: Countdown;
  onPress: (countdownId: string) => void;
}

export const CountdownCard = memo(function CountdownCard({
  countdown,
  onPress,
}: CountdownCardProps): ReactElement {
  const { id, title, targetDate, repeat } = countdown;
  const { colors } = useTheme();
  const { foreground, tint } = useTrackerColor(countdown);
  const today = useToday();
  const isHeld = useIsCountdownHeld(id);

  return (
    <Touchable
      aria-label={describeCountdown(countdown, today)}
      accessibilityHint={getText('countdowns.actionsHint')}
      disabled={isHeld}
      onPress={() => onPress(id)}
      style={[styles.card, { backgroundColor: tint }]}
    >
      <CornerCircles color={foreground} />
      <View style={styles.topRow}>
        <DayCount daysLeft={getDaysLeft(targetDate, today)} color={foreground} />
        <RepeatBadge repeat={repeat} textColor={foreground} fillColor={colors.background} />
      </View>
      <AppText variant="cardTitle" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" isSecondary>
        {formatShortDate(targetDate, today)}
      </AppText>
    </Touchable>
  );
});

function DayCount({ daysLeft, color }: { daysLeft: number; color: string }): ReactElement {
  if (daysLeft === 0) {
    return (
      <AppText variant="display" color={color}>
        {getText('common.today')}
      </AppText>
    );
  }
  const digits = String(Math.abs(daysLeft));
  const variant = digits.length > MAX_LARGE_DIGIT_COUNT ? 'display' : 'number';
  return (
    <View style={styles.dayCount}>
      <AppText variant={variant} color={color} isTabular>
        {digits}
      </AppText>
      <AppText variant="caption" isSecondary style={styles.unit}>
        {formatDaysUnit(daysLeft)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 156,
    margin: CARD_GAP / 2,
    padding: 14,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  topRow: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    rowGap: 6,
    marginBottom: 12,
  },
  dayCount: { marginTop: -6 },
  unit: { marginTop: -4 },
});
