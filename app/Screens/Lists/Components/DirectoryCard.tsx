import { IconTile } from '@Components/IconTile';
import { TileCard } from '@Components/TileCard';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { DirectoryTreeRow } from '@Domain/listTree';
import { getBaseName } from '@Domain/path';
import { getText } from '@Locales/getText';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { memo, type ReactElement } from 'react';
import type { OpenSheetProps } from './ListsSheet';
import { OptionsButton } from './OptionsButton';

export const DirectoryCard = memo(function DirectoryCard({
  path,
  depth,
  listCount,
  isExpanded,
  onOpenSheet,
}: DirectoryTreeRow & OpenSheetProps): ReactElement {
  const { listTree } = useStores();
  const { colors } = useTheme();
  const name = getBaseName(path);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  function openMenu(): void {
    onOpenSheet({ kind: 'directoryMenu', path });
  }

  return (
    <TileCard
      tile={<IconTile icon={isExpanded ? FolderOpen : Folder} hueId="amber" />}
      title={name}
      subtitle={getText('common.listCount', { count: listCount })}
      depth={depth}
      aria-expanded={isExpanded}
      indicator={<Chevron size={20} color={colors.textSecondary} />}
      trailing={<OptionsButton name={name} onPress={openMenu} />}
      onPress={() => listTree.toggleDirectory(path)}
      onLongPress={openMenu}
    />
  );
});
