import { describeError } from '@Locales/describeError';
import { useRef, useState } from 'react';

interface AsyncAction {
  /** Does nothing while an earlier action is pending, so a double tap runs it once. */
  runAction: (action: () => Promise<unknown>) => void;
  isPending: boolean;
  /** The cause of the last failure, for the user. */
  errorText: string | null;
  setErrorText: (errorText: string | null) => void;
}

/** Tracks the action of a sheet that stays open and shows the failure when it rejects. */
export function useAsyncAction(): AsyncAction {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  function runAction(action: () => Promise<unknown>): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorText(null);
    action()
      .catch((error: unknown) => setErrorText(describeError(error)))
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { runAction, isPending, errorText, setErrorText };
}
