import BootSplash from 'react-native-bootsplash';
import type { SplashScreen } from './splashScreen';

export function createDeviceSplashScreen(): SplashScreen {
  return { hideSplash: () => BootSplash.hide({ fade: true }) };
}
