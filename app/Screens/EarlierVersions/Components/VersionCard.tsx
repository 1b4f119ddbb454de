import { IconTile } from '@Components/IconTile';
import { TileCard } from '@Components/TileCard';
import { useTheme } from '@Contexts/ThemeContext';
import type { EarlierVersion, VersionReason } from '@Domain/listRecovery';
import type { ThemeId } from '@Domain/themeId';
import { useToday } from '@Hooks/useToday';
import { formatInstant } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import GitBranch from 'lucide-react-native/icons/git-branch';
import GitMerge from 'lucide-react-native/icons/git-merge';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';

const REASON_TILES: Record<VersionReason, { icon: LucideIcon; hueId: ThemeId }> = {
  beforeFirstEdit: { icon: Sunrise, hueId: 'blue' },
  replacedOutside: { icon: CloudSync, hueId: 'teal' },
  notChosen: { icon: GitBranch, hueId: 'amber' },
  beforeMerge: { icon: GitMerge, hueId: 'violet' },
  beforeRestore: { icon: RotateCcw, hueId: 'green' },
};

interface VersionCardProps {
  version: EarlierVersion;
  onPress: () => void;
}

export function VersionCard({ version, onPress }: VersionCardProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const { savedAt, reason, taskCount } = version;
  const reasonText = getText(`recovery.versions.reasons.${reason}`);
  return (
    <TileCard
      tile={<IconTile {...REASON_TILES[reason]} />}
      title={formatInstant(new Date(savedAt), today)}
      subtitle={`${getText('common.taskCount', { count: taskCount })} · ${reasonText}`}
      indicator={<ChevronRight size={18} color={colors.textSecondary} />}
      onPress={onPress}
    />
  );
}
