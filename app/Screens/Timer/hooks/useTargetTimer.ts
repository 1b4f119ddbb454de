import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresContext';
import type { TimerMode } from '@Domain/list';
import { findTimedEntry } from '@Domain/timedItem';
import { type ActiveTimer, getTimerProFeature, pauseTimer } from '@Domain/timer';
import { useProGate } from '@Hooks/useProGate';
import type { TimerTarget } from '@Stores/timerStore';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useStopTimer } from './useStopTimer';

/** `blocked` means that the active timer belongs to another task or subtask. */
export type TimerPhase =
  | { name: 'ready' }
  | { name: 'finished' }
  | { name: 'active'; activeTimer: ActiveTimer; isStopping: boolean }
  | { name: 'blocked'; activeTimer: ActiveTimer };

interface TargetTimer {
  phase: TimerPhase;
  mode: TimerMode;
  selectMode: (mode: TimerMode) => void;
  /** Stops and records any other timer first. */
  startTimer: () => void;
  stopTimer: () => void;
}

function useTimerPhase(target: TimerTarget, stoppedTimer: ActiveTimer | null): TimerPhase {
  const { timer, library } = useStores();
  const { activeTimer, stopStatus, finishedTimer } = useStore(timer);
  const currentTimer = activeTimer ?? finishedTimer;
  const isOnTarget = useStore(
    library,
    (state) =>
      currentTimer?.taskId === target.taskId &&
      currentTimer.subtaskId === target.subtaskId &&
      findTimedEntry(state.entries, currentTimer)?.key === target.listKey,
  );
  if (stoppedTimer) return { name: 'active', activeTimer: stoppedTimer, isStopping: true };
  if (!activeTimer) return { name: isOnTarget ? 'finished' : 'ready' };
  if (!isOnTarget) return { name: 'blocked', activeTimer };
  return { name: 'active', activeTimer, isStopping: stopStatus !== null };
}

export function useTargetTimer(target: TimerTarget): TargetTimer {
  const { timer, reminders } = useStores();
  const { haptics } = useServices();
  const { isPro, requirePro } = useProGate();
  const stopAndClose = useStopTimer();
  // Keeps the final time on the dial while the screen closes.
  const [stoppedTimer, setStoppedTimer] = useState<ActiveTimer | null>(null);
  const phase = useTimerPhase(target, stoppedTimer);
  const [selectedMode, setSelectedMode] = useState<TimerMode>(isPro ? 'pomodoro' : 'stopwatch');

  function selectMode(mode: TimerMode): void {
    if (mode === 'pomodoro') requirePro('pomodoro', () => setSelectedMode(mode));
    else setSelectedMode(mode);
  }

  async function replaceTimer(): Promise<void> {
    if (phase.name === 'blocked' && !(await timer.stopTimer())) return;
    timer.startTimer(target, selectedMode);
    haptics.playLightImpact();
    if (selectedMode === 'pomodoro') void reminders.requestPermission();
  }

  function startTimer(): void {
    const proFeature = getTimerProFeature(selectedMode, target.subtaskId);
    if (proFeature) requirePro(proFeature, () => void replaceTimer());
    else void replaceTimer();
  }

  function stopTimer(): void {
    if (phase.name === 'active') setStoppedTimer(pauseTimer(phase.activeTimer, new Date()));
    stopAndClose();
  }

  const mode = phase.name === 'active' ? phase.activeTimer.mode : selectedMode;
  return { phase, mode, selectMode, startTimer, stopTimer };
}
