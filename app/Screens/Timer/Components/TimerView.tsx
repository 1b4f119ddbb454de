import { AppText } from '@Components/AppText';
import { SegmentedControl } from '@Components/SegmentedControl';
import { useStores } from '@Contexts/StoresContext';
import { type Task, TIMER_MODES } from '@Domain/list';
import { findTimedSubtask } from '@Domain/timedItem';
import { getTaskSeconds } from '@Domain/timeEntries';
import { useProGate } from '@Hooks/useProGate';
import { formatDuration } from '@Locales/formatDuration';
import { getText } from '@Locales/getText';
import { selectEntry } from '@Stores/libraryStore';
import type { TimerTarget } from '@Stores/timerStore';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTargetTimer } from '../hooks/useTargetTimer';
import { TimerControls } from './TimerControls';
import { FinishedDial, TimerDial } from './TimerDial';
import { TimerLayout } from './TimerLayout';

interface TimerViewProps {
  target: TimerTarget;
  task: Task;
}

export function TimerView({ target, task }: TimerViewProps): ReactElement {
  const { isPro } = useProGate();
  const { phase, mode, selectMode, startTimer, stopTimer } = useTargetTimer(target);
  const ownTimer = phase.name === 'active' ? phase.activeTimer : null;
  const totalSeconds = getTaskSeconds(task);
  const segments = TIMER_MODES.map((value) => ({
    value,
    label: getText(`timer.modes.${value}`),
    hasProBadge: value === 'pomodoro' && !isPro,
  }));

  return (
    <TimerLayout>
      <SegmentedControl
        label={getText('timer.modeLabel')}
        segments={segments}
        selectedValue={mode}
        onSelect={selectMode}
        disabled={ownTimer !== null}
        style={styles.modes}
      />
      <TimerHeading target={target} task={task} />
      {phase.name === 'finished' ? <FinishedDial /> : <TimerDial mode={mode} timer={ownTimer} />}
      <TimerControls phase={phase} onStart={startTimer} onStop={stopTimer} />
      <AppText variant="caption" isSecondary isCentered>
        {totalSeconds > 0
          ? getText('timer.total', { duration: formatDuration(totalSeconds) })
          : getText('timer.noTotal')}
      </AppText>
    </TimerLayout>
  );
}

function TimerHeading({ target, task }: TimerViewProps): ReactElement {
  const listName = useStore(
    useStores().library,
    (state) => selectEntry(state, target.listKey)?.name,
  );
  const subtask = findTimedSubtask(task, target);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="display" isCentered numberOfLines={2}>
        {(subtask ?? task).title}
      </AppText>
      <AppText isSecondary isCentered numberOfLines={1}>
        {[subtask && task.title, listName].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

// zIndex keeps both above the dial's glow.
const styles = StyleSheet.create({
  modes: { alignSelf: 'center', maxWidth: '100%', zIndex: 1 },
  heading: { gap: 2, zIndex: 1 },
});
