import { useStores } from '@Contexts/StoresContext';
import type { CalendarDate } from '@Domain/calendarDate';
import { useStore } from 'zustand';

/** Returns the local date, and renders again when it changes. */
export function useToday(): CalendarDate {
  return useStore(useStores().clock, (state) => state.today);
}
