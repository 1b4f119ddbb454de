import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { SystemAppearance } from './systemAppearance';

export function createDeviceSystemAppearance(): SystemAppearance {
  return {
    setColorMode: (mode) => Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
    setWindowColor: (color) => void setBackgroundColorAsync(color),
  };
}
