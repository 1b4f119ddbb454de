import { THEME_IDS, type ThemeId } from './themeId';

export type TrackerKind = 'countdown' | 'habit';

/** Applies to each kind separately. Archived countdowns do not count. */
export const FREE_TRACKER_LIMIT = 3;

/** Returns the first of the colors that the fewest `trackers` have. */
export function findLeastUsedColor(trackers: readonly { color?: string }[]): ThemeId {
  const countUses = (themeId: ThemeId): number =>
    trackers.filter(({ color }) => color === themeId).length;
  return THEME_IDS.reduce((leastUsedId, themeId) =>
    countUses(themeId) < countUses(leastUsedId) ? themeId : leastUsedId,
  );
}
