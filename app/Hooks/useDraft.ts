import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

interface DraftState<Draft> {
  draft: Draft;
  hasChanges: boolean;
  updateDraft: (changes: Partial<Draft>) => void;
}

/** Holds a form's values. `initialValues` is read on mount only. */
export function useDraft<Draft extends object>(initialValues: Draft): DraftState<Draft> {
  const [initialDraft] = useState(initialValues);
  const [draft, setDraft] = useState(initialValues);
  return {
    draft,
    hasChanges: !shallow(draft, initialDraft),
    updateDraft: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
  };
}
