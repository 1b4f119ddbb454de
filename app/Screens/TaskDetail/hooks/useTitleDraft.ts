import { useRetainedText } from '@Contexts/RetainedTextContext';
import type { Subtask, Task } from '@Domain/list';
import { findTitleProblem, MAX_TITLE_LENGTH } from '@Domain/title';
import { describeTitleProblem } from '@Locales/describeTitleProblem';
import { useState } from 'react';

interface Draft {
  text: string;
  /** The last valid title before the current run of deletions. */
  fallbackTitle: string;
}

interface TitleDraft {
  text: string;
  errorText: string | null;
  isTooLong: boolean;
  changeText: (text: string) => void;
  /** Shows the saved title again, unless that would discard text that is too long to save. */
  endEditing: () => void;
  discardText: () => void;
}

/** State for a title that is saved as it is typed. An invalid title is shown but never saved. */
export function useTitleDraft(
  { id, title: savedTitle }: Task | Subtask,
  saveTitle: (title: string) => void,
): TitleDraft {
  const { restoredText, retainText } = useRetainedText(`title:${id}`);
  const [lastDraft, setDraft] = useState<Draft | null>(
    restoredText === null ? null : { text: restoredText, fallbackTitle: savedTitle },
  );
  const problem = lastDraft && findTitleProblem(lastDraft.text, MAX_TITLE_LENGTH);
  // A valid draft differs from the saved title only after the list was reloaded or merged.
  const draft = problem || lastDraft?.text.trim() === savedTitle ? lastDraft : null;
  const { text, fallbackTitle } = draft ?? { text: savedTitle, fallbackTitle: savedTitle };
  const isTooLong = problem?.kind === 'tooLong';

  function changeText(input: string): void {
    const nextText = input.replace(/[\r\n]+/g, ' ');
    const nextProblem = findTitleProblem(nextText, MAX_TITLE_LENGTH);
    const keepsFallback = nextProblem !== null || text.startsWith(nextText);
    setDraft({ text: nextText, fallbackTitle: keepsFallback ? fallbackTitle : nextText.trim() });
    retainText(nextProblem?.kind === 'tooLong' ? nextText : null);

    if (nextProblem?.kind === 'tooLong') return;
    // Without the fallback, backspacing to an empty field would leave a one-letter title.
    const title = nextProblem === null ? nextText.trim() : fallbackTitle;
    if (title !== savedTitle) saveTitle(title);
  }

  function discardText(): void {
    setDraft(null);
    retainText(null);
  }

  return {
    text,
    errorText: describeTitleProblem(problem, 'title'),
    isTooLong,
    changeText,
    endEditing: () => {
      if (!isTooLong) discardText();
    },
    discardText,
  };
}
