import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from './keepAwake';

// A development build holds the library's default tag.
const KEEP_AWAKE_TAG = 'timer';

export function createDeviceKeepAwake(): KeepAwake {
  return {
    setScreenAwake: (isAwake) =>
      isAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}
