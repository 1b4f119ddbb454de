import { Button } from '@Components/Button';
import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresContext';
import { getText } from '@Locales/getText';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';
import { useIsCountdownHeld } from '../hooks/useIsCountdownHeld';

interface CompleteButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'style'> {
  countdownId: string;
  onComplete?: () => void;
}

export function CompleteButton({
  countdownId,
  onComplete,
  ...buttonProps
}: CompleteButtonProps): ReactElement {
  const { haptics } = useServices();
  const { countdowns } = useStores();
  const isHeld = useIsCountdownHeld(countdownId);

  function handlePress(): void {
    haptics.playLightImpact();
    countdowns.completeCountdown(countdownId);
    onComplete?.();
  }

  return (
    <Button
      icon={Check}
      label={getText(isHeld ? 'countdowns.completed' : 'countdowns.complete')}
      disabled={isHeld}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
