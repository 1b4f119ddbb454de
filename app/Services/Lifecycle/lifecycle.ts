export type AppPhase = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  /** Calls `listener` on each phase change. Returns the function that unsubscribes it. */
  subscribeToPhase: (listener: (phase: AppPhase) => void) => () => void;
}
