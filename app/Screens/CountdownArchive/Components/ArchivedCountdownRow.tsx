import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { IconTile } from '@Components/IconTile';
import { Touchable } from '@Components/Touchable';
import { CARD_GAP, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { Countdown } from '@Domain/countdown';
import { useToday } from '@Hooks/useToday';
import { useTrackerColor } from '@Hooks/useTrackerColor';
import { describeCountdown } from '@Locales/describeCountdown';
import { formatShortDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface ArchivedCountdownRowProps {
  countdown: Countdown;
  onPress: (countdownId: string) => void;
  onUnarchive: (countdownId: string) => void;
}

export function ArchivedCountdownRow({
  countdown,
  onPress,
  onUnarchive,
}: ArchivedCountdownRowProps): ReactElement {
  const { id, title, targetDate } = countdown;
  const { colors } = useTheme();
  const { hueId } = useTrackerColor(countdown);
  const today = useToday();

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Touchable
        aria-label={describeCountdown(countdown, today)}
        accessibilityHint={getText('countdowns.actionsHint')}
        onPress={() => onPress(id)}
        style={styles.main}
      >
        <IconTile icon={Hourglass} hueId={hueId} />
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" isSecondary>
            {formatShortDate(targetDate, today)}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={ArchiveRestore}
        label={getText('countdowns.unarchiveNamed', { title })}
        variant="plain"
        color={colors.accent}
        onPress={() => onUnarchive(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: CARD_GAP / 2,
    paddingRight: 4,
    borderRadius: RADIUS.card,
  },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  texts: { flex: 1 },
});
