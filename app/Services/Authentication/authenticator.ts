export type AuthenticationOutcome = 'authenticated' | 'canceled' | 'failed' | 'noPasscode';

export interface Authenticator {
  /** Shows the system prompt for biometrics, with the device passcode as the fallback. */
  authenticateUser: (promptMessage: string) => Promise<AuthenticationOutcome>;
}
