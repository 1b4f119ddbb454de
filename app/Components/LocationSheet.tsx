import { useLocationSwitch } from '@Hooks/useLocationSwitch';
import { getText } from '@Locales/getText';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { ListProgressSheet } from './ListProgressSheet';
import { LocationChoices } from './LocationChoices';
import { LocationMoveOffer } from './LocationMoveOffer';
import { Sheet } from './Sheet';

/** Chooses where lists are stored, and offers to move the existing ones there. */
export function LocationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { step, isPending, errorText, chooseLocation, pickLocation, confirmSwitch } =
    useLocationSwitch(onClose);
  const errorBanner = errorText !== null && (
    <Banner
      icon={TriangleAlert}
      hueId="rose"
      title={getText('files.location.failed')}
      description={errorText}
    />
  );

  switch (step.name) {
    case 'choosing':
      return (
        <Sheet key={step.name} title={getText('files.location.title')} onClose={onClose}>
          {errorBanner}
          <LocationChoices isPending={isPending} onChoose={chooseLocation} onPick={pickLocation} />
        </Sheet>
      );
    case 'confirming':
      return (
        <Sheet key={step.name} title={getText('files.location.moveTitle')} onClose={onClose}>
          {errorBanner}
          <LocationMoveOffer
            target={step.target}
            listCount={step.listCount}
            isPending={isPending}
            onConfirm={(options) => confirmSwitch(step.target, options)}
          />
        </Sheet>
      );
    case 'moving':
      return (
        <ListProgressSheet
          title={getText('files.location.movingTitle')}
          completedCount={step.completedCount}
          totalCount={step.totalCount}
        />
      );
    case 'skipped':
      return (
        <Sheet
          key={step.name}
          title={getText('files.location.skippedTitle', { count: step.skippedNames.length })}
          onClose={onClose}
        >
          <AppText isSecondary>{getText('files.location.skippedDescription')}</AppText>
          <Banner icon={CloudOff} title={step.skippedNames.join('\n')} />
          <Button label={getText('common.done')} onPress={() => onClose()} />
        </Sheet>
      );
  }
}
