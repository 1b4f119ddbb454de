export const SCREEN_MARGIN = 16;
export const CARD_GAP = 8;
export const MIN_HIT_SIZE = 44;

export const RADIUS = { tile: 12, card: 15, sheet: 24, pill: 999 } as const;

/** Animation durations in milliseconds. */
export const DURATION_MS = { short: 150, medium: 200, long: 250 } as const;

/** Height of the tab bar above the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 60;
export const CREATE_BUTTON_SIZE = 56;
