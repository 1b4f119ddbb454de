import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { createDeviceAuthenticator } from './deviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const { authenticateUser } = createDeviceAuthenticator();

beforeEach(() => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
});

it('authenticates on a device that has a passcode and no biometrics', async () => {
  await expect(authenticateUser('Unlock')).resolves.toBe('authenticated');
});

it('leaves the passcode fallback enabled', async () => {
  await authenticateUser('Unlock');

  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Unlock' });
});

it('reports a device with no passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  await expect(authenticateUser('Unlock')).resolves.toBe('noPasscode');
});

it.each([
  ['user_cancel', 'canceled'],
  ['system_cancel', 'canceled'],
  ['app_cancel', 'canceled'],
  ['not_enrolled', 'noPasscode'],
  ['passcode_not_set', 'noPasscode'],
  ['authentication_failed', 'failed'],
  ['lockout', 'failed'],
  ['unknown: -1004, User interaction is required.', 'failed'],
])('maps the error %s to %s', async (error, expectedOutcome) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  await expect(authenticateUser('Unlock')).resolves.toBe(expectedOutcome);
});
