import { LocationSheet } from '@Components/LocationSheet';
import { Row } from '@Components/Row';
import { useIsAppLocation } from '@Hooks/useIsAppLocation';
import { useLocationName } from '@Hooks/useLocationName';
import { getText } from '@Locales/getText';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';

export function StorageLocationRow(): ReactElement {
  const locationName = useLocationName();
  const isAppLocation = useIsAppLocation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row
        icon={isAppLocation ? Smartphone : Cloud}
        label={getText('settings.storageLocation')}
        value={locationName}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LocationSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
