import { AgendaCard } from '@Components/AgendaCard';
import { BackButton } from '@Components/BackButton';
import { ScreenHeader } from '@Components/ScreenHeader';
import { ScreenLayout } from '@Components/ScreenLayout';
import { ScreenList } from '@Components/ScreenList';
import type { AgendaRow } from '@Domain/agendaRows';
import { useBrowsableLists } from '@Hooks/useBrowsableLists';
import { useTaskToggle } from '@Hooks/useTaskToggle';
import { useToday } from '@Hooks/useToday';
import { getText } from '@Locales/getText';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AgendaHeader } from './Components/AgendaHeader';
import { AgendaTask } from './Components/AgendaTask';
import { EmptyAgenda } from './Components/EmptyAgenda';
import { FocusChart } from './Components/FocusChart';
import { WeekStrip } from './Components/WeekStrip';
import { useAgendaRows } from './hooks/useAgendaRows';

export function TodayScreen(): ReactElement {
  const today = useToday();
  const hasDatedTasks = useBrowsableLists().summaries.some(
    ({ datedTasks }) => datedTasks.length > 0,
  );
  // Completing the last dated task must not replace the layout under the user's finger.
  const [hadDatedTasks] = useState(hasDatedTasks);
  const [pickedDate, setPickedDate] = useState(today);
  const selectedDate = pickedDate < today ? today : pickedDate;
  const date = hasDatedTasks || hadDatedTasks ? selectedDate : null;
  const { rows, isLoading } = useAgendaRows(date);
  const { displayedRows, getDisplayedTask, toggleTask } = useTaskToggle(rows);

  function renderRow({ item: row }: { item: AgendaRow }): ReactElement {
    if (row.kind !== 'task') return <AgendaHeader row={row} />;
    return (
      <AgendaTask
        listKey={row.entry.key}
        listName={date === null ? undefined : row.entry.name}
        task={getDisplayedTask(row.task)}
        onToggle={toggleTask}
      />
    );
  }

  return (
    <ScreenLayout>
      <ScreenHeader title={getText('today.title')} leading={<BackButton />} />
      <ScreenList
        data={displayedRows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            <AgendaCard />
            {date !== null && <WeekStrip selectedDate={date} onSelect={setPickedDate} />}
          </View>
        }
        ListEmptyComponent={<EmptyAgenda date={date} isLoading={isLoading} />}
        ListFooterComponent={FocusChart}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 8 } });
