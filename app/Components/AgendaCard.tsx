import { applyOpacity } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { buildAgendaOverview } from '@Domain/agenda';
import { useBrowsableLists } from '@Hooks/useBrowsableLists';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { useToday } from '@Hooks/useToday';
import { describeAgenda } from '@Locales/describeAgenda';
import { formatDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { GradientCard } from './GradientCard';
import { ProgressRing } from './ProgressRing';
import { Touchable } from './Touchable';

/** A larger total does not fit the ring as a fraction, so it shows as a percentage. */
const MAX_FRACTION_TOTAL = 99;

function formatProgress(doneCount: number, totalCount: number): string {
  if (totalCount <= MAX_FRACTION_TOTAL) return `${doneCount}/${totalCount}`;
  return `${Math.floor((100 * doneCount) / totalCount)}%`;
}

/** The date, the task count and the next task, across all unlocked lists. */
export function AgendaCard({ onPress }: { onPress?: () => void }): ReactElement {
  const color = useTheme().colors.onPrimary;
  const today = useToday();
  const isLargeText = useIsLargeText();
  // On a narrow screen, a headline of the display size wraps beside the ring.
  const headlineVariant = useIsNarrowScreen() && !isLargeText ? 'header' : 'display';
  const { summaries } = useBrowsableLists();
  const overview = useMemo(() => buildAgendaOverview(summaries, today), [summaries, today]);
  const { headline, detail, doneCount, totalCount } = describeAgenda(overview, today);

  const card = (
    <GradientCard style={styles.card}>
      <View style={styles.texts}>
        <AppText color={color}>{formatDate(today, 'long')}</AppText>
        <AppText variant={headlineVariant} weight="bold" color={color}>
          {headline}
        </AppText>
        <AppText variant="caption" color={color} numberOfLines={1} ellipsizeMode="middle">
          {detail}
        </AppText>
      </View>
      {totalCount > 0 && !isLargeText && (
        <ProgressRing
          progress={doneCount / totalCount}
          size={68}
          strokeWidth={6}
          color={color}
          trackColor={applyOpacity(color, 0.22)}
        >
          <AppText
            variant="label"
            weight="bold"
            color={color}
            isTabular
            maxFontSizeMultiplier={1.2}
          >
            {formatProgress(doneCount, totalCount)}
          </AppText>
        </ProgressRing>
      )}
    </GradientCard>
  );

  if (!onPress) return card;
  return (
    <Touchable
      aria-label={`${getText('today.title')}, ${headline}`}
      accessibilityHint={detail}
      onPress={onPress}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 3 },
});
