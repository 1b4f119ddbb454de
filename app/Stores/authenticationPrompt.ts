import { getText } from '@Locales/getText';
import type { Authenticator } from '@Services/Authentication/authenticator';
import type { MessageStore } from './messageStore';

interface AuthenticationPrompt {
  /** Resolves to whether the user authenticated. Concurrent calls share one system prompt. */
  showPrompt: (promptMessage: string) => Promise<boolean>;
  isPromptOpen: () => boolean;
}

interface Dependencies {
  authenticator: Authenticator;
  messages: MessageStore;
}

export function createAuthenticationPrompt({
  authenticator,
  messages,
}: Dependencies): AuthenticationPrompt {
  let pendingResult: Promise<boolean> | null = null;

  async function requestAuthentication(promptMessage: string): Promise<boolean> {
    const outcome = await authenticator
      .authenticateUser(promptMessage)
      .catch(() => 'failed' as const);
    pendingResult = null;
    if (outcome === 'noPasscode') messages.showMessage(getText('lock.noPasscode'));
    if (outcome === 'failed') messages.showMessage(getText('lock.authenticationFailed'));
    return outcome === 'authenticated';
  }

  return {
    showPrompt: (promptMessage) => {
      pendingResult ??= requestAuthentication(promptMessage);
      return pendingResult;
    },
    isPromptOpen: () => pendingResult !== null,
  };
}
