import { parseListFile } from '@Domain/listFile';
import type { AppPhase } from '@Services/Lifecycle/lifecycle';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeServices } from '../../dev/createFakeServices';
import { type Seed, seedFakes } from '../../dev/seedFakes';

/** Saturday 9 January 2027, 09:41 local time. */
const DEFAULT_NOW = new Date(2027, 0, 9, 9, 41);
const SAVE_DELAY_MS = 1000;

export interface RenderOptions extends Seed {
  now?: Date;
}

/** Advances the fake clock, running the timers, promises and renders that become due. */
export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs `trigger`, such as a call on a fake, and waits for the app's immediate reaction. */
export async function triggerEvent(trigger: () => unknown) {
  await act(async () => {
    trigger();
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Launches the whole app on seeded fakes and a fake clock. */
export async function renderApp({ now = DEFAULT_NOW, ...seed }: RenderOptions = {}) {
  jest.useFakeTimers({ now });
  const fakes = createFakeServices();
  seedFakes(fakes, seed);
  const files = seed.location === 'cloud' ? fakes.storage.cloudFiles : fakes.storage.appFiles;
  const user = userEvent.setup({ advanceTimers: advanceTime });

  async function launchApp() {
    render(<App services={fakes} />);
    await advanceTime(0);
    await advanceTime(0);
  }

  await launchApp();

  return {
    user,
    fakes,
    /** The fake file store of the seeded location. */
    files,
    pressButton: async (name: string | RegExp) =>
      user.press(await screen.findByRole('button', { name })),
    openTab: (name: string) => user.press(screen.getByRole('tab', { name })),
    setAppPhase: (phase: AppPhase) => triggerEvent(() => fakes.lifecycle.setPhase(phase)),
    /** Kills the app with no chance to save, calls `onClosed`, and launches it on the same fakes. */
    relaunchApp: async (onClosed?: () => void) => {
      screen.unmount();
      // Installing the fake clock again drops pending timers, as process death does.
      jest.useFakeTimers({ now: Date.now() });
      onClosed?.();
      await launchApp();
    },
    /** Waits past the write debounce and parses the file at `path`. */
    readSavedList: async (path: string) => {
      await advanceTime(SAVE_DELAY_MS);
      return parseListFile(files.getFileText(path));
    },
  };
}
