import { TaskSectionHeader } from '@Components/TaskSectionHeader';
import { useTheme } from '@Contexts/ThemeContext';
import type { HeaderRow } from '@Domain/agendaRows';
import type { CalendarDate } from '@Domain/calendarDate';
import { useToday } from '@Hooks/useToday';
import { formatRelativeDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';

function getHeaderTitle(row: HeaderRow, today: CalendarDate): string {
  if (row.kind === 'overdueHeader') return getText('today.overdue');
  return row.kind === 'dateHeader' ? formatRelativeDate(row.date, today) : row.entry.name;
}

export function AgendaHeader({ row }: { row: HeaderRow }): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  return (
    <TaskSectionHeader
      title={getHeaderTitle(row, today)}
      color={row.kind === 'overdueHeader' ? colors.danger : undefined}
      taskCount={row.taskCount}
    />
  );
}
