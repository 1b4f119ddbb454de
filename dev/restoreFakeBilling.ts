import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import { createSettingsStore } from '@Stores/settingsStore';
import { createFakeBilling, type FakeBilling } from './fakeBilling';

/** Takes the entitlement from the stored `pro` flag; otherwise a relaunch would look like a refund. */
export function restoreFakeBilling(keyValueStore: KeyValueStore): FakeBilling {
  return createFakeBilling({ isOwned: createSettingsStore({ keyValueStore }).getState().pro });
}
