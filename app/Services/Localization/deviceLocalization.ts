import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { Localization } from './localization';

export function createDeviceLocalization(): Localization {
  return {
    getRegionSettings: () => {
      const [{ languageTag }] = getLocales();
      const [{ uses24hourClock, firstWeekday }] = getCalendars();
      return {
        languageTag,
        uses24HourClock: uses24hourClock,
        firstWeekdayIndex: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      };
    },
  };
}
