import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from './screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

function setAppSwitcherBlurred(isBlurred: boolean): Promise<void> {
  return isBlurred
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

// Sets FLAG_SECURE, which blanks the image in Android's recent apps and blocks screenshots.
async function setWindowSecure(isSecure: boolean): Promise<void> {
  if (!isSecure) return allowScreenCaptureAsync();
  // A recreated activity loses the flag, but the library still holds its key and would skip the call.
  await Promise.all([allowScreenCaptureAsync(), preventScreenCaptureAsync()]);
}

export function createDeviceScreenPrivacy(): ScreenPrivacy {
  return { setContentHidden: Platform.OS === 'ios' ? setAppSwitcherBlurred : setWindowSecure };
}
