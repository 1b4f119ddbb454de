import { EmptyState } from '@Components/EmptyState';
import { RecoveryList } from '@Components/RecoveryList';
import { useStores } from '@Contexts/StoresContext';
import type { ListKey } from '@Domain/list';
import { type EarlierVersion, MAX_VERSION_COUNT } from '@Domain/listRecovery';
import { useAsyncValue } from '@Hooks/useAsyncValue';
import { getText } from '@Locales/getText';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactElement, useCallback, useState } from 'react';
import { VersionCard } from './VersionCard';
import { type VersionPreview, VersionPreviewSheet } from './VersionPreviewSheet';

interface VersionListProps {
  listKey: ListKey;
  name: string;
}

export function VersionList({ listKey, name }: VersionListProps): ReactElement {
  const { library, lock, messages } = useStores();
  const [preview, setPreview] = useState<VersionPreview | null>(null);
  const loadVersions = useCallback(() => library.listEarlierVersions(listKey), [library, listKey]);
  const { result, reloadValue } = useAsyncValue(loadVersions);

  async function openPreview(version: EarlierVersion): Promise<void> {
    const list = await library.readEarlierVersion(listKey, version.id);
    // A version can be locked although the list no longer is.
    if (await lock.authorizeContent([list])) setPreview({ version, list });
  }

  return (
    <>
      <RecoveryList
        result={result}
        hint={getText('recovery.versions.hint', { name, maxCount: MAX_VERSION_COUNT })}
        failureTitle={getText('recovery.versions.loadFailed')}
        emptyState={
          <EmptyState
            icon={RotateCcwClock}
            title={getText('recovery.versions.emptyTitle')}
            description={getText('recovery.versions.emptyDescription')}
          />
        }
        renderItem={(version) => (
          <VersionCard
            version={version}
            onPress={() =>
              messages.reportFailure(getText('recovery.versions.openFailed'), openPreview(version))
            }
          />
        )}
        onRetry={reloadValue}
      />
      {preview && (
        <VersionPreviewSheet {...preview} listKey={listKey} onClose={() => setPreview(null)} />
      )}
    </>
  );
}
