import { useStores } from '@Contexts/StoresContext';
import type { ListEntry } from '@Domain/listEntry';
import { resolveThemeId } from '@Domain/themeId';
import type { LucideIcon } from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconTile } from './IconTile';

function getListIcon({ status, isLocked }: ListEntry): LucideIcon {
  if (status === 'unreadable') return FileExclamationPoint;
  if (status === 'notDownloaded') return CloudDownload;
  return isLocked ? Lock : ListChecks;
}

interface ListTileProps {
  entry: ListEntry;
  size?: number;
}

/** A list's icon, in the color of its own theme. */
export function ListTile({ entry, size }: ListTileProps): ReactElement {
  // Not useTheme: inside another list's screen, that returns the other list's theme.
  const appThemeId = useStore(useStores().settings, (state) => state.themeId);
  const hueId =
    entry.status === 'unreadable' ? 'rose' : resolveThemeId(entry.summary?.theme, appThemeId);
  return <IconTile icon={getListIcon(entry)} hueId={hueId} size={size} />;
}
