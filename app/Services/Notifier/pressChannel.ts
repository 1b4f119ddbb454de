import type { Notifier } from './notifier';

interface PressChannel extends Pick<Notifier, 'subscribeToPress'> {
  emitPress: (link: string) => void;
}

/** Buffers the latest press while nothing is subscribed: on a cold start it precedes navigation. */
export function createPressChannel(): PressChannel {
  const listeners = new Set<(link: string) => void>();
  let bufferedLink: string | null = null;

  function emitPress(link: string): void {
    bufferedLink = listeners.size === 0 ? link : null;
    listeners.forEach((listener) => listener(link));
  }

  return {
    emitPress,
    subscribeToPress: (listener) => {
      listeners.add(listener);
      if (bufferedLink !== null) emitPress(bufferedLink);
      return () => listeners.delete(listener);
    },
  };
}
