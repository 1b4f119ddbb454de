import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresContext';
import { toLockableContent } from '@Domain/listLock';
import type { StorageLocation } from '@Services/Storage/storage';
import { runAuthorized } from '@Stores/runAuthorized';
import { useState } from 'react';
import { useAsyncAction } from './useAsyncAction';

type SwitchStep =
  | { name: 'choosing' }
  | { name: 'confirming'; target: StorageLocation; listCount: number }
  | { name: 'moving'; completedCount: number; totalCount: number }
  | { name: 'skipped'; skippedNames: string[] };

interface LocationSwitch {
  step: SwitchStep;
  isPending: boolean;
  errorText: string | null;
  chooseLocation: (target: StorageLocation) => void;
  pickLocation: () => void;
  confirmSwitch: (target: StorageLocation, options: { shouldMoveLists: boolean }) => void;
}

export function useLocationSwitch(onDone: () => void): LocationSwitch {
  const { storage } = useServices();
  const { library, lock, settings } = useStores();
  const { runAction, isPending, errorText } = useAsyncAction();
  const [step, setStep] = useState<SwitchStep>({ name: 'choosing' });

  async function switchWithoutMoving(target: StorageLocation): Promise<void> {
    await library.switchLocation(target, { shouldMoveLists: false });
    onDone();
  }

  async function moveLists(target: StorageLocation): Promise<void> {
    setStep({ name: 'moving', completedCount: 0, totalCount: library.getState().entries.length });
    try {
      const { skippedNames } = await library.switchLocation(target, {
        shouldMoveLists: true,
        onProgress: (completedCount, totalCount) =>
          setStep({ name: 'moving', completedCount, totalCount }),
      });
      if (skippedNames.length > 0) setStep({ name: 'skipped', skippedNames });
      else onDone();
    } catch (error) {
      setStep({ name: 'confirming', target, listCount: library.getState().entries.length });
      throw error;
    }
  }

  async function offerMove(target: StorageLocation): Promise<void> {
    const { status, entries } = library.getState();
    const isCurrent = target.storageRoot === settings.getState().storageRoot;
    if (isCurrent || status === 'unavailable' || entries.length === 0) {
      await switchWithoutMoving(target);
    } else {
      setStep({ name: 'confirming', target, listCount: entries.length });
    }
  }

  return {
    step,
    isPending,
    errorText,
    chooseLocation: (target) => runAction(() => offerMove(target)),
    pickLocation: () =>
      runAction(async () => {
        const target = await storage.pickLocation();
        if (target) await offerMove(target);
      }),
    confirmSwitch: (target, { shouldMoveLists }) =>
      runAction(async () => {
        if (!shouldMoveLists) return switchWithoutMoving(target);
        // A move can put a locked list in a directory that other people read.
        const contents = library.getState().entries.map(toLockableContent);
        await runAuthorized(lock, contents, () => moveLists(target));
      }),
  };
}
