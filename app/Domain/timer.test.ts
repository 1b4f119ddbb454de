import { createActiveTimer } from '../../tests/support/timerFixtures';
import {
  buildTimeEntry,
  getElapsedSeconds,
  getMillisecondsToNextTick,
  getPomodoroEndTime,
  isPomodoroFinished,
  pauseTimer,
  resumeTimer,
} from './timer';

const stopwatch = createActiveTimer({ mode: 'stopwatch', startedAt: '2027-01-09T10:00:00.000Z' });
const pomodoro = { ...stopwatch, mode: 'pomodoro' as const };

function createInstant(time: string) {
  return new Date(`2027-01-09T${time}Z`);
}

describe('getElapsedSeconds', () => {
  it('counts whole seconds from startedAt', () => {
    expect(getElapsedSeconds(stopwatch, createInstant('10:02:00.900'))).toBe(120);
  });

  it('is zero when the clock is set before startedAt', () => {
    expect(getElapsedSeconds(stopwatch, createInstant('09:00:00'))).toBe(0);
  });

  it('does not advance while paused', () => {
    const pausedTimer = pauseTimer(stopwatch, createInstant('10:05:00'));

    expect(getElapsedSeconds(pausedTimer, createInstant('18:00:00'))).toBe(300);
  });

  it('excludes every pause', () => {
    let timer = pauseTimer(stopwatch, createInstant('10:01:00'));
    timer = resumeTimer(timer, createInstant('10:10:00'));
    timer = pauseTimer(timer, createInstant('10:11:00'));
    timer = resumeTimer(timer, createInstant('10:20:00'));

    expect(getElapsedSeconds(timer, createInstant('10:21:00'))).toBe(180);
  });

  it('keeps the counted time when the clock is set back during a pause', () => {
    const pausedTimer = pauseTimer(stopwatch, createInstant('10:05:00'));
    const resumedTimer = resumeTimer(pausedTimer, createInstant('09:00:00'));

    expect(getElapsedSeconds(resumedTimer, createInstant('09:01:00'))).toBe(360);
  });
});

it('keeps the first pause time when paused twice', () => {
  const pausedTimer = pauseTimer(stopwatch, createInstant('10:05:00'));

  expect(pauseTimer(pausedTimer, createInstant('10:06:00'))).toBe(pausedTimer);
});

it('aligns ticks with startedAt', () => {
  expect(getMillisecondsToNextTick(stopwatch, createInstant('10:00:07.250'))).toBe(750);
});

describe('a Pomodoro', () => {
  it.each([
    ['10:24:59.999', false],
    ['10:25:00.000', true],
  ])('at %s has finished: %s', (time, expected) => {
    expect(isPomodoroFinished(pomodoro, createInstant(time))).toBe(expected);
  });

  it('records 1500 seconds however late it is read', () => {
    expect(buildTimeEntry(pomodoro, createInstant('11:00:00'))).toEqual({
      startedAt: '2027-01-09T10:00:00.000Z',
      seconds: 1500,
      mode: 'pomodoro',
    });
  });

  it('ends later by the length of its pauses', () => {
    const endTime = getPomodoroEndTime({ ...pomodoro, pausedSeconds: 90 });

    expect(endTime).toEqual(createInstant('10:26:30'));
  });
});

it.each([
  ['no timer', null],
  ['a stopwatch', stopwatch],
  ['a paused Pomodoro', pauseTimer(pomodoro, createInstant('10:05:00'))],
])('has no end time for %s', (_description, timer) => {
  expect(getPomodoroEndTime(timer)).toBeNull();
});
