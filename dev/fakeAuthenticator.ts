import type { AuthenticationOutcome, Authenticator } from '@Services/Authentication/authenticator';

export interface FakeAuthenticator extends Authenticator {
  /** Sets the outcome of each later prompt. A promise keeps the prompt open until it resolves. */
  setOutcome: (outcome: AuthenticationOutcome | Promise<AuthenticationOutcome>) => void;
  getPromptCount: () => number;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  let outcome: AuthenticationOutcome | Promise<AuthenticationOutcome> = 'authenticated';
  let promptCount = 0;
  return {
    authenticateUser: async () => {
      promptCount += 1;
      return outcome;
    },
    setOutcome: (nextOutcome) => {
      outcome = nextOutcome;
    },
    getPromptCount: () => promptCount,
  };
}
