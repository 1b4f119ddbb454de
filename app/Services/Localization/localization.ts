export interface RegionSettings {
  /** A BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** Null when the system reports no preference; `languageTag` then decides. */
  uses24HourClock: boolean | null;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekdayIndex: number;
}

export interface Localization {
  getRegionSettings: () => RegionSettings;
}
