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
afterEach(() => jest.restoreAllMocks());

it.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])("uses the platform's own call for isHidden=%s", async (isHidden, expectedFunctionNames) => {
  await createDeviceScreenPrivacy().setContentHidden(isHidden);

  expect(ScreenCapture[expectedFunctionNames[Platform.OS]]).toHaveBeenCalledTimes(1);
});

it('releases the key of a destroyed Android activity before it secures the window', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { allowScreenCaptureAsync, preventScreenCaptureAsync } = jest.mocked(ScreenCapture);

  await createDeviceScreenPrivacy().setContentHidden(true);

  const [allowOrder] = allowScreenCaptureAsync.mock.invocationCallOrder;
  const [preventOrder] = preventScreenCaptureAsync.mock.invocationCallOrder;
  expect(allowOrder).toBeLessThan(preventOrder);
});
