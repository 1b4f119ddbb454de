import { useStores } from '@Contexts/StoresContext';
import type { ListKey } from '@Domain/list';
import { useProGate } from '@Hooks/useProGate';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

export interface SubtaskActions {
  addSubtask: (title: string) => void;
  renameSubtask: (subtaskId: string, title: string) => void;
  setSubtaskDone: (subtaskId: string, isDone: boolean) => void;
  reorderSubtask: (subtaskId: string, targetIndex: number) => void;
  deleteSubtask: (subtaskId: string) => void;
  openTimer: (subtaskId: string) => void;
}

/** Binds the subtask actions to one task. The result is stable, so rows can be memoized. */
export function useSubtaskActions(listKey: ListKey, taskId: string): SubtaskActions {
  const { tasks } = useStores();
  const { requirePro } = useProGate();
  const navigation = useNavigation();
  return useMemo(
    () => ({
      addSubtask: (title) => tasks.addSubtask(listKey, taskId, title),
      renameSubtask: (id, title) => tasks.renameSubtask(listKey, taskId, id, title),
      setSubtaskDone: (id, isDone) => tasks.setSubtaskDone(listKey, taskId, id, isDone),
      reorderSubtask: (id, targetIndex) => tasks.reorderSubtask(listKey, taskId, id, targetIndex),
      deleteSubtask: (id) => tasks.deleteSubtask(listKey, taskId, id),
      openTimer: (subtaskId) =>
        requirePro('subtaskTimers', () =>
          navigation.navigate('Timer', { listKey, taskId, subtaskId }),
        ),
    }),
    [listKey, navigation, requirePro, taskId, tasks],
  );
}
