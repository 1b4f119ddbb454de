import { BackButton } from '@Components/BackButton';
import { EmptyState } from '@Components/EmptyState';
import { RecoveryList } from '@Components/RecoveryList';
import { ScreenHeader } from '@Components/ScreenHeader';
import { ScreenLayout } from '@Components/ScreenLayout';
import { useStores } from '@Contexts/StoresContext';
import { DELETED_LIST_RETENTION_DAYS } from '@Domain/listRecovery';
import { useAsyncValue } from '@Hooks/useAsyncValue';
import { getText } from '@Locales/getText';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { DeletedListCard } from './Components/DeletedListCard';

export function RecentlyDeletedScreen(): ReactElement {
  const { library } = useStores();
  const { result, reloadValue } = useAsyncValue(library.listDeletedLists);
  const dayCount = DELETED_LIST_RETENTION_DAYS;

  return (
    <ScreenLayout>
      <ScreenHeader title={getText('recovery.deleted.title')} leading={<BackButton />} />
      <RecoveryList
        result={result}
        hint={getText('recovery.deleted.hint', { dayCount })}
        failureTitle={getText('recovery.deleted.loadFailed')}
        emptyState={
          <EmptyState
            icon={Trash}
            title={getText('recovery.deleted.emptyTitle')}
            description={getText('recovery.deleted.emptyDescription', { dayCount })}
          />
        }
        renderItem={(deletedList) => (
          <DeletedListCard deletedList={deletedList} onRestored={reloadValue} />
        )}
        onRetry={reloadValue}
      />
    </ScreenLayout>
  );
}
