import { getText } from '@Locales/getText';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** While mounted, asks before its screen is removed. Mount it while input cannot be saved. */
export function DiscardGuard({ description }: { description: string }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) return null;
  return (
    <ConfirmSheet
      title={getText('common.discard.title')}
      description={description}
      confirmLabel={getText('common.discard.confirm')}
      cancelLabel={getText('common.discard.cancel')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
