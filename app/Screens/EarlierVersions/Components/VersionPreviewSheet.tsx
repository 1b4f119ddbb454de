import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { FieldError } from '@Components/FieldError';
import { TaskPreviewCard } from '@Components/TaskPreviewCard';
import { VirtualizedSheet } from '@Components/VirtualizedSheet';
import { useStores } from '@Contexts/StoresContext';
import type { ListFile, ListKey } from '@Domain/list';
import type { EarlierVersion } from '@Domain/listRecovery';
import { sortOpenTasksFirst } from '@Domain/taskSort';
import { useAsyncAction } from '@Hooks/useAsyncAction';
import { useIsContentHidden } from '@Hooks/useIsContentHidden';
import { useReturnToLists } from '@Hooks/useReturnToLists';
import { useToday } from '@Hooks/useToday';
import { formatInstant } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useEffect, useMemo } from 'react';

export interface VersionPreview {
  version: EarlierVersion;
  list: ListFile;
}

interface VersionPreviewSheetProps extends VersionPreview {
  listKey: ListKey;
  onClose: () => void;
}

export function VersionPreviewSheet({
  listKey,
  version,
  list,
  onClose,
}: VersionPreviewSheetProps): ReactNode {
  const { library, lock, messages } = useStores();
  const navigation = useNavigation();
  const returnToLists = useReturnToLists();
  const today = useToday();
  const isHidden = useIsContentHidden(list);
  const { runAction, isPending, errorText } = useAsyncAction();
  const tasks = useMemo(() => sortOpenTasksFirst(list.tasks), [list]);

  useEffect(() => lock.retainAuthorization(list.id), [list.id, lock]);

  async function restoreVersion(): Promise<void> {
    const restoredKey = await library.restoreEarlierVersion(listKey, version.id);
    messages.showMessage(getText('recovery.versions.restored'));
    if (!navigation.isFocused()) return;
    // An unreadable file is never replaced, so its version becomes a new list beside it.
    if (restoredKey === listKey) navigation.goBack();
    else returnToLists();
  }

  if (isHidden) return null;
  return (
    <VirtualizedSheet
      title={formatInstant(new Date(version.savedAt), today)}
      items={tasks}
      getItemKey={(task) => task.id}
      renderItem={(task) => <TaskPreviewCard task={task} />}
      onClose={onClose}
    >
      <AppText isSecondary>
        {getText('recovery.versions.restoreHint', {
          taskCountText: getText('common.taskCount', { count: tasks.length }),
        })}
      </AppText>
      <Button
        icon={RotateCcw}
        label={getText('recovery.versions.restore')}
        isBusy={isPending}
        onPress={() => runAction(restoreVersion)}
      />
      <FieldError message={errorText} />
    </VirtualizedSheet>
  );
}
