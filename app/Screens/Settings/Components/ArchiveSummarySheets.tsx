import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { IconTile } from '@Components/IconTile';
import { Row, type RowProps } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { Sheet } from '@Components/Sheet';
import { useTheme } from '@Contexts/ThemeContext';
import { BYTES_PER_MEGABYTE, MAX_LIST_BYTES } from '@Domain/limits';
import { describeError } from '@Locales/describeError';
import { getText } from '@Locales/getText';
import type { ExportSummary } from '@Stores/Archive/buildExport';
import type { RestoreCounts, RestoreSummary } from '@Stores/Archive/restoreArchive';
import type { ArchiveOperation } from '@Stores/archiveStore';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';

const COLLECTION_ROWS = {
  lists: { icon: ListChecks, labelKey: 'common.tabs.Lists' },
  countdowns: { icon: Hourglass, labelKey: 'common.tabs.Countdowns' },
  habits: { icon: Flame, labelKey: 'common.tabs.Habits' },
} as const;

const RESTORE_COUNTER_NAMES = ['addedCount', 'copiedCount', 'mergedCount', 'skippedCount'] as const;

interface SummaryProps<Summary> {
  summary: Summary;
  onClose: () => void;
}

export function ExportSummarySheet({
  summary,
  onClose,
}: SummaryProps<ExportSummary>): ReactElement {
  return (
    <SummarySheet
      operation="export"
      notDownloadedNames={summary.notDownloadedNames}
      oversizedNames={summary.oversizedNames}
      onClose={onClose}
    >
      <CollectionRow collection="lists" value={String(summary.listCount)} />
      <CollectionRow collection="countdowns" value={String(summary.countdownCount)} />
      <CollectionRow collection="habits" value={String(summary.habitCount)} />
    </SummarySheet>
  );
}

function describeRestoreCounts(counts: RestoreCounts): string {
  const parts = RESTORE_COUNTER_NAMES.flatMap((name) => {
    const count = counts[name];
    return count ? [getText(`archive.restore.${name}`, { count })] : [];
  });
  return parts.length === 0 ? getText('archive.restore.none') : parts.join(', ');
}

export function RestoreSummarySheet({
  summary,
  onClose,
}: SummaryProps<RestoreSummary>): ReactElement {
  const { colors } = useTheme();
  return (
    <SummarySheet operation="restore" oversizedNames={summary.oversizedNames} onClose={onClose}>
      <CollectionRow collection="lists" value={describeRestoreCounts(summary.listCounts)} />
      {summary.trackerOutcomes.map(({ collection, ...outcome }) =>
        'counts' in outcome ? (
          <CollectionRow
            key={collection}
            collection={collection}
            value={describeRestoreCounts(outcome.counts)}
          />
        ) : (
          <CollectionRow
            key={collection}
            collection={collection}
            value={getText('archive.restore.notRestored')}
            valueColor={colors.danger}
            description={describeError(outcome.error)}
          />
        ),
      )}
    </SummarySheet>
  );
}

interface CollectionRowProps extends Pick<RowProps, 'value' | 'valueColor' | 'description'> {
  collection: keyof typeof COLLECTION_ROWS;
}

function CollectionRow({ collection, ...rowProps }: CollectionRowProps): ReactElement {
  const { icon, labelKey } = COLLECTION_ROWS[collection];
  return <Row icon={icon} label={getText(labelKey)} {...rowProps} />;
}

interface SkippedListsBannerProps {
  reason: 'notDownloaded' | 'tooLarge';
  names: string[];
}

function SkippedListsBanner({ reason, names }: SkippedListsBannerProps): ReactNode {
  if (names.length === 0) return null;
  return (
    <Banner
      icon={TriangleAlert}
      title={getText('archive.skipped', { count: names.length })}
      description={getText(`archive.skipReason.${reason}`, {
        names: names.join(', '),
        maxMegabytes: MAX_LIST_BYTES / BYTES_PER_MEGABYTE,
      })}
    />
  );
}

interface SummarySheetProps {
  operation: ArchiveOperation;
  notDownloadedNames?: string[];
  oversizedNames: string[];
  onClose: () => void;
  children: ReactNode;
}

function SummarySheet({
  operation,
  notDownloadedNames = [],
  oversizedNames,
  onClose,
  children,
}: SummarySheetProps): ReactElement {
  return (
    <Sheet onClose={onClose}>
      <IconTile icon={Check} hueId="green" />
      <AppText role="heading" variant="header">
        {getText(`archive.${operation}.done`)}
      </AppText>
      <AppText isSecondary>{getText(`archive.${operation}.description`)}</AppText>
      <RowGroup>{children}</RowGroup>
      <SkippedListsBanner reason="notDownloaded" names={notDownloadedNames} />
      <SkippedListsBanner reason="tooLarge" names={oversizedNames} />
      <Button label={getText('common.done')} onPress={() => onClose()} />
    </Sheet>
  );
}
