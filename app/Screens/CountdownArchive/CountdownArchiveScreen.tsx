import { BackButton } from '@Components/BackButton';
import { Button } from '@Components/Button';
import { CountdownActionsSheet } from '@Components/CountdownActionsSheet';
import { EmptyState } from '@Components/EmptyState';
import { ScreenHeader } from '@Components/ScreenHeader';
import { ScreenLayout } from '@Components/ScreenLayout';
import { ScreenList } from '@Components/ScreenList';
import { ScreenScrollView } from '@Components/ScreenScrollView';
import { TrackerFileGate } from '@Components/TrackerFileGate';
import { useStores } from '@Contexts/StoresContext';
import { sortCountdowns } from '@Domain/countdown';
import { useToday } from '@Hooks/useToday';
import { useTrackerLimit } from '@Hooks/useTrackerLimit';
import { getText } from '@Locales/getText';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { ArchivedCountdownRow } from './Components/ArchivedCountdownRow';

export function CountdownArchiveScreen(): ReactElement {
  const store = useStores().countdowns;
  const countdowns = useStore(store, (state) => state.countdowns);
  const today = useToday();
  const checkTrackerLimit = useTrackerLimit();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const archivedCountdowns = sortCountdowns(countdowns, today).filter(({ archived }) => archived);
  const selectedCountdown = archivedCountdowns.find(({ id }) => id === selectedId);

  function unarchiveCountdown(countdownId: string): void {
    setSelectedId(null);
    checkTrackerLimit('countdown', () => store.unarchiveCountdown(countdownId));
  }

  return (
    <ScreenLayout>
      <ScreenHeader title={getText('countdowns.archiveTitle')} leading={<BackButton />} />
      <TrackerFileGate kind="countdown">
        {archivedCountdowns.length === 0 ? (
          <ScreenScrollView>
            <EmptyState
              icon={Archive}
              title={getText('countdowns.archiveEmptyTitle')}
              description={getText('countdowns.archiveEmptyDescription')}
            />
          </ScreenScrollView>
        ) : (
          <ScreenList
            data={archivedCountdowns}
            keyExtractor={(countdown) => countdown.id}
            renderItem={({ item }) => (
              <ArchivedCountdownRow
                countdown={item}
                onPress={setSelectedId}
                onUnarchive={unarchiveCountdown}
              />
            )}
          />
        )}
      </TrackerFileGate>
      {selectedCountdown && (
        <CountdownActionsSheet countdown={selectedCountdown} onClose={() => setSelectedId(null)}>
          <Button
            icon={ArchiveRestore}
            label={getText('countdowns.unarchive')}
            onPress={() => unarchiveCountdown(selectedCountdown.id)}
          />
        </CountdownActionsSheet>
      )}
    </ScreenLayout>
  );
}
