import type { DocumentState, ListConflict } from '@Domain/documentState';
import { getDisplayName } from '@Domain/fileName';
import { summarizeChanges } from '@Domain/listChanges';
import { linkDuplicates, type ListEntry } from '@Domain/listEntry';
import { ListFileError } from '@Domain/listFileError';
import { lockSummary } from '@Domain/listSummary';
import type { LocationSession } from './locationSession';
import {
  getCurrentSummary,
  hasErrorCode,
  hasUnsavedEdits,
  type ListDocument,
  type TrackedList,
} from './trackedList';

function buildConflict({ baseList, localList, remoteList }: ListDocument): ListConflict | null {
  if (remoteList === null) return null;
  return {
    localChanges: summarizeChanges(baseList, localList),
    remoteChanges: summarizeChanges(baseList, remoteList),
    canMerge: localList !== baseList,
  };
}

export function getSaveError(tracked: TrackedList): Error | null {
  return hasUnsavedEdits(tracked) ? tracked.error : null;
}

export function buildDocumentState(tracked: TrackedList): DocumentState {
  const { document, error } = tracked;
  if (tracked.isRemoved) return { status: 'missing' };
  if (document !== null) {
    const conflict = buildConflict(document);
    return {
      status: 'ready',
      list: document.localList,
      saveError: getSaveError(tracked),
      conflict,
    };
  }
  if (error === null || tracked.pendingLoad !== null) return { status: 'loading' };
  return hasErrorCode(tracked, 'notFound')
    ? { status: 'missing' }
    : { status: 'unreadable', error };
}

export function getLockedListIds(session: LocationSession): Set<string> {
  const summaries = [...session.lists.values()].map(getCurrentSummary);
  return new Set(summaries.flatMap((summary) => (summary?.locked ? [summary.id] : [])));
}

export function getListName(tracked: TrackedList): string {
  return getDisplayName(tracked.path, getCurrentSummary(tracked)?.name ?? '');
}

export function getEntryStatus(tracked: TrackedList): ListEntry['status'] {
  if (hasUnsavedEdits(tracked)) return 'ready';
  if (hasErrorCode(tracked, 'notDownloaded')) return 'notDownloaded';
  if (tracked.error instanceof ListFileError) return 'unreadable';
  return getCurrentSummary(tracked) === null ? 'unreadable' : 'ready';
}

function buildEntry(tracked: TrackedList, lockedListIds: ReadonlySet<string>): ListEntry {
  const { key, path, error } = tracked;
  const status = getEntryStatus(tracked);
  const summary = getCurrentSummary(tracked);
  const isLocked = summary !== null && lockedListIds.has(summary.id);
  const visibleSummary = isLocked && !summary.locked ? lockSummary(summary) : summary;
  return {
    key,
    listId: summary?.id ?? null,
    path,
    name: getListName(tracked),
    isLocked,
    status,
    summary: status === 'unreadable' ? null : visibleSummary,
    error: status === 'unreadable' ? error : null,
    originalKey: null,
  };
}

export function buildEntries(
  session: LocationSession,
  lockedListIds: ReadonlySet<string>,
): ListEntry[] {
  const entries = [...session.lists.values()]
    .filter((tracked) => getCurrentSummary(tracked) !== null || tracked.error !== null)
    .map((tracked) => buildEntry(tracked, lockedListIds))
    .sort((first, second) => (first.path < second.path ? -1 : 1));
  return linkDuplicates(entries);
}
