import { createContext, useCallback, useState } from 'react';
import { useRequiredContext } from './useRequiredContext';

/** Text that is too long to save, by field. It outlives the fields, which unmount on a relock. */
export const RetainedTextContext = createContext<Map<string, string | null> | null>(null);

interface RetainedText {
  /** The text that was retained when the caller mounted. */
  restoredText: string | null;
  /** `null` clears the retained text. */
  retainText: (text: string | null) => void;
}

export function useRetainedText(fieldKey: string): RetainedText {
  const texts = useRequiredContext(RetainedTextContext, 'RetainedTextContext');
  const [restoredText] = useState(() => texts.get(fieldKey) ?? null);
  const retainText = useCallback(
    (text: string | null) => {
      texts.set(fieldKey, text);
    },
    [fieldKey, texts],
  );
  return { restoredText, retainText };
}
