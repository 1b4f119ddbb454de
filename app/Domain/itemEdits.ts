// Immutable edits by id. Each returns `items` itself when it changes nothing.

interface IdentifiedItem {
  id: string;
}

export function findItemIndex(items: readonly IdentifiedItem[], itemId: string): number {
  return items.findIndex((item) => item.id === itemId);
}

/** Inserts `item` at `index`, unless its id is already in `items`. */
export function insertItem<Item extends IdentifiedItem>(
  items: Item[],
  item: Item,
  index: number,
): Item[] {
  if (findItemIndex(items, item.id) !== -1) return items;
  const nextItems = items.slice();
  nextItems.splice(index, 0, item);
  return nextItems;
}

export function updateItem<Item extends IdentifiedItem>(
  items: Item[],
  itemId: string,
  update: (item: Item) => Item,
): Item[] {
  const index = findItemIndex(items, itemId);
  const item = items[index];
  if (!item) return items;
  const updatedItem = update(item);
  if (updatedItem === item) return items;
  const nextItems = items.slice();
  nextItems[index] = updatedItem;
  return nextItems;
}

export function removeItem<Item extends IdentifiedItem>(items: Item[], itemId: string): Item[] {
  const index = findItemIndex(items, itemId);
  if (index === -1) return items;
  const nextItems = items.slice();
  nextItems.splice(index, 1);
  return nextItems;
}
