import { type ActiveTimer, getElapsedSeconds, getMillisecondsToNextTick } from '@Domain/timer';
import { useCallback, useSyncExternalStore } from 'react';

/** Renders the calling component once a second while `timer` runs. Returns 0 for null. */
export function useElapsedSeconds(timer: ActiveTimer | null): number {
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick(): void {
        if (timer?.state !== 'running') return;
        timeout = setTimeout(handleTick, getMillisecondsToNextTick(timer, new Date()));
      }
      function handleTick(): void {
        scheduleTick();
        onTick();
      }
      scheduleTick();
      return () => clearTimeout(timeout);
    },
    [timer],
  );
  return useSyncExternalStore(subscribeToTicks, () =>
    timer ? getElapsedSeconds(timer, new Date()) : 0,
  );
}
