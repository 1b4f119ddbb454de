import { IconButton } from '@Components/IconButton';
import { ScreenLayout } from '@Components/ScreenLayout';
import { TabHeader } from '@Components/TabHeader';
import { useStores } from '@Contexts/StoresContext';
import { getText } from '@Locales/getText';
import type { TabScreenProps } from '@Routes/routeParams';
import type { LibraryState } from '@Stores/libraryStore';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { ListsSheet, type ListsSheetRequest } from './Components/ListsSheet';
import { ListTree } from './Components/ListTree';
import { NoLists } from './Components/NoLists';

function selectIsEmpty({ directoryPaths, entries }: LibraryState): boolean {
  return directoryPaths.length === 0 && entries.length === 0;
}

export function ListsScreen({ navigation }: TabScreenProps<'Lists'>): ReactElement {
  const isEmpty = useStore(useStores().library, selectIsEmpty);
  const [sheetRequest, setSheetRequest] = useState<ListsSheetRequest | null>(null);

  return (
    <ScreenLayout>
      <TabHeader
        title={getText('common.appName')}
        leading={
          !isEmpty && (
            <IconButton
              icon={Search}
              label={getText('lists.search')}
              onPress={() => navigation.navigate('Search')}
            />
          )
        }
      />
      {isEmpty ? (
        <NoLists onOpenSheet={setSheetRequest} />
      ) : (
        <ListTree onOpenSheet={setSheetRequest} />
      )}
      {sheetRequest && <ListsSheet request={sheetRequest} onClose={() => setSheetRequest(null)} />}
    </ScreenLayout>
  );
}
