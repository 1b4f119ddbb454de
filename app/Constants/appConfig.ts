// app.json declares the same values to the platforms. scripts/checkPrebuild.ts compares the two.

/** The iOS container that the app shares with its widget extension. */
export const APP_GROUP_ID = 'group.app.sheaf.mobile';
export const LIST_MIME_TYPE = 'application/vnd.sheaf.list+json';
export const LIST_UTI = 'app.sheaf.mobile.list';
export const WIDGET_NAMES = ['Tasks', 'Countdowns', 'Habits'] as const;
