import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { FieldError } from '@Components/FieldError';
import { RowDivider } from '@Components/RowGroup';
import { Touchable } from '@Components/Touchable';
import { MIN_HIT_SIZE } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { ListKey } from '@Domain/list';
import type { ListEntry } from '@Domain/listEntry';
import { toLockableContent } from '@Domain/listLock';
import { useAsyncAction } from '@Hooks/useAsyncAction';
import { useListEntry } from '@Hooks/useListEntry';
import { getText } from '@Locales/getText';
import { runAuthorized } from '@Stores/runAuthorized';
import Copy from 'lucide-react-native/icons/copy';
import GitMerge from 'lucide-react-native/icons/git-merge';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface DuplicateActionsProps {
  entry: ListEntry;
  originalKey: ListKey;
}

/** The footer of a file that has the same list id as another one. */
export function DuplicateActions({ entry, originalKey }: DuplicateActionsProps): ReactElement {
  const { library, lock, messages } = useStores();
  const { colors, hues } = useTheme();
  const { runAction, isPending, errorText } = useAsyncAction();
  const { name } = useListEntry(originalKey) ?? entry;

  function resolveDuplicate(resolve: (listKey: ListKey) => Promise<void>, doneText: string): void {
    runAction(() =>
      runAuthorized(lock, [toLockableContent(entry)], async () => {
        await resolve(entry.key);
        messages.showMessage(doneText);
      }),
    );
  }

  return (
    <View style={styles.footer}>
      <RowDivider inset={0} />
      <AppText variant="caption" isSecondary numberOfLines={3} style={styles.description}>
        {getText('lists.copy.description', { name })}
      </AppText>
      <FieldError message={errorText} />
      <View style={styles.actions}>
        <Touchable
          disabled={isPending}
          onPress={() =>
            resolveDuplicate(library.mergeDuplicate, getText('lists.copy.merged', { name }))
          }
          style={styles.action}
        >
          <Chip icon={GitMerge} label={getText('lists.copy.merge')} hue={hues.amber} size="large" />
        </Touchable>
        <Touchable
          disabled={isPending}
          onPress={() => resolveDuplicate(library.keepDuplicate, getText('lists.copy.kept'))}
          style={styles.action}
        >
          <Chip
            icon={Copy}
            label={getText('lists.copy.keep')}
            hue={{ foreground: colors.text, tint: colors.surfaceRaised }}
            size="large"
          />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: 10, paddingBottom: 4 },
  description: { paddingTop: 10, paddingHorizontal: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  action: { minHeight: MIN_HIT_SIZE, justifyContent: 'center' },
});
