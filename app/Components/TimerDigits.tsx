import { type ActiveTimer, getDisplaySeconds } from '@Domain/timer';
import { useElapsedSeconds } from '@Hooks/useElapsedSeconds';
import { formatTimerDigits } from '@Locales/formatDuration';
import type { ReactElement } from 'react';
import { AppText } from './AppText';

interface TimerDigitsProps {
  timer: ActiveTimer;
  color: string;
}

/** A timer's time at text size. It is its own component, so that a tick renders nothing else. */
export function TimerDigits({ timer, color }: TimerDigitsProps): ReactElement {
  const elapsedSeconds = useElapsedSeconds(timer);
  return (
    <AppText variant="cardTitle" color={color} isTabular>
      {formatTimerDigits(getDisplaySeconds(timer.mode, elapsedSeconds))}
    </AppText>
  );
}
