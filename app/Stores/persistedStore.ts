import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Creates a store that loads from `storageKey` synchronously and saves on each change. */
export function createPersistedStore<State extends object>(
  keyValueStore: KeyValueStore,
  storageKey: string,
  defaultState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => defaultState, {
      name: storageKey,
      version: 1,
      storage: createJSONStorage(() => keyValueStore),
    }),
  );
}
