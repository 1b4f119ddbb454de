import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  description?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  description,
  confirmLabel,
  cancelLabel = getText('common.cancel'),
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {description !== undefined && <AppText isSecondary>{description}</AppText>}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => onClose()} />
    </Sheet>
  );
}
