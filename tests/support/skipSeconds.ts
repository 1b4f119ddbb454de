import { advanceTime } from './renderApp';

/** Moves the clock by `secondCount`, running only the last second's timers and animation frames. */
export async function skipSeconds(secondCount: number) {
  jest.setSystemTime(Date.now() + (secondCount - 1) * 1000);
  await advanceTime(1000);
}
