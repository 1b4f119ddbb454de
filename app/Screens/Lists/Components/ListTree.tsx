import { Banner } from '@Components/Banner';
import { ScreenList } from '@Components/ScreenList';
import { SectionHeader } from '@Components/SectionHeader';
import { CARD_GAP } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import type { TreeRow } from '@Domain/listTree';
import { describeError } from '@Locales/describeError';
import { getText } from '@Locales/getText';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useLibraryRefresh } from '../hooks/useLibraryRefresh';
import { useTreeRows } from '../hooks/useTreeRows';
import { DirectoryCard } from './DirectoryCard';
import { EmptyDirectoryCard } from './EmptyDirectoryCard';
import { ListCard } from './ListCard';
import type { OpenSheetProps } from './ListsSheet';
import { LocationChip } from './LocationChip';
import { TodayCard } from './TodayCard';

function getRowKey(row: TreeRow): string {
  return `${row.kind}:${row.kind === 'list' ? row.listKey : row.path}`;
}

function getRowKind(row: TreeRow): string {
  return row.kind;
}

function TreeCard({ row, onOpenSheet }: OpenSheetProps & { row: TreeRow }): ReactElement {
  switch (row.kind) {
    case 'directory':
      return <DirectoryCard {...row} onOpenSheet={onOpenSheet} />;
    case 'list':
      return <ListCard {...row} onOpenSheet={onOpenSheet} />;
    case 'emptyDirectory':
      return <EmptyDirectoryCard {...row} onOpenSheet={onOpenSheet} />;
  }
}

export function ListTree({ onOpenSheet }: OpenSheetProps): ReactElement {
  const { status, error } = useStore(useStores().library);
  const rows = useTreeRows();
  const { refreshLibrary, refreshControl } = useLibraryRefresh();
  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<TreeRow>) => (
      <View style={styles.row}>
        <TreeCard row={item} onOpenSheet={onOpenSheet} />
      </View>
    ),
    [onOpenSheet],
  );

  return (
    <ScreenList
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowKind}
      renderItem={renderRow}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.header}>
          <TodayCard />
          <SectionHeader
            title={getText('lists.title')}
            trailing={<LocationChip onOpenSheet={onOpenSheet} />}
          />
          {status === 'unavailable' && (
            <Banner
              icon={CloudOff}
              title={getText('lists.unavailableTitle')}
              description={getText('lists.unavailableWithCopies', { cause: describeError(error) })}
              action={{ label: getText('common.retry'), onPress: refreshLibrary }}
              style={styles.banner}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: 4 },
  banner: { marginTop: -4, marginBottom: 4 },
  row: { paddingBottom: CARD_GAP },
});
