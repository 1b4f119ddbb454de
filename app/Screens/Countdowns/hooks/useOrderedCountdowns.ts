import { useStores } from '@Contexts/StoresContext';
import { type Countdown, getActiveCountdowns, sortCountdowns } from '@Domain/countdown';
import { updateItem } from '@Domain/itemEdits';
import { useToday } from '@Hooks/useToday';
import { useMemo } from 'react';
import { useStore } from 'zustand';

function replaceCountdown(countdowns: Countdown[], replacement?: Countdown | null): Countdown[] {
  return replacement ? updateItem(countdowns, replacement.id, () => replacement) : countdowns;
}

/** Returns the active countdowns, nearest first. A held one keeps its index from before the completion. */
export function useOrderedCountdowns(): Countdown[] {
  const store = useStores().countdowns;
  const countdowns = useStore(store, (state) => state.countdowns);
  const heldCountdown = useStore(store, (state) => state.heldCountdown);
  const today = useToday();

  return useMemo(() => {
    const completedCountdown = countdowns.find(({ id }) => id === heldCountdown?.id);
    const previousCountdowns = replaceCountdown(countdowns, heldCountdown);
    const orderedCountdowns = sortCountdowns(getActiveCountdowns(previousCountdowns), today);
    return replaceCountdown(orderedCountdowns, completedCountdown);
  }, [countdowns, heldCountdown, today]);
}
