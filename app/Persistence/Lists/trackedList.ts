import { createId } from '@Domain/id';
import type { ListFile, ListKey } from '@Domain/list';
import { type ListSummary, summarizeList } from '@Domain/listSummary';
import { FileStoreError, type FileStoreErrorCode } from '@Services/Storage/fileStore';
import { createSerialQueue, type SerialQueue } from '../serialQueue';

/** The content of a list while it is in memory. Its lists share their unchanged tasks. */
export interface ListDocument {
  /** The file's content that `localList` derives from. */
  baseList: ListFile;
  /** What the user sees. It is `baseList` itself while nothing is unsaved. */
  localList: ListFile;
  /** The content of a write that started and is not known to have finished. */
  attemptedList: ListFile | null;
  /** The file's content, while it conflicts with `localList`. */
  remoteList: ListFile | null;
  /** The content that `TrackedList.summary` was computed from. */
  summarizedList: ListFile | null;
}

/** Everything that the app knows about one list file. */
export interface TrackedList {
  readonly key: ListKey;
  /** Names the list's record in `UnsavedEdits`. */
  readonly editId: string;
  /** Serializes every read, write, move and deletion of the file. */
  readonly enqueue: SerialQueue;
  path: string;
  /** The file's size and modification time when it was last read. Null makes a scan read it. */
  fileStamp: string | null;
  /** Describes the last readable content. */
  summary: ListSummary | null;
  document: ListDocument | null;
  /** Why the last read or write failed. */
  error: Error | null;
  pendingLoad: Promise<void> | null;
  /** The number of screens that show the list. */
  openCount: number;
  /** The number of operations that need `document` to stay in memory. */
  pinCount: number;
  isRemoved: boolean;
}

export function createTrackedList(path: string, editId?: string): TrackedList {
  const key = createId();
  return {
    key,
    editId: editId ?? key,
    enqueue: createSerialQueue(),
    path,
    fileStamp: null,
    summary: null,
    document: null,
    error: null,
    pendingLoad: null,
    openCount: 0,
    pinCount: 0,
    isRemoved: false,
  };
}

export function createDocument(list: ListFile): ListDocument {
  return {
    baseList: list,
    localList: list,
    attemptedList: null,
    remoteList: null,
    summarizedList: null,
  };
}

export function hasUnsavedEdits({ document }: TrackedList): boolean {
  return document !== null && document.localList !== document.baseList;
}

export function hasErrorCode({ error }: TrackedList, code: FileStoreErrorCode): boolean {
  return error instanceof FileStoreError && error.code === code;
}

/** A list in use stays in memory, and a change to its file is a conflict. */
export function isInUse(tracked: TrackedList): boolean {
  return tracked.openCount > 0 || hasUnsavedEdits(tracked);
}

/** Returns the summary, first recomputing it if the list was edited since. */
export function getCurrentSummary(tracked: TrackedList): ListSummary | null {
  const { document } = tracked;
  if (document !== null && document.summarizedList !== document.localList) {
    tracked.summary = summarizeList(document.localList, new Date());
    document.summarizedList = document.localList;
  }
  return tracked.summary;
}

export function unloadDocument(tracked: TrackedList): void {
  const { document } = tracked;
  if (document === null) return;
  tracked.summary = summarizeList(document.remoteList ?? document.localList, new Date());
  tracked.document = null;
}

/** Returns the id that the file held when it was last readable. An unsaved edit can have another. */
export function getFileListId({ document, summary }: TrackedList): string | null {
  return document?.baseList.id ?? summary?.id ?? null;
}
