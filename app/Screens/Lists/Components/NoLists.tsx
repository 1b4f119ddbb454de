import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { ScreenScrollView } from '@Components/ScreenScrollView';
import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresContext';
import { ROOT_PATH } from '@Domain/path';
import { useIsAppLocation } from '@Hooks/useIsAppLocation';
import { describeError } from '@Locales/describeError';
import { getText } from '@Locales/getText';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useLibraryRefresh } from '../hooks/useLibraryRefresh';
import type { OpenSheetProps } from './ListsSheet';
import { LoadingLists } from './LoadingLists';
import { LocationChip } from './LocationChip';

/** The screen's body when it has no rows: the location is loading, empty or unreachable. */
export function NoLists({ onOpenSheet }: OpenSheetProps): ReactElement {
  const { status, error } = useStore(useStores().library);
  const isAppLocation = useIsAppLocation();
  const { refreshLibrary, refreshControl } = useLibraryRefresh();

  if (status === 'loading') return <LoadingLists />;
  return (
    <ScreenScrollView refreshControl={refreshControl}>
      {status === 'unavailable' ? (
        <EmptyState
          icon={CloudOff}
          hueId="amber"
          title={getText('lists.unavailableTitle')}
          description={getText('lists.unavailableWithoutCopies', { cause: describeError(error) })}
        >
          <Button label={getText('common.retry')} onPress={refreshLibrary} />
          <LocationChip onOpenSheet={onOpenSheet} />
        </EmptyState>
      ) : (
        <EmptyState
          badgeIcon={Plus}
          title={getText('lists.emptyTitle')}
          description={getText('lists.emptyDescription')}
        >
          <Button
            icon={Plus}
            label={getText('lists.newList')}
            onPress={() => onOpenSheet({ kind: 'newList', directoryPath: ROOT_PATH })}
          />
          {isAppLocation ? <PickLocationButton /> : <LocationChip onOpenSheet={onOpenSheet} />}
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}

function PickLocationButton(): ReactElement {
  const { storage } = useServices();
  const { library, messages } = useStores();

  async function pickLocation(): Promise<void> {
    const location = await storage.pickLocation();
    if (location) await library.switchLocation(location, { shouldMoveLists: false });
  }

  return (
    <Button
      variant="text"
      label={getText('lists.useExistingDirectory')}
      onPress={() => messages.reportFailure(getText('lists.pickLocationFailed'), pickLocation())}
    />
  );
}
