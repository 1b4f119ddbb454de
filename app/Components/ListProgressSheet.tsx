import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { ProgressBar } from './ProgressBar';
import { Sheet } from './Sheet';

interface ListProgressSheetProps {
  title: string;
  completedCount: number;
  totalCount: number;
}

function ignoreDismissal(): void {}

/** Blocks the screen while lists are written one by one. */
export function ListProgressSheet({
  title,
  completedCount,
  totalCount,
}: ListProgressSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={ignoreDismissal} onBlockedDismiss={ignoreDismissal}>
      <ProgressBar
        label={getText('files.listProgress', { completedCount, count: totalCount })}
        completedCount={completedCount}
        totalCount={totalCount}
      />
    </Sheet>
  );
}
