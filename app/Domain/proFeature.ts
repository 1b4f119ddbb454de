export const PRO_FEATURES = [
  'unlimitedTrackers',
  'quadrantView',
  'dueDates',
  'reminders',
  'pomodoro',
  'subtaskTimers',
  'listLock',
  'premiumThemes',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];
