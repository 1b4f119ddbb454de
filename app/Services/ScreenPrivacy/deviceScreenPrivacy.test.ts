import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createDeviceScreenPrivacy } from './deviceScreenPrivacy';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])("uses the platform's own call for isHidden=%s", async (isHidden, expectedFunctionNames) => {
  await createDeviceScreenPrivacy().setContentHidden(isHidden);

  expect(ScreenCapture[expectedFunctionNames[Platform.OS]]).toHaveBeenCalledTimes(1);
});
