import { type CalendarDate, toCalendarDate } from '@Domain/calendarDate';
import type { Lifecycle } from '@Services/Lifecycle/lifecycle';
import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ReadableStore, Startable } from './store';

interface ClockState {
  today: CalendarDate;
  /** Changes with the time zone and with DST, so that subscribers can recompute local times. */
  utcOffsetMinutes: number;
}

export type ClockStore = ReadableStore<ClockState> & Startable;

function readClockState(): ClockState {
  const now = new Date();
  return { today: toCalendarDate(now), utcOffsetMinutes: -now.getTimezoneOffset() };
}

interface Dependencies {
  lifecycle: Lifecycle;
}

export function createClockStore({ lifecycle }: Dependencies): ClockStore {
  const store = createStore(readClockState);
  let timeout: ReturnType<typeof setTimeout> | undefined;

  // Runs on each minute boundary, not only at midnight: a time zone change emits no event.
  function updateClock(): void {
    const clockState = readClockState();
    if (!shallow(clockState, store.getState())) store.setState(clockState);
    clearTimeout(timeout);
    timeout = setTimeout(updateClock, millisecondsInMinute - (Date.now() % millisecondsInMinute));
  }

  return {
    ...store,
    startEffects: () => {
      updateClock();
      const unsubscribe = lifecycle.subscribeToPhase(updateClock);
      return () => {
        unsubscribe();
        clearTimeout(timeout);
      };
    },
  };
}
