import { runInThisContext } from 'node:vm';

// Jest's sandbox has a copy of `process.env`. Only the original makes `Date` change its zone.
const { env } = runInThisContext('process');

export const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Affects the whole Jest worker: set `INITIAL_TIME_ZONE` again after the test. */
export function setTimeZone(timeZone: string) {
  env.TZ = timeZone;
}
