import { isAutocorrection } from '@Domain/autocorrection';
import { findTitleProblem, MAX_TITLE_LENGTH } from '@Domain/title';
import { describeTitleProblem } from '@Locales/describeTitleProblem';
import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

/** A keyboard can apply its pending autocorrection after Enter, which would refill the field. */
const LATE_AUTOCORRECTION_TIMEOUT_MS = 500;

interface QuickAddOptions {
  initialText?: string;
  /** Receives a trimmed title of valid length. */
  onSubmit: (title: string) => void;
}

interface QuickAddInput {
  text: string;
  errorText: string | null;
  submitText: () => void;
  inputProps: TextInputProps;
}

/** State for a field in which Enter adds an item, clears the text and keeps the keyboard open. */
export function useQuickAddInput({ initialText = '', onSubmit }: QuickAddOptions): QuickAddInput {
  const [text, setText] = useState(initialText);
  // Enter can arrive before the last keystroke has rendered.
  const latestText = useRef(initialText);
  const lastSubmission = useRef({ text: '', timestamp: -Infinity });

  function updateText(nextText: string): void {
    latestText.current = nextText;
    setText(nextText);
  }

  function handleChangeText(nextText: string): void {
    const isLateAutocorrection =
      latestText.current === '' &&
      Date.now() - lastSubmission.current.timestamp < LATE_AUTOCORRECTION_TIMEOUT_MS &&
      isAutocorrection(lastSubmission.current.text, nextText);
    // TextInput restores `value` in the native field when a change is not applied.
    if (!isLateAutocorrection) updateText(nextText);
  }

  function submitText(): void {
    const title = latestText.current.trim();
    if (findTitleProblem(title, MAX_TITLE_LENGTH)?.kind === 'tooLong') return;
    updateText('');
    if (title === '') return;
    lastSubmission.current = { text: title, timestamp: Date.now() };
    onSubmit(title);
  }

  const problem = findTitleProblem(text, MAX_TITLE_LENGTH);
  return {
    text,
    errorText: problem?.kind === 'tooLong' ? describeTitleProblem(problem, 'title') : null,
    submitText,
    inputProps: {
      value: text,
      onChangeText: handleChangeText,
      onSubmitEditing: submitText,
      submitBehavior: 'submit',
      // The earlier name of `submitBehavior`, and the only one that react-native-web reads.
      blurOnSubmit: false,
      enterKeyHint: 'done',
    },
  };
}
