import { ListTile } from '@Components/ListTile';
import { ProgressRing } from '@Components/ProgressRing';
import { TileCard } from '@Components/TileCard';
import type { Theme } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { ListKey } from '@Domain/list';
import type { ListEntry } from '@Domain/listEntry';
import { resolveThemeId } from '@Domain/themeId';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import { useListEntry } from '@Hooks/useListEntry';
import { useOpenList } from '@Hooks/useOpenList';
import { type SaveStatus, useSaveStatus } from '@Hooks/useSaveStatus';
import { describeListEntry } from '@Locales/describeListEntry';
import { getText } from '@Locales/getText';
import { memo, type ReactNode } from 'react';
import { DuplicateActions } from './DuplicateActions';
import type { OpenSheetProps } from './ListsSheet';
import { OptionsButton } from './OptionsButton';

function getSubtitle(
  entry: ListEntry,
  { saveError, conflict }: SaveStatus,
  { colors, hues }: Theme,
): { subtitle: string; subtitleColor?: string } {
  const description = describeListEntry(entry);
  if (conflict) {
    const subtitle = `${getText('lists.row.conflict')} · ${description}`;
    return { subtitle, subtitleColor: hues.amber.foreground };
  }
  if (saveError) {
    const subtitle = `${getText('recovery.notSaved')} · ${description}`;
    return { subtitle, subtitleColor: colors.danger };
  }
  if (entry.status === 'unreadable') return { subtitle: description, subtitleColor: colors.danger };
  return { subtitle: description };
}

function CompletionRing({ entry }: { entry: ListEntry }): ReactNode {
  const { id: appThemeId, hues } = useTheme();
  if (entry.isLocked || !entry.summary || entry.summary.taskCount === 0) return null;
  const { taskCount, openTaskCount, theme } = entry.summary;
  return (
    <ProgressRing
      progress={1 - openTaskCount / taskCount}
      size={26}
      strokeWidth={4}
      color={hues[resolveThemeId(theme, appThemeId)].foreground}
    />
  );
}

interface ListCardProps extends OpenSheetProps {
  listKey: ListKey;
  depth: number;
}

export const ListCard = memo(function ListCard({
  listKey,
  depth,
  onOpenSheet,
}: ListCardProps): ReactNode {
  const { openList } = useOpenList();
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const entry = useListEntry(listKey);
  const saveStatus = useSaveStatus(listKey);
  if (!entry) return null;

  const subtitleProps = getSubtitle(entry, saveStatus, theme);
  const { name, originalKey } = entry;
  const cardProps = { tile: <ListTile entry={entry} />, title: name, depth, ...subtitleProps };

  function openMenu(): void {
    onOpenSheet({ kind: 'listMenu', listKey });
  }

  if (entry.status === 'notDownloaded') {
    return <TileCard {...cardProps} onPress={() => onOpenSheet({ kind: 'notDownloaded', name })} />;
  }
  return (
    <TileCard
      {...cardProps}
      indicator={!isLargeText && <CompletionRing entry={entry} />}
      trailing={<OptionsButton name={name} onPress={openMenu} />}
      footer={
        originalKey !== null && (
          <DuplicateActions key={listKey} entry={entry} originalKey={originalKey} />
        )
      }
      onPress={() => openList(listKey)}
      onLongPress={openMenu}
    />
  );
});
