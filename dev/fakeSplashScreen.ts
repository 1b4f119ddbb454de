import type { SplashScreen } from '@Services/SplashScreen/splashScreen';

export interface FakeSplashScreen extends SplashScreen {
  isSplashVisible: () => boolean;
}

export function createFakeSplashScreen(): FakeSplashScreen {
  let isVisible = true;
  return {
    hideSplash: async () => {
      isVisible = false;
    },
    isSplashVisible: () => isVisible,
  };
}
