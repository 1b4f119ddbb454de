import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createDeviceKeepAwake } from './deviceKeepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])("passes the timer's own tag for isAwake=%s", async (isAwake, expectedFunction) => {
  await createDeviceKeepAwake().setScreenAwake(isAwake);

  expect(expectedFunction).toHaveBeenCalledWith('timer');
});
