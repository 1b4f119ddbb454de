import { BackButton } from '@Components/BackButton';
import { HabitFormSheet } from '@Components/HabitFormSheet';
import { IconButton } from '@Components/IconButton';
import { ScreenHeader } from '@Components/ScreenHeader';
import { ScreenLayout } from '@Components/ScreenLayout';
import { ScreenScrollView } from '@Components/ScreenScrollView';
import { TrackerFileGate } from '@Components/TrackerFileGate';
import { useStores } from '@Contexts/StoresContext';
import { getText } from '@Locales/getText';
import type { StackScreenProps } from '@Routes/routeParams';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { HabitCalendar } from './Components/HabitCalendar';
import { HabitHeatMap } from './Components/HabitHeatMap';
import { HabitMenuSheet } from './Components/HabitMenuSheet';
import { HabitSettings } from './Components/HabitSettings';
import { HabitStats } from './Components/HabitStats';

export function HabitDetailScreen({
  navigation,
  route,
}: StackScreenProps<'HabitDetail'>): ReactElement {
  const { habitId } = route.params;
  const { habits } = useStores();
  const habit = useStore(habits, (state) => state.habits.find(({ id }) => id === habitId));
  const isLoaded = useStore(habits, (state) => state.status === 'ready');
  const [sheetName, setSheetName] = useState<'menu' | 'edit' | null>(null);
  const isDeleted = isLoaded && !habit;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <ScreenLayout>
      <ScreenHeader
        title={habit?.name}
        leading={<BackButton />}
        trailing={
          habit && (
            <IconButton
              icon={Ellipsis}
              label={getText('habits.menu')}
              onPress={() => setSheetName('menu')}
            />
          )
        }
      />
      <TrackerFileGate kind="habit">
        {habit && (
          <ScreenScrollView>
            <HabitStats habit={habit} />
            <HabitCalendar habit={habit} />
            <HabitHeatMap habit={habit} />
            <HabitSettings habit={habit} onEditTarget={() => setSheetName('edit')} />
          </ScreenScrollView>
        )}
      </TrackerFileGate>
      {habit && sheetName === 'menu' && (
        <HabitMenuSheet
          habitName={habit.name}
          onEdit={() => setSheetName('edit')}
          onDelete={() => habits.deleteHabit(habitId)}
          onClose={() => setSheetName(null)}
        />
      )}
      {habit && sheetName === 'edit' && (
        <HabitFormSheet key={habitId} habit={habit} onClose={() => setSheetName(null)} />
      )}
    </ScreenLayout>
  );
}
