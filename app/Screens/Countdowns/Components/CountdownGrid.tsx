import { AddTrackerButton } from '@Components/AddTrackerButton';
import { ScreenList } from '@Components/ScreenList';
import { CARD_GAP, SCREEN_MARGIN } from '@Constants/layout';
import type { Countdown } from '@Domain/countdown';
import { useBottomPadding } from '@Hooks/useBottomPadding';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CountdownCard } from './CountdownCard';
import { HeroCountdownCard } from './HeroCountdownCard';

interface CountdownGridProps {
  countdowns: Countdown[];
  onSelect: (countdownId: string) => void;
  onAdd: () => void;
}

/** Shows the first of `countdowns` as a large card, and the others in a grid. */
export function CountdownGrid({ countdowns, onSelect, onAdd }: CountdownGridProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const isLargeText = useIsLargeText();
  const [nearestCountdown, ...otherCountdowns] = countdowns;

  return (
    <ScreenList
      data={otherCountdowns}
      numColumns={isLargeText ? 1 : 2}
      keyExtractor={(countdown) => countdown.id}
      renderItem={({ item }) => <CountdownCard countdown={item} onPress={onSelect} />}
      ListHeaderComponent={
        nearestCountdown && (
          <HeroCountdownCard
            key={nearestCountdown.id}
            countdown={nearestCountdown}
            onPress={onSelect}
          />
        )
      }
      ListHeaderComponentStyle={styles.cell}
      ListFooterComponent={
        <AddTrackerButton kind="countdown" activeCount={countdowns.length} onPress={onAdd} />
      }
      ListFooterComponentStyle={styles.cell}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN - CARD_GAP / 2, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ cell: { padding: CARD_GAP / 2 } });
