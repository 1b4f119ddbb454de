import { IconButton } from '@Components/IconButton';
import { TaskCard } from '@Components/TaskCard';
import { CARD_GAP } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { getAgendaDate, postponeTask } from '@Domain/agenda';
import type { ListKey, Task } from '@Domain/list';
import { useOpenList } from '@Hooks/useOpenList';
import { useProGate } from '@Hooks/useProGate';
import { useToday } from '@Hooks/useToday';
import { getText } from '@Locales/getText';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface AgendaTaskProps {
  listKey: ListKey;
  /** Omitted under a header that names the list. */
  listName?: string;
  task: Task;
  onToggle: (listKey: ListKey, task: Task) => void;
}

export const AgendaTask = memo(function AgendaTask({
  listKey,
  listName,
  task,
  onToggle,
}: AgendaTaskProps): ReactElement {
  const { tasks, messages } = useStores();
  const { openTask } = useOpenList();
  const { requirePro } = useProGate();
  const today = useToday();
  const { id, dueAt, title } = task;
  const canPostpone = dueAt !== null && getAgendaDate(dueAt, today) === today;

  function moveToTomorrow(): void {
    tasks.updateTask(listKey, id, (currentTask) => postponeTask(currentTask, today));
    messages.showUndo(getText('today.postponed'), () =>
      tasks.updateTask(listKey, id, (currentTask) => ({ ...currentTask, dueAt })),
    );
  }

  return (
    <View style={styles.row}>
      <TaskCard
        task={task}
        caption={listName}
        onPress={() => openTask(listKey, id)}
        onToggle={() => onToggle(listKey, task)}
        trailing={
          canPostpone && (
            <IconButton
              icon={Sunrise}
              variant="plain"
              label={getText('today.postpone', { title })}
              onPress={() => requirePro('dueDates', moveToTomorrow)}
            />
          )
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({ row: { paddingBottom: CARD_GAP } });
