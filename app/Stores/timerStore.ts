import { toCalendarDate } from '@Domain/calendarDate';
import type { ListKey, TimerMode } from '@Domain/list';
import { findTimedEntry } from '@Domain/timedItem';
import {
  type ActiveTimer,
  getPomodoroEndTime,
  isPomodoroFinished,
  pauseTimer,
  resumeTimer,
  type TimedItem,
} from '@Domain/timer';
import { getText } from '@Locales/getText';
import type { KeepAwake } from '@Services/KeepAwake/keepAwake';
import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import type { Lifecycle } from '@Services/Lifecycle/lifecycle';
import { selectEntry } from './libraryStore';
import { createPersistedStore } from './persistedStore';
import { type RecordingDependencies, recordTimeEntry } from './recordTimeEntry';
import type { ReadableStore, Startable } from './store';
import type { TasksStore } from './tasksStore';

export interface TimerState {
  activeTimer: ActiveTimer | null;
  /** Set from the stop of `activeTimer` until its entry is saved, so that a relaunch continues. */
  stopStatus: 'saving' | 'failed' | null;
  /** A Pomodoro that ran to its end and is recorded, until it is dismissed or the day ends. */
  finishedTimer: ActiveTimer | null;
}

export interface TimerTarget extends TimedItem {
  listKey: ListKey;
}

export interface TimerStore extends ReadableStore<TimerState>, Startable {
  /** Does nothing while another timer is active. */
  startTimer: (target: TimerTarget, mode: TimerMode) => void;
  pauseTimer: () => void;
  resumeTimer: () => void;
  /** Records the time, then clears the timer. On failure, keeps the timer and resolves to false. */
  stopTimer: () => Promise<boolean>;
  /** Clears the timer without recording it. */
  discardTimer: () => void;
  dismissFinishedTimer: () => void;
}

interface Dependencies extends RecordingDependencies {
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  keepAwake: KeepAwake;
  tasks: TasksStore;
}

export const TIMER_STORAGE_KEY = 'timer';
const IDLE_STATE: TimerState = { activeTimer: null, stopStatus: null, finishedTimer: null };

export function createTimerStore(dependencies: Dependencies): TimerStore {
  const { keyValueStore, lifecycle, keepAwake, messages, library, tasks } = dependencies;
  const store = createPersistedStore(keyValueStore, TIMER_STORAGE_KEY, IDLE_STATE);
  let pendingStop: Promise<boolean> | null = null;
  let finishTimeout: ReturnType<typeof setTimeout> | undefined;
  let isScreenAwake = false;

  function startTimer({ listKey, taskId, subtaskId }: TimerTarget, mode: TimerMode): void {
    const entry = selectEntry(library.getState(), listKey);
    if (store.getState().activeTimer || !entry?.summary) return;
    const activeTimer: ActiveTimer = {
      taskId,
      subtaskId,
      listPath: entry.path,
      listId: entry.summary.id,
      mode,
      startedAt: new Date().toISOString(),
      pausedSeconds: 0,
      state: 'running',
      pausedAt: null,
    };
    store.setState({ ...IDLE_STATE, activeTimer });
  }

  function updateTimer(update: (timer: ActiveTimer, now: Date) => ActiveTimer): void {
    const { activeTimer, stopStatus } = store.getState();
    if (activeTimer && !stopStatus)
      store.setState({ activeTimer: update(activeTimer, new Date()) });
  }

  async function recordAndClear(timer: ActiveTimer): Promise<boolean> {
    const stoppedTimer = pauseTimer(timer, new Date());
    store.setState({ activeTimer: stoppedTimer, stopStatus: 'saving' });
    const isRecorded = await recordTimeEntry(dependencies, stoppedTimer);
    const finishedTimer = isPomodoroFinished(stoppedTimer, new Date()) ? stoppedTimer : null;
    pendingStop = null;
    store.setState(isRecorded ? { ...IDLE_STATE, finishedTimer } : { stopStatus: 'failed' });
    return isRecorded;
  }

  async function stopTimer(): Promise<boolean> {
    const { activeTimer } = store.getState();
    if (!activeTimer) return true;
    pendingStop ??= recordAndClear(activeTimer);
    return pendingStop;
  }

  function findTimerInList(listKey: ListKey): ActiveTimer | null {
    const { activeTimer } = store.getState();
    const entry = activeTimer && findTimedEntry(library.getState().entries, activeTimer);
    return entry?.key === listKey ? activeTimer : null;
  }

  function handleItemRemoval(listKey: ListKey, taskId: string, subtaskId: string | null): void {
    const timer = findTimerInList(listKey);
    if (timer?.taskId !== taskId) return;
    if (subtaskId === null || subtaskId === timer.subtaskId) void stopTimer();
  }

  async function handleListDeletion(listKey: ListKey): Promise<void> {
    if (findTimerInList(listKey)) await stopTimer();
  }

  function schedulePomodoroFinish(): void {
    clearTimeout(finishTimeout);
    const endTime = getPomodoroEndTime(store.getState().activeTimer);
    if (!endTime) return;
    finishTimeout = setTimeout(
      () => {
        // The wall clock can be set back while the timeout runs.
        if (Date.now() < endTime.getTime()) schedulePomodoroFinish();
        else void stopTimer();
      },
      Math.max(0, endTime.getTime() - Date.now()),
    );
  }

  // `pausedAt` is the time of recording, so a Pomodoro that finished unattended is still shown once.
  function expireFinishedTimer(): void {
    const recordedAt = store.getState().finishedTimer?.pausedAt;
    if (recordedAt && toCalendarDate(new Date(recordedAt)) < toCalendarDate(new Date())) {
      store.setState({ finishedTimer: null });
    }
  }

  function updateScreenAwake(): void {
    const isRunning = store.getState().activeTimer?.state === 'running';
    if (isRunning === isScreenAwake) return;
    isScreenAwake = isRunning;
    messages.reportFailure(getText('timer.keepAwakeFailed'), keepAwake.setScreenAwake(isRunning));
  }

  function startEffects(): () => void {
    const unsubscribeFunctions = [
      store.subscribe(schedulePomodoroFinish),
      store.subscribe(updateScreenAwake),
      // A timeout does not advance while the app is suspended.
      lifecycle.subscribeToPhase(schedulePomodoroFinish),
      lifecycle.subscribeToPhase(expireFinishedTimer),
      tasks.addRemoveListener(handleItemRemoval),
      library.addDeleteListener(handleListDeletion),
    ];
    expireFinishedTimer();
    schedulePomodoroFinish();
    updateScreenAwake();
    if (store.getState().stopStatus === 'saving') void stopTimer();
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(finishTimeout);
    };
  }

  return {
    ...store,
    startEffects,
    startTimer,
    stopTimer,
    pauseTimer: () => updateTimer(pauseTimer),
    resumeTimer: () => updateTimer(resumeTimer),
    discardTimer: () => store.setState(IDLE_STATE),
    dismissFinishedTimer: () => store.setState({ finishedTimer: null }),
  };
}
