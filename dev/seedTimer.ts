import type { ListFile } from '@Domain/list';
import type { ActiveTimer } from '@Domain/timer';
import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import { createPersistedStore } from '@Stores/persistedStore';
import { TIMER_STORAGE_KEY, type TimerState } from '@Stores/timerStore';
import { subSeconds } from 'date-fns/subSeconds';

export interface TimerSeed extends Partial<Pick<ActiveTimer, 'subtaskId' | 'mode' | 'state'>> {
  list: ListFile;
  taskId: string;
  elapsedSeconds: number;
}

/** Stores an active timer, as an earlier launch would have left it. */
export function seedTimer(keyValueStore: KeyValueStore, seed: TimerSeed): void {
  const {
    list,
    taskId,
    elapsedSeconds,
    subtaskId = null,
    mode = 'stopwatch',
    state = 'running',
  } = seed;
  const now = new Date();
  const activeTimer: ActiveTimer = {
    taskId,
    subtaskId,
    listPath: `${list.name}.sheaf`,
    listId: list.id,
    mode,
    startedAt: subSeconds(now, elapsedSeconds).toISOString(),
    pausedSeconds: 0,
    state,
    pausedAt: state === 'paused' ? now.toISOString() : null,
  };
  createPersistedStore<Partial<TimerState>>(keyValueStore, TIMER_STORAGE_KEY, {}).setState({
    activeTimer,
  });
}
