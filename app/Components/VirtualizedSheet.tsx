import { CARD_GAP, SCREEN_MARGIN } from '@Constants/layout';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useBottomPadding } from '@Hooks/useBottomPadding';
import type { ReactElement, ReactNode } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { SheetPortal, SheetTitle } from './Sheet';

interface ItemListProps<Item> {
  title: string;
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Shown between the title and the items, such as a hint or the empty state. */
  children?: ReactNode;
}

/** A Sheet for any number of cards. */
export function VirtualizedSheet<Item>({
  onClose,
  ...listProps
}: ItemListProps<Item> & { onClose: () => void }): ReactElement {
  return (
    <SheetPortal onClose={onClose}>
      <ItemList {...listProps} />
    </SheetPortal>
  );
}

function ItemList<Item>({
  title,
  items,
  getItemKey,
  renderItem,
  children,
}: ItemListProps<Item>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item }: ListRenderItemInfo<Item>) => renderItem(item)}
      initialNumToRender={16}
      ListHeaderComponent={
        <View style={styles.header}>
          <SheetTitle title={title} />
          {children}
        </View>
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
  header: { gap: 12, paddingTop: 6, paddingBottom: 4 },
});
