import { toCalendarDate } from '@Domain/calendarDate';
import type { Services } from '@Services/services';
import type { ReadableStore } from '@Stores/store';
import { createStore } from 'zustand/vanilla';
import type { FakeServices } from './createFakeServices';
import { getMenuItem } from './menu/menuSections';
import { type Seed, seedFakes } from './seedFakes';

interface LauncherState {
  /** Null until the first launch. `id` changes with each launch. */
  instance: { id: number; services: Services; fakes: FakeServices } | null;
  previewLabel: string | null;
}

/** Starts app instances and runs the developer menu's items. */
export interface Launcher extends ReadableStore<LauncherState> {
  launchApp: (services: Services, fakes: FakeServices) => void;
  launchSeed: (seed: Seed) => void;
  launchScenario: (label: string) => void;
  runAction: (label: string) => void;
  showPreview: (label: string | null) => void;
  getFakes: () => FakeServices;
}

export function createLauncher(createEmptyFakes: () => FakeServices): Launcher {
  const store = createStore<LauncherState>(() => ({ instance: null, previewLabel: null }));

  function launchApp(services: Services, fakes: FakeServices): void {
    store.setState(({ instance }) => ({
      instance: { id: (instance?.id ?? 0) + 1, services, fakes },
      previewLabel: null,
    }));
  }

  function launchSeed(seed: Seed): void {
    const fakes = createEmptyFakes();
    seedFakes(fakes, seed);
    launchApp(fakes, fakes);
  }

  function getFakes(): FakeServices {
    const { instance } = store.getState();
    if (instance === null) throw new Error('getFakes was called before the first launch');
    return instance.fakes;
  }

  return {
    ...store,
    launchApp,
    launchSeed,
    getFakes,
    launchScenario: (label) =>
      launchSeed(getMenuItem('scenarios', label)(toCalendarDate(new Date()))),
    runAction: (label) => getMenuItem('actions', label)(getFakes()),
    showPreview: (previewLabel) => store.setState({ previewLabel }),
  };
}
