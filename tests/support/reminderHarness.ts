import { createClockStore } from '@Stores/clockStore';
import { createCountdownsStore } from '@Stores/countdownsStore';
import { createHabitsStore } from '@Stores/habitsStore';
import { createRemindersStore } from '@Stores/remindersStore';
import { createStore } from 'zustand/vanilla';
import { createFakeExternalApps } from '../../dev/fakeExternalApps';
import { createFakeNotifier } from '../../dev/fakeNotifier';
import { seedTrackers } from '../../dev/seedTrackers';
import { launchListStores } from './createListHarness';

type ListOptions = Parameters<typeof launchListStores>[0];

export const NOW = new Date(2027, 0, 9, 9, 41);

/** Waits for list summaries, writes and the reconciliation that follows them. */
export function waitForReconcile() {
  return jest.advanceTimersByTimeAsync(1000);
}

/** Starts a Pro user's reminders store, and the stores it reads, on fakes and a fake clock. */
export async function createReminderHarness(
  options: ListOptions & Parameters<typeof seedTrackers>[1],
) {
  jest.useFakeTimers({ now: NOW });
  const notifier = createFakeNotifier();
  const timer = createStore(() => ({ activeTimer: null }));

  async function launchStores(listStores: ReturnType<typeof launchListStores>) {
    const stores = {
      clock: createClockStore(listStores),
      countdowns: createCountdownsStore(listStores),
      habits: createHabitsStore(listStores),
    };
    const dependencies = { ...listStores, ...stores, notifier, timer };
    const reminders = createRemindersStore({
      ...dependencies,
      externalApps: createFakeExternalApps(),
    });
    [...Object.values(stores), reminders].forEach((store) => store.startEffects());
    await waitForReconcile();
    return dependencies;
  }

  const listStores = launchListStores({ ...options, settings: { pro: true, ...options.settings } });
  const { storage, keyValueStore } = listStores;
  seedTrackers(storage, options);

  return {
    ...(await launchStores(listStores)),
    getScheduledTitles: () => notifier.getScheduled().map(({ title }) => title),
    relaunchStores: () => {
      jest.clearAllTimers();
      return launchStores(launchListStores({ storage, keyValueStore }));
    },
  };
}
