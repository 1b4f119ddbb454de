import { ConfirmSheet } from '@Components/ConfirmSheet';
import { ListProgressSheet } from '@Components/ListProgressSheet';
import { Row } from '@Components/Row';
import { useStores } from '@Contexts/StoresContext';
import { describeError } from '@Locales/describeError';
import { getText } from '@Locales/getText';
import type { ArchiveOperation } from '@Stores/archiveStore';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { ExportSummarySheet, RestoreSummarySheet } from './ArchiveSummarySheets';

interface ArchiveRowProps {
  operation: ArchiveOperation;
  icon: LucideIcon;
  onStart: () => void;
}

/** A Settings row that starts `operation`, with the sheets for its progress and outcome. */
export function ArchiveRow({ operation, icon, onStart }: ArchiveRowProps): ReactElement {
  return (
    <>
      <Row icon={icon} label={getText(`archive.${operation}.label`)} hasChevron onPress={onStart} />
      <JobSheet operation={operation} onStart={onStart} />
    </>
  );
}

function JobSheet({ operation, onStart }: Omit<ArchiveRowProps, 'icon'>): ReactNode {
  const { archive } = useStores();
  const job = useStore(archive, (state) => (state.operation === operation ? state.job : null));
  if (job === null) return null;

  switch (job.status) {
    case 'running':
      return (
        <ListProgressSheet
          title={getText(`archive.${operation}.running`)}
          completedCount={job.completedCount}
          totalCount={job.totalCount}
        />
      );
    case 'failed':
      return (
        <ConfirmSheet
          title={getText(`archive.${operation}.failed`)}
          description={describeError(job.error)}
          confirmLabel={getText(`archive.${operation}.retry`)}
          cancelLabel={getText('common.close')}
          onConfirm={onStart}
          onClose={archive.dismissJob}
        />
      );
    case 'exported':
      return <ExportSummarySheet summary={job.summary} onClose={archive.dismissJob} />;
    case 'restored':
      return <RestoreSummarySheet summary={job.summary} onClose={archive.dismissJob} />;
  }
}
