import { RADIUS } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { ListKey, Task } from '@Domain/list';
import {
  addTimeEntry,
  getTaskSeconds,
  listTimeEntries,
  removeTimeEntry,
  type TaskTimeEntry,
} from '@Domain/timeEntries';
import { getTimerProFeature } from '@Domain/timer';
import { useProGate } from '@Hooks/useProGate';
import { useToday } from '@Hooks/useToday';
import { formatInstant } from '@Locales/formatDate';
import { formatDuration } from '@Locales/formatDuration';
import { getText } from '@Locales/getText';
import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ProBadge } from './ProBadge';
import { VirtualizedSheet } from './VirtualizedSheet';

interface TimeEntriesSheetProps {
  listKey: ListKey;
  task: Task;
  onClose: () => void;
}

export function TimeEntriesSheet({ listKey, task, onClose }: TimeEntriesSheetProps): ReactElement {
  const { tasks, messages } = useStores();
  const items = listTimeEntries(task);
  const totals = { count: items.length, duration: formatDuration(getTaskSeconds(task)) };

  function removeEntry({ entry, subtask }: TaskTimeEntry): void {
    const subtaskId = subtask?.id ?? null;
    tasks.updateTask(listKey, task.id, (current) =>
      removeTimeEntry(current, subtaskId, entry.startedAt),
    );
    messages.showUndo(getText('timer.entries.removed'), () =>
      tasks.updateTask(listKey, task.id, (current) => addTimeEntry(current, subtaskId, entry)),
    );
  }

  return (
    <VirtualizedSheet
      title={getText('timer.entries.title')}
      items={items}
      getItemKey={({ entry, subtask }) => `${subtask?.id ?? task.id}/${entry.startedAt}`}
      renderItem={(item) => <TimeEntryCard {...item} onRemove={() => removeEntry(item)} />}
      onClose={onClose}
    >
      <AppText isSecondary style={styles.subtitle}>
        {items.length === 0
          ? getText('timer.entries.empty')
          : getText('timer.entries.summary', totals)}
      </AppText>
    </VirtualizedSheet>
  );
}

function TimeEntryCard({
  entry,
  subtask,
  onRemove,
}: TaskTimeEntry & { onRemove: () => void }): ReactElement {
  const { colors } = useTheme();
  const { isPro, requirePro } = useProGate();
  const proFeature = getTimerProFeature(entry.mode, subtask?.id ?? null);
  const isReadOnly = proFeature !== null && !isPro;
  const duration = formatDuration(entry.seconds);
  const time = formatInstant(new Date(entry.startedAt), useToday());

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {entry.mode === 'pomodoro' ? (
        <IconTile icon={Timer} hueId="rose" size={40} />
      ) : (
        <IconTile icon={Clock} size={40} />
      )}
      <View accessible style={styles.texts}>
        <AppText variant="cardTitle">{duration}</AppText>
        <AppText variant="caption" isSecondary numberOfLines={2}>
          {time} · {subtask?.title ?? getText(`timer.modes.${entry.mode}`)}
        </AppText>
      </View>
      {isReadOnly && <ProBadge />}
      <IconButton
        variant="plain"
        icon={Trash}
        label={getText('timer.entries.remove', { duration, time })}
        accessibilityHint={isReadOnly ? getText('common.proHint') : undefined}
        onPress={() => (proFeature ? requirePro(proFeature, onRemove) : onRemove())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -8 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 10,
    paddingRight: 4,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, marginLeft: 12 },
});
