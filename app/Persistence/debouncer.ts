export const WRITE_DEBOUNCE_MS = 500;

export interface Debouncer {
  /** Calls `callback` after `delayMs`, replacing the callback that is pending for `key`. */
  schedule: (key: string, delayMs: number, callback: () => void) => void;
  cancel: (key: string) => void;
  /** The returned function cancels every callback and ignores `schedule` until the next start. */
  start: () => () => void;
}

export function createDebouncer(): Debouncer {
  const timeouts = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  function cancel(key: string): void {
    clearTimeout(timeouts.get(key));
    timeouts.delete(key);
  }

  return {
    cancel,
    schedule: (key, delayMs, callback) => {
      cancel(key);
      if (!isStopped) timeouts.set(key, setTimeout(callback, delayMs));
    },
    start: () => {
      isStopped = false;
      return () => {
        isStopped = true;
        [...timeouts.keys()].forEach(cancel);
      };
    },
  };
}
