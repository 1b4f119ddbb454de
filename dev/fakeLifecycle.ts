import type { AppPhase, Lifecycle } from '@Services/Lifecycle/lifecycle';
import { createListenerSet } from './listenerSet';

export interface FakeLifecycle extends Lifecycle {
  setPhase: (phase: AppPhase) => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { addListener, emitEvent } = createListenerSet<AppPhase>();
  return { subscribeToPhase: addListener, setPhase: emitEvent };
}
