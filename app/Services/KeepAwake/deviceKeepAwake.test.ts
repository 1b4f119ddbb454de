import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createDeviceKeepAwake } from './deviceKeepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])("passes the timer's own tag for isAwake=%s", async (isAwake, expectedFunction) => {
  await createDeviceKeepAwake().setScreenAwake(isAwake);

  expect(expectedFunction).toHaveBeenCalledWith('timer');
});

it('releases the tag of a destroyed activity before it activates', async () => {
  await createDeviceKeepAwake().setScreenAwake(true);

  const [deactivateOrder] = jest.mocked(deactivateKeepAwake).mock.invocationCallOrder;
  const [activateOrder] = jest.mocked(activateKeepAwakeAsync).mock.invocationCallOrder;
  expect(deactivateOrder).toBeLessThan(activateOrder);
});
