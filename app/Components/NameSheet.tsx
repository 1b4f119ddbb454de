import { findTitleProblem, MAX_NAME_LENGTH } from '@Domain/title';
import { useAsyncAction } from '@Hooks/useAsyncAction';
import { describeTitleProblem } from '@Locales/describeTitleProblem';
import { type ReactElement, useState } from 'react';
import { Button } from './Button';
import { FormSheet } from './FormSheet';
import { SheetTextField } from './SheetTextField';

interface NameSheetProps {
  title: string;
  fieldLabel: string;
  submitLabel: string;
  initialName?: string;
  /** Receives the trimmed name and unmounts the sheet. A rejection shows under the field. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

/** Asks for the name of a list or directory. */
export function NameSheet({
  title,
  fieldLabel,
  submitLabel,
  initialName = '',
  onSubmit,
  onClose,
}: NameSheetProps): ReactElement {
  const [name, setName] = useState(initialName);
  const { runAction, isPending, errorText, setErrorText } = useAsyncAction();
  const trimmedName = name.trim();
  const isChanged = trimmedName !== initialName;

  function changeName(text: string): void {
    setName(text);
    setErrorText(null);
  }

  function submitName(): void {
    const problem = findTitleProblem(name, MAX_NAME_LENGTH);
    if (problem) setErrorText(describeTitleProblem(problem, 'name'));
    else if (isChanged) runAction(() => onSubmit(trimmedName));
    else onClose();
  }

  return (
    <FormSheet title={title} hasUnsavedInput={isChanged && trimmedName !== ''} onClose={onClose}>
      <SheetTextField
        label={fieldLabel}
        initialValue={name}
        error={errorText}
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      <Button label={submitLabel} isBusy={isPending} onPress={submitName} />
    </FormSheet>
  );
}
