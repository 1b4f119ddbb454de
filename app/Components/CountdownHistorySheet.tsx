import type { Countdown } from '@Domain/countdown';
import { useToday } from '@Hooks/useToday';
import { useTrackerColor } from '@Hooks/useTrackerColor';
import { describeCompletionTime } from '@Locales/describeCountdown';
import { formatLongDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { VirtualizedSheet } from './VirtualizedSheet';

interface CountdownHistorySheetProps {
  countdown: Countdown;
  onClose: () => void;
}

export function CountdownHistorySheet({
  countdown,
  onClose,
}: CountdownHistorySheetProps): ReactElement {
  const today = useToday();
  const { hueId } = useTrackerColor(countdown);
  const completions = [...countdown.completions].reverse();

  return (
    <VirtualizedSheet
      title={getText('countdowns.history')}
      items={completions}
      getItemKey={({ occurrenceDate, completedAt }) => `${occurrenceDate} ${completedAt}`}
      renderItem={(completion) => (
        <RowGroup>
          <Row
            icon={CircleCheck}
            label={formatLongDate(completion.occurrenceDate, today)}
            description={describeCompletionTime(completion)}
          />
        </RowGroup>
      )}
      onClose={onClose}
    >
      <AppText isSecondary numberOfLines={2} style={styles.subtitle}>
        {countdown.title}
      </AppText>
      {completions.length === 0 && (
        <View style={styles.empty}>
          <IconTile icon={History} hueId={hueId} size={56} />
          <AppText variant="cardTitle" isCentered>
            {getText('countdowns.historyEmptyTitle')}
          </AppText>
          <AppText isSecondary isCentered>
            {getText('countdowns.historyEmptyDescription')}
          </AppText>
        </View>
      )}
    </VirtualizedSheet>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -8 },
  empty: { alignItems: 'center', gap: 8, padding: 24 },
});
