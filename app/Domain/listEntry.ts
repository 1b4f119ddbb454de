import type { ListKey } from './list';
import type { ListSummary } from './listSummary';

/** One list file of the current location. */
export interface ListEntry {
  key: ListKey;
  path: string;
  /** The name to display: the list's own, or the file's after a rename outside the app. */
  name: string;
  /** True when this file or any other with the same list id is locked. */
  isLocked: boolean;
  status: 'ready' | 'unreadable' | 'notDownloaded';
  /** Null when the file is unreadable, or was never downloaded to this device. */
  summary: ListSummary | null;
  /** The cause, when `status` is `unreadable`. */
  error: Error | null;
  /** The key of the first file with the same list id, when this file is a further copy. */
  originalKey: ListKey | null;
}
