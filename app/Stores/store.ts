import type { StoreApi } from 'zustand/vanilla';

/** The read side of a zustand store. A store adds its actions to it; only they call `setState`. */
export type ReadableStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export interface Startable {
  /**
   * Begins loading, subscriptions and timers. The returned function cancels them without any
   * further I/O, which is what process death does.
   */
  startEffects: () => () => void;
}
