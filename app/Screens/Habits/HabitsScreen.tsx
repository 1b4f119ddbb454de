import { AddTrackerButton } from '@Components/AddTrackerButton';
import { HabitFormSheet } from '@Components/HabitFormSheet';
import { ScreenLayout } from '@Components/ScreenLayout';
import { ScreenList } from '@Components/ScreenList';
import { TabHeader } from '@Components/TabHeader';
import { TrackerEmptyState } from '@Components/TrackerEmptyState';
import { TrackerFileGate } from '@Components/TrackerFileGate';
import { useStores } from '@Contexts/StoresContext';
import { useTrackerLimit } from '@Hooks/useTrackerLimit';
import { getText } from '@Locales/getText';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { HabitCard } from './Components/HabitCard';
import { HabitsSummary } from './Components/HabitsSummary';

export function HabitsScreen(): ReactElement {
  const habits = useStore(useStores().habits, (state) => state.habits);
  const checkTrackerLimit = useTrackerLimit();
  const [isAdding, setIsAdding] = useState(false);

  function openAddForm(): void {
    checkTrackerLimit('habit', () => setIsAdding(true));
  }

  return (
    <ScreenLayout>
      <TabHeader title={getText('common.tabs.Habits')} />
      <TrackerFileGate kind="habit">
        {habits.length === 0 ? (
          <TrackerEmptyState kind="habit" onAdd={openAddForm} />
        ) : (
          <ScreenList
            data={habits}
            keyExtractor={(habit) => habit.id}
            renderItem={({ item }) => <HabitCard habit={item} />}
            ListHeaderComponent={<HabitsSummary habits={habits} />}
            ListFooterComponent={
              <AddTrackerButton kind="habit" activeCount={habits.length} onPress={openAddForm} />
            }
          />
        )}
      </TrackerFileGate>
      {isAdding && <HabitFormSheet onClose={() => setIsAdding(false)} />}
    </ScreenLayout>
  );
}
