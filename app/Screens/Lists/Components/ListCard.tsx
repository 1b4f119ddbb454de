import { ListTile } from '@Components/ListTile';
import { ProgressRing } from '@Components/ProgressRing';
import { TileCard } from '@Components/TileCard';
import { useTheme } from '@Contexts/ThemeContext';
import type { ListEntry } from '@Domain/listEntry';
import { resolveThemeId } from '@Domain/themeId';
import { useOpenList } from '@Hooks/useOpenList';
import { useSaveStatus } from '@Hooks/useSaveStatus';
import { describeListEntry } from '@Locales/describeListEntry';
import { getText } from '@Locales/getText';
import { memo, type ReactElement, type ReactNode } from 'react';
import { DuplicateActions } from './DuplicateActions';
import type { OpenSheetProps } from './ListsSheet';
import { OptionsButton } from './OptionsButton';

function useSubtitle(entry: ListEntry): { subtitle: string; subtitleColor?: string } {
  const { colors, hues } = useTheme();
  const { saveError, conflict } = useSaveStatus(entry.key);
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
  entry: ListEntry;
  depth: number;
}

export const ListCard = memo(function ListCard({
  entry,
  depth,
  onOpenSheet,
}: ListCardProps): ReactElement {
  const { openList } = useOpenList();
  const subtitleProps = useSubtitle(entry);
  const { key: listKey, name, originalKey } = entry;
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
      indicator={<CompletionRing entry={entry} />}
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
