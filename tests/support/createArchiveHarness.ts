import { createArchiveStore } from '@Stores/archiveStore';
import { createClockStore } from '@Stores/clockStore';
import { createCountdownsStore } from '@Stores/countdownsStore';
import { createHabitsStore } from '@Stores/habitsStore';
import { createLockStore } from '@Stores/lockStore';
import { createFakeAuthenticator } from '../../dev/fakeAuthenticator';
import { createFakeFileExchange } from '../../dev/fakeFileExchange';
import { createFakeScreenPrivacy } from '../../dev/fakeScreenPrivacy';
import type { Seed } from '../../dev/seedFakes';
import { seedTrackers } from '../../dev/seedTrackers';
import { createListHarness } from './createListHarness';

/** Starts an archive store, and the stores that it reads, on one fake device. */
export async function createArchiveHarness({
  files,
  settings,
  ...trackers
}: Pick<Seed, 'files' | 'settings' | 'countdowns' | 'habits'> = {}) {
  const harness = await createListHarness({ files, settings });
  seedTrackers(harness.storage, trackers);
  const authenticator = createFakeAuthenticator();
  const fileExchange = createFakeFileExchange();
  const dependencies = {
    ...harness,
    authenticator,
    fileExchange,
    clock: createClockStore(harness),
    countdowns: createCountdownsStore(harness),
    habits: createHabitsStore(harness),
    lock: createLockStore({ ...harness, authenticator, screenPrivacy: createFakeScreenPrivacy() }),
  };
  const archive = createArchiveStore(dependencies);

  return {
    ...dependencies,
    archive,
    exportZip: async () => {
      await archive.exportData();
      return fileExchange.sharedFiles.at(-1).content as Uint8Array;
    },
    /** Resolves to the finished job. */
    restoreZip: async (content: Uint8Array) => {
      fileExchange.setPickedFile({ name: 'Export.zip', content });
      await archive.restoreData();
      return archive.getState().job;
    },
  };
}

/** Resolves to the export of another device that holds `seed`. */
export async function exportSeed(seed: Parameters<typeof createArchiveHarness>[0]) {
  return (await createArchiveHarness(seed)).exportZip();
}
