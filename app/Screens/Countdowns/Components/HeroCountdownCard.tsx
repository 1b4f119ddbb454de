import { AppText } from '@Components/AppText';
import { CountdownHistorySheet } from '@Components/CountdownHistorySheet';
import { GradientCard } from '@Components/GradientCard';
import { RollingNumber } from '@Components/RollingNumber';
import { Touchable } from '@Components/Touchable';
import { CARD_GAP, RADIUS } from '@Constants/layout';
import { applyOpacity } from '@Constants/theme';
import { ThemeOverride, useTheme } from '@Contexts/ThemeContext';
import { type Countdown, getDaysLeft } from '@Domain/countdown';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import { useToday } from '@Hooks/useToday';
import { useTrackerColor } from '@Hooks/useTrackerColor';
import { describeCountdown, formatDaysUnit } from '@Locales/describeCountdown';
import { formatLongDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCountdownHeld } from '../hooks/useIsCountdownHeld';
import { CompleteButton } from './CompleteButton';
import { RepeatBadge } from './RepeatBadge';

interface HeroCountdownCardProps {
  countdown: Countdown;
  onPress: (countdownId: string) => void;
}

export function HeroCountdownCard({ countdown, onPress }: HeroCountdownCardProps): ReactElement {
  const { onPrimary } = useTheme().colors;
  const { hueId, gradientEnd } = useTrackerColor(countdown);
  const today = useToday();
  const isHeld = useIsCountdownHeld(countdown.id);
  const isLargeText = useIsLargeText();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  return (
    <GradientCard hueId={hueId}>
      <Touchable
        aria-label={describeCountdown(countdown, today)}
        accessibilityHint={getText('countdowns.actionsHint')}
        // `disabled` would dim the number while it rolls to the next occurrence.
        aria-disabled={isHeld}
        onPress={isHeld ? undefined : () => onPress(countdown.id)}
      >
        <View style={styles.titleRow}>
          <AppText
            variant="section"
            color={onPrimary}
            numberOfLines={3}
            style={[styles.title, !isLargeText && styles.titleBesideBadge]}
          >
            {countdown.title}
          </AppText>
          <RepeatBadge repeat={countdown.repeat} textColor={onPrimary} fillColor={gradientEnd} />
        </View>
        <HeroDayCount daysLeft={getDaysLeft(countdown.targetDate, today)} />
        <AppText weight="medium" color={onPrimary}>
          {formatLongDate(countdown.targetDate, today)}
        </AppText>
      </Touchable>
      <View style={[styles.actions, !isLargeText && styles.actionsInRow]}>
        <ThemeOverride themeId={hueId}>
          <CompleteButton
            countdownId={countdown.id}
            variant="inverse"
            style={styles.completeButton}
          />
        </ThemeOverride>
        <Touchable
          aria-label={getText('countdowns.history')}
          onPress={() => setIsHistoryOpen(true)}
          disabled={isHeld}
          style={[styles.historyButton, { backgroundColor: applyOpacity(onPrimary, 0.16) }]}
        >
          {isLargeText ? (
            <AppText weight="medium" color={onPrimary}>
              {getText('countdowns.history')}
            </AppText>
          ) : (
            <History size={22} color={onPrimary} />
          )}
        </Touchable>
      </View>
      {isHistoryOpen && (
        <CountdownHistorySheet countdown={countdown} onClose={() => setIsHistoryOpen(false)} />
      )}
    </GradientCard>
  );
}

function HeroDayCount({ daysLeft }: { daysLeft: number }): ReactElement {
  const { onPrimary } = useTheme().colors;
  return (
    <View style={styles.dayCount}>
      {daysLeft === 0 ? (
        <AppText variant="hero" color={onPrimary}>
          {getText('common.today')}
        </AppText>
      ) : (
        <>
          <RollingNumber text={String(Math.abs(daysLeft))} variant="hero" color={onPrimary} />
          <AppText variant="section" weight="medium" color={onPrimary} style={styles.unit}>
            {formatDaysUnit(daysLeft)}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 8,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  titleBesideBadge: { flexBasis: 0 },
  dayCount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 8,
    marginTop: 8,
  },
  unit: { paddingBottom: 10 },
  actions: { gap: CARD_GAP, marginTop: 16 },
  actionsInRow: { flexDirection: 'row' },
  completeButton: { flexGrow: 1, flexShrink: 1, minHeight: 48, paddingHorizontal: 8 },
  historyButton: {
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
