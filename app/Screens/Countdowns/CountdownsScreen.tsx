import { CountdownActionsSheet } from '@Components/CountdownActionsSheet';
import { CountdownFormSheet } from '@Components/CountdownFormSheet';
import { IconButton } from '@Components/IconButton';
import { ScreenLayout } from '@Components/ScreenLayout';
import { TabHeader } from '@Components/TabHeader';
import { TrackerEmptyState } from '@Components/TrackerEmptyState';
import { TrackerFileGate } from '@Components/TrackerFileGate';
import { useTrackerLimit } from '@Hooks/useTrackerLimit';
import { getText } from '@Locales/getText';
import type { TabScreenProps } from '@Routes/routeParams';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useCallback, useState } from 'react';
import { CompleteButton } from './Components/CompleteButton';
import { CountdownGrid } from './Components/CountdownGrid';
import { useOrderedCountdowns } from './hooks/useOrderedCountdowns';

export function CountdownsScreen({
  navigation,
  route,
}: TabScreenProps<'Countdowns'>): ReactElement {
  const countdowns = useOrderedCountdowns();
  const checkTrackerLimit = useTrackerLimit();
  const [isAdding, setIsAdding] = useState(false);
  // The selection is a route parameter, so that a reminder or a widget can open a countdown.
  const selectedCountdown = countdowns.find(({ id }) => id === route.params?.countdownId);
  const selectCountdown = useCallback(
    (countdownId: string | undefined) => navigation.setParams({ countdownId }),
    [navigation],
  );

  function clearSelection(): void {
    selectCountdown(undefined);
  }

  function openAddForm(): void {
    checkTrackerLimit('countdown', () => setIsAdding(true));
  }

  return (
    <ScreenLayout>
      <TabHeader
        title={getText('common.tabs.Countdowns')}
        leading={
          <IconButton
            icon={Archive}
            label={getText('countdowns.openArchive')}
            onPress={() => navigation.navigate('CountdownArchive')}
          />
        }
      />
      <TrackerFileGate kind="countdown">
        {countdowns.length === 0 ? (
          <TrackerEmptyState kind="countdown" onAdd={openAddForm} />
        ) : (
          <CountdownGrid countdowns={countdowns} onSelect={selectCountdown} onAdd={openAddForm} />
        )}
      </TrackerFileGate>
      {selectedCountdown && (
        <CountdownActionsSheet
          key={selectedCountdown.id}
          countdown={selectedCountdown}
          onClose={clearSelection}
        >
          <CompleteButton countdownId={selectedCountdown.id} onComplete={clearSelection} />
        </CountdownActionsSheet>
      )}
      {isAdding && <CountdownFormSheet onClose={() => setIsAdding(false)} />}
    </ScreenLayout>
  );
}
