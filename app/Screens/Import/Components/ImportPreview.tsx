import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { FilePreview } from '@Components/FilePreview';
import { ListProgressSheet } from '@Components/ListProgressSheet';
import { useStores } from '@Contexts/StoresContext';
import { useAsyncAction } from '@Hooks/useAsyncAction';
import { useReturnToLists } from '@Hooks/useReturnToLists';
import { getText } from '@Locales/getText';
import type { ReceivedImport } from '@Stores/receivedFilesStore';
import FileInput from 'lucide-react-native/icons/file-input';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo, useState } from 'react';
import { OmissionsBanner } from './OmissionsBanner';

export function ImportPreview({ received }: { received: ReceivedImport }): ReactElement {
  const { file, plan } = received;
  const { messages, receivedFiles } = useStores();
  const returnToLists = useReturnToLists();
  const { runAction, isPending, errorText } = useAsyncAction();
  const [completedCount, setCompletedCount] = useState(0);
  const lists = useMemo(() => plan.items.map((item) => item.list), [plan]);
  const taskCount = lists.reduce((total, list) => total + list.tasks.length, 0);

  async function importLists(): Promise<void> {
    await receivedFiles.importLists(received, setCompletedCount);
    messages.showMessage(getText('importing.imported', { count: lists.length }));
    returnToLists();
  }

  return (
    <FilePreview
      title={getText('importing.title')}
      fileName={file.name}
      lists={lists}
      notice={<OmissionsBanner counts={plan.omissionCounts} />}
    >
      {errorText !== null && (
        <Banner
          icon={TriangleAlert}
          hueId="rose"
          title={getText('importing.writeFailed')}
          description={errorText}
        />
      )}
      <Button
        icon={FileInput}
        label={getText('importing.action', { count: taskCount })}
        onPress={() => runAction(importLists)}
      />
      {isPending && (
        <ListProgressSheet
          title={getText('importing.progressTitle')}
          completedCount={completedCount}
          totalCount={lists.length}
        />
      )}
    </FilePreview>
  );
}
