import type { FlashListRef } from '@shopify/flash-list';

/** Coordinates are relative to the list's viewport. */
interface RowLayout {
  index: number;
  top: number;
  width: number;
  height: number;
}

/** Returns the visible row at viewport coordinate `y`, or the nearest one. */
export function findNearestRow<Item>(list: FlashListRef<Item>, y: number): RowLayout | null {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const contentTop = list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  let row: RowLayout | null = null;
  for (let index = startIndex; index <= endIndex; index += 1) {
    const layout = list.getLayout(index);
    if (!layout) break;
    row = { index, top: contentTop + layout.y, width: layout.width, height: layout.height };
    if (y < row.top + row.height) break;
  }
  return row;
}

/** Returns the row that contains viewport coordinate `y`. */
export function findRowAt<Item>(list: FlashListRef<Item> | null, y: number): RowLayout | null {
  const row = list && y >= 0 ? findNearestRow(list, y) : null;
  return row && y >= row.top && y < row.top + row.height ? row : null;
}
