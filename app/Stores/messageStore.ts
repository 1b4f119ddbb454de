import { describeError } from '@Locales/describeError';
import { getText } from '@Locales/getText';
import { createStore } from 'zustand/vanilla';
import type { ReadableStore } from './store';

interface MessageAction {
  label: string;
  onPress: () => void;
}

export interface Message {
  id: number;
  text: string;
  action?: MessageAction;
}

export interface MessageStore extends ReadableStore<{ message: Message | null }> {
  /** Replaces the current message. */
  showMessage: (text: string, action?: MessageAction) => void;
  showUndo: (text: string, onUndo: () => void) => void;
  /** Shows `failureText`, such as "Can't rename the list", followed by the cause of `error`. */
  showError: (failureText: string, error: unknown) => void;
  /** Calls `showError` if `operation` rejects. For event handlers, which cannot await. */
  reportFailure: (failureText: string, operation: Promise<unknown>) => void;
  dismissMessage: (messageId: number) => void;
}

export function createMessageStore(): MessageStore {
  const store = createStore<{ message: Message | null }>(() => ({ message: null }));
  let lastMessageId = 0;

  function showMessage(text: string, action?: MessageAction): void {
    lastMessageId += 1;
    store.setState({ message: { id: lastMessageId, text, action } });
  }

  function showError(failureText: string, error: unknown): void {
    showMessage(`${failureText}\n${describeError(error)}`);
  }

  return {
    ...store,
    showMessage,
    showError,
    showUndo: (text, onUndo) =>
      showMessage(text, { label: getText('common.undo'), onPress: onUndo }),
    reportFailure: (failureText, operation) => {
      operation.catch((error: unknown) => showError(failureText, error));
    },
    dismissMessage: (messageId) => {
      if (store.getState().message?.id === messageId) store.setState({ message: null });
    },
  };
}
