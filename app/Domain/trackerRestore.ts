import type { TrackerFormat } from './trackerFile';

export interface TrackerRestoreCounts {
  addedCount: number;
  /** Existing items that gained check-ins or completions. */
  mergedCount: number;
  skippedCount: number;
}

/** Appends the restored items with a new id, and unites the history of the others. */
export function uniteTrackers<Item extends { id: string }>(
  items: Item[],
  restoredItems: Item[],
  uniteHistory: TrackerFormat<Item>['uniteHistory'],
): { items: Item[]; counts: TrackerRestoreCounts } {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const counts = { addedCount: 0, mergedCount: 0, skippedCount: 0 };

  for (const restoredItem of restoredItems) {
    const item = itemsById.get(restoredItem.id);
    const unitedItem = item ? uniteHistory(item, restoredItem) : restoredItem;
    itemsById.set(unitedItem.id, unitedItem);
    if (!item) counts.addedCount += 1;
    else if (unitedItem === item) counts.skippedCount += 1;
    else counts.mergedCount += 1;
  }
  return { items: [...itemsById.values()], counts };
}
