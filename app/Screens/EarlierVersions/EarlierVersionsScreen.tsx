import { BackButton } from '@Components/BackButton';
import { MissingList } from '@Components/ListPlaceholders';
import { LockedList } from '@Components/LockedList';
import { ScreenHeader } from '@Components/ScreenHeader';
import { ScreenLayout } from '@Components/ScreenLayout';
import { ThemeOverride, useTheme } from '@Contexts/ThemeContext';
import type { ListEntry } from '@Domain/listEntry';
import { toLockableContent } from '@Domain/listLock';
import { resolveThemeId } from '@Domain/themeId';
import { useIsContentHidden } from '@Hooks/useIsContentHidden';
import { useListEntry } from '@Hooks/useListEntry';
import { useRetainedAuthorization } from '@Hooks/useRetainedAuthorization';
import { getText } from '@Locales/getText';
import type { StackScreenProps } from '@Routes/routeParams';
import type { ReactElement } from 'react';
import { VersionList } from './Components/VersionList';

/** Checks the lock itself, because a ListGate would hide the versions of an unreadable list. */
export function EarlierVersionsScreen({
  route,
}: StackScreenProps<'EarlierVersions'>): ReactElement {
  const entry = useListEntry(route.params.listKey);
  useRetainedAuthorization(entry);
  return entry ? <EarlierVersions entry={entry} /> : <MissingList />;
}

function EarlierVersions({ entry }: { entry: ListEntry }): ReactElement {
  const appThemeId = useTheme().id;
  const content = toLockableContent(entry);
  const isHidden = useIsContentHidden(content);

  if (isHidden) return <LockedList listId={content.id} name={entry.name} />;
  return (
    <ThemeOverride themeId={resolveThemeId(entry.summary?.theme, appThemeId)}>
      <ScreenLayout>
        <ScreenHeader title={getText('recovery.versions.title')} leading={<BackButton />} />
        <VersionList listKey={entry.key} name={entry.name} />
      </ScreenLayout>
    </ThemeOverride>
  );
}
