import { useStores } from '@Contexts/StoresContext';
import type { ListKey } from '@Domain/list';
import { ListFileError } from '@Domain/listFileError';
import { useSaveStatus } from '@Hooks/useSaveStatus';
import { describeError } from '@Locales/describeError';
import { getText } from '@Locales/getText';
import GitMerge from 'lucide-react-native/icons/git-merge';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from './Banner';
import { ConflictChoiceSheet } from './ConflictChoiceSheet';

interface SaveStatusBannerProps {
  listKey: ListKey;
  style?: StyleProp<ViewStyle>;
}

/** Says why a list's edits are not in its file. Renders nothing while saving works. */
export function SaveStatusBanner({ listKey, style }: SaveStatusBannerProps): ReactNode {
  const { documents, messages } = useStores();
  const { saveError, conflict } = useSaveStatus(listKey);

  function retrySave(): void {
    messages.reportFailure(getText('errors.saveFailed'), documents.retrySave(listKey));
  }

  function saveAsNewFile(): void {
    messages.reportFailure(getText('errors.saveFailed'), documents.saveAsNewFile(listKey));
  }

  if (conflict) return <ConflictBanner listKey={listKey} style={style} />;
  if (!saveError) return null;
  const action =
    saveError instanceof ListFileError
      ? { label: getText('recovery.saveCopy'), onPress: saveAsNewFile }
      : { label: getText('common.retry'), onPress: retrySave };
  return (
    <Banner
      icon={TriangleAlert}
      hueId="rose"
      title={getText('recovery.notSaved')}
      description={describeError(saveError)}
      action={action}
      style={style}
    />
  );
}

function ConflictBanner({ listKey, style }: SaveStatusBannerProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        icon={GitMerge}
        title={getText('recovery.conflict.bannerTitle')}
        action={{ label: getText('recovery.conflict.review'), onPress: () => setIsSheetOpen(true) }}
        style={style}
      />
      {isSheetOpen && (
        <ConflictChoiceSheet listKey={listKey} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
