import type { KeepAwake } from '@Services/KeepAwake/keepAwake';

export interface FakeKeepAwake extends KeepAwake {
  isScreenAwake: () => boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let isScreenAwake = false;
  return {
    isScreenAwake: () => isScreenAwake,
    setScreenAwake: async (isAwake) => {
      isScreenAwake = isAwake;
    },
  };
}
