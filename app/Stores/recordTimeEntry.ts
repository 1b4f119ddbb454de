import type { TimeEntry } from '@Domain/list';
import { updateTask } from '@Domain/taskEdits';
import { findTimedEntry } from '@Domain/timedItem';
import { addTimeEntry } from '@Domain/timeEntries';
import { type ActiveTimer, buildTimeEntry } from '@Domain/timer';
import { getText } from '@Locales/getText';
import type { DocumentsStore } from './documentsStore';
import type { LibraryStore } from './libraryStore';
import type { MessageStore } from './messageStore';

export interface RecordingDependencies {
  messages: MessageStore;
  library: LibraryStore;
  documents: DocumentsStore;
}

/** Resolves to false when the list or the task is not found. */
async function saveTimeEntry(
  { library, documents }: RecordingDependencies,
  timer: ActiveTimer,
  timeEntry: TimeEntry,
): Promise<boolean> {
  const listKey = findTimedEntry(library.getState().entries, timer)?.key;
  if (listKey === undefined) return false;
  let isTaskFound = false;
  await documents.editList(listKey, (list) =>
    updateTask(list, timer.taskId, (task) => {
      isTaskFound = true;
      return addTimeEntry(task, timer.subtaskId, timeEntry);
    }),
  );
  await documents.saveList(listKey);
  return isTaskFound;
}

/**
 * Saves the time of `timer` to its task and resolves to whether it is durable. Safe to repeat.
 * The edit is issued before the first await, so it precedes the caller's deletion of the task.
 */
export async function recordTimeEntry(
  dependencies: RecordingDependencies,
  timer: ActiveTimer,
): Promise<boolean> {
  const { library, messages } = dependencies;
  const timeEntry = buildTimeEntry(timer, new Date());
  if (timeEntry.seconds === 0) return true;
  if (await saveTimeEntry(dependencies, timer, timeEntry).catch(() => false)) return true;

  // The first attempt fails when the file has moved since the last scan, or no scan has finished.
  try {
    await library.refreshLibrary();
    return await saveTimeEntry(dependencies, timer, timeEntry);
  } catch (error) {
    messages.showError(getText('timer.unsaved.failed'), error);
    return false;
  }
}
