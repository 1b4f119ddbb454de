import type { Countdown } from '@Domain/countdown';
import type { Habit } from '@Domain/habit';
import type { ListFile } from '@Domain/list';
import { serializeListFile } from '@Domain/listFile';
import { createSettingsStore, type Settings } from '@Stores/settingsStore';
import type { FakeServices } from './createFakeServices';
import { CLOUD_LOCATION } from './fakeStorage';
import { seedTrackers } from './seedTrackers';

/** The state of the device before launch. */
export interface Seed {
  /** Written to the root of the location as `<name>.sheaf`. */
  lists?: ListFile[];
  /** Lists or raw text, by path in the location. */
  files?: Record<string, ListFile | string>;
  /** Defaults to the app's own directory. */
  location?: 'app' | 'cloud';
  countdowns?: Countdown[];
  habits?: Habit[];
  /** Sets both the stored flag and the store's entitlement. */
  pro?: boolean;
  settings?: Partial<Settings>;
  /** Runs last, for anything else. */
  prepareFakes?: (fakes: FakeServices) => void;
}

export function seedFakes(fakes: FakeServices, seed: Seed): void {
  const { lists = [], files = {}, countdowns, habits, pro = false } = seed;
  const isCloud = seed.location === 'cloud';
  const fileStore = isCloud ? fakes.storage.cloudFiles : fakes.storage.appFiles;

  for (const list of lists) fileStore.putFile(`${list.name}.sheaf`, serializeListFile(list));
  for (const [path, content] of Object.entries(files)) {
    fileStore.putFile(path, typeof content === 'string' ? content : serializeListFile(content));
  }
  seedTrackers(fakes.storage, { countdowns, habits });
  fakes.billing.setOwned(pro);
  createSettingsStore(fakes).updateSettings({
    pro,
    ...(isCloud && CLOUD_LOCATION),
    ...seed.settings,
  });
  seed.prepareFakes?.(fakes);
}
