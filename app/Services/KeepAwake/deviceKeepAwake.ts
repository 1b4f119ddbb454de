import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from './keepAwake';

// A development build holds the library's default tag.
const KEEP_AWAKE_TAG = 'timer';

async function setScreenAwake(isAwake: boolean): Promise<void> {
  if (!isAwake) return deactivateKeepAwake(KEEP_AWAKE_TAG);
  // A recreated Android activity loses its flag, but the library still holds the tag and would skip the call.
  await Promise.all([deactivateKeepAwake(KEEP_AWAKE_TAG), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
}

export function createDeviceKeepAwake(): KeepAwake {
  return { setScreenAwake };
}
