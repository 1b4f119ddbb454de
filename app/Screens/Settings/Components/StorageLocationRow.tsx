import { LocationSheet } from '@Components/LocationSheet';
import { Row } from '@Components/Row';
import { useLocationName } from '@Hooks/useLocationName';
import { getText } from '@Locales/getText';
import Cloud from 'lucide-react-native/icons/cloud';
import { type ReactElement, useState } from 'react';

export function StorageLocationRow(): ReactElement {
  const locationName = useLocationName();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row
        icon={Cloud}
        label={getText('settings.storageLocation')}
        value={locationName}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LocationSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
