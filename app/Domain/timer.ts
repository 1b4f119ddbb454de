import { millisecondsInSecond } from 'date-fns/constants';
import type { TimeEntry, TimerMode } from './list';
import type { ProFeature } from './proFeature';

export const POMODORO_SECONDS = 1500;

/** A task, or one of its subtasks. */
export interface TimedItem {
  taskId: string;
  subtaskId: string | null;
}

export interface ActiveTimer extends TimedItem {
  listPath: string;
  listId: string;
  mode: TimerMode;
  startedAt: string;
  /** Total length of the pauses that have ended. */
  pausedSeconds: number;
  state: 'running' | 'paused';
  /** Start of the current pause; null while running. */
  pausedAt: string | null;
}

function countSecondsSinceStart(timer: ActiveTimer, instant: Date): number {
  return Math.floor((instant.getTime() - Date.parse(timer.startedAt)) / millisecondsInSecond);
}

/** Excludes pauses. Never negative, and at most `POMODORO_SECONDS` for a Pomodoro. */
export function getElapsedSeconds(timer: ActiveTimer, now: Date): number {
  const endInstant = timer.pausedAt === null ? now : new Date(timer.pausedAt);
  const seconds = Math.max(0, countSecondsSinceStart(timer, endInstant) - timer.pausedSeconds);
  return timer.mode === 'pomodoro' ? Math.min(seconds, POMODORO_SECONDS) : seconds;
}

/** Returns the remaining seconds for a Pomodoro and `elapsedSeconds` for a stopwatch. */
export function getDisplaySeconds(mode: TimerMode, elapsedSeconds: number): number {
  return mode === 'pomodoro' ? POMODORO_SECONDS - elapsedSeconds : elapsedSeconds;
}

/** Returns the time until `getElapsedSeconds` next changes for a running timer. */
export function getMillisecondsToNextTick(timer: ActiveTimer, now: Date): number {
  const nextTickOffset = (countSecondsSinceStart(timer, now) + 1) * millisecondsInSecond;
  return Date.parse(timer.startedAt) + nextTickOffset - now.getTime();
}

/** Returns null unless `timer` is a running Pomodoro. */
export function getPomodoroEndTime(timer: ActiveTimer | null): Date | null {
  if (timer?.mode !== 'pomodoro' || timer.state === 'paused') return null;
  const totalSeconds = POMODORO_SECONDS + timer.pausedSeconds;
  return new Date(Date.parse(timer.startedAt) + totalSeconds * millisecondsInSecond);
}

export function isPomodoroFinished(timer: ActiveTimer, now: Date): boolean {
  return timer.mode === 'pomodoro' && getElapsedSeconds(timer, now) === POMODORO_SECONDS;
}

export function pauseTimer(timer: ActiveTimer, now: Date): ActiveTimer {
  if (timer.state === 'paused') return timer;
  return { ...timer, state: 'paused', pausedAt: now.toISOString() };
}

/** Continues from the second that was shown at the pause. */
export function resumeTimer(timer: ActiveTimer, now: Date): ActiveTimer {
  if (timer.state === 'running') return timer;
  const pausedSeconds = countSecondsSinceStart(timer, now) - getElapsedSeconds(timer, now);
  return { ...timer, state: 'running', pausedAt: null, pausedSeconds };
}

export function buildTimeEntry(timer: ActiveTimer, now: Date): TimeEntry {
  return { startedAt: timer.startedAt, seconds: getElapsedSeconds(timer, now), mode: timer.mode };
}

/** Returns null for the stopwatch on a task, which is free. */
export function getTimerProFeature(mode: TimerMode, subtaskId: string | null): ProFeature | null {
  if (subtaskId !== null) return 'subtaskTimers';
  return mode === 'pomodoro' ? 'pomodoro' : null;
}
