export const WRITE_DEBOUNCE_MS = 500;

export interface Debouncer {
  /** Calls `callback` after `delayMs`, replacing the callback that is pending for `key`. */
  scheduleCallback: (key: string, delayMs: number, callback: () => void) => void;
  cancelCallback: (key: string) => void;
  /** The returned function cancels every callback and ignores `scheduleCallback` until the next call. */
  enableCallbacks: () => () => void;
}

export function createDebouncer(): Debouncer {
  const timeouts = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  function cancelCallback(key: string): void {
    clearTimeout(timeouts.get(key));
    timeouts.delete(key);
  }

  return {
    cancelCallback,
    scheduleCallback: (key, delayMs, callback) => {
      cancelCallback(key);
      if (!isStopped) timeouts.set(key, setTimeout(callback, delayMs));
    },
    enableCallbacks: () => {
      isStopped = false;
      return () => {
        isStopped = true;
        [...timeouts.keys()].forEach(cancelCallback);
      };
    },
  };
}
