import type { ListFile } from './list';
import type { ListChanges } from './listChanges';

export type ConflictResolution = 'reload' | 'keepMine' | 'merge';

export interface ListConflict {
  localChanges: ListChanges;
  remoteChanges: ListChanges;
  /** True when both sides changed. */
  canMerge: boolean;
}

export type DocumentState =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'unreadable'; error: Error }
  | {
      status: 'ready';
      list: ListFile;
      /** Why the latest edits are not in the file yet. They are retried. */
      saveError: Error | null;
      conflict: ListConflict | null;
    };
