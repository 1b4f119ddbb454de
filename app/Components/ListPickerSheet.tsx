import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { ListKey } from '@Domain/list';
import type { ListEntry } from '@Domain/listEntry';
import { compareByName } from '@Domain/listTree';
import { getParentPath, ROOT_PATH } from '@Domain/path';
import { describeListEntry } from '@Locales/describeListEntry';
import { getText } from '@Locales/getText';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';
import { AppText } from './AppText';
import { ListTile } from './ListTile';
import { TileCard } from './TileCard';
import { VirtualizedSheet } from './VirtualizedSheet';

interface ListPickerSheetProps {
  title: string;
  selectedKey?: ListKey | null;
  excludedKey?: ListKey;
  /** Called after `onClose`. The caller authenticates if the list is locked. */
  onPick: (entry: ListEntry) => void;
  onClose: () => void;
}

function describeChoice(entry: ListEntry): string {
  const directoryPath = getParentPath(entry.path);
  const description = describeListEntry(entry);
  return directoryPath === ROOT_PATH ? description : `${directoryPath} · ${description}`;
}

/** Offers every readable list, except the further copies of one. */
export function ListPickerSheet({
  title,
  selectedKey,
  excludedKey,
  onPick,
  onClose,
}: ListPickerSheetProps): ReactElement {
  const { colors } = useTheme();
  const entries = useStore(useStores().library, (state) => state.entries);
  const choices = useMemo(
    () =>
      entries
        .filter(({ status, originalKey }) => status === 'ready' && originalKey === null)
        .filter(({ key }) => key !== excludedKey)
        .sort(compareByName),
    [entries, excludedKey],
  );

  function renderChoice(entry: ListEntry): ReactElement {
    const isSelected = entry.key === selectedKey;
    return (
      <TileCard
        tile={<ListTile entry={entry} />}
        title={entry.name}
        subtitle={describeChoice(entry)}
        aria-selected={isSelected}
        indicator={isSelected && <Check size={20} color={colors.accent} />}
        onPress={() => {
          onClose();
          onPick(entry);
        }}
      />
    );
  }

  return (
    <VirtualizedSheet
      title={title}
      items={choices}
      getItemKey={(entry) => entry.key}
      renderItem={renderChoice}
      onClose={onClose}
    >
      {choices.length === 0 && <AppText isSecondary>{getText('lists.picker.empty')}</AppText>}
    </VirtualizedSheet>
  );
}
