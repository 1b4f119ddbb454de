import type { ConflictResolution } from '@Domain/documentState';
import type { ListFile, ListKey } from '@Domain/list';
import { inheritLock } from '@Domain/listCopy';
import { assertValidEdit } from '@Domain/listFile';
import { mergeLists } from '@Domain/listMerge';
import type { VersionReason } from '@Domain/listRecovery';
import { accessDocument } from './listAccess';
import { editList, saveList, setUpdatedAt } from './listEditing';
import { getTrackedList, type LocationSession, runPinned } from './locationSession';
import { commitLibraryChange, storeUnsavedEdit } from './sessionStorage';
import type { ListDocument } from './trackedList';

/** New content for a whole list, with the content that must be kept as earlier versions first. */
interface Replacement {
  list: ListFile;
  replacedLists: ListFile[];
  reason: VersionReason;
}

async function keepReplacedLists(
  session: LocationSession,
  { replacedLists, reason }: Replacement,
): Promise<void> {
  for (const list of replacedLists) await session.versions.addVersion(list, reason);
}

/** Carries over to `list` the edits that turned `snapshot` into `currentList` in the meantime. */
function keepLaterEdits(snapshot: ListFile, currentList: ListFile, list: ListFile): ListFile {
  return currentList === snapshot ? list : mergeLists(snapshot, currentList, list);
}

export function replaceContent(
  session: LocationSession,
  listKey: ListKey,
  buildReplacement: (localList: ListFile) => Replacement,
): Promise<void> {
  return accessDocument(session, listKey, async ({ localList }, tracked) => {
    const replacement = buildReplacement(localList);
    await keepReplacedLists(session, replacement);
    await editList(session, listKey, (list) => keepLaterEdits(localList, list, replacement.list));
    await saveList(session, tracked);
  });
}

function buildResolution(
  { baseList, localList }: ListDocument,
  remoteList: ListFile,
  resolution: ConflictResolution,
): Replacement {
  switch (resolution) {
    case 'reload':
      return {
        list: inheritLock(remoteList, localList.locked),
        replacedLists: [localList],
        reason: 'notChosen',
      };
    case 'keepMine':
      return {
        list: setUpdatedAt(inheritLock(localList, remoteList.locked)),
        replacedLists: [remoteList],
        reason: 'notChosen',
      };
    case 'merge':
      return {
        list: setUpdatedAt(mergeLists(baseList, localList, remoteList)),
        replacedLists: [localList, remoteList],
        reason: 'beforeMerge',
      };
  }
}

async function applyResolution(
  session: LocationSession,
  document: ListDocument | null,
  resolution: ConflictResolution,
): Promise<void> {
  if (!document?.remoteList) return;
  const { localList, remoteList } = document;
  const replacement = buildResolution(document, remoteList, resolution);
  await keepReplacedLists(session, replacement);
  const resolvedList = keepLaterEdits(localList, document.localList, replacement.list);
  assertValidEdit(remoteList.tasks, resolvedList);
  document.baseList = remoteList;
  document.localList = resolvedList;
  document.remoteList = null;
}

/** The result is saved like any edit, so a file that changed once more is a new conflict. */
export async function resolveConflict(
  session: LocationSession,
  listKey: ListKey,
  resolution: ConflictResolution,
): Promise<void> {
  const tracked = getTrackedList(session, listKey);
  await runPinned(session, tracked, () =>
    tracked.enqueue(() => applyResolution(session, tracked.document, resolution)),
  );
  await storeUnsavedEdit(session, tracked).catch(session.listener.onBackupError);
  await saveList(session, tracked);
  await commitLibraryChange(session);
}
