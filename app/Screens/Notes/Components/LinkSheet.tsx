import { Button } from '@Components/Button';
import { FormSheet } from '@Components/FormSheet';
import { SheetTextField } from '@Components/SheetTextField';
import { parseLinkUrl } from '@Domain/notesLink';
import { getText } from '@Locales/getText';
import { type ReactElement, useState } from 'react';

interface LinkSheetProps {
  /** The link at the cursor, or null to add one. */
  currentUrl: string | null;
  onSave: (url: string, typedAddress: string) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function LinkSheet({ currentUrl, onSave, onRemove, onClose }: LinkSheetProps): ReactElement {
  const initialAddress = currentUrl ?? '';
  const [address, setAddress] = useState(initialAddress);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isInvalid = isSubmitted && parseLinkUrl(address) === null;

  function saveLink(typedAddress: string): void {
    const url = parseLinkUrl(typedAddress);
    setIsSubmitted(true);
    if (url === null) return;
    onClose();
    onSave(url, typedAddress.trim());
  }

  function removeLink(): void {
    onClose();
    onRemove();
  }

  return (
    <FormSheet
      title={getText(currentUrl === null ? 'notes.link.addTitle' : 'notes.link.editTitle')}
      hasUnsavedInput={address !== initialAddress}
      onClose={onClose}
    >
      <SheetTextField
        label={getText('notes.link.address')}
        placeholder={getText('notes.link.placeholder')}
        initialValue={address}
        error={isInvalid ? getText('notes.link.invalid') : null}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        onChangeText={setAddress}
        onSubmitEditing={({ nativeEvent }) => saveLink(nativeEvent.text)}
      />
      <Button label={getText('common.save')} onPress={() => saveLink(address)} />
      {currentUrl !== null && (
        <Button variant="secondary" label={getText('notes.link.remove')} onPress={removeLink} />
      )}
    </FormSheet>
  );
}
