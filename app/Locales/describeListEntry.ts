import type { ListEntry } from '@Domain/listEntry';
import type { ListSummary } from '@Domain/listSummary';
import { getText } from './getText';

function describeTaskCount({ taskCount, openTaskCount }: ListSummary): string {
  if (taskCount > 0 && openTaskCount === 0) return getText('lists.row.allDone');
  return getText('common.taskCount', { count: openTaskCount });
}

/** The line under a list's name, such as "Locked · 3 tasks". Only open tasks are counted. */
export function describeListEntry({ status, summary, isLocked }: ListEntry): string {
  if (status === 'notDownloaded') return getText('lists.row.notDownloaded');
  if (status === 'unreadable' || summary === null) return getText('lists.row.unreadable');
  const taskCountText = describeTaskCount(summary);
  return isLocked ? `${getText('lists.row.locked')} · ${taskCountText}` : taskCountText;
}
