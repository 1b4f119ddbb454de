import type { Hue, Theme } from '@Constants/theme';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { CalendarDate } from '@Domain/calendarDate';
import { getDueDate } from '@Domain/dueAt';
import type { Task } from '@Domain/list';
import { useToday } from '@Hooks/useToday';
import { formatDueAt } from '@Locales/formatDate';
import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from './Chip';
import { ProBadge } from './ProBadge';

function getDueHue(dueDate: CalendarDate, today: CalendarDate, theme: Theme): Hue | undefined {
  if (dueDate < today) return theme.hues.rose;
  return dueDate === today ? theme.hues[theme.id] : undefined;
}

/** A task's due date, with the lock badge when it is read-only. Renders nothing without a date. */
export function DueChip({ task }: { task: Task }): ReactNode {
  const theme = useTheme();
  const today = useToday();
  const isPro = useStore(useStores().settings, (state) => state.pro);
  if (task.dueAt === null) return null;

  return (
    <Chip
      label={formatDueAt(task.dueAt, today)}
      icon={task.repeat ? Repeat : Calendar}
      hue={task.done ? undefined : getDueHue(getDueDate(task.dueAt), today, theme)}
      trailing={!isPro && <ProBadge style={styles.badge} />}
    />
  );
}

const styles = StyleSheet.create({ badge: { marginRight: -6 } });
