import type { ScreenPrivacy } from '@Services/ScreenPrivacy/screenPrivacy';

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isContentHidden: () => boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  let isContentHidden = false;
  return {
    isContentHidden: () => isContentHidden,
    setContentHidden: async (isHidden) => {
      isContentHidden = isHidden;
    },
  };
}
