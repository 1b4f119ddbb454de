import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { FilePreview } from '@Components/FilePreview';
import { LockedList } from '@Components/LockedList';
import { useStores } from '@Contexts/StoresContext';
import { ThemeOverride, useTheme } from '@Contexts/ThemeContext';
import type { ListKey } from '@Domain/list';
import { resolveThemeId } from '@Domain/themeId';
import { useAsyncAction } from '@Hooks/useAsyncAction';
import { useIsContentHidden } from '@Hooks/useIsContentHidden';
import { getText } from '@Locales/getText';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReceivedList } from '@Stores/receivedFilesStore';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useMemo } from 'react';

export function ReceivedListPreview({ received }: { received: ReceivedList }): ReactElement {
  const { file, list, matchingEntry } = received;
  const { lock, receivedFiles } = useStores();
  const navigation = useNavigation();
  const appThemeId = useTheme().id;
  const { runAction, isPending, errorText } = useAsyncAction();
  const lists = useMemo(() => [list], [list]);
  const isHidden = useIsContentHidden(list);

  useEffect(() => lock.retainAuthorization(list.id), [list.id, lock]);

  function saveAndOpen(saveList: () => Promise<ListKey>): void {
    runAction(async () => {
      const listKey = await saveList();
      if (navigation.isFocused())
        navigation.dispatch(StackActions.replace('ListDetail', { listKey }));
    });
  }

  if (isHidden) return <LockedList listId={list.id} name={list.name} />;

  const matchNotice = matchingEntry && (
    <Banner
      icon={GitMerge}
      title={getText('files.received.matchTitle', { name: matchingEntry.name })}
      description={getText('files.received.matchDescription')}
    />
  );
  return (
    <ThemeOverride themeId={resolveThemeId(list.theme, appThemeId)}>
      <FilePreview
        title={getText('files.received.title')}
        fileName={file.name}
        lists={lists}
        notice={matchNotice}
      >
        {errorText !== null && (
          <Banner
            icon={TriangleAlert}
            hueId="rose"
            title={getText('files.received.addFailed')}
            description={errorText}
          />
        )}
        {matchingEntry ? (
          <>
            <Button
              label={getText('files.received.merge')}
              disabled={isPending}
              onPress={() =>
                saveAndOpen(() => receivedFiles.mergeReceivedList(received, matchingEntry))
              }
            />
            <Button
              variant="secondary"
              label={getText('files.received.keepBoth')}
              disabled={isPending}
              onPress={() =>
                saveAndOpen(() => receivedFiles.keepBothLists(received, matchingEntry))
              }
            />
          </>
        ) : (
          <Button
            icon={Plus}
            label={getText('files.received.add')}
            isBusy={isPending}
            onPress={() => saveAndOpen(() => receivedFiles.addReceivedList(received))}
          />
        )}
      </FilePreview>
    </ThemeOverride>
  );
}
