import { getAgendaDate } from '@Domain/agenda';
import { type AgendaRow, buildDateRows, buildListRows } from '@Domain/agendaRows';
import type { CalendarDate } from '@Domain/calendarDate';
import type { ListSummary } from '@Domain/listSummary';
import { useBrowsableLists } from '@Hooks/useBrowsableLists';
import { useListContents } from '@Hooks/useListContents';
import { useToday } from '@Hooks/useToday';
import { useMemo } from 'react';

function hasAgendaTasks(
  summary: ListSummary,
  date: CalendarDate | null,
  today: CalendarDate,
): boolean {
  if (date === null) return summary.openTaskCount > 0;
  return summary.datedTasks.some(({ dueAt }) => getAgendaDate(dueAt, today) === date);
}

/** Returns the rows of `date` or, for null, all open tasks by list. Reads only lists that have such tasks. */
export function useAgendaRows(date: CalendarDate | null): {
  rows: AgendaRow[];
  isLoading: boolean;
} {
  const today = useToday();
  const { entries } = useBrowsableLists();
  const agendaEntries = useMemo(
    () => entries.filter(({ summary }) => summary && hasAgendaTasks(summary, date, today)),
    [entries, date, today],
  );
  const { contents, isLoading } = useListContents(agendaEntries);
  const rows = useMemo(
    () => (date === null ? buildListRows(contents) : buildDateRows(contents, date, today)),
    [contents, date, today],
  );
  return { rows, isLoading };
}
