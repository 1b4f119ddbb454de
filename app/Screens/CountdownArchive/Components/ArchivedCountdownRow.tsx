import { IconButton } from '@Components/IconButton';
import { IconTile } from '@Components/IconTile';
import { TileCard } from '@Components/TileCard';
import { CARD_GAP } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { Countdown } from '@Domain/countdown';
import { useToday } from '@Hooks/useToday';
import { useTrackerColor } from '@Hooks/useTrackerColor';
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
    <View style={styles.row}>
      <TileCard
        tile={<IconTile icon={Hourglass} hueId={hueId} />}
        title={title}
        subtitle={formatShortDate(targetDate, today)}
        accessibilityHint={getText('countdowns.actionsHint')}
        onPress={() => onPress(id)}
        trailing={
          <IconButton
            icon={ArchiveRestore}
            label={getText('countdowns.unarchiveNamed', { title })}
            variant="plain"
            color={colors.accent}
            onPress={() => onUnarchive(id)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: CARD_GAP } });
