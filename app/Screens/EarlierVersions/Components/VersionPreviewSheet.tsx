import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { FieldError } from '@Components/FieldError';
import { VirtualizedSheet } from '@Components/VirtualizedSheet';
import { RADIUS } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { compareByOrder } from '@Domain/itemOrder';
import type { ListFile, ListKey, Task } from '@Domain/list';
import type { EarlierVersion } from '@Domain/listRecovery';
import { useAsyncAction } from '@Hooks/useAsyncAction';
import { useIsContentHidden } from '@Hooks/useIsContentHidden';
import { useReturnToLists } from '@Hooks/useReturnToLists';
import { useToday } from '@Hooks/useToday';
import { formatInstant } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

export interface VersionPreview {
  version: EarlierVersion;
  list: ListFile;
}

interface VersionPreviewSheetProps extends VersionPreview {
  listKey: ListKey;
  onClose: () => void;
}

function compareOpenFirst(first: Task, second: Task): number {
  return Number(first.done) - Number(second.done) || compareByOrder(first, second);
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
  const tasks = useMemo(() => [...list.tasks].sort(compareOpenFirst), [list]);

  useEffect(() => lock.retainAuthorization(list.id), [list.id, lock]);

  async function restoreVersion(): Promise<void> {
    const restoredKey = await library.restoreEarlierVersion(listKey, version.id);
    messages.showMessage(getText('recovery.versions.restored'));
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
      renderItem={(task) => <TaskPreview task={task} />}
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

function TaskPreview({ task }: { task: Task }): ReactElement {
  const { colors } = useTheme();
  const Icon = task.done ? Check : Minus;
  return (
    <View style={[styles.task, { backgroundColor: colors.surface }]}>
      <Icon size={16} color={task.done ? colors.accent : colors.textSecondary} />
      <AppText isSecondary={task.done} style={[styles.title, task.done && styles.doneTitle]}>
        {task.title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  task: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
  title: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
});
