import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';
import type { AuthenticationOutcome, Authenticator } from './authenticator';

const OUTCOME_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationOutcome>> = {
  user_cancel: 'canceled',
  system_cancel: 'canceled',
  app_cancel: 'canceled',
  not_enrolled: 'noPasscode',
  passcode_not_set: 'noPasscode',
};

export function createDeviceAuthenticator(): Authenticator {
  return {
    authenticateUser: async (promptMessage) => {
      // isEnrolledAsync covers biometrics only, so it is false on a device with just a passcode.
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
      const result = await authenticateAsync({ promptMessage });
      if (result.success) return 'authenticated';
      return OUTCOME_BY_ERROR[result.error] ?? 'failed';
    },
  };
}
