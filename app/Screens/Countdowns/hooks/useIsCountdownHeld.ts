import { useStores } from '@Contexts/StoresContext';
import { useStore } from 'zustand';

/** Returns true for one second after the countdown was completed. */
export function useIsCountdownHeld(countdownId: string): boolean {
  return useStore(useStores().countdowns, (state) => state.heldCountdown?.id === countdownId);
}
