import { useTheme } from '@Contexts/ThemeContext';
import type { Task } from '@Domain/list';
import { hasNotes } from '@Domain/notes';
import { getTaskSeconds } from '@Domain/timeEntries';
import { formatDuration } from '@Locales/formatDuration';
import { getText } from '@Locales/getText';
import type { LucideIcon } from 'lucide-react-native';
import ListTree from 'lucide-react-native/icons/list-tree';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface Indicator {
  name: 'subtasks' | 'notes' | 'focusedTime';
  icon: LucideIcon;
  text?: string;
  /** Read by screen readers. */
  label: string;
}

export function listTaskIndicators(task: Task): Indicator[] {
  const indicators: Indicator[] = [];
  const totalCount = task.subtasks.length;
  if (totalCount > 0) {
    const doneCount = task.subtasks.filter((subtask) => subtask.done).length;
    const label = getText('listDetail.task.subtaskProgress', { doneCount, totalCount });
    indicators.push({
      name: 'subtasks',
      icon: ListTree,
      text: `${doneCount}/${totalCount}`,
      label,
    });
  }
  if (hasNotes(task.notesHtml)) {
    const label = getText('listDetail.task.hasNotes');
    indicators.push({ name: 'notes', icon: NotebookText, label });
  }
  const seconds = getTaskSeconds(task);
  if (seconds > 0) {
    const duration = formatDuration(seconds);
    const label = getText('listDetail.task.focused', { duration });
    indicators.push({ name: 'focusedTime', icon: Timer, text: duration, label });
  }
  return indicators;
}

export function TaskIndicator({
  icon: Icon,
  text,
}: Pick<Indicator, 'icon' | 'text'>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.indicator}>
      <Icon size={14} color={colors.textSecondary} />
      {text !== undefined && (
        <AppText variant="caption" isSecondary>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
