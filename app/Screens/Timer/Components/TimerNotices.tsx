import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { useStores } from '@Contexts/StoresContext';
import { type ActiveTimer, getElapsedSeconds } from '@Domain/timer';
import { useReturnToLists } from '@Hooks/useReturnToLists';
import { formatDuration } from '@Locales/formatDuration';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStopTimer } from '../hooks/useStopTimer';
import { TimerLayout } from './TimerLayout';

export function NoTimerNotice(): ReactElement {
  const returnToLists = useReturnToLists();
  return (
    <TimerLayout>
      <EmptyState
        icon={Timer}
        title={getText('timer.none.title')}
        description={getText('timer.none.description')}
      >
        <Button label={getText('lock.gate.backToLists')} onPress={returnToLists} />
      </EmptyState>
    </TimerLayout>
  );
}

export function MissingTaskNotice(): ReactElement {
  const hasActiveTimer = useStore(useStores().timer, (state) => state.activeTimer !== null);
  const stopTimer = useStopTimer();
  const returnToLists = useReturnToLists();
  return (
    <TimerLayout>
      <EmptyState
        icon={SearchX}
        title={getText('timer.missingTask.title')}
        description={getText('timer.missingTask.description')}
      >
        <Button label={getText('lock.gate.backToLists')} onPress={returnToLists} />
        {hasActiveTimer && (
          <Button variant="text" label={getText('timer.missingTask.stop')} onPress={stopTimer} />
        )}
      </EmptyState>
    </TimerLayout>
  );
}

export function UnsavedTimeNotice({ unsavedTimer }: { unsavedTimer: ActiveTimer }): ReactElement {
  const { timer } = useStores();
  const navigation = useNavigation();
  const stopTimer = useStopTimer();
  const duration = formatDuration(getElapsedSeconds(unsavedTimer, new Date()));

  function discardTimer(): void {
    navigation.goBack();
    timer.discardTimer();
  }

  return (
    <TimerLayout>
      <EmptyState
        icon={TimerOff}
        hueId="rose"
        title={getText('timer.unsaved.title')}
        description={getText('timer.unsaved.description', { duration })}
      >
        <Button label={getText('timer.unsaved.retry')} onPress={stopTimer} />
        <Button variant="text" label={getText('timer.unsaved.discard')} onPress={discardTimer} />
      </EmptyState>
    </TimerLayout>
  );
}
