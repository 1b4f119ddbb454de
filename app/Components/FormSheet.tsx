import { getText } from '@Locales/getText';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'onBlockedDismiss'> {
  hasUnsavedInput: boolean;
}

/** A Sheet that asks before it discards what the user entered. */
export function FormSheet({ hasUnsavedInput, ...sheetProps }: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        onBlockedDismiss={hasUnsavedInput ? () => setIsConfirming(true) : undefined}
      />
      {isConfirming && (
        <ConfirmSheet
          title={getText('common.discard.title')}
          confirmLabel={getText('common.discard.confirm')}
          cancelLabel={getText('common.discard.cancel')}
          isDestructive
          onConfirm={sheetProps.onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
