/** The gap left between new items, so that a later move usually changes only the moved item. */
export const ORDER_STEP = 1024;

interface OrderedItem {
  id: string;
  order: number;
}

/** New `order` values by item id. */
type OrderChanges = ReadonlyMap<string, number>;

export function compareByOrder(first: OrderedItem, second: OrderedItem): number {
  return first.order - second.order;
}

/** Items with equal `order` keep their array order. */
export function sortByOrder<Item extends OrderedItem>(items: readonly Item[]): Item[] {
  return [...items].sort(compareByOrder);
}

export function getOrderBeforeFirst(items: readonly OrderedItem[]): number {
  return items.reduce((order, item) => Math.min(order, item.order - ORDER_STEP), 0);
}

export function getOrderAfterLast(items: readonly OrderedItem[]): number {
  return items.reduce((order, item) => Math.max(order, item.order + ORDER_STEP), 0);
}

/** Assigns `startOrder` to `itemId`, then shifts `neighbors` in `direction` up to the first gap. */
function shiftNeighbors(
  itemId: string,
  startOrder: number,
  neighbors: readonly OrderedItem[],
  direction: 1 | -1,
): OrderChanges {
  const changes = new Map([[itemId, startOrder]]);
  let order = startOrder;
  for (const neighbor of neighbors) {
    if (Math.sign(neighbor.order - order) === direction) break;
    order += direction;
    changes.set(neighbor.id, order);
  }
  return changes;
}

/** Returns the fewest changes that give `itemId` the index `targetIndex` in `sortedItems`. */
export function planMove(
  sortedItems: readonly OrderedItem[],
  itemId: string,
  targetIndex: number,
): OrderChanges {
  if (sortedItems[targetIndex]?.id === itemId) return new Map();

  const otherItems = sortedItems.filter((item) => item.id !== itemId);
  const precedingItems = otherItems.slice(0, targetIndex).reverse();
  const followingItems = otherItems.slice(targetIndex);
  const [previous] = precedingItems;
  const [next] = followingItems;
  if (!previous) return new Map([[itemId, getOrderBeforeFirst(otherItems)]]);
  if (!next) return new Map([[itemId, getOrderAfterLast(otherItems)]]);
  if (next.order - previous.order > 1) {
    return new Map([[itemId, Math.floor((previous.order + next.order) / 2)]]);
  }

  const forwardChanges = shiftNeighbors(itemId, previous.order + 1, followingItems, 1);
  const backwardChanges = shiftNeighbors(itemId, next.order - 1, precedingItems, -1);
  return forwardChanges.size <= backwardChanges.size ? forwardChanges : backwardChanges;
}

/** Keeps the array order, so that a move shows in a file diff as changed `order` lines only. */
export function applyOrderChanges<Item extends OrderedItem>(
  items: Item[],
  changes: OrderChanges,
): Item[] {
  if (changes.size === 0) return items;
  return items.map((item) => {
    const order = changes.get(item.id) ?? item.order;
    return order === item.order ? item : { ...item, order };
  });
}
