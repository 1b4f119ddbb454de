import { SCREEN_MARGIN } from '@Constants/layout';
import { useBottomPadding } from '@Hooks/useBottomPadding';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, RefAttributes } from 'react';

/** The virtualized counterpart of ScreenScrollView. */
export function ScreenList<Item>(
  listProps: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>,
): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Anchoring the first visible row would scroll newly inserted rows out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom }}
      {...listProps}
    />
  );
}
